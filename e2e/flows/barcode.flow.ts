import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { startFakeApi } from '../../dev/fake-api/startFakeApi';
import type { BarcodeSymbology } from '../../src/core/api/generated/types.gen';
import { addCards } from '../harness/accountActions';
import { getByName, press } from '../harness/actions';
import { NARROW_PHONE, REGULAR_PHONE } from '../harness/browser';
import { setUpBrowser } from '../harness/setUpFlows';

const openApp = setUpBrowser();

// Without this, the decoder downloads its WebAssembly module.
const wasmFile = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

const LONGEST_CARD_NUMBER = 'LINDENAU000000482135';

const CASES: { symbology: BarcodeSymbology; cardNumber: string; format: string; text: string }[] = [
  { symbology: 'code39', cardNumber: 'A0048213', format: 'Code39', text: 'A0048213' },
  {
    symbology: 'code39',
    cardNumber: LONGEST_CARD_NUMBER,
    format: 'Code39',
    text: LONGEST_CARD_NUMBER,
  },
  { symbology: 'code128', cardNumber: 'a0048213', format: 'Code128', text: 'a0048213' },
  { symbology: 'codabar', cardNumber: '00012345', format: 'Codabar', text: 'A00012345B' },
];

for (const { symbology, cardNumber, ...expected } of CASES) {
  test(`an independent decoder reads ${cardNumber} as ${symbology} in both themes and at both widths`, async (context) => {
    const api = await startFakeApi();
    context.after(() => api.close());
    api.state.library.barcode = { symbology, startCharacter: 'A', stopCharacter: 'B' };
    api.state.members.anna.cardNumber = cardNumber;
    const page = await openApp(context, api.url, { deviceScaleFactor: 2, reducedMotion: 'reduce' });
    await addCards(page, api.state.members.anna);
    await press(page, 'Ausweis anzeigen');

    for (const { viewport } of [REGULAR_PHONE, NARROW_PHONE]) {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        // A trial click waits until the element has stopped moving.
        await getByName(page, 'img', /^Strichcode/).click({ trial: true });

        const results = await readBarcodes(await page.screenshot());

        const actual = results.map(({ format, text }) => ({ format, text }));
        assert.deepEqual(actual, [expected], `${colorScheme} theme, ${viewport.width} pt`);
      }
    }
  });
}
