import type { Document } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import {
  listFolders,
  MAX_DOCUMENT_NAME_LENGTH,
  resolveFolderName,
  useConnections,
  useDocuments,
  useUpdateDocument,
} from '@liasse/features';
import {
  ActionRow,
  Card,
  ListRow,
  Monogram,
  Section,
  Sheet,
  showFlashMessage,
  TextPromptSheet,
} from '@liasse/ui';
import { useState, type ReactElement } from 'react';

type Destination = Pick<Document, 'folder'> | Pick<Document, 'connectionId'>;

interface MoveSheetProps {
  visible: boolean;
  onClose: () => void;
  documents: Document[];
  /** Offers one kind of destination instead of both. */
  field?: 'folder' | 'connectionId';
  onMoved?: () => void;
}

export function MoveSheet(props: MoveSheetProps): ReactElement {
  const { visible, onClose, documents, onMoved } = props;
  const { t } = useTranslation();
  const updateDocument = useUpdateDocument();

  function moveDocuments(destination: Destination, name: string | null): void {
    const count = documents.length;
    documents.forEach((document) => updateDocument(document, destination));
    showFlashMessage({
      tone: 'success',
      message: name
        ? t('documents.move.moved', { count, name })
        : t('documents.move.removedFromFolder', { count }),
    });
    onClose();
    onMoved?.();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('documents.move.title')}
      subtitle={
        documents.length === 1
          ? documents[0]?.title
          : t('documents.documentCount', { count: documents.length })
      }
      closeLabel={t('common.close')}
    >
      {props.field !== 'connectionId' && <FolderOptions {...props} onSelect={moveDocuments} />}
      {props.field !== 'folder' && <OrganizationOptions {...props} onSelect={moveDocuments} />}
    </Sheet>
  );
}

interface OptionsProps {
  documents: Document[];
  onSelect: (destination: Destination, name: string | null) => void;
}

function FolderOptions({ documents, onSelect }: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const folders = listFolders(useDocuments().data ?? []);
  const [isNaming, setIsNaming] = useState(false);
  const isCurrent = (name: string): boolean => documents.every(({ folder }) => folder === name);

  function moveToNewFolder(typedName: string): void {
    const folder = resolveFolderName(typedName, folders);
    setIsNaming(false);
    onSelect({ folder }, folder);
  }

  return (
    <Section title={t('documents.fields.folder')}>
      <Card>
        <ActionRow
          icon="folder-plus"
          label={t('documents.move.newFolder')}
          onPress={() => setIsNaming(true)}
        />
        {folders.map(({ name }) => (
          <ListRow
            key={name}
            icon="folder"
            title={name}
            selectionRole="radio"
            selected={isCurrent(name)}
            onPress={() => onSelect({ folder: name }, name)}
          />
        ))}
        {!isCurrent('') && (
          <ListRow
            icon="x"
            title={t('documents.move.noFolder')}
            selectionRole="radio"
            selected={false}
            onPress={() => onSelect({ folder: '' }, null)}
          />
        )}
      </Card>
      <TextPromptSheet
        visible={isNaming}
        onClose={() => setIsNaming(false)}
        title={t('documents.move.newFolder')}
        closeLabel={t('common.close')}
        field={{ label: t('documents.move.folderName'), maxLength: MAX_DOCUMENT_NAME_LENGTH }}
        submitLabel={t('documents.move.createAndMove')}
        onSubmit={moveToNewFolder}
      />
    </Section>
  );
}

function OrganizationOptions({ documents, onSelect }: OptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const connections = useConnections().data ?? [];
  const isCurrent = (id: string | null): boolean =>
    documents.every(({ connectionId }) => connectionId === id);

  if (connections.length === 0) return null;
  return (
    <Section title={t('documents.fields.connectionId')}>
      <Card>
        <ListRow
          icon="files"
          title={t('documents.myDocuments')}
          selectionRole="radio"
          selected={isCurrent(null)}
          onPress={() => onSelect({ connectionId: null }, t('documents.myDocuments'))}
        />
        {connections.map(({ id, orgName, monogram, universe }) => (
          <ListRow
            key={id}
            leading={<Monogram name={monogram} universe={universe} />}
            title={orgName}
            selectionRole="radio"
            selected={isCurrent(id)}
            onPress={() => onSelect({ connectionId: id }, orgName)}
          />
        ))}
      </Card>
    </Section>
  );
}
