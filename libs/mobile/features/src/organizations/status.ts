import type { Connection, ConnectionErrorCode, ConnectorKind } from '@liasse/api-client';
import { getErrorCode } from '@liasse/core';

/** What a connection's sheet has to explain. */
export type ConnectionIssue =
  ConnectionErrorCode | 'error' | 'consent_pending' | 'disconnected' | 'manual' | 'collectable';

/** `catalogueKind` is the organization's current kind, which the operator may have changed. */
export function getConnectionIssue(
  { state, lastError, isSyncing, consentRequest }: Connection,
  catalogueKind?: ConnectorKind,
): ConnectionIssue | null {
  if (consentRequest) return 'consent_pending';
  if (isSyncing) return null;
  if (state === 'manual') {
    return catalogueKind && catalogueKind !== 'manual' ? 'collectable' : 'manual';
  }
  return state === 'error' || state === 'disconnected' ? state : lastError;
}

/** True when collection has stopped, or is failing, without the user having asked for it. */
export function needsAttention({ state, isSyncing }: Connection): boolean {
  return !isSyncing && (state === 'needs_action' || state === 'error');
}

/** The plan limit that refused a request, or null for any other error. */
export function getExceededLimit(error: unknown): 'connections' | 'banks' | null {
  const code = getErrorCode(error);
  if (code === 'quota_connections') return 'connections';
  return code === 'quota_banks' ? 'banks' : null;
}
