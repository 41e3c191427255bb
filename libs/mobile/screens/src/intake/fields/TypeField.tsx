import { useTranslation } from '@liasse/core';
import { DOC_TYPE_BY_SUBTYPE, getDocumentTypeLabel, type UploadPreset } from '@liasse/features';
import { Card, ListRow, SelectField } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { DocumentTypeSheet } from '../../documents/DocumentTypeSheet';
import { DOC_TYPE_TILES } from '../../documents/typeIcons';

type TypeValue = Pick<UploadPreset, 'docType' | 'subtype'>;

interface TypeFieldProps {
  /** An empty value asks the server to detect the type. */
  value: TypeValue;
  onChange: (value: TypeValue) => void;
}

export function TypeField({ value, onChange }: TypeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const docType = value.subtype ? DOC_TYPE_BY_SUBTYPE[value.subtype] : value.docType;
  const kind = docType ? { docType, subtype: value.subtype ?? null } : null;

  return (
    <>
      <SelectField
        label={t('intake.fields.type')}
        icon={kind ? DOC_TYPE_TILES[kind.docType].icon : 'sparkles'}
        value={kind ? getDocumentTypeLabel(kind, t) : t('intake.fields.detectType')}
        onPress={() => setIsOpen(true)}
      />
      <DocumentTypeSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        value={kind}
        onSelect={(selection) =>
          onChange({ ...selection, subtype: selection.subtype ?? undefined })
        }
      >
        <Card>
          <ListRow
            title={t('intake.fields.detectType')}
            subtitle={t('intake.fields.detectTypeDescription')}
            icon="sparkles"
            selectionRole="radio"
            selected={!kind}
            onPress={() => {
              setIsOpen(false);
              onChange({});
            }}
          />
        </Card>
      </DocumentTypeSheet>
    </>
  );
}
