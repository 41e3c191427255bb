import type { Connection } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { useCatalogue } from '@liasse/features';
import { Notice } from '@liasse/ui';
import type { ReactElement } from 'react';
import { getConnectionNotice } from './statusViewModel';
import type { ConnectionActions } from './useConnectionActions';

export interface ConnectionNoticeProps {
  connection: Connection;
  actions: ConnectionActions;
}

/** Says why a connection is not collecting, with the action that fixes it. */
export function ConnectionNotice({
  connection,
  actions,
}: ConnectionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const organization = useCatalogue().data?.find(({ id }) => id === connection.orgId);
  const notice = getConnectionNotice(connection, t, organization?.connectorKind);
  if (!notice) return null;

  const { remedy, ...noticeProps } = notice;
  return <Notice {...noticeProps} action={remedy && actions[remedy]} />;
}
