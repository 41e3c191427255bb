import { useTranslation } from '@liasse/core';
import type { LibraryDocument } from '@liasse/features';
import { showFlashMessage, useHaptics } from '@liasse/ui';
import { useMemo, useState } from 'react';
import { toggleId } from '../selection';

/** A share and a bundle take no more, and each selected document becomes one queued write. */
export const MAX_SELECTION_COUNT = 100;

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
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const ids = useMemo(() => new Set(selectedIds), [selectedIds]);
  const documents = useMemo(
    () => (library && ids.size > 0 ? library.filter(({ id }) => ids.has(id)) : []),
    [library, ids],
  );
  const isActive = selectedIds !== undefined;
  const endSelection = (): void => setSelectedIds(undefined);

  function selectIds(newIds: string[]): void {
    if (newIds.length > MAX_SELECTION_COUNT) {
      showFlashMessage({
        message: t('documents.selection.limit', { maxCount: MAX_SELECTION_COUNT }),
      });
    }
    setSelectedIds(newIds.slice(0, MAX_SELECTION_COUNT));
  }

  function toggleDocument(id: string): void {
    playHaptic?.('selection');
    selectIds(toggleId(selectedIds ?? [], id));
  }

  return { isActive, ids, documents, selectIds, toggleDocument, endSelection };
}
