import type { Document } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import {
  getDeletionImpact,
  getProcedureTitle,
  useActiveShares,
  useDeleteDocument,
  useProcedures,
  useShares,
} from '@liasse/features';
import { ConfirmSheet, Notice, showFlashMessage } from '@liasse/ui';
import type { ReactElement } from 'react';

interface DeleteSheetProps {
  visible: boolean;
  onClose: () => void;
  documents: Document[];
  onDeleted: () => void;
}

export function DeleteSheet(props: DeleteSheetProps): ReactElement {
  const { visible, onClose, documents, onDeleted } = props;
  const { t } = useTranslation();
  const deleteDocument = useDeleteDocument();
  const { data: procedures } = useProcedures();
  const { data: shares } = useShares();
  const count = documents.length;
  const documentIds = documents.map(({ id }) => id);
  const affectedShares = useActiveShares(documentIds);
  const { checklistProcedures, bundleProcedures, reducedShareCount, revokedShareCount } =
    getDeletionImpact(documentIds, procedures ?? [], affectedShares);
  const hasKeptBundle = checklistProcedures.some(
    ({ bundleDocId }) => bundleDocId !== null && !documentIds.includes(bundleDocId),
  );

  function deleteDocuments(): void {
    documents.forEach(deleteDocument);
    showFlashMessage({ message: t('documents.delete.deleted', { count }), icon: 'trash' });
    onClose();
    onDeleted();
  }

  // Two procedures without a label may give the same sentence.
  const consequences = new Set([
    t('documents.delete.permanent', { count }),
    ...checklistProcedures.map((procedure) =>
      t('documents.delete.checklist', { count, name: getProcedureTitle(procedure, t) }),
    ),
    ...bundleProcedures.map((procedure) =>
      t('documents.delete.bundle', { name: getProcedureTitle(procedure, t) }),
    ),
  ]);
  if (reducedShareCount > 0) {
    consequences.add(t('documents.delete.reducedShares', { count: reducedShareCount }));
  }
  if (revokedShareCount > 0) {
    consequences.add(t('documents.delete.revokedShares', { count: revokedShareCount }));
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('documents.delete.title', { count, title: documents[0]?.title })}
      removed={[...consequences]}
      kept={hasKeptBundle ? [t('documents.delete.keptBundles')] : []}
      confirm={{ label: t('common.delete'), onPress: deleteDocuments }}
      cancelLabel={t('common.cancel')}
      closeLabel={t('common.close')}
    >
      {!(procedures && shares) && (
        <Notice tone="warning" message={t('documents.delete.impactUnknown')} />
      )}
    </ConfirmSheet>
  );
}
