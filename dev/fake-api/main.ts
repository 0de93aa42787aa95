import { parseArgs } from 'node:util';

import { startFakeApi } from './startFakeApi';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8080' },
      'fee-failure': { type: 'boolean', default: false },
      'slow-replies': { type: 'boolean', default: false },
      'empty-with-error': { type: 'boolean', default: false },
    },
  });
  const api = await startFakeApi({ port: Number(values.port) });
  api.state.switches = {
    feeFailure: values['fee-failure'],
    slowReplies: values['slow-replies'],
    emptyWithError: values['empty-with-error'],
  };
  console.log(`The fake API listens on ${api.url}.`);
  console.table(api.state.members, ['cardNumber', 'password']);
}

void main();
