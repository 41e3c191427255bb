import type { Procedure } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import {
  getProcedureTitle,
  listSeparateFiles,
  MAX_PROCEDURE_LABEL_LENGTH,
  useEditProcedure,
} from '@liasse/features';
import { ConfirmSheet, MenuSheet, showFlashMessage, TextPromptSheet } from '@liasse/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { useSaveCopies } from '../../documents/useSaveCopies';
import { useAppNavigation } from '../../navigation/types';

interface ChecklistMenuProps {
  procedure: Procedure;
  visible: boolean;
  onClose: () => void;
}

export function ChecklistMenu({ procedure, visible, onClose }: ChecklistMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editProcedure = useEditProcedure();
  const { saveCopies, isSaving } = useSaveCopies();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete'>();
  const separateFiles = listSeparateFiles(procedure, t);
  const closeSheet = (): void => setOpenSheet(undefined);

  // The menu has closed by then, so it cannot show the download's progress.
  useEffect(() => {
    if (isSaving) showFlashMessage({ message: t('procedures.bundle.saving'), icon: 'download' });
  }, [isSaving, t]);

  function setIsClosed(isClosed: boolean): void {
    editProcedure(procedure, { type: 'update', changes: { isClosed } });
  }

  function closeProcedure(): void {
    setIsClosed(true);
    navigation.goBack();
    showFlashMessage({
      message: t('procedures.checklist.closed'),
      icon: 'archive',
      action: { label: t('common.undo'), onPress: () => setIsClosed(false) },
    });
  }

  function renameProcedure(label: string): void {
    closeSheet();
    editProcedure(procedure, { type: 'update', changes: { label: label || null } });
  }

  function deleteProcedure(): void {
    closeSheet();
    navigation.goBack();
    editProcedure(procedure, { type: 'delete' });
  }

  return (
    <>
      <MenuSheet
        visible={visible}
        onClose={onClose}
        closeLabel={t('common.close')}
        title={getProcedureTitle(procedure, t)}
        items={[
          {
            icon: 'pencil',
            label: t('procedures.checklist.rename'),
            onPress: () => setOpenSheet('rename'),
          },
          separateFiles.length > 0 && {
            icon: 'files',
            label: t('procedures.bundle.saveSeparately'),
            description: t('procedures.bundle.saveSeparatelyHint'),
            disabled: isSaving,
            onPress: () => saveCopies(separateFiles),
          },
          procedure.state !== 'closed' && {
            icon: 'archive',
            label: t('procedures.checklist.close'),
            description: t('procedures.checklist.closeHint'),
            onPress: closeProcedure,
          },
          {
            icon: 'trash',
            label: t('procedures.checklist.delete'),
            destructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <TextPromptSheet
        visible={openSheet === 'rename'}
        onClose={closeSheet}
        closeLabel={t('common.close')}
        title={t('procedures.checklist.rename')}
        field={{
          label: t('procedures.checklist.label'),
          hint: t('procedures.start.labelHint'),
          maxLength: MAX_PROCEDURE_LABEL_LENGTH,
        }}
        initialValue={procedure.label ?? ''}
        allowEmpty
        submitLabel={t('common.save')}
        onSubmit={renameProcedure}
      />
      <ConfirmSheet
        visible={openSheet === 'delete'}
        onClose={closeSheet}
        closeLabel={t('common.close')}
        title={t('procedures.checklist.deleteTitle')}
        subtitle={getProcedureTitle(procedure, t)}
        removed={[t('procedures.checklist.deleteRemoved')]}
        kept={[t('procedures.checklist.deleteKept')]}
        confirm={{ label: t('common.delete'), onPress: deleteProcedure }}
        cancelLabel={t('common.cancel')}
      />
    </>
  );
}
