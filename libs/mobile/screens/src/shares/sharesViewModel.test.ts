import type { Share } from '@liasse/api-client';
import { createFormatters, createI18n } from '@liasse/core';
import { TEST_TIME } from '@liasse/core/testing';
import { createTestShare } from '@liasse/features/testing';
import { getRowStatus, getShareTitle, groupShares } from './sharesViewModel';

const { t } = createI18n('en');
const formatters = createFormatters('en', { getTime: () => TEST_TIME });

describe('groupShares', () => {
  it('lists a cached active share as expired once its time has passed', () => {
    const share = createTestShare({ expiresAt: '2027-01-11T09:00:00Z' });

    expect(groupShares([share], TEST_TIME, t).map(({ key }) => key)).toEqual(['expired']);
  });

  it('puts active shares first', () => {
    const shares = [createTestShare({ state: 'revoked' }), createTestShare()];

    expect(groupShares(shares, TEST_TIME, t).map(({ key }) => key)).toEqual(['active', 'revoked']);
  });
});

describe('getShareTitle', () => {
  it.each([
    [['a'], { title: 'Lease' }, 'Lease'],
    [['a', 'b', 'c'], { title: 'Lease' }, 'Lease and 2\u00a0others'],
    [['a', 'b'], undefined, '2 documents'],
    [[], undefined, 'Deleted documents'],
  ])('names %j with %j', (docIds, firstDocument, expected) => {
    expect(getShareTitle(createTestShare({ docIds }), firstDocument, t)).toBe(expected);
  });
});

describe('getRowStatus', () => {
  it.each<[Partial<Share>, string, string]>([
    [{}, 'Expires in 7 days', 'success'],
    [{ expiresAt: '2027-01-11T12:00:00Z' }, 'Expires in 3 hours', 'warning'],
    [{ expiresAt: '2027-01-04T12:00:00Z' }, 'Expired on 4 Jan 2027', 'neutral'],
    [{ state: 'revoked', revocationReason: 'wrong_codes' }, 'Revoked after 5 wrong codes', 'error'],
    [{ deliveryState: 'failed' }, 'Not delivered', 'error'],
    [{ deliveryState: 'failed', views: 1 }, 'Expires in 7 days', 'success'],
  ])('describes %j', (values, text, tone) => {
    expect(getRowStatus(createTestShare(values), TEST_TIME, t, formatters)).toEqual({ text, tone });
  });
});
