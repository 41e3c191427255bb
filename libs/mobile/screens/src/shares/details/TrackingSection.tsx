import type { Share } from '@liasse/api-client';
import { useFormatters, useTranslation } from '@liasse/core';
import { Card, ListRow, Section, useAnnouncement } from '@liasse/ui';
import type { ReactElement } from 'react';
import { getTrackingRows } from './trackingViewModel';

export function TrackingSection({
  share,
  currentTime,
}: {
  share: Share;
  currentTime: number;
}): ReactElement {
  const { t } = useTranslation();
  const rows = getTrackingRows(share, currentTime, t, useFormatters());
  useAnnouncement(share.deliveryState ? t(`shares.delivery.${share.deliveryState}`) : undefined);

  return (
    <Section title={t('shares.details.tracking')}>
      <Card>
        {rows.map((row) => (
          <ListRow key={row.icon} {...row} />
        ))}
      </Card>
    </Section>
  );
}
