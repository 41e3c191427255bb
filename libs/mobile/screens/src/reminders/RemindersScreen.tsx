import { useTranslation } from '@liasse/core';
import { Screen } from '@liasse/ui';
import type { ReactElement } from 'react';
import { ConnectionStrip } from '../shared/ConnectionStrip';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.reminders')} banner={<ConnectionStrip />} />;
}
