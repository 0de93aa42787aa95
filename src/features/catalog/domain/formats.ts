import type { MediaFormat } from '../../../core/api/generated/types.gen';
import { zMediaFormat } from '../../../core/api/generated/zod.gen';

/** Every format, in display order. */
export const MEDIA_FORMATS: readonly MediaFormat[] = zMediaFormat.options;

export const formatNames: Record<MediaFormat, { singular: string; plural: string }> = {
  book: { singular: 'Buch', plural: 'Bücher' },
  ebook: { singular: 'E-Book', plural: 'E-Books' },
  audiobook: { singular: 'Hörbuch', plural: 'Hörbücher' },
  dvd: { singular: 'DVD', plural: 'DVDs' },
  game: { singular: 'Spiel', plural: 'Spiele' },
  magazine: { singular: 'Zeitschrift', plural: 'Zeitschriften' },
  music_cd: { singular: 'Musik-CD', plural: 'Musik-CDs' },
  other: { singular: 'Sonstiges', plural: 'Sonstiges' },
};
