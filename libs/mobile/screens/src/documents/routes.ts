import { deleteDocumentWrite, editDocumentWrite, useDocuments } from '@liasse/features';
import type { Area } from '../navigation/types';
import { DocumentViewerScreen } from './viewer/DocumentViewerScreen';

export type DocumentsTabParams = { focusSearch: boolean } | undefined;

export type DocumentsParams = { DocumentViewer: { documentId: string } };

/** Keeps the library current whichever tab is open, so that it is complete when offline. */
function LibrarySync(): null {
  useDocuments();
  return null;
}

export const documentsArea: Area<DocumentsParams> = {
  screens: { DocumentViewer: DocumentViewerScreen },
  writes: [editDocumentWrite, deleteDocumentWrite],
  Background: LibrarySync,
};
