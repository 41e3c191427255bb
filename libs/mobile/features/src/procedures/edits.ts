import type {
  Procedure,
  ProcedureUpdate,
  RequirementChoice,
  RequirementCode,
  TemplateCode,
} from '@liasse/api-client';

export type ProcedureEdit =
  | { type: 'create'; label: string | null }
  | { type: 'update'; changes: ProcedureUpdate }
  | { type: 'choose'; code: RequirementCode; choice: RequirementChoice }
  | { type: 'addDocuments'; docIds: string[] }
  | { type: 'delete' };

export type ProcedureWritePayload = ProcedureEdit & { templateCode: TemplateCode };

/**
 * Returns `procedure` as it will be once `edit` is sent, or null once deleted. Only the server
 * matches documents, so a new match appears with its response.
 */
export function applyProcedureEdit(procedure: Procedure, edit: ProcedureEdit): Procedure | null {
  switch (edit.type) {
    case 'create':
      return procedure;
    case 'update':
      return applyUpdate(procedure, edit.changes);
    case 'choose':
      return edit.choice.isSkipped ? applySkip(procedure, edit.code) : procedure;
    case 'addDocuments': {
      const newIds = edit.docIds.filter((id) => !procedure.orderedDocIds.includes(id));
      return { ...procedure, extraDocIds: [...new Set([...procedure.extraDocIds, ...newIds])] };
    }
    case 'delete':
      return null;
  }
}

function applyUpdate(procedure: Procedure, changes: ProcedureUpdate): Procedure {
  const { completedSteps, extraDocIds, form, isClosed, ...fields } = changes;
  const updated = { ...procedure, ...fields, extraDocIds: extraDocIds ?? procedure.extraDocIds };
  if (completedSteps) {
    updated.steps = procedure.steps.map(({ code }) => ({
      code,
      isDone: completedSteps.includes(code),
    }));
  }
  if (form && procedure.form) {
    updated.form = { ...procedure.form, ...form };
    const { principalName, principalAddress, proxyName, town } = updated.form;
    updated.isFormMissing = !(principalName && principalAddress && proxyName && town);
  }
  if (isClosed) updated.state = 'closed';
  if (isClosed === false && procedure.state === 'closed') {
    updated.state = procedure.readiness.missingCount > 0 ? 'draft' : 'ready';
  }
  return updated;
}

function applySkip(procedure: Procedure, code: RequirementCode): Procedure {
  const requirements = procedure.requirements.map((requirement) =>
    requirement.code === code
      ? { ...requirement, status: 'skipped' as const, reason: null, docIds: [], periods: [] }
      : requirement,
  );
  const { requiredCount } = procedure.readiness;
  const missingCount = requirements.filter(
    ({ isRequired, status }) => isRequired && status === 'missing',
  ).length;
  const readiness = { requiredCount, missingCount, satisfiedCount: requiredCount - missingCount };
  return { ...procedure, requirements, readiness };
}
