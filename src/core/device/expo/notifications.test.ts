import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoModule = jest.mocked(ExpoNotifications);
const TARGET = { screen: 'loans', accountId: 'account-1' };

function arrangeLaunchByTap(data) {
  expoModule.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  expoModule.clearLastNotificationResponse.mockImplementation(() =>
    expoModule.getLastNotificationResponse.mockReturnValue(null),
  );
}

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('maps the status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  expoModule.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await createNotifications().getPermission()).toBe(expected);
});

test('lists a scheduled notification with the values that scheduled it', async () => {
  const expected = {
    id: 'a',
    title: 'T',
    body: 'B',
    target: TARGET,
    fireAt: new Date('2027-03-08T08:00:00Z'),
  };
  const notifications = createNotifications();
  await notifications.schedule(expected);
  const storedRequests = JSON.stringify(expoModule.scheduleNotificationAsync.mock.lastCall);
  expoModule.getAllScheduledNotificationsAsync.mockResolvedValue(JSON.parse(storedRequests));

  expect(await notifications.listScheduled()).toEqual([expected]);
});

test('reports the tap that launched the app once', () => {
  arrangeLaunchByTap({ target: TARGET });
  const notifications = createNotifications();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('ignores a tap whose target is unknown', () => {
  arrangeLaunchByTap({ target: { screen: 'map' } });
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});
