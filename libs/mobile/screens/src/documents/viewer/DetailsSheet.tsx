import type { Document } from '@liasse/api-client';
import { useFormatters, useTranslation } from '@liasse/core';
import { useRefusedDate } from '@liasse/features';
import { Card, ListRow, RowIconButton, Section, Sheet } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useOrganizationNames } from '../useOrganizationNames';
import { FIELD_ICONS } from './fieldIcons';
import type { FieldEditor } from './useFieldEditor';
import { getFileSummary, getMatchingFields, type FieldValue } from './viewerModel';

interface DetailsSheetProps {
  visible: boolean;
  onClose: () => void;
  document: Document;
  editor: FieldEditor;
}

export function DetailsSheet({ document, editor, ...sheetProps }: DetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const organizationNames = useOrganizationNames();
  const refusedDate = useRefusedDate(document.id);
  const { title, folder, connectionId, issuer, source, createdAt, detectedFields } = document;

  const fields: FieldValue[] = [
    { field: 'title', text: title, isDetected: detectedFields.includes('title') },
    ...getMatchingFields(document, t, formatters),
    { field: 'folder', text: folder || null, isDetected: false },
  ];
  if (organizationNames.size > 0) {
    const text = organizationNames.get(connectionId ?? '') ?? t('documents.myDocuments');
    fields.push({ field: 'connectionId', text, isDetected: false });
  }

  return (
    <Sheet {...sheetProps} title={t('documents.actions.details')} closeLabel={t('common.close')}>
      <Card>
        {fields.map((value) => (
          <FieldRow
            key={value.field}
            {...value}
            editor={editor}
            error={
              value.field === refusedDate?.field ? t(`errors.${refusedDate.errorCode}`) : undefined
            }
          />
        ))}
      </Card>
      <Section title={t('documents.details.file')}>
        <Card>
          <ListRow
            icon="file"
            title={getFileSummary(document, t, formatters)}
            subtitle={t(`documents.details.sources.${source}`, {
              date: formatters.formatDateTime(createdAt),
            })}
          />
          {issuer !== null && (
            <ListRow icon="stamp" title={issuer} subtitle={t('documents.details.issuer')} />
          )}
        </Card>
      </Section>
    </Sheet>
  );
}

function FieldRow(props: FieldValue & { editor: FieldEditor; error?: string }): ReactElement {
  const { field, text, isDetected, editor, error } = props;
  const { t } = useTranslation();
  const label = t(`documents.fields.${field}`);
  const valueTone = isDetected ? 'primary' : undefined;
  const isDate = field === 'issuedAt' || field === 'expiresAt' || field === 'periodMonth';
  const isClearable = isDate && text !== null;

  return (
    <ListRow
      icon={isDetected ? 'sparkles' : FIELD_ICONS[field]}
      title={text ?? t('documents.details.notSet')}
      titleColor={text === null ? 'textMuted' : 'text'}
      subtitle={error ?? (isDetected ? `${label} · ${t('documents.detected')}` : label)}
      subtitleTone={error ? 'error' : valueTone}
      chevron={!isClearable}
      trailingAction={
        isClearable && (
          <RowIconButton
            icon="x"
            color="textMuted"
            label={`${t('common.clear')} ${label}`}
            onPress={() => editor.saveEdit({ [field]: null })}
          />
        )
      }
      onPress={() => editor.editField(field)}
    />
  );
}
