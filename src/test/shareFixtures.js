import { addDays } from 'date-fns';

export const SHARED_DOCUMENT = {
  id: 'contract',
  title: 'Framework contract',
  type: 'pdf',
  currentVersion: 3,
};

export const buildShare = (fields) => ({
  id: 'share',
  document: SHARED_DOCUMENT,
  recipientLabel: 'Harbor Logistics',
  status: 'active',
  isWaiting: true,
  maxOpeners: 2,
  openerCount: 0,
  readCount: 0,
  confirmCount: 0,
  confirmedVersion: null,
  refusalCount: 0,
  requireConfirm: true,
  expiresAt: addDays(new Date(), 7).toISOString(),
  revokedAt: null,
  createdBy: { id: 'maya', displayName: 'Maya Chen' },
  token: '5b3e0c1da8f',
  url: 'https://docs.example.com/s/5b3e0c1da8f',
  watermark: 'Harbor Logistics',
  allowDownload: false,
  openers: [],
  events: [],
  nextEventsCursor: null,
  ...fields,
});
