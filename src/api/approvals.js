/** @import { components } from './schema' */
import { api } from './client';

export const getApprovalsResource = (documentId) => ({
  path: `/documents/${documentId}/approvals`,
  params: { limit: 20 },
});

/**
 * @param {components['schemas']['ApprovalCreate']} request
 * @returns {Promise<components['schemas']['ApprovalDetail']>}
 */
export const requestApproval = (documentId, request) =>
  api.post(`/documents/${documentId}/approvals`, request);

/** @param {components['schemas']['DecisionCreate']} decision */
export const recordDecision = (approvalId, decision) =>
  api.post(`/approvals/${approvalId}/decisions`, decision);

export const remindApprover = (approvalId, memberId) =>
  api.post(`/approvals/${approvalId}/remind`, { memberId });

export const cancelApproval = (approvalId) => api.post(`/approvals/${approvalId}/cancel`);
