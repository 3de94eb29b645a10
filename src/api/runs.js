/** @import { components } from './schema' */
import { api } from './client';

export const getOpenRunsResource = () => ({ path: '/runs', params: { limit: 100 } });

/** Another member's run is not stored on the phone, as a change of superior ends access to it. */
export const getRunResource = (id, viewerId) => ({
  path: `/runs/${id}`,
  isPersisted: (run) => run.member.id === viewerId,
});

/** @param {components['schemas']['RunCreate']} run */
export const startRun = (run) => api.post('/runs', run);

/**
 * @param {components['schemas']['StepLogCreate']} stepLog
 * @returns {Promise<components['schemas']['StepLogEntry']>}
 */
export const completeStep = (runId, stepLog) => api.post(`/runs/${runId}/steps`, stepLog);

/** @returns {Promise<components['schemas']['RunDetail']>} */
export const abandonRun = (runId, reason) => api.post(`/runs/${runId}/abandon`, { reason });
