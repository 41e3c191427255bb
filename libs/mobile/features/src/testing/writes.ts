import type { QueuedWrite } from '@liasse/core';

export function createTestWrite<Payload>(
  values: Pick<QueuedWrite<Payload>, 'kind' | 'payload'> & Partial<QueuedWrite<Payload>>,
): QueuedWrite<Payload> {
  return {
    id: 'write-1',
    recordId: 'record-1',
    files: [],
    createdTime: 0,
    status: 'waiting',
    errorCode: null,
    progress: 0,
    failureCount: 0,
    nextAttemptTime: 0,
    ...values,
  };
}
