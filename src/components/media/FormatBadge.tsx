import type { MediaFormat } from '../../core/api/generated/types.gen';
import { formatNames } from '../../features/catalog/domain/formats';
import { Badge } from '../text/Badge';
import type { IconName } from '../text/Icon';

export const formatIcons: Record<MediaFormat, IconName> = {
  book: 'book-outline',
  ebook: 'tablet-portrait-outline',
  audiobook: 'headset-outline',
  dvd: 'film-outline',
  game: 'dice-outline',
  magazine: 'newspaper-outline',
  music_cd: 'musical-notes-outline',
  other: 'shapes-outline',
};

export function FormatBadge({ format }: { format: MediaFormat }) {
  return <Badge outlined icon={formatIcons[format]} label={formatNames[format].singular} />;
}
