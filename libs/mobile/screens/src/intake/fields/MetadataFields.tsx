import { useToday, useTranslation } from '@liasse/core';
import type { UploadMetadata } from '@liasse/features';
import type { ReactElement } from 'react';
import { DateField } from '../../shared/dateFields';
import { DestinationField } from './DestinationField';
import { TypeField } from './TypeField';

interface MetadataFieldsProps {
  value: UploadMetadata;
  onChange: (value: UploadMetadata) => void;
  dateHint?: string;
}

export function MetadataFields({ value, onChange, dateHint }: MetadataFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <DestinationField
        value={value}
        onChange={({ connectionId, folder }) => onChange({ ...value, connectionId, folder })}
      />
      <TypeField
        value={value}
        onChange={({ docType, subtype }) => {
          const periodMonth = docType === value.docType ? value.periodMonth : undefined;
          onChange({ ...value, docType, subtype, periodMonth });
        }}
      />
      <DateField
        clearable
        label={t('intake.fields.issuedAt')}
        placeholder={t('intake.fields.issuedAtPlaceholder')}
        hint={value.issuedAt && dateHint}
        maximumDate={useToday()}
        value={value.issuedAt ?? null}
        onChange={(issuedAt) => onChange({ ...value, issuedAt: issuedAt ?? undefined })}
      />
    </>
  );
}
