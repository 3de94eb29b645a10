/** @import { components } from './schema' */
import { getPhoneTimeZone } from '../formatting/dates';
import { api } from './client';

/** @returns {Promise<components['schemas']['Membership']>} */
export const createCompany = (name, displayName) =>
  api.post('/companies', { name, displayName, timeZone: getPhoneTimeZone() });

export const renameCompany = (name) => api.patch('/company', { name });

export const transferOwnership = (memberId) => api.put('/company/owner', { memberId });

/** @returns {Promise<components['schemas']['Membership']>} */
export const acceptInvite = (inviteId, displayName) =>
  api.post(`/invites/${inviteId}/accept`, { displayName, timeZone: getPhoneTimeZone() });

export const declineInvite = (id) => api.post(`/invites/${id}/decline`);

/** @param {components['schemas']['InviteCreate']} invite */
export const createInvite = (invite) => api.post('/invites', invite);

export const resendInvite = (id) => api.post(`/invites/${id}/resend`);

export const cancelInvite = (id) => api.delete(`/invites/${id}`);

export const getMembersResource = (query) => ({
  path: '/members',
  params: { q: query || undefined, limit: 100 },
  isPersisted: !query,
});

/** Everyone who can be the author of a search result, which includes former members. */
export const getAuthorsResource = (query) => ({
  path: '/members',
  params: { q: query || undefined, limit: 100, scope: 'authors' },
  isPersisted: !query,
});

export const getDirectoryResource = () => ({ path: '/company/directory' });

export const getMemberResource = (id) => ({ path: `/members/${id}` });

export const changeSuperior = (id, superiorId) => api.patch(`/members/${id}`, { superiorId });

/** @returns {Promise<components['schemas']['RemovalImpact']>} */
export const fetchRemovalImpact = (id) => api.get(`/members/${id}/removal-impact`);

export const removeMember = (id, endAccess) =>
  api.delete(`/members/${id}`, { params: { endAccess } });
