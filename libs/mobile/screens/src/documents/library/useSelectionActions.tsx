import { useTranslation } from '@liasse/core';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';
import { AddToProcedureSheet } from '../../procedures/AddToProcedureSheet';
import { useRequireOnline } from '../../shared/onlineOnly';
import { DeleteSheet } from '../DeleteSheet';
import { MoveSheet } from '../MoveSheet';
import { getDocumentId } from '../selection';
import { Toolbar } from '../Toolbar';
import type { Selection } from './useSelection';

interface SelectionActions {
  toolbar: ReactElement;
  /** Stays mounted after the selection ends, so that a sheet can finish closing. */
  sheets: ReactElement;
}

export function useSelectionActions({ documents, endSelection }: Selection): SelectionActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireOnline = useRequireOnline();
  const [openSheet, setOpenSheet] = useState<'procedure' | 'move' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const disabled = documents.length === 0;

  function shareDocuments(): void {
    navigation.navigate('ShareComposer', { documentIds: documents.map(getDocumentId) });
    endSelection();
  }

  return {
    toolbar: (
      <Toolbar
        actions={[
          {
            icon: 'send',
            label: t('documents.actions.share'),
            disabled,
            onPress: requireOnline(shareDocuments),
          },
          {
            icon: 'list-checks',
            label: t('documents.actions.procedure'),
            accessibilityLabel: t('documents.actions.addToProcedure'),
            disabled,
            onPress: () => setOpenSheet('procedure'),
          },
          {
            icon: 'folder-input',
            label: t('documents.actions.move'),
            disabled,
            onPress: () => setOpenSheet('move'),
          },
          {
            icon: 'trash',
            label: t('common.delete'),
            destructive: true,
            disabled,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
    ),
    sheets: (
      <>
        <AddToProcedureSheet
          visible={openSheet === 'procedure'}
          onClose={closeSheet}
          documents={documents}
          onAdded={endSelection}
        />
        <MoveSheet
          visible={openSheet === 'move'}
          onClose={closeSheet}
          documents={documents}
          onMoved={endSelection}
        />
        <DeleteSheet
          visible={openSheet === 'delete'}
          onClose={closeSheet}
          documents={documents}
          onDeleted={endSelection}
        />
      </>
    ),
  };
}
