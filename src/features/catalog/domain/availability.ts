import type { Availability, AvailabilityStatus } from '../../../core/api/generated/types.gen';
import { type CalendarDate, formatDate } from '../../../core/format/dates';

const statusNames: Record<AvailabilityStatus, string> = {
  available: 'Verfügbar',
  on_loan: 'Entliehen',
  reserved: 'Vorbestellt',
  in_transit: 'Unterwegs',
  not_lendable: 'Nicht ausleihbar',
  online: 'Online',
  no_copies: 'Kein Exemplar',
};

export function formatAvailability(
  status: AvailabilityStatus,
  dueDate: CalendarDate | null,
): string {
  return status === 'on_loan' && dueDate
    ? `Entliehen bis ${formatDate(dueDate)}`
    : statusNames[status];
}

/** Whether the title is off the shelf now and is expected back. */
export function isTemporarilyUnavailable({ status }: Availability): boolean {
  return status === 'on_loan' || status === 'reserved' || status === 'in_transit';
}
