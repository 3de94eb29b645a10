/** @import { components } from './schema' */
import { api } from './client';

/** @param {{ status?: 'scheduled' | 'done', targetId?: string }} [params] */
export const getRemindersResource = (params) => ({
  path: '/reminders',
  params: { status: 'scheduled', ...params },
});

/**
 * @param {components['schemas']['ReminderCreate']} reminder `dueAt` can be a Date.
 * @returns {Promise<components['schemas']['ReminderItem']>}
 */
export const createReminder = (reminder) => api.post('/reminders', reminder);

/** @param {components['schemas']['ReminderUpdate']} changes */
export const updateReminder = (reminderId, changes) =>
  api.patch(`/reminders/${reminderId}`, changes);

/** On a repeating reminder, this finishes one occurrence. */
export const completeReminder = (reminderId) => api.post(`/reminders/${reminderId}/done`);

export const snoozeReminder = (reminderId, until) =>
  api.post(`/reminders/${reminderId}/snooze`, { until });

export const deleteReminder = (reminderId) => api.delete(`/reminders/${reminderId}`);
