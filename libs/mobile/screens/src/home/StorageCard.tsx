import type { Account } from '@liasse/api-client';
import { useFormatters, useTranslation } from '@liasse/core';
import { Card, IconTile, ListRow, ProgressRing } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/types';
import { getStorageSummary } from './homeViewModel';

export function StorageCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, detail, gauge } = getStorageSummary(account, t, useFormatters());
  const label = t('home.storage.label');

  return (
    <Card>
      <ListRow
        title={title}
        subtitle={detail}
        leading={
          gauge ? (
            <ProgressRing {...gauge} size={38} accessibilityLabel={label} />
          ) : (
            <IconTile icon="hard-drive" tone="primary" />
          )
        }
        accessibilityLabel={`${label}, ${title}, ${detail}`}
        onPress={() => navigation.navigate('Settings')}
      />
    </Card>
  );
}
