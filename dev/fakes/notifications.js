/**
 * A notification center in memory. `fireScheduled` and `tapNotification` play the parts of the
 * system and the user, and `promptAnswer` is the user's answer to the permission prompt.
 */
export function createNotifications({ permission = 'undetermined', launchTap = null } = {}) {
  const presented = new Map();
  const scheduled = new Map();
  const tapListeners = new Set();
  let unreportedTap = launchTap;

  function presentNotification(notification) {
    presented.set(notification.identifier, notification);
    fake.alerts.push(notification);
  }

  const fake = {
    permission,
    promptAnswer: 'granted',
    promptCount: 0,
    badgeCount: 0,
    // Every notification that was presented, including those dismissed since.
    alerts: [],

    fireScheduled(identifier) {
      presentNotification(scheduled.get(identifier));
      scheduled.delete(identifier);
    },
    tapNotification(identifier) {
      const { data } = presented.get(identifier);
      presented.delete(identifier);
      for (const listener of tapListeners) listener(data);
    },

    getPermission: async () => ({
      isGranted: fake.permission === 'granted',
      canAskAgain: fake.permission !== 'denied',
    }),
    async requestPermission() {
      fake.promptCount += 1;
      fake.permission = fake.promptAnswer;
    },
    async openSettings() {
      fake.permission = fake.promptAnswer;
    },
    async postNotification(notification) {
      if (notification.date) scheduled.set(notification.identifier, notification);
      else presentNotification(notification);
    },
    listScheduled: async () => [...scheduled.values()],
    cancelScheduled: async (identifier) => scheduled.delete(identifier),
    listPresented: async () => [...presented.values()],
    dismissPresented: async (identifier) => presented.delete(identifier),
    async setBadgeCount(count) {
      fake.badgeCount = count;
    },
    watchTaps(listener) {
      tapListeners.add(listener);
      if (unreportedTap) listener(unreportedTap);
      unreportedTap = null;
      return () => tapListeners.delete(listener);
    },
  };
  return fake;
}
