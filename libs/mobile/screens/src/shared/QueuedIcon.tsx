import { useTranslation } from '@liasse/core';
import { Icon } from '@liasse/ui';
import type { ReactElement } from 'react';

export function QueuedIcon(): ReactElement {
  const { t } = useTranslation();
  return <Icon name="cloud-upload" size={20} color="warning" label={t('common.queue.waiting')} />;
}
