/** @import { components } from './schema' */
import { api } from './client';

const getTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** @returns {Promise<components['schemas']['Membership']>} */
export const createCompany = (name, displayName) =>
  api.post('/companies', { name, displayName, timeZone: getTimeZone() });

/** @returns {Promise<components['schemas']['Membership']>} */
export const acceptInvite = (inviteId, displayName) =>
  api.post(`/invites/${inviteId}/accept`, { displayName, timeZone: getTimeZone() });

/** @param {components['schemas']['InviteCreate']} invite */
export const createInvite = (invite) => api.post('/invites', invite);

export const getMembersResource = (query) => ({
  path: '/members',
  params: { q: query || undefined, limit: 100 },
  isPersisted: !query,
});
