import type { Share } from '@liasse/api-client';
import type { TFunction } from '@liasse/core';

/** Writes a French number as it is dialled in France, and leaves any other recipient as it is. */
export function formatShareRecipient(recipient: string): string {
  if (!/^\+33\d{9}$/.test(recipient)) return recipient;
  return recipient.replace('+33', '0').replace(/\d\d(?!$)/g, '$&\u00a0');
}

export function getShareAudience({ recipient }: Share, t: TFunction): string {
  return recipient ? formatShareRecipient(recipient) : t('shares.mode.link');
}
