import { z } from 'zod';

import branding from '../../../../branding.json';
import type { PickedFile, TextFile } from '../../../core/device/deviceServices';
import { toCalendarDate } from '../../../core/format/dates';
import { UserError } from '../../../core/userError';
import { type WishlistEntry, wishlistEntrySchema } from './wishlist';

export const MAX_FILE_SIZE_IN_BYTES = 2_000_000;
const FILE_VERSION = 1;
const NOT_A_WISHLIST_MESSAGE =
  'Diese Datei ist keine Merkliste. Bitte wählen Sie eine Datei, die Sie in dieser App gesichert haben.';

const headerSchema = z.object({
  kind: z.literal('wishlist'),
  version: z.int(),
  applicationId: z.string(),
});
const bodySchema = z.object({ entries: z.array(wishlistEntrySchema) });

export function createWishlistFile(entries: readonly WishlistEntry[], now: Date): TextFile {
  const content = {
    kind: 'wishlist',
    version: FILE_VERSION,
    applicationId: branding.applicationId,
    entries,
  };
  return {
    name: `Merkliste-${toCalendarDate(now)}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(content, null, 2),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw new UserError('wishlist file is not JSON', NOT_A_WISHLIST_MESSAGE);
  }
}

/** Rejects with a `UserError` unless the whole file is a valid export of this app. */
export async function readWishlistFile(file: PickedFile): Promise<WishlistEntry[]> {
  if (file.sizeInBytes > MAX_FILE_SIZE_IN_BYTES) {
    throw new UserError(
      `wishlist file has ${file.sizeInBytes} bytes, expected at most ${MAX_FILE_SIZE_IN_BYTES}`,
      NOT_A_WISHLIST_MESSAGE,
    );
  }
  const content = parseJson(await file.readText());
  const header = headerSchema.safeParse(content).data;
  if (!header) {
    throw new UserError('wishlist file has no valid header', NOT_A_WISHLIST_MESSAGE);
  }
  // Each library has its own app, and the same title id means another title in its catalog.
  if (header.applicationId !== branding.applicationId) {
    throw new UserError(
      `wishlist file has the foreign applicationId "${header.applicationId}"`,
      'Diese Merkliste stammt aus der App einer anderen Bibliothek.',
    );
  }
  if (header.version > FILE_VERSION) {
    throw new UserError(
      `wishlist file has version ${header.version}, expected at most ${FILE_VERSION}`,
      'Diese Merkliste stammt aus einer neueren Version. Bitte aktualisieren Sie die App.',
    );
  }
  const body = bodySchema.safeParse(content).data;
  if (!body) {
    throw new UserError(
      'wishlist file has invalid entries',
      'Diese Merkliste ist beschädigt und lässt sich nicht lesen.',
    );
  }
  return body.entries;
}
