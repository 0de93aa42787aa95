import type { AvailabilityStatus } from '../../core/api/generated/types.gen';
import type { CalendarDate } from '../../core/format/dates';
import { formatAvailability } from '../../features/catalog/domain/availability';
import { Badge, type BadgeProps } from '../text/Badge';

const statusAppearances: Record<
  AvailabilityStatus,
  Pick<BadgeProps, 'icon' | 'tone' | 'outlined'>
> = {
  available: { icon: 'checkmark-circle', tone: 'success' },
  on_loan: { icon: 'time-outline', tone: 'neutral' },
  reserved: { icon: 'bookmark-outline', tone: 'warning' },
  in_transit: { icon: 'swap-horizontal', tone: 'neutral' },
  not_lendable: { icon: 'ban-outline', tone: 'neutral' },
  online: { icon: 'cloud-download-outline', tone: 'info' },
  // Not a warning: a catalog without copy data has this status on every row.
  no_copies: { icon: 'albums-outline', outlined: true },
};

export function AvailabilityBadge({
  status,
  dueDate,
}: {
  status: AvailabilityStatus;
  dueDate: CalendarDate | null;
}) {
  return <Badge {...statusAppearances[status]} label={formatAvailability(status, dueDate)} />;
}
