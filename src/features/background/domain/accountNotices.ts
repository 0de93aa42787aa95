import { z } from 'zod';

import type { LocalNotification } from '../../../core/device/notifications';
import type { CardSnapshot, NotificationContext } from '../../reminders/domain/notificationContext';
import { createNotificationText } from '../../reminders/domain/notificationText';
import { NOTICE_TOPICS, type NoticeSubject, type NoticeTopic } from './noticeTopics';

/** Maps `<account id>.<topic name>` to the keys of the subjects that need no further notice. */
export const noticeLogSchema = z.record(z.string(), z.array(z.string()));

export type NoticeLog = z.infer<typeof noticeLogSchema>;

function createNotice(
  card: CardSnapshot,
  topic: NoticeTopic,
  subjects: NoticeSubject[],
  context: NotificationContext,
): LocalNotification {
  const headline = topic.getHeadline(subjects.length);
  const lines = subjects.map(({ line }) => line);
  return {
    id: `${topic.name}.${card.account.id}.${subjects[0]?.key}`,
    ...createNotificationText({ headline, lines, card }, context),
    target: { screen: topic.screen, accountId: card.account.id },
  };
}

/**
 * Returns the notices that `previousLog` does not record yet, and the log that records them. The first
 * data of a card yields none, because the member sees it on adding the card. Subjects of a
 * disabled topic are recorded too, so that enabling it later reports nothing old.
 */
export function collectAccountNotices(previousLog: NoticeLog, context: NotificationContext) {
  const notices: LocalNotification[] = [];
  const log: NoticeLog = {};

  for (const card of context.cards) {
    for (const topic of NOTICE_TOPICS) {
      const logKey = `${card.account.id}.${topic.name}`;
      const handledKeys = previousLog[logKey];
      const subjects = topic.listSubjects(card, context);
      if (subjects === null) {
        if (handledKeys) {
          log[logKey] = handledKeys;
        }
        continue;
      }
      log[logKey] = subjects
        .filter(({ key, state }) => state !== 'pending' || handledKeys?.includes(key))
        .map(({ key }) => key);
      const newSubjects = subjects.filter(
        ({ key, state }) => state === 'reportable' && handledKeys && !handledKeys.includes(key),
      );
      if (newSubjects.length > 0 && topic.isEnabled(context.settings)) {
        notices.push(createNotice(card, topic, newSubjects, context));
      }
    }
  }
  return { notices, log };
}
