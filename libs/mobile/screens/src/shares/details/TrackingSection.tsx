import type { Share } from '@liasse/api-client';
import { useFormatters, useTranslation } from '@liasse/core';
import { Card, ListRow, Section, useAnnouncement } from '@liasse/ui';
import type { ReactElement } from 'react';
import { getTrackingRows } from './trackingModel';

export function TrackingSection({ share, now }: { share: Share; now: number }): ReactElement {
  const { t } = useTranslation();
  const rows = getTrackingRows(share, now, t, useFormatters());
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
