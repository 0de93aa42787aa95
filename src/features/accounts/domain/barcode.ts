import JsBarcode from 'jsbarcode';

import type { BarcodeSettings, BarcodeSymbology } from '../../../core/api/generated/types.gen';

/** The blank margin on each side that all three symbologies require. */
const QUIET_ZONE_MODULES = 10;

const ENCODER_NAMES: Record<BarcodeSymbology, string> = {
  code39: 'CODE39',
  code128: 'CODE128',
  codabar: 'codabar',
};

/** Lengths are in modules, the width of the narrowest bar. They include the quiet zones. */
export interface Barcode {
  width: number;
  bars: { start: number; width: number }[];
}

function getEncodedText(cardNumber: string, settings: BarcodeSettings): string {
  const hasDelimiters = /^[A-D]\d+[A-D]$/i.test(cardNumber);
  return settings.symbology === 'codabar' && !hasDelimiters
    ? settings.startCharacter + cardNumber + settings.stopCharacter
    : cardNumber;
}

/** Returns null if the symbology cannot represent `cardNumber`, such as letters in Codabar. */
export function encodeBarcode(cardNumber: string, settings: BarcodeSettings): Barcode | null {
  const target: { encodings?: { data: string }[] } = {};
  JsBarcode(target, getEncodedText(cardNumber, settings), {
    format: ENCODER_NAMES[settings.symbology],
    // With this callback, invalid input leaves `encodings` unset instead of throwing.
    valid: () => {},
  });
  if (target.encodings === undefined) {
    return null;
  }
  const modules = target.encodings.map((encoding) => encoding.data).join('');
  return {
    width: modules.length + 2 * QUIET_ZONE_MODULES,
    bars: [...modules.matchAll(/1+/g)].map((run) => ({
      start: run.index + QUIET_ZONE_MODULES,
      width: run[0].length,
    })),
  };
}
