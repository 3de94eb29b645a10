import { mockRequest } from './mockServer';

export const LIAM = { id: 'liam', displayName: 'Liam Okafor' };
export const PRIYA = { id: 'priya', displayName: 'Priya Shah' };
export const MAYA = { id: 'maya', displayName: 'Maya Chen' };

const CREATED_AT = '2027-01-05T09:30:00Z';

export const buildComment = (fields) => ({
  id: 'comment',
  documentId: 'terms',
  parentId: null,
  versionNumber: 7,
  author: LIAM,
  body: 'Is this right?',
  mentions: [],
  suggestionSegments: [],
  createdAt: CREATED_AT,
  allowedActions: ['reply'],
  ...fields,
});

export const buildApproval = (fields) => ({
  id: 'approval',
  documentId: 'terms',
  versionNumber: 7,
  status: 'pending',
  requester: PRIYA,
  approvers: [MAYA, LIAM],
  createdAt: CREATED_AT,
  allowedActions: [],
  ...fields,
});

/** Answers the reads of the comment and approval screens, for the document "terms". */
export function mockReview({ comments = [], approvals = [], lastDecidedVersion = null } = {}) {
  mockRequest('GET /documents/terms', {
    id: 'terms',
    title: 'Supply agreement',
    currentVersion: 7,
    allowedActions: ['comment', 'edit', 'request_approval'],
  });
  mockRequest('GET /documents/terms/comments', { items: comments });
  mockRequest('GET /documents/terms/approvals', { items: approvals, lastDecidedVersion });
  mockRequest('GET /documents/terms/members', { items: [LIAM, PRIYA] });
}
