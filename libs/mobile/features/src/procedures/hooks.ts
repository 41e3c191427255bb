import { buildBundle } from '@liasse/api-client';
import type { BundleOptionsInput, Procedure, TemplateCode } from '@liasse/api-client';
import {
  createUuid,
  isPendingWrite,
  usePlatform,
  useQueuedWrites,
  useWriteQueue,
} from '@liasse/core';
import type { QueuedWrite } from '@liasse/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { applyProcedureEdit, type ProcedureEdit, type ProcedureWritePayload } from './edits';
import { cacheProcedure, proceduresQuery } from './queries';
import { procedureWrite } from './writes';

const DOUBLE_TAP_INTERVAL_MS = 1500;

export type QueuedProcedureWrite = QueuedWrite<ProcedureWritePayload>;

function overlayWrites(procedures: Procedure[], writes: QueuedProcedureWrite[]): Procedure[] {
  return writes
    .filter(isPendingWrite)
    .reduce(
      (current, { recordId, payload }) =>
        current.flatMap((procedure) =>
          procedure.id === recordId ? (applyProcedureEdit(procedure, payload) ?? []) : procedure,
        ),
      procedures,
    );
}

/** Every procedure, with queued edits applied: open ones by urgency, then closed ones. */
export function useProcedures(): UseQueryResult<Procedure[]> {
  const writes = useQueuedWrites(procedureWrite);
  const select = useCallback((items: Procedure[]) => overlayWrites(items, writes), [writes]);
  return useQuery({ ...proceduresQuery, select });
}

export function useQueuedProcedureWrites(procedureId: string): QueuedProcedureWrite[] {
  return useQueuedWrites(procedureWrite).filter(({ recordId }) => recordId === procedureId);
}

export interface QueuedProcedureCreation extends Pick<Procedure, 'id' | 'templateCode' | 'label'> {
  hasFailed: boolean;
}

/** The procedures that were started on this phone and that the server has not returned yet. */
export function useQueuedProcedureCreations(): QueuedProcedureCreation[] {
  const { data: procedures } = useQuery(proceduresQuery);
  return useQueuedWrites(procedureWrite).flatMap(({ recordId, payload, status, failureCount }) => {
    if (payload.type !== 'create' || procedures?.some(({ id }) => id === recordId)) return [];
    const hasFailed = status === 'refused' || failureCount > 0;
    return { id: recordId, templateCode: payload.templateCode, label: payload.label, hasFailed };
  });
}

export function useEditProcedure(): (
  procedure: Pick<Procedure, 'id' | 'templateCode'>,
  edit: ProcedureEdit,
) => void {
  const queue = useWriteQueue();
  return useCallback(
    ({ id, templateCode }, edit) => {
      if (edit.type === 'delete') queue.discardRefusedWrites(id);
      void queue.enqueue(procedureWrite, { recordId: id, payload: { ...edit, templateCode } });
    },
    [queue],
  );
}

/** The function queues the creation and returns the id. A double tap returns the same id. */
export function useStartProcedure(): (templateCode: TemplateCode, label?: string) => string {
  const { clock, cryptography } = usePlatform();
  const editProcedure = useEditProcedure();
  const lastStart = useRef<{ id: string; templateCode: TemplateCode; time: number }>(undefined);

  return (templateCode, label) => {
    const time = clock.getTime();
    const last = lastStart.current;
    if (last?.templateCode === templateCode && time - last.time < DOUBLE_TAP_INTERVAL_MS) {
      return last.id;
    }
    const id = createUuid(cryptography);
    lastStart.current = { id, templateCode, time };
    editProcedure({ id, templateCode }, { type: 'create', label: label?.trim() || null });
    return id;
  };
}

export function useBuildBundle(
  procedureId: string,
): UseMutationResult<Procedure, Error, BundleOptionsInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (options: BundleOptionsInput) => buildBundle(procedureId, options),
    onSuccess: async (procedure) => {
      // A response to an earlier request would show the previous job as the current one.
      await queryClient.cancelQueries(proceduresQuery);
      cacheProcedure(queryClient, procedure);
    },
  });
}
