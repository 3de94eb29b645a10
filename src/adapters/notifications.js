import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const { DEFAULT, HIGH } = Notifications.AndroidImportance;

// The keys are the server's channel names.
const ANDROID_CHANNELS = {
  direct: { name: 'Approvals, mentions and shares', importance: HIGH },
  following: { name: 'What you follow', importance: DEFAULT },
  reminders: { name: 'Timed reminders', importance: HIGH },
};

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldPlaySound: true,
    shouldSetBadge: false,
    shouldShowBanner: true,
    shouldShowList: true,
  }),
});

let channelCreation;

function createChannels() {
  if (Platform.OS !== 'android') return null;
  channelCreation ??= Promise.all(
    Object.entries(ANDROID_CHANNELS).map(([channelId, channel]) =>
      Notifications.setNotificationChannelAsync(channelId, channel),
    ),
  );
  return channelCreation;
}

const summarizeRequest = ({ identifier, content }) => ({ identifier, data: content.data ?? {} });

export const notifications = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return { isGranted: granted, canAskAgain };
  },

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannels();
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  /** Shows the notification at `date`, which must be in the future, or now without one. */
  async postNotification({ identifier, channel: channelId, title, body, data, date }) {
    await createChannels();
    const { DATE } = Notifications.SchedulableTriggerInputTypes;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data, sound: true },
      trigger: date ? { type: DATE, date, channelId } : { channelId },
    });
  },

  async listScheduled() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(summarizeRequest);
  },

  cancelScheduled: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),

  async listPresented() {
    const presented = await Notifications.getPresentedNotificationsAsync();
    return presented.map(({ request }) => summarizeRequest(request));
  },

  dismissPresented: (identifier) => Notifications.dismissNotificationAsync(identifier),

  /** On Android, a count of 0 also dismisses every presented notification. */
  setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),

  /** Calls `listener(data)` once for each tap, including the one that launched the app. */
  watchTaps(listener) {
    function reportTap(response) {
      Notifications.clearLastNotificationResponse();
      listener(summarizeRequest(response.notification.request).data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
};
