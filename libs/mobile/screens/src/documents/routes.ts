import { deleteDocumentWrite, editDocumentWrite, useLibrarySync } from '@liasse/features';
import type { Area } from '../navigation/types';
import { DocumentViewerScreen } from './viewer/DocumentViewerScreen';

export type DocumentsTabParams = { focusSearch: boolean } | undefined;

export type DocumentsParams = { DocumentViewer: { documentId: string } };

function LibrarySync(): null {
  useLibrarySync();
  return null;
}

export const documentsArea: Area<DocumentsParams> = {
  screens: { DocumentViewer: DocumentViewerScreen },
  writes: [editDocumentWrite, deleteDocumentWrite],
  Background: LibrarySync,
};
