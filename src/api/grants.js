/** @import { components } from './schema' */
import { api } from './client';

export const getGrantsResource = (targetType, targetId) => ({
  path: '/grants',
  params: { targetType, targetId },
});

/** @param {components['schemas']['GrantCreate']} grant */
export const saveGrant = (grant) => api.post('/grants', grant);

export const changeGrant = (id, role) => api.patch(`/grants/${id}`, { role });

export const revokeGrant = (id) => api.delete(`/grants/${id}`);

/**
 * Who else is affected by changing the grant to `role`, or by revoking it without one.
 * @returns {Promise<components['schemas']['GrantImpact']>}
 */
export const fetchGrantImpact = (id, role) => api.get(`/grants/${id}/impact`, { params: { role } });
