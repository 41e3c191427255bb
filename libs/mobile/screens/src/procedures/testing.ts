import type { Document, Procedure } from '@liasse/api-client';
import type { ApiStubs } from '@liasse/core/testing';
import { createTestChanges, createTestTemplate } from '@liasse/features/testing';

/** Answers every read, and every write to `procedure` with `procedure` unchanged. */
export function createProcedureStubs(procedure: Procedure, library: Document[] = []): ApiStubs {
  const path = `/procedures/${procedure.id}`;
  return {
    'GET /procedures': { items: [procedure], closedCount: 0 },
    'GET /procedure-templates': { items: [createTestTemplate()] },
    'GET /document-changes': createTestChanges([...procedure.documents, ...library]),
    'GET /connections': { items: [] },
    [`PATCH ${path}`]: procedure,
    [`DELETE ${path}`]: null,
    [`POST ${path}/documents`]: procedure,
    [`POST ${path}/bundle`]: procedure,
    ...Object.fromEntries(
      procedure.requirements.map(({ code }) => [`PUT ${path}/requirements/${code}`, procedure]),
    ),
  };
}
