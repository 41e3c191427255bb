import { useTranslation } from '@liasse/core';
import { Icon } from '@liasse/ui';
import type { ReactElement } from 'react';

export function ReadyIcon(): ReactElement {
  const { t } = useTranslation();
  return <Icon name="circle-check" size={22} color="success" label={t('procedures.row.ready')} />;
}
