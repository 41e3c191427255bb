import type { LibraryDocument } from '@liasse/features';
import { useAndroidBackPress, useHaptics } from '@liasse/ui';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { toggleId } from '../selection';

export interface Selection {
  isActive: boolean;
  ids: ReadonlySet<string>;
  /** Includes those that the current filters hide, but not those deleted meanwhile. */
  documents: LibraryDocument[];
  selectIds: (ids: string[]) => void;
  toggleDocument: (id: string) => void;
  endSelection: () => void;
}

export function useSelection(library: LibraryDocument[] | undefined): Selection {
  const playHaptic = useHaptics();
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const ids = useMemo(() => new Set(selectedIds), [selectedIds]);
  const documents = useMemo(() => library?.filter(({ id }) => ids.has(id)) ?? [], [library, ids]);
  const isActive = selectedIds !== undefined;
  const endSelection = (): void => setSelectedIds(undefined);
  useAndroidBackPress(useIsFocused() && isActive, endSelection);

  function toggleDocument(id: string): void {
    playHaptic?.('selection');
    setSelectedIds((currentIds = []) => toggleId(currentIds, id));
  }

  return { isActive, ids, documents, selectIds: setSelectedIds, toggleDocument, endSelection };
}
