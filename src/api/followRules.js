/** @import { components } from './schema' */
import { api } from './client';

export const getRulesResource = (targetType) => ({ path: '/follow-rules', params: { targetType } });

export const getRuleResource = (ruleId) => ({ path: `/follow-rules/${ruleId}` });

export const getTimelineResource = (ruleId) => ({ path: `/follow-rules/${ruleId}/timeline` });

export const getFollowStateResource = (target) => ({
  path: '/follow-rules/state',
  params: { targetType: target.type, targetId: target.id },
});

/** @returns {Promise<components['schemas']['FollowState']>} */
export function fetchFollowState(target) {
  const { path, params } = getFollowStateResource(target);
  return api.get(path, { params });
}

/** @returns {Promise<components['schemas']['FollowRuleItem']>} */
export const fetchRule = (ruleId) => api.get(getRuleResource(ruleId).path);

/** Creates a rule with the target's default triggers, or switches its existing rule on. */
export const followTarget = (target) =>
  api.post('/follow-rules', { targetType: target.type, targetId: target.id });

/** @returns {Promise<components['schemas']['FollowRuleItem']>} */
export const saveRule = ({ targetType, targetId, triggers, enabled, muted, deliveryMode }) =>
  api.put('/follow-rules', { targetType, targetId, triggers, enabled, muted, deliveryMode });

export const deleteRule = (ruleId) => api.delete(`/follow-rules/${ruleId}`);
