import { useTranslation } from '@liasse/core';
import {
  listFolders,
  MAX_DOCUMENT_NAME_LENGTH,
  resolveFolderName,
  useConnections,
  useDocuments,
  type UploadDestination,
} from '@liasse/features';
import {
  ActionRow,
  Card,
  ListRow,
  Monogram,
  Section,
  SelectField,
  Sheet,
  TextPromptSheet,
} from '@liasse/ui';
import { useMemo, useState, type ReactElement } from 'react';

interface DestinationFieldProps {
  /** An empty value is "My documents". */
  value: UploadDestination;
  onChange: (value: UploadDestination) => void;
}

export function DestinationField({ value, onChange }: DestinationFieldProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'destinations' | 'new_folder'>();
  const connections = useConnections().data ?? [];
  const documents = useDocuments().data;
  const folders = useMemo(() => listFolders(documents ?? []), [documents]);
  // A folder that was just named has no document yet.
  const folderNames = new Set([...folders.map(({ name }) => name), value.folder ?? '']);
  const closeSheet = (): void => setOpenSheet(undefined);

  function selectDestination(destination: UploadDestination): void {
    closeSheet();
    onChange(destination);
  }

  return (
    <>
      <SelectField
        label={t('intake.fields.destination')}
        icon={value.connectionId ? 'building' : value.folder ? 'folder' : 'files'}
        value={
          value.connectionId
            ? connections.find(({ id }) => id === value.connectionId)?.orgName
            : value.folder || t('documents.myDocuments')
        }
        onPress={() => setOpenSheet('destinations')}
      />
      <Sheet
        visible={openSheet === 'destinations'}
        onClose={closeSheet}
        title={t('intake.fields.destination')}
        closeLabel={t('common.close')}
      >
        <Card>
          <ListRow
            icon="files"
            title={t('documents.myDocuments')}
            selectionRole="radio"
            selected={!value.connectionId && !value.folder}
            onPress={() => selectDestination({})}
          />
        </Card>
        <Section title={t('documents.folders')}>
          <Card>
            {[...folderNames].filter(Boolean).map((folder) => (
              <ListRow
                key={folder}
                icon="folder"
                title={folder}
                selectionRole="radio"
                selected={folder === value.folder}
                onPress={() => selectDestination({ folder })}
              />
            ))}
            <ActionRow
              icon="folder-plus"
              label={t('documents.move.newFolder')}
              onPress={() => setOpenSheet('new_folder')}
            />
          </Card>
        </Section>
        {connections.length > 0 && (
          <Section title={t('intake.fields.organizations')}>
            <Card>
              {connections.map(({ id: connectionId, orgName, monogram, universe }) => (
                <ListRow
                  key={connectionId}
                  leading={<Monogram name={monogram} universe={universe} />}
                  title={orgName}
                  selectionRole="radio"
                  selected={connectionId === value.connectionId}
                  onPress={() => selectDestination({ connectionId })}
                />
              ))}
            </Card>
          </Section>
        )}
      </Sheet>
      <TextPromptSheet
        visible={openSheet === 'new_folder'}
        onClose={closeSheet}
        title={t('documents.move.newFolder')}
        closeLabel={t('common.close')}
        field={{ label: t('documents.move.folderName'), maxLength: MAX_DOCUMENT_NAME_LENGTH }}
        submitLabel={t('common.done')}
        onSubmit={(name) => selectDestination({ folder: resolveFolderName(name, folders) })}
      />
    </>
  );
}
