import { listProcedures, listProcedureTemplates } from '@liasse/api-client';
import type { Procedure, ProcedureTemplate } from '@liasse/api-client';
import { queryOptions, usePrefetchQuery, useQuery } from '@tanstack/react-query';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 1000;

export function isBuildingBundle({ bundleJob }: Procedure): boolean {
  return bundleJob?.state === 'queued' || bundleJob?.state === 'running';
}

function isAwaitingWorker(procedure: Procedure): boolean {
  if (procedure.state === 'closed') return false;
  return (
    isBuildingBundle(procedure) ||
    procedure.bundle?.document.processingState === 'pending' ||
    procedure.requirements.some(({ reason }) => reason === 'processing')
  );
}

/** One query holds every checklist, so that all of them are readable offline. */
export const proceduresQuery = queryOptions({
  queryKey: ['procedures', 'list'],
  queryFn: async ({ signal }) => (await listProcedures(undefined, { signal })).items,
  // Some networks block the live-update socket.
  refetchInterval: ({ state }) => (state.data?.some(isAwaitingWorker) ? POLL_INTERVAL_MS : false),
});

const templatesQuery = queryOptions({
  queryKey: ['procedures', 'templates'],
  queryFn: async ({ signal }) => (await listProcedureTemplates({ signal })).items,
});

export function useProcedureTemplates(): UseQueryResult<ProcedureTemplate[]> {
  return useQuery(templatesQuery);
}

/** Lets a procedure be started offline, even if the Procedures tab was never opened. */
export function usePrefetchProcedureTemplates(): void {
  usePrefetchQuery(templatesQuery);
}

export function cacheProcedure(queryClient: QueryClient, procedure: Procedure): void {
  queryClient.setQueryData(proceduresQuery.queryKey, (procedures) =>
    procedures?.some(({ id }) => id === procedure.id)
      ? procedures.map((cached) => (cached.id === procedure.id ? procedure : cached))
      : procedures && [...procedures, procedure],
  );
}
