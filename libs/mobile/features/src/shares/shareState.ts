import type { Share, ShareState } from '@liasse/api-client';

/** A cached share may have expired since it was fetched. */
export function getShareState(share: Share, currentTime: number): ShareState {
  return share.state === 'active' && Date.parse(share.expiresAt) <= currentTime
    ? 'expired'
    : share.state;
}
