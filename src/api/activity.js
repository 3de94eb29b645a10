import { api } from './client';

/** @param {'all' | 'unread' | 'documents' | 'shares' | 'team' | 'mentions' | 'snoozed'} filter */
export const getFeedResource = (filter) => ({ path: '/activity', params: { filter } });

export const getWaitingResource = () => ({ path: '/activity/waiting' });

export const getUnreadCountResource = () => ({ path: '/activity/unread-count' });

/** @param {import('./schema').components['schemas']['FeedItemUpdate']} changes */
export const updateFeedItem = (itemId, changes) => api.patch(`/activity/${itemId}`, changes);

export const markAllRead = () => api.post('/activity/read-all');

/** @param {import('./schema').components['schemas']['ViewedTarget']} target */
export const markTargetRead = (target) =>
  api.post('/activity/read', target, { invalidatesCache: false });
