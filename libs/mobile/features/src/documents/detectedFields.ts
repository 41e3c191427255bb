import type { DetectableField, Document } from '@liasse/api-client';
import { hasOpenIdCardQuestion } from './idCardExpiry';
import type { DocumentEdit } from './queuedChanges';

/** The detected fields that one tap confirms. An old ID card's expiry has its own question. */
export function getConfirmableFields(document: Document): DetectableField[] {
  const hasQuestion = hasOpenIdCardQuestion(document);
  return document.detectedFields.filter((field) => !(hasQuestion && field === 'expiresAt'));
}

/** Writing a detected value back unchanged makes it the user's. */
export function createConfirmationEdit(document: Document): DocumentEdit {
  const { docType, subtype } = document;
  return getConfirmableFields(document).reduce<DocumentEdit>(
    (edit, field) =>
      field === 'docType' || field === 'subtype'
        ? { ...edit, docType, subtype }
        : { ...edit, [field]: document[field] },
    {},
  );
}
