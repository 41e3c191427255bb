import { useTranslation } from '@liasse/core';
import { Screen } from '@liasse/ui';
import type { ReactElement } from 'react';
import { ConnectionStrip } from '../shared/ConnectionStrip';

export function ProceduresScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.procedures')} banner={<ConnectionStrip />} />;
}
