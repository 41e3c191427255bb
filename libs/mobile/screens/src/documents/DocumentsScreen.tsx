import { useTranslation } from '@liasse/core';
import { useDocuments, useQueuedUploads } from '@liasse/features';
import { IconButton, Screen, useAndroidBackPress, type TextFieldRef } from '@liasse/ui';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AddDocumentsMenu } from '../intake/AddDocumentsMenu';
import type { TabScreenProps } from '../navigation/types';
import { ConnectionStrip } from '../shared/ConnectionStrip';
import { DocumentSearchField } from './DocumentSearchField';
import { LibraryList } from './library/LibraryList';
import { useLibraryView } from './library/useLibraryView';
import { MAX_SELECTION_COUNT, useSelection } from './library/useSelection';
import { useSelectionActions } from './library/useSelectionActions';
import { getDocumentId } from './selection';

export function DocumentsScreen({ route, navigation }: TabScreenProps<'Documents'>): ReactElement {
  const { t } = useTranslation();
  const query = useDocuments();
  const view = useLibraryView(query.data);
  const selection = useSelection(query.data);
  const selectionActions = useSelectionActions(selection);
  const [isAdding, setIsAdding] = useState(false);
  const searchRef = useRef<TextFieldRef>(null);
  const hasDocuments = Boolean(query.data?.length);
  const shouldFocusSearch = route.params?.focusSearch;
  const { searchText, folder, connectionId } = view.filters;
  const hasQueuedUploads = useQueuedUploads({ folder, connectionId }).length > 0;
  // An empty state has its own button, which the floating one would cover on a small screen.
  const isListEmpty = query.data !== undefined && view.matches.length === 0 && !hasQueuedUploads;
  const openAddMenu = (): void => setIsAdding(true);

  useEffect(() => {
    if (!shouldFocusSearch) return;
    searchRef.current?.focus();
    navigation.setParams({ focusSearch: false });
  }, [shouldFocusSearch, navigation]);

  const isAllSelected = view.matches
    .slice(0, MAX_SELECTION_COUNT)
    .every(({ id }) => selection.ids.has(id));
  const selectionHeader = {
    cancel: { label: t('common.cancel'), onPress: selection.endSelection },
    barTitle: t('documents.selection.count', { count: selection.documents.length }),
    textAction: {
      label: t(isAllSelected ? 'documents.selection.none' : 'documents.selection.all'),
      onPress: () => selection.selectIds(isAllSelected ? [] : view.matches.map(getDocumentId)),
    },
  };
  const browsingHeader = {
    title: t('common.tabs.documents'),
    actions: hasDocuments && (
      <IconButton
        icon="square-check"
        label={t('documents.selection.start')}
        onPress={() => selection.selectIds([])}
      />
    ),
  };

  return (
    <Screen
      {...(selection.isActive ? selectionHeader : browsingHeader)}
      scroll={false}
      banner={<ConnectionStrip />}
      footer={selection.isActive && selectionActions.toolbar}
      floatingAction={
        selection.isActive || searchText !== '' || isListEmpty
          ? undefined
          : { label: t('documents.addDocuments'), onPress: openAddMenu }
      }
    >
      {(hasDocuments || query.isPending) && (
        <DocumentSearchField
          ref={searchRef}
          value={searchText}
          onChangeText={(text) => view.updateFilters({ searchText: text })}
        />
      )}
      <LibraryList query={query} view={view} selection={selection} onAdd={openAddMenu} />
      {selection.isActive && <BackPressHandler onPress={selection.endSelection} />}
      {selectionActions.sheets}
      <AddDocumentsMenu
        visible={isAdding}
        onClose={() => setIsAdding(false)}
        preset={{ folder, connectionId }}
      />
    </Screen>
  );
}

/** A component, because `useIsFocused` in the screen would render the list on every navigation. */
function BackPressHandler({ onPress }: { onPress: () => void }): null {
  useAndroidBackPress(useIsFocused(), onPress);
  return null;
}
