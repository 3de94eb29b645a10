const MAYA = { id: 'maya', displayName: 'Maya Chen' };

export const STEPS = [
  { order: 1, title: 'Check the register', guidance: 'Look for gaps.', needsAttachment: false },
  { order: 2, title: 'Collect bank details', guidance: '', needsAttachment: true },
];

export const createPage = (items, fields) => ({ items, nextCursor: null, ...fields });

export const buildTemplate = (fields) => ({
  id: 'onboarding',
  name: 'Supplier onboarding',
  steps: STEPS,
  active: true,
  author: MAYA,
  updatedAt: '2026-01-05T09:00:00Z',
  allowedActions: ['start', 'duplicate', 'edit', 'delete'],
  ...fields,
});

export const buildStepLog = (fields) => ({
  id: 'log-1',
  order: 1,
  title: STEPS[0].title,
  note: 'Active since 2011.',
  file: null,
  at: '2026-01-06T10:00:00Z',
  ...fields,
});

export const buildRun = ({ stepLogs = [], ...fields } = {}) => ({
  id: 'run-1',
  templateId: 'onboarding',
  name: 'Supplier onboarding',
  status: 'in_progress',
  steps: STEPS,
  stepCount: STEPS.length,
  stepLogs,
  completedStepCount: stepLogs.length,
  startedAt: '2026-01-06T09:00:00Z',
  updatedAt: '2026-01-06T09:00:00Z',
  doneAt: null,
  abandonReason: null,
  member: MAYA,
  superior: { id: 'liam', displayName: 'Liam Okafor' },
  allowedActions: ['complete_step', 'abandon'],
  ...fields,
});
