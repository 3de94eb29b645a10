import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler() {},
}));

it('creates the channels on Android only', async () => {
  await notifications.requestPermission();
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['direct', 'following', 'reminders'] : []);
});

it('schedules by date, on the channel and under the identifier', async () => {
  const date = new Date(2100, 0, 1);
  await notifications.postNotification({ identifier: 'reminder:1', channel: 'reminders', date });
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'reminder:1',
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

it('reports the tap that launched the app to the first listener only', () => {
  let response = { notification: { request: { content: { data: { itemId: 'item' } } } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => response);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (response = null));
  const listener = jest.fn();
  notifications.watchTaps(listener);
  notifications.watchTaps(listener);
  expect(listener.mock.calls).toEqual([[{ itemId: 'item' }]]);
});
