import { useTranslation } from '@liasse/core';
import { Screen } from '@liasse/ui';
import type { ReactElement } from 'react';
import { ConnectionStrip } from '../shared/ConnectionStrip';

export function SharesScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.shares')} banner={<ConnectionStrip />} />;
}
