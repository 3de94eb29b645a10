/** @import { components } from './schema' */
import { api } from './client';

export const getSettingsResource = () => ({ path: '/notification-settings' });

/** @param {components['schemas']['PreferencesUpdate']} changes */
export const updateSettings = (changes) => api.patch('/notification-settings', changes);

export const getTimeZonesResource = () => ({ path: '/time-zones' });

// Notifications cover every membership, so these requests name their company.
const getConfig = (companyId, params) => ({
  headers: { 'X-Company-Id': companyId },
  invalidatesCache: false,
  params,
});

/** @param {components['schemas']['DeviceRegistration']} device */
export const registerDevice = (companyId, device) =>
  api.put('/devices/current', device, getConfig(companyId));

/** @returns {Promise<components['schemas']['NotificationList']>} */
export const fetchNotifications = (companyId, since) =>
  api.get('/notifications', getConfig(companyId, { since }));

/** @returns {Promise<components['schemas']['ReminderList']>} */
export const fetchScheduledReminders = (companyId) =>
  api.get('/reminders', getConfig(companyId, { limit: 100 }));

/** @returns {Promise<components['schemas']['Feed']>} */
export const fetchUnreadItems = (companyId) =>
  api.get('/activity', getConfig(companyId, { filter: 'unread', limit: 100 }));
