import {
  addProcedureDocument,
  createProcedure,
  deleteProcedure,
  updateProcedure,
  updateRequirement,
} from '@liasse/api-client';
import { ignoreNotFound, type WriteContext, type WriteOperation } from '@liasse/core';
import type { ProcedureWritePayload } from './edits';
import { cacheProcedure, proceduresQuery } from './queries';
import { getTemplateTitle } from './summary';

async function sendEdit(
  edit: ProcedureWritePayload,
  { recordId: id, signal, queryClient }: WriteContext,
): Promise<void> {
  switch (edit.type) {
    case 'create': {
      const creation = { id, templateCode: edit.templateCode, label: edit.label };
      return cacheProcedure(queryClient, await createProcedure(creation, { signal }));
    }
    case 'update':
      return cacheProcedure(queryClient, await updateProcedure(id, edit.changes, { signal }));
    case 'choose': {
      const procedure = await updateRequirement(id, edit.code, edit.choice, { signal });
      return cacheProcedure(queryClient, procedure);
    }
    case 'addDocuments':
      for (const docId of edit.docIds) {
        cacheProcedure(queryClient, await addProcedureDocument(id, { docId }, { signal }));
      }
      return;
    case 'delete':
      await deleteProcedure(id, { signal }).catch(ignoreNotFound);
      queryClient.setQueryData(proceduresQuery.queryKey, (procedures) =>
        procedures?.filter((procedure) => procedure.id !== id),
      );
  }
}

/** One operation for every edit, so that they are overlaid in the order in which they are sent. */
export const procedureWrite: WriteOperation<ProcedureWritePayload> = {
  kind: 'procedure.edit',
  topics: ['procedures', 'tasks'],
  getLabel: ({ type, templateCode }, t) =>
    t(`procedures.writes.${type === 'create' || type === 'delete' ? type : 'update'}`, {
      title: getTemplateTitle(templateCode, t),
    }),
  sendWrite: sendEdit,
};
