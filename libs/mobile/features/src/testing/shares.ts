import type { Share } from '@liasse/api-client';

/** An active link to `createTestDocument()`, which expires a week after `TEST_TIME`. */
export function createTestShare(values: Partial<Share> = {}): Share {
  return {
    id: 'share-1',
    userId: 'account-1',
    url: 'https://liasse.test/s/share-1',
    docIds: ['document-1'],
    mode: 'link',
    channel: 'link_only',
    recipient: null,
    deliveryState: null,
    hasCode: false,
    failedCodeTries: 0,
    views: 0,
    lastViewedAt: null,
    state: 'active',
    revocationReason: null,
    revokedAt: null,
    expiresAt: '2027-01-18T09:00:00Z',
    createdAt: '2027-01-11T09:00:00Z',
    ...values,
  };
}
