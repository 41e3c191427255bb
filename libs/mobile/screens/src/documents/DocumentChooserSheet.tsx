import type { Document } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { useDocuments } from '@liasse/features';
import { Button, CardList, ListState, Sheet } from '@liasse/ui';
import type { EmptyStateProps } from '@liasse/ui';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useListState } from '../shared/QueryState';
import { DocumentRow } from './DocumentRow';
import { DocumentSearchField } from './DocumentSearchField';
import { getDocumentId, toggleId } from './selection';
import { useFilteredDocuments } from './useFilteredDocuments';

export interface DocumentChooserSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Only the documents that it accepts are listed. */
  filter?: (document: Document) => boolean;
  /** With 1, a tap chooses at once. */
  maxCount?: number;
  initialIds?: readonly string[];
  /** Shown when `filter` accepts no document. */
  empty?: EmptyStateProps;
  /** Called after `onClose`, with the ids in the order of selection. */
  onConfirm: (documentIds: string[]) => void;
  /** Controls shown above the list. */
  children?: ReactNode;
}

export function DocumentChooserSheet(props: DocumentChooserSheetProps): ReactElement {
  const { visible, onClose, title, subtitle, maxCount, initialIds = [], onConfirm } = props;
  const { t } = useTranslation();
  const [changedIds, setChangedIds] = useState<string[]>();
  const selectedIds = changedIds ?? initialIds;
  const isSingle = maxCount === 1;

  function closeSheet(): void {
    setChangedIds(undefined);
    onClose();
  }

  function confirmIds(ids: readonly string[]): void {
    closeSheet();
    onConfirm([...ids]);
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title={title}
      subtitle={subtitle}
      closeLabel={t('common.close')}
      scroll={false}
      footer={
        !isSingle && (
          <Button
            label={
              selectedIds.length > 0
                ? t('documents.chooser.confirm', { count: selectedIds.length })
                : t('documents.chooser.confirmNone')
            }
            disabled={selectedIds.length === 0}
            onPress={() => confirmIds(selectedIds)}
          />
        )
      }
    >
      <ChooserList
        {...props}
        selectedIds={selectedIds}
        onPress={(id) => (isSingle ? confirmIds([id]) : setChangedIds(toggleId(selectedIds, id)))}
      />
    </Sheet>
  );
}

interface ChooserListProps extends DocumentChooserSheetProps {
  selectedIds: readonly string[];
  onPress: (documentId: string) => void;
}

function ChooserList(props: ChooserListProps): ReactElement {
  const { filter, maxCount = Infinity, empty, selectedIds, onPress } = props;
  const { t } = useTranslation();
  const query = useDocuments();
  const [filters, setFilters] = useState({ searchText: '' });
  const { searchText } = filters;
  const matches = useFilteredDocuments(query.data, filters);
  const sections = useMemo(
    () => [{ key: 'documents', items: filter ? matches.filter(filter) : matches }],
    [matches, filter],
  );
  const isFull = maxCount > 1 && selectedIds.length >= maxCount;
  const listState = useListState(query, {
    isEmpty: true,
    loading: { leading: 'thumbnail' },
    empty: searchText
      ? { icon: 'search-x', title: t('documents.noResults.title') }
      : (empty ?? { icon: 'files', title: t('documents.chooser.empty') }),
  });

  return (
    <>
      <DocumentSearchField
        value={searchText}
        onChangeText={(text) => setFilters({ searchText: text })}
      />
      <CardList
        // A new search starts at the top.
        key={searchText}
        sections={sections}
        getKey={getDocumentId}
        header={props.children}
        empty={<ListState {...listState} />}
        renderItem={(document) => (
          <DocumentRow
            document={document}
            selectionRole={maxCount === 1 ? 'radio' : 'checkbox'}
            selected={selectedIds.includes(document.id)}
            disabled={isFull && !selectedIds.includes(document.id)}
            onPress={() => onPress(document.id)}
          />
        )}
      />
    </>
  );
}
