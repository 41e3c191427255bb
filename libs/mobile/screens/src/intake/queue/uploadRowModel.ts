import type { AppErrorCode, TFunction } from '@liasse/core';
import { getUploadRemedy, type QueuedUpload, type UploadRemedy } from '@liasse/features';
import type { IconName, Tone } from '@liasse/ui';

export interface UploadRowModel {
  icon: IconName;
  tone: Tone;
  statusText: string;
  remedy: UploadRemedy;
}

const REFUSAL_TILES = {
  retry: { icon: 'circle-alert', tone: 'error' },
  enter_password: { icon: 'file-lock', tone: 'warning' },
  upgrade: { icon: 'hard-drive', tone: 'warning' },
  remove_organization: { icon: 'building', tone: 'warning' },
  none: { icon: 'file-x', tone: 'error' },
} satisfies Record<UploadRemedy, Pick<UploadRowModel, 'icon' | 'tone'>>;

export function getRefusalText(errorCode: AppErrorCode, t: TFunction): string {
  return getUploadRemedy(errorCode) === 'remove_organization'
    ? t('intake.queue.organizationRemoved')
    : t(`errors.${errorCode}`);
}

export function getUploadRowModel(
  { status, errorCode, progress, failureCount }: QueuedUpload,
  isOnline: boolean,
  t: TFunction,
): UploadRowModel {
  if (errorCode) {
    const remedy = getUploadRemedy(errorCode);
    return { ...REFUSAL_TILES[remedy], statusText: getRefusalText(errorCode, t), remedy };
  }
  const pendingRow = { icon: 'cloud-upload', tone: 'warning', remedy: 'none' } as const;
  if (!isOnline) return { ...pendingRow, statusText: t('common.queue.waitingForNetwork') };
  if (status === 'sending') {
    const statusText =
      progress < 1
        ? t('intake.queue.sending', { percent: Math.floor(progress * 100) })
        : t('intake.queue.checking');
    return { ...pendingRow, tone: 'primary', statusText };
  }
  return failureCount > 0
    ? { ...pendingRow, remedy: 'retry', statusText: t('intake.queue.retrying') }
    : { ...pendingRow, tone: 'neutral', statusText: t('common.queue.waiting') };
}
