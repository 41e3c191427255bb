import type { Procedure, Share } from '@liasse/api-client';

type ProcedureUsage = Pick<Procedure, 'state' | 'orderedDocIds' | 'bundleDocId'>;

export interface DeletionImpact<Item> {
  /** Open procedures whose checklist holds one of the documents. */
  checklistProcedures: Item[];
  /** Procedures whose bundle is one of the documents. */
  bundleProcedures: Item[];
  /** Active shares that lose a document but keep another. */
  reducedShareCount: number;
  /** Active shares that are left empty, which the server revokes. */
  revokedShareCount: number;
}

/** `affectedShares` are the active shares that hold one of the documents. */
export function getDeletionImpact<Item extends ProcedureUsage>(
  documentIds: readonly string[],
  procedures: readonly Item[],
  affectedShares: readonly Pick<Share, 'docIds'>[],
): DeletionImpact<Item> {
  const deletedIds = new Set<string | null>(documentIds);
  const isDeleted = (id: string | null): boolean => deletedIds.has(id);
  const revokedShareCount = affectedShares.filter(({ docIds }) => docIds.every(isDeleted)).length;
  return {
    checklistProcedures: procedures.filter(
      ({ state, orderedDocIds }) => state !== 'closed' && orderedDocIds.some(isDeleted),
    ),
    bundleProcedures: procedures.filter(({ bundleDocId }) => isDeleted(bundleDocId)),
    reducedShareCount: affectedShares.length - revokedShareCount,
    revokedShareCount,
  };
}
