import type { Share, ShareDeliveryState } from '@liasse/api-client';
import type { Formatters, TFunction } from '@liasse/core';
import { getShareAudience, getShareState } from '@liasse/features';
import type { IconName, Tone } from '@liasse/ui';
import { getValidityStatus, getViewCountText } from '../sharesViewModel';

export interface TrackingRow {
  icon: IconName;
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
}

const DELIVERY_TONES = {
  queued: 'primary',
  sent: 'success',
  failed: 'error',
  manual: 'neutral',
} satisfies Record<ShareDeliveryState, Tone>;

export function getTrackingRows(
  share: Share,
  currentTime: number,
  t: TFunction,
  formatters: Formatters,
): TrackingRow[] {
  const { deliveryState, lastViewedAt, failedCodeTries, expiresAt } = share;
  const { formatDate, formatDateTime, formatRelativeTime, formatTime } = formatters;
  const state = getShareState(share, currentTime);
  const deliveryRow: TrackingRow | null = deliveryState && {
    icon: share.channel === 'sms' ? 'message-square' : 'mail',
    title: getShareAudience(share, t),
    subtitle: t(`shares.delivery.${deliveryState}`),
    subtitleTone: DELIVERY_TONES[deliveryState],
  };
  const viewRow: TrackingRow = {
    icon: 'eye',
    title: getViewCountText(share, t),
    subtitle: lastViewedAt
      ? t('shares.details.lastViewed', { time: formatRelativeTime(lastViewedAt) })
      : t('shares.details.createdOn', { date: formatDateTime(share.createdAt) }),
  };
  const validityRow: TrackingRow = {
    icon: 'clock',
    title:
      state === 'expired'
        ? t('shares.state.expired')
        : getValidityStatus(share, currentTime, t, formatters).text,
    subtitle:
      state === 'active'
        ? t('shares.composer.until', {
            date: formatDate(expiresAt, 'longWeekday'),
            time: formatTime(expiresAt),
          })
        : formatDateTime(share.revokedAt ?? expiresAt),
  };
  const codeRow: TrackingRow = {
    icon: share.hasCode ? 'shield-check' : 'lock-open',
    title: t(share.hasCode ? 'shares.details.hasCode' : 'shares.details.hasNoCode'),
    subtitle: failedCodeTries
      ? t('shares.details.wrongCodeCount', { count: failedCodeTries })
      : undefined,
    subtitleTone: 'warning',
  };
  return [deliveryRow, viewRow, validityRow, codeRow].filter((row) => row !== null);
}
