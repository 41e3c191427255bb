import { useTranslation } from '@liasse/core';
import { useUnfinishedScans } from '@liasse/features';
import { Notice } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';

/** Offers to resume each scan whose review was interrupted by a kill or a forced sign-out. */
export function UnfinishedScans(): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return useUnfinishedScans().map(({ id, files }) => (
    <Notice
      key={id}
      tone="warning"
      icon="scan-line"
      title={t('intake.scan.unfinishedTitle')}
      message={t('intake.scan.unfinishedMessage', { count: files.length })}
      action={{
        label: t('intake.scan.resume'),
        onPress: () => navigation.navigate('Scan', { batchId: id }),
      }}
    />
  ));
}
