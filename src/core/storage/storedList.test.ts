import { z } from 'zod';

import { createFakeStorage } from '../../../dev/device/fakeStorage';
import { createStoredList } from './storedList';

const TEXT_WITH_INVALID_ENTRY = '{"version":1,"value":["Anna",7]}';

async function storeNames(names: string[]) {
  const storage = createFakeStorage();
  const list = createStoredList({ storage, key: 'names', entrySchema: z.string().min(1) });
  await list.write(names);
  return { storage, list };
}

test.each([
  ['is truncated', '{"version":1,"val'],
  ['has an invalid entry', TEXT_WITH_INVALID_ENTRY],
])('reads the backup if the original %s', async (_description, text) => {
  const { storage, list } = await storeNames(['Anna', 'Ben']);

  storage.items.set('names', text);

  expect(await list.read()).toEqual(['Anna', 'Ben']);
});

test('keeps the valid entries if the backup is corrupt too', async () => {
  const { storage, list } = await storeNames(['Anna', 'Ben']);

  storage.items.set('names', TEXT_WITH_INVALID_ENTRY);
  storage.items.set('names.backup', '');

  expect(await list.read()).toEqual(['Anna']);
});

test.each(['names', 'names.backup'])('is unchanged after a failed write of "%s"', async (key) => {
  const { storage, list } = await storeNames(['Anna']);
  storage.failNext('write', { key });

  await expect(list.write(['Anna', 'Ben'])).rejects.toThrow('write failure');

  expect(await list.read()).toEqual(['Anna']);
});

test('refuses to write an entry that it could not read', async () => {
  const { list } = await storeNames(['Anna']);

  await expect(list.write(['Ben', ''])).rejects.toThrow(z.ZodError);

  expect(await list.read()).toEqual(['Anna']);
});
