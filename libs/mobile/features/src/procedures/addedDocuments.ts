import type { Document, ProcedureRequirement, RequirementChoice } from '@liasse/api-client';
import type { DocumentKind } from '../documents/documentTypes';
import type { DocumentEdit } from '../documents/queuedChanges';
import type { UploadPreset } from '../intake/uploadWrite';
import { getMissingMonth } from './requirementRow';

export interface AdditionPlan {
  documentEdits: { document: Document; edit: DocumentEdit }[];
  choice: RequirementChoice | null;
}

export function isAcceptedKind(requirement: ProcedureRequirement, kind: DocumentKind): boolean {
  return requirement.acceptedTypes.some(
    ({ docType, subtype }) => docType === kind.docType && subtype === kind.subtype,
  );
}

/** An identity document may be two photos, and a contract several files. */
export function takesSeveralDocuments({ series, maxAgeMonths }: ProcedureRequirement): boolean {
  return series !== null || maxAgeMonths === null;
}

export function getUploadPreset(requirement: ProcedureRequirement): UploadPreset {
  const [kind] = requirement.acceptedTypes;
  // With several months missing, only the file can tell which one it is.
  const month = requirement.missingPeriods.length === 1 ? getMissingMonth(requirement) : null;
  return {
    docType: kind?.docType,
    subtype: kind?.subtype ?? undefined,
    periodMonth: month ?? undefined,
  };
}

/**
 * Returns the changes that make `documents`, uploaded from `requirement`'s row, count for it. A
 * duplicate keeps the type that it has in the safe, so matching alone would ignore it.
 */
export function planAddition(
  requirement: ProcedureRequirement,
  documents: Document[],
  isOtherSide = false,
): AdditionPlan {
  const [presetKind] = requirement.acceptedTypes;
  if (!presetKind || documents.length === 0) return { documentEdits: [], choice: null };

  const unaccepted = documents.filter((document) => !isAcceptedKind(requirement, document));
  const untyped = unaccepted.filter(
    ({ docType, subtype }) => docType === 'other' || (docType === presetKind.docType && !subtype),
  );
  const documentEdits = untyped.map((document) => ({ document, edit: presetKind }));
  const docIds = documents.map(({ id }) => id);
  const { series, status, isPicked } = requirement;

  const needsPick =
    unaccepted.length > untyped.length ||
    (series
      ? isPicked && status === 'matched'
      : status === 'matched' || (documents.length > 1 && takesSeveralDocuments(requirement)));
  if (needsPick) {
    const keptIds = series || isOtherSide ? requirement.docIds : [];
    return { documentEdits, choice: { docIds: [...new Set([...keptIds, ...docIds])] } };
  }
  const isOverridden = isPicked || status === 'skipped';
  return { documentEdits, choice: isOverridden ? { docIds: null, isSkipped: false } : null };
}
