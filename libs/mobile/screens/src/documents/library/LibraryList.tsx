import { useIsOnline, useTranslation } from '@liasse/core';
import { useNewDocumentIds, useIsLibraryPartial, useQueuedUploads } from '@liasse/features';
import type { LibraryDocument } from '@liasse/features';
import { CardList, ListState, Notice, PaperStack, StatusPill } from '@liasse/ui';
import type { CardListRef, EmptyStateProps } from '@liasse/ui';
import { useScrollToTop } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { QueuedUploads } from '../../intake/QueuedUploads';
import { useAppNavigation } from '../../navigation/types';
import { useListState } from '../../shared/QueryState';
import { DocumentRow } from '../DocumentRow';
import { getDocumentId } from '../selection';
import { FilterChips } from './FilterChips';
import { FolderTiles } from './FolderTiles';
import type { LibraryView } from './useLibraryView';
import type { Selection } from './useSelection';

interface LibraryListProps {
  query: UseQueryResult<LibraryDocument[]>;
  view: LibraryView;
  selection: Selection;
  onAdd: () => void;
}

export function LibraryList({ query, view, selection, onAdd }: LibraryListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isPartial = useIsLibraryPartial();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { searchText, folder, connectionId } = view.filters;
  const hasQueuedUploads = useQueuedUploads({ folder, connectionId }).length > 0;
  const newIds = useNewDocumentIds();
  const documents = query.data ?? [];
  const listRef = useRef<CardListRef<LibraryDocument>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view.filters, view.order]);

  const noResults: EmptyStateProps = {
    icon: 'search-x',
    title: t('documents.noResults.title'),
    message: t('documents.noResults.message'),
    action: { label: t('documents.noResults.clear'), onPress: view.clearFilters },
  };
  const emptyLibrary: EmptyStateProps = {
    illustration: <PaperStack />,
    title: t('documents.empty.title'),
    message: t('documents.empty.message'),
    action: { icon: 'plus', label: t('documents.addDocuments'), onPress: onAdd },
  };
  const listState = useListState(query, {
    isEmpty: view.isFiltered || !hasQueuedUploads,
    empty: documents.length > 0 ? noResults : emptyLibrary,
    loading: { leading: 'thumbnail', rowCount: 7 },
  });

  function refreshLibrary(): void {
    // Offline, the refetch would be paused and the indicator would never stop.
    if (!isOnline) return;
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function renderDocument(document: LibraryDocument): ReactElement {
    const toggleDocument = (): void => selection.toggleDocument(document.id);
    const openDocument = (): void =>
      navigation.navigate('DocumentViewer', { documentId: document.id });
    const isNew = newIds.has(document.id);
    return (
      <DocumentRow
        document={document}
        hideYear={view.order === 'documentDate'}
        trailing={isNew && <StatusPill tone="primary" label={t('documents.row.new')} />}
        selected={selection.isActive ? selection.ids.has(document.id) : undefined}
        onPress={selection.isActive ? toggleDocument : openDocument}
        onLongPress={toggleDocument}
      />
    );
  }

  return (
    <CardList
      ref={listRef}
      sections={view.sections}
      getKey={getDocumentId}
      renderItem={renderDocument}
      refreshing={isRefreshing}
      onRefresh={refreshLibrary}
      empty={<ListState {...listState} />}
      header={
        <>
          {documents.length > 0 && <FilterChips documents={documents} view={view} />}
          {isPartial && (
            <Notice
              icon="refresh-cw"
              message={t('documents.partial', { count: documents.length })}
              action={
                query.isError ? { label: t('common.retry'), onPress: refreshLibrary } : undefined
              }
            />
          )}
          {searchText === '' && <QueuedUploads folder={folder} connectionId={connectionId} />}
          {searchText === '' && folder === undefined && (
            <FolderTiles
              documents={view.matches}
              onPress={(name) => view.updateFilters({ folder: name })}
            />
          )}
        </>
      }
    />
  );
}
