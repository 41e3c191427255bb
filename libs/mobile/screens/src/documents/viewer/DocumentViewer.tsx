import { useTranslation } from '@liasse/core';
import { getOriginalFile, type LibraryDocument } from '@liasse/features';
import { MenuSheet, Screen } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';
import { AddToProcedureSheet } from '../../procedures/AddToProcedureSheet';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { useRequireOnline } from '../../shared/onlineOnly';
import { useBackAction } from '../../shared/useBackAction';
import { DeleteSheet } from '../DeleteSheet';
import { MoveSheet } from '../MoveSheet';
import { Toolbar } from '../Toolbar';
import { useSaveCopies } from '../useSaveCopies';
import { DetailsSheet } from './DetailsSheet';
import { DocumentPreview } from './DocumentPreview';
import { DynamicForm } from './DynamicForm';
import { LockedDocument } from './LockedDocument';
import { useFieldEditor } from './useFieldEditor';
import { ViewerHeader } from './ViewerHeader';

type SheetName = 'menu' | 'details' | 'procedure' | 'move' | 'delete';

export function DocumentViewer({ document }: { document: LibraryDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const back = useBackAction();
  const requireOnline = useRequireOnline();
  const editor = useFieldEditor(document);
  const { saveCopies, isSaving } = useSaveCopies();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const documentIds = [document.id];
  const isBundle = document.source === 'bundle';
  const saveAction = {
    label: t('documents.actions.saveCopy'),
    busy: isSaving,
    onPress: () => saveCopies([getOriginalFile(document)]),
  };

  function getSheetProps(name: SheetName): { visible: boolean; onClose: () => void } {
    return { visible: openSheet === name, onClose: () => setOpenSheet(undefined) };
  }

  function renderContent(): ReactElement {
    if (document.isPasswordRequired) return <LockedDocument document={document} />;
    if (document.processingState === 'ready' && !document.isBundleable) {
      return <DynamicForm document={document} saveAction={saveAction} />;
    }
    return <DocumentPreview documentId={document.id} saveAction={saveAction} />;
  }

  const toolbar = (
    <Toolbar
      actions={[
        {
          icon: 'send',
          label: t('documents.actions.share'),
          onPress: requireOnline(() => navigation.navigate('ShareComposer', { documentIds })),
        },
        !isBundle && {
          icon: 'list-checks',
          label: t('documents.actions.procedure'),
          accessibilityLabel: t('documents.actions.addToProcedure'),
          onPress: () => setOpenSheet('procedure'),
        },
        {
          ...saveAction,
          icon: 'download',
          label: t('common.save'),
          accessibilityLabel: saveAction.label,
        },
        {
          icon: 'info',
          label: t('documents.actions.details'),
          onPress: () => setOpenSheet('details'),
        },
      ]}
    />
  );

  return (
    <Screen
      back={back}
      menu={{ label: t('documents.actions.more'), onPress: () => setOpenSheet('menu') }}
      scroll={false}
      footer={toolbar}
    >
      <ViewerHeader document={document} editor={editor} />
      <ConnectionStrip />
      {renderContent()}
      <MenuSheet
        {...getSheetProps('menu')}
        title={document.title}
        closeLabel={t('common.close')}
        items={[
          {
            icon: 'pencil',
            label: t('documents.actions.rename'),
            onPress: () => editor.editField('title'),
          },
          {
            icon: 'folder-input',
            label: t('documents.actions.move'),
            onPress: () => setOpenSheet('move'),
          },
          !isBundle && {
            icon: 'tag',
            label: t('documents.actions.setType'),
            onPress: () => editor.editField('docType'),
          },
          {
            icon: 'trash',
            label: t('common.delete'),
            destructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <DetailsSheet {...getSheetProps('details')} document={document} editor={editor} />
      <AddToProcedureSheet {...getSheetProps('procedure')} documents={[document]} />
      <MoveSheet {...getSheetProps('move')} documents={[document]} />
      <DeleteSheet {...getSheetProps('delete')} documents={[document]} onDeleted={back.onPress} />
      {editor.sheets}
    </Screen>
  );
}
