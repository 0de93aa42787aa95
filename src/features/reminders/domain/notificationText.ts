import type { NotificationText } from '../../../core/device/notifications';
import type { CardSnapshot, NotificationContext } from './notificationContext';

const MAX_LINE_COUNT = 10;
const LOCKED_BODY = 'Öffnen Sie die App, um die Einzelheiten zu sehen.';

export interface NotificationContent {
  /** Names no title and no person. */
  headline: string;
  /** One line for each item. */
  lines: readonly string[];
  card?: CardSnapshot;
}

/** Builds the text of every notification, and so is the one place that applies the lock. */
export function createNotificationText(
  { headline, lines, card }: NotificationContent,
  { cards, isLockEnabled }: Pick<NotificationContext, 'cards' | 'isLockEnabled'>,
): NotificationText {
  if (isLockEnabled) {
    return { title: headline, body: LOCKED_BODY };
  }
  const omittedCount = lines.length - MAX_LINE_COUNT;
  const shownLines =
    omittedCount > 1 ? [...lines.slice(0, MAX_LINE_COUNT), `und ${omittedCount} weitere`] : lines;
  return {
    title: card && cards.length > 1 ? `${card.account.displayName}: ${headline}` : headline,
    body: shownLines.join('\n'),
  };
}

export function isConcealedText({ body }: NotificationText): boolean {
  return body === LOCKED_BODY;
}
