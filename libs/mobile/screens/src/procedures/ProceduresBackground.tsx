import { useTranslation } from '@liasse/core';
import {
  isAllowedInProcedure,
  planAddition,
  useEditProcedure,
  usePrefetchProcedureTemplates,
  useProcedures,
  useUpdateDocument,
  useUploadResults,
  type UploadResult,
} from '@liasse/features';
import { showFlashMessage } from '@liasse/ui';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Adds each confirmed upload to the checklist that it was started from, shown or not. */
export function ProceduresBackground(): null {
  const { t } = useTranslation();
  const procedures = useProcedures().data;
  const results = useUploadResults();
  const editProcedure = useEditProcedure();
  const updateDocument = useUpdateDocument();
  const appliedCount = useRef(0);
  usePrefetchProcedureTemplates();

  const applyResult = useEffectEvent(({ batchId, document, target }: UploadResult) => {
    const procedure = procedures?.find(({ id }) => id === target?.procedureId);
    if (!target || !procedure || procedure.state === 'closed') return;
    const { requirement, isOtherSide } = target;

    if (!isAllowedInProcedure(procedure, document)) {
      showFlashMessage({ message: t('errors.document_forbidden'), tone: 'warning' });
    } else if (requirement) {
      const batchDocuments = results
        .flatMap((result) => (result.batchId === batchId ? result.document : []))
        .filter((batchDocument) => isAllowedInProcedure(procedure, batchDocument));
      const { documentEdits, choice } = planAddition(requirement, batchDocuments, isOtherSide);
      const edit = documentEdits.find((change) => change.document.id === document.id)?.edit;
      if (edit) updateDocument(document, edit);
      if (choice) editProcedure(procedure, { type: 'choose', code: requirement.code, choice });
    } else {
      editProcedure(procedure, { type: 'addDocuments', docIds: [document.id] });
    }
  });

  const hasProcedures = procedures !== undefined;
  useEffect(() => {
    if (!hasProcedures) return;
    results.slice(appliedCount.current).forEach((result) => applyResult(result));
    appliedCount.current = results.length;
  }, [results, hasProcedures]);

  return null;
}
