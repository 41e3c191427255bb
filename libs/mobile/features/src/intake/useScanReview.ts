import { createOutboxFile, useAccountScope, useDrafts, usePlatform } from '@liasse/core';
import type { Draft, OutboxFile, ScanResult } from '@liasse/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { reduceScanDraft } from './scanPages';
import type { ScanAction, ScanDraft, ScanPage } from './scanPages';
import type { UploadMetadata, UploadPreset } from './uploadWrite';

/** Its id is the scan's batch id. */
type UnfinishedScan = Draft<{ pages: ScanPage[]; metadata: UploadMetadata }>;

interface ScanReview {
  draft: ScanDraft;
  dispatch: (action: ScanAction) => void;
  metadata: UploadMetadata;
  setMetadata: (metadata: UploadMetadata) => void;
  /** Opens the scanner, and appends its pages. */
  addPages: () => Promise<ScanResult>;
  discardScan: () => void;
}

export function useUnfinishedScans(): UnfinishedScan[] {
  return useDrafts() as UnfinishedScan[];
}

export function usePageUri({ file }: ScanPage): string | undefined {
  const { fileStore } = usePlatform();
  return useQuery({
    queryKey: ['outboxUri', file.key],
    queryFn: () => fileStore.getOutboxUri(file.key),
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}

/** The scan of `batchId`, resumed if it is unfinished. Each change is stored, to survive a kill. */
export function useScanReview(batchId: string, preset: UploadPreset): ScanReview {
  const { fileStore, scanner } = usePlatform();
  const { draftStore } = useAccountScope();
  const stored = useUnfinishedScans().find(({ id }) => id === batchId)?.payload;
  const [draft, dispatch] = useReducer(reduceScanDraft, {
    pages: stored?.pages ?? [],
    selectedIndex: 0,
  });
  const [metadata, setMetadata] = useState<UploadMetadata>(stored?.metadata ?? preset);
  const { pages } = draft;
  const allFiles = useRef(getFiles(pages));

  useEffect(() => {
    if (pages.length === 0) draftStore.removeDraft(batchId);
    else
      draftStore.saveDraft({ id: batchId, payload: { pages, metadata }, files: getFiles(pages) });
  }, [draftStore, batchId, pages, metadata]);

  // A removed page can be restored until the review ends.
  const deleteRemovedFiles = useEffectEvent(() => {
    const keptFiles = getFiles(pages);
    const removedFiles = allFiles.current.filter((file) => !keptFiles.includes(file));
    removedFiles.forEach(({ key }) => void fileStore.deleteFromOutbox(key));
  });
  useEffect(() => () => deleteRemovedFiles(), []);

  async function addPages(): Promise<ScanResult> {
    const result = await scanner.scanPages();
    if (result.status !== 'scanned') return result;
    const files = await Promise.all(result.pages.map((page) => createOutboxFile(fileStore, page)));
    allFiles.current.push(...files);
    dispatch({ type: 'append', files });
    return result;
  }

  function discardScan(): void {
    void draftStore.discardDraft({ id: batchId, files: getFiles(pages) });
  }

  return { draft, dispatch, metadata, setMetadata, addPages, discardScan };
}

function getFiles(pages: ScanPage[]): OutboxFile[] {
  return pages.map(({ file }) => file);
}
