import type { Connection, ConnectionState, ConnectorKind } from '@liasse/api-client';
import type { Formatters, TFunction } from '@liasse/core';
import { getConnectionIssue, type ConnectionIssue } from '@liasse/features';
import type { IconName, StatusPillProps, Tone } from '@liasse/ui';

export type Remedy = 'connect' | 'reconnect' | 'consent' | 'sync' | 'upgrade';

interface IssueStyle {
  tone: Tone;
  icon: IconName;
  remedy?: Remedy;
}

export interface ConnectionNoticeModel extends IssueStyle {
  title: string;
  message: string;
}

const STATE_TONES = {
  connecting: 'primary',
  active: 'success',
  needs_action: 'warning',
  error: 'error',
  disconnected: 'neutral',
  manual: 'neutral',
} satisfies Record<ConnectionState, Tone>;

const ISSUE_STYLES = {
  credentials_rejected: { tone: 'warning', icon: 'key-round', remedy: 'reconnect' },
  consent_expired: { tone: 'warning', icon: 'clock-alert', remedy: 'reconnect' },
  consent_not_given: { tone: 'warning', icon: 'shield-alert', remedy: 'reconnect' },
  storage_full: { tone: 'warning', icon: 'hard-drive', remedy: 'upgrade' },
  plan_limit: { tone: 'warning', icon: 'circle-pause', remedy: 'upgrade' },
  provider_unavailable: { tone: 'neutral', icon: 'hourglass', remedy: 'sync' },
  error: { tone: 'error', icon: 'circle-alert', remedy: 'sync' },
  consent_pending: { tone: 'primary', icon: 'shield-check', remedy: 'consent' },
  disconnected: { tone: 'neutral', icon: 'unplug', remedy: 'reconnect' },
  manual: { tone: 'neutral', icon: 'upload' },
  collectable: { tone: 'primary', icon: 'plug', remedy: 'connect' },
} satisfies Record<ConnectionIssue, IssueStyle>;

export function getStatusPill({ state, isSyncing }: Connection, t: TFunction): StatusPillProps {
  if (isSyncing && state !== 'connecting') {
    return { label: t('organizations.states.syncing'), tone: 'primary' };
  }
  return { label: t(`organizations.states.${state}`), tone: STATE_TONES[state] };
}

export function getSyncSubtitle(
  { state, lastSyncAt, documentCount }: Connection,
  t: TFunction,
  { formatRelativeTime }: Formatters,
): string {
  if (state === 'manual') return t('documents.documentCount', { count: documentCount });
  return lastSyncAt
    ? t('organizations.syncedAt', { time: formatRelativeTime(lastSyncAt) })
    : t('organizations.neverSynced');
}

/** Null while the connection needs no explanation. */
export function getConnectionNotice(
  connection: Connection,
  t: TFunction,
  catalogueKind?: ConnectorKind,
): ConnectionNoticeModel | null {
  const issue = getConnectionIssue(connection, catalogueKind);
  if (!issue) return null;
  const name = connection.orgName;
  return {
    ...ISSUE_STYLES[issue],
    title: t(`organizations.notices.${issue}.title`, { name }),
    message: t(`organizations.notices.${issue}.message`, { name }),
  };
}
