import type { Document } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { countDocumentsBy, DOC_TYPES, useConnections } from '@liasse/features';
import { Chip, ChipRow, IconTile, Monogram, OptionSheet, type Option } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { DOC_TYPE_TILES } from '../typeIcons';
import { OrderChip } from './OrderChip';
import type { LibraryView } from './useLibraryView';

interface FilterChipsProps {
  documents: Document[];
  view: LibraryView;
}

export function FilterChips({ documents, view }: FilterChipsProps): ReactElement {
  const { filters, updateFilters } = view;
  const { t } = useTranslation();
  const connections = useConnections().data ?? [];

  return (
    <ChipRow>
      {filters.folder !== undefined && (
        <Chip
          icon="folder-open"
          trailingIcon="x"
          tone="primary"
          label={filters.folder}
          accessibilityLabel={t('documents.filters.leaveFolder', { name: filters.folder })}
          onPress={() => updateFilters({ folder: undefined })}
        />
      )}
      <FilterChip
        label={t('documents.fields.docType')}
        allLabel={t('documents.filters.allTypes')}
        value={filters.docType}
        onChange={(docType) => updateFilters({ docType })}
        getCounts={() => countDocumentsBy(documents, ({ docType }) => docType)}
        options={DOC_TYPES.map((docType) => ({
          value: docType,
          label: t(`documents.types.${docType}`),
          leading: <IconTile {...DOC_TYPE_TILES[docType]} />,
        }))}
      />
      {(connections.length > 0 || filters.connectionId !== undefined) && (
        <FilterChip
          label={t('documents.fields.connectionId')}
          allLabel={t('documents.filters.allOrganizations')}
          value={filters.connectionId}
          onChange={(connectionId) => updateFilters({ connectionId })}
          getCounts={() => countDocumentsBy(documents, ({ connectionId }) => connectionId)}
          options={connections.map(({ id, orgName, monogram, universe }) => ({
            value: id,
            label: orgName,
            leading: <Monogram name={monogram} universe={universe} />,
          }))}
        />
      )}
      <OrderChip order={view.order} onChange={view.setOrder} />
    </ChipRow>
  );
}

interface FilterChipProps<Value> {
  label: string;
  allLabel: string;
  options: Option<Value>[];
  /** An option without a count has no document, and is not offered. */
  getCounts: () => ReadonlyMap<Value | null, number>;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value>(props: FilterChipProps<Value>): ReactElement {
  const { label, allLabel, options, getCounts, value, onChange } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const counts = isOpen ? getCounts() : undefined;
  const countedOptions = options.flatMap((option) => {
    const count = counts?.get(option.value);
    return count ? [{ ...option, description: t('documents.documentCount', { count }) }] : [];
  });

  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={selectedLabel ? `${label}, ${selectedLabel}` : label}
        tone={value === undefined ? 'neutral' : 'primary'}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | undefined>
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        closeLabel={t('common.close')}
        options={[{ value: undefined, label: allLabel, icon: 'files' }, ...countedOptions]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
