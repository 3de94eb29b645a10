export const TRAVEL_POLICY = {
  type: 'document',
  id: 'travel',
  title: 'Travel policy',
  documentType: 'richtext',
};

export const buildFeedItem = (fields) => ({
  id: 'item',
  refId: 'travel',
  type: 'new_version',
  at: new Date().toISOString(),
  read: false,
  sequence: 3,
  text: 'Liam saved a new version',
  textParts: [{ text: fields?.text ?? 'Liam saved a new version', isStrong: false }],
  actors: [{ id: 'liam', displayName: 'Liam Okafor' }],
  target: TRAVEL_POLICY,
  destination: { screen: 'document', documentId: 'travel' },
  reason: 'You follow Policies',
  rule: { id: 'rule', targetType: 'folder', targetId: 'policies', title: 'Policies' },
  snoozedUntil: null,
  ...fields,
});

export const buildRule = (fields) => ({
  id: 'rule',
  targetType: 'document',
  targetId: 'travel',
  target: TRAVEL_POLICY,
  triggers: ['new_version', 'comment'],
  enabled: true,
  muted: false,
  deliveryMode: 'immediate',
  progress: [],
  ...fields,
});

export const buildFollowState = (fields) => ({
  target: TRAVEL_POLICY,
  rule: buildRule(),
  availableTriggers: ['new_version', 'comment', 'approval_result'],
  defaultTriggers: ['new_version'],
  inherited: [],
  mutedFolder: null,
  ...fields,
});

export const buildReminder = (fields) => ({
  id: 'reminder',
  targetType: 'document',
  targetId: 'travel',
  target: TRAVEL_POLICY,
  destination: { screen: 'document', documentId: 'travel' },
  title: 'Travel policy',
  note: '',
  dueAt: '2100-02-01T09:00:00.000Z',
  recurrence: null,
  cancelTriggers: [],
  status: 'scheduled',
  waitingSince: null,
  progress: null,
  occurrences: [{ identifier: 'reminder:1', dueAt: '2100-02-01T09:00:00.000Z' }],
  ...fields,
});

export const buildPage = (items) => ({ items, nextCursor: null, totalCount: items.length });
