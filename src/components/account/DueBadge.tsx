import type { CalendarDate } from '../../core/format/dates';
import { describeDueDate, getDueClass, type DueClass } from '../../features/loans/domain/dueDate';
import { Badge, type BadgeProps } from '../text/Badge';

const dueStyles: Record<DueClass, Pick<BadgeProps, 'tone' | 'icon'>> = {
  overdue: { tone: 'error', icon: 'alert-circle' },
  due_soon: { tone: 'warning', icon: 'time' },
  not_due: { tone: 'neutral' },
};

export function DueBadge({ dueDate, today }: { dueDate: CalendarDate; today: CalendarDate }) {
  return (
    <Badge label={describeDueDate(dueDate, today)} {...dueStyles[getDueClass(dueDate, today)]} />
  );
}
