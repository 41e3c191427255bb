import type { ProcedureRequirement } from '@liasse/api-client';
import { isPendingWrite, useQueuedWrites } from '@liasse/core';
import { editDocumentWrite } from '../documents/documentWrites';
import { useQueuedUploads } from '../intake/hooks';
import { isAcceptedKind } from './addedDocuments';
import { useQueuedProcedureWrites } from './hooks';

/** True while a write that may change the requirement's match has not reached the server. */
export function useIsRequirementQueued(
  procedureId: string,
  requirement: ProcedureRequirement,
): boolean {
  const procedureWrites = useQueuedProcedureWrites(procedureId).filter(isPendingWrite);
  const documentWrites = useQueuedWrites(editDocumentWrite).filter(isPendingWrite);
  const uploads = useQueuedUploads().filter(isPendingWrite);
  const { code, docIds, nearestDocId, status } = requirement;

  return (
    procedureWrites.some(({ payload }) => payload.type === 'choose' && payload.code === code) ||
    documentWrites.some(({ recordId }) => recordId === nearestDocId || docIds.includes(recordId)) ||
    uploads.some(
      ({ payload: { target } }) =>
        target?.procedureId === procedureId && target.requirement?.code === code,
    ) ||
    (status === 'missing' &&
      uploads.some(
        ({ payload: { docType, subtype = null } }) =>
          docType !== undefined && isAcceptedKind(requirement, { docType, subtype }),
      ))
  );
}
