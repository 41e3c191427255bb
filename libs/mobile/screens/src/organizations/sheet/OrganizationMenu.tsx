import { useTranslation } from '@liasse/core';
import type { EndConnectionRequest } from '@liasse/features';
import { MenuSheet, type MenuItem } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useRequireOnline } from '../../shared/onlineOnly';
import type { DocumentsTabProps } from './DocumentsTab';
import { EndConnectionSheet } from './EndConnectionSheet';

type EndKind = EndConnectionRequest['kind'];

interface OrganizationMenuProps extends DocumentsTabProps {
  visible: boolean;
  onClose: () => void;
}

export function OrganizationMenu({
  connection,
  actions,
  addDocumentAction,
  ...sheetProps
}: OrganizationMenuProps): ReactElement {
  const { t } = useTranslation();
  const requireOnline = useRequireOnline();
  const [endKind, setEndKind] = useState<EndKind>();
  const { state, canSync } = connection;

  function createEndItem(kind: EndKind): Omit<MenuItem, 'icon'> {
    return {
      label: t(`organizations.end.${kind}.action`),
      description: t(`organizations.end.${kind}.hint`),
      onPress: requireOnline(() => setEndKind(kind)),
    };
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={connection.orgName}
        closeLabel={t('common.close')}
        items={[
          canSync && { ...actions.sync, icon: 'refresh-cw' },
          { ...addDocumentAction, icon: 'file-plus' },
          state !== 'manual' && { ...actions.reconnect, icon: 'plug' },
          state !== 'manual' &&
            state !== 'disconnected' && { ...createEndItem('disconnect'), icon: 'unplug' },
          { ...createEndItem('remove'), icon: 'trash', destructive: true },
        ]}
      />
      <EndConnectionSheet
        connection={connection}
        kind={endKind}
        onClose={() => setEndKind(undefined)}
      />
    </>
  );
}
