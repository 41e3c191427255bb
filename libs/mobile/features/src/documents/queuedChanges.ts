import type { Document } from '@liasse/api-client';
import { isPendingWrite, type QueuedWrite } from '@liasse/core';
import { compareByDocumentDate } from './documentOrder';

export interface LibraryDocument extends Document {
  /** Set while an edit has not reached the server. */
  hasQueuedEdit?: boolean;
}

type EditableFields = Pick<
  Document,
  'title' | 'folder' | 'connectionId' | 'issuedAt' | 'expiresAt' | 'periodMonth'
>;

/** `docType` and `subtype` are set together, so that the overlay needs no rule of the server's. */
export type DocumentEdit = Partial<EditableFields> &
  (Pick<Document, 'docType' | 'subtype'> | { docType?: never; subtype?: never });

export interface EditPayload {
  /** The document's title before the edit, for the list of waiting changes. */
  title: string;
  edit: DocumentEdit;
}

type Write<Payload> = Pick<QueuedWrite<Payload>, 'recordId' | 'payload' | 'status'>;

function applyEdit(document: Document, edit: DocumentEdit): LibraryDocument {
  const detectedFields = document.detectedFields.filter((field) => !(field in edit));
  return { ...document, ...edit, detectedFields, hasQueuedEdit: true };
}

/** Returns the documents as they will be once the writes are sent. Refused writes are ignored. */
export function overlayQueuedChanges(
  documents: Document[],
  editWrites: Write<EditPayload>[],
  deleteWrites: Write<unknown>[],
): LibraryDocument[] {
  if (editWrites.length + deleteWrites.length === 0) return documents;
  const deletedIds = new Set(deleteWrites.filter(isPendingWrite).map(({ recordId }) => recordId));
  const edits = new Map<string, DocumentEdit>();
  for (const { recordId, payload } of editWrites.filter(isPendingWrite)) {
    edits.set(recordId, { ...edits.get(recordId), ...payload.edit });
  }
  return documents
    .filter(({ id }) => !deletedIds.has(id))
    .map((document) => {
      const edit = edits.get(document.id);
      return edit ? applyEdit(document, edit) : document;
    })
    .sort(compareByDocumentDate);
}
