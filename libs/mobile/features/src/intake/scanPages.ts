import type { OutboxFile } from '@liasse/core';
import { MAX_SCAN_PAGE_COUNT, MAX_UPLOAD_SIZE_BYTES } from './limits';

export interface ScanPage {
  file: OutboxFile;
  /** Clockwise, in degrees: 0, 90, 180 or 270. */
  rotation: number;
}

export interface ScanDraft {
  pages: ScanPage[];
  selectedIndex: number;
}

export type ScanAction =
  | { type: 'append'; files: OutboxFile[] }
  | { type: 'select'; index: number }
  | { type: 'rotate' }
  | { type: 'move'; offset: -1 | 1 }
  | { type: 'remove' }
  | { type: 'restore'; page: ScanPage; index: number };

function insertPage(pages: ScanPage[], page: ScanPage, index: number): ScanDraft {
  const selectedIndex = Math.max(0, Math.min(index, pages.length));
  return {
    pages: [...pages.slice(0, selectedIndex), page, ...pages.slice(selectedIndex)],
    selectedIndex,
  };
}

/** `rotate`, `move` and `remove` apply to the selected page. */
export function reduceScanDraft(draft: ScanDraft, action: ScanAction): ScanDraft {
  const { pages, selectedIndex } = draft;
  if (action.type === 'append') {
    const newPages = action.files.map((file) => ({ file, rotation: 0 }));
    return { pages: [...pages, ...newPages], selectedIndex: pages.length };
  }
  if (action.type === 'select') return { pages, selectedIndex: action.index };
  if (action.type === 'restore') return insertPage(pages, action.page, action.index);

  const page = pages[selectedIndex];
  if (!page) return draft;
  const otherPages = pages.filter((otherPage) => otherPage !== page);
  switch (action.type) {
    case 'rotate':
      return insertPage(
        otherPages,
        { ...page, rotation: (page.rotation + 90) % 360 },
        selectedIndex,
      );
    case 'move':
      return insertPage(otherPages, page, selectedIndex + action.offset);
    case 'remove':
      return {
        pages: otherPages,
        selectedIndex: Math.max(0, Math.min(selectedIndex, otherPages.length - 1)),
      };
  }
}

export function getScanSizeBytes(pages: ScanPage[]): number {
  return pages.reduce((sizeBytes, { file }) => sizeBytes + file.sizeBytes, 0);
}

export function getExceededScanLimit(pages: ScanPage[]): 'page_count' | 'size' | null {
  if (pages.length > MAX_SCAN_PAGE_COUNT) return 'page_count';
  return getScanSizeBytes(pages) > MAX_UPLOAD_SIZE_BYTES ? 'size' : null;
}
