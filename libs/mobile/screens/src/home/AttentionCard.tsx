import type { Connection } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { needsAttention } from '@liasse/features';
import { Card, IconTile, ListRow } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/types';
import { getConnectionNotice } from '../organizations/statusViewModel';

/** Renders nothing while every connection is working. */
export function AttentionCard({ connections }: { connections: Connection[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const failingConnections = connections.filter(needsAttention);
  if (failingConnections.length === 0) return null;

  return (
    <Card>
      {failingConnections.map((connection) => {
        const notice = getConnectionNotice(connection, t);
        return (
          <ListRow
            key={connection.id}
            title={t('home.attention', { name: connection.orgName })}
            subtitle={notice?.title}
            subtitleTone={notice?.tone}
            leading={notice && <IconTile icon={notice.icon} tone={notice.tone} />}
            chevron
            onPress={() => navigation.navigate('Organization', { connectionId: connection.id })}
          />
        );
      })}
    </Card>
  );
}
