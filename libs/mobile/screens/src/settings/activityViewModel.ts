import { Plan, type ActivityEntry, type AuditAction } from '@liasse/api-client';
import type { Formatters, TFunction } from '@liasse/core';
import type { IconName, Tone } from '@liasse/ui';

const APPEARANCES = {
  signed_in: { icon: 'log-in', tone: 'neutral' },
  sign_in_failed: { icon: 'shield-alert', tone: 'warning' },
  signed_out: { icon: 'log-out', tone: 'neutral' },
  session_revoked: { icon: 'shield-alert', tone: 'warning' },
  password_changed: { icon: 'lock', tone: 'primary' },
  account_updated: { icon: 'settings', tone: 'neutral' },
  plan_changed: { icon: 'crown', tone: 'primary' },
  data_exported: { icon: 'file-archive', tone: 'primary' },
  document_added: { icon: 'file-plus', tone: 'success' },
  document_collected: { icon: 'inbox', tone: 'success' },
  document_viewed: { icon: 'eye', tone: 'neutral' },
  document_downloaded: { icon: 'download', tone: 'neutral' },
  document_updated: { icon: 'pencil', tone: 'neutral' },
  document_deleted: { icon: 'trash', tone: 'error' },
  procedure_started: { icon: 'list-checks', tone: 'success' },
  procedure_updated: { icon: 'pencil', tone: 'neutral' },
  procedure_deleted: { icon: 'trash', tone: 'error' },
  bundle_built: { icon: 'layers', tone: 'success' },
  task_created: { icon: 'bell', tone: 'success' },
  task_updated: { icon: 'pencil', tone: 'neutral' },
  task_deleted: { icon: 'trash', tone: 'error' },
  share_created: { icon: 'send', tone: 'primary' },
  share_viewed: { icon: 'eye', tone: 'primary' },
  share_downloaded: { icon: 'download', tone: 'primary' },
  share_code_rejected: { icon: 'shield-alert', tone: 'warning' },
  share_revoked: { icon: 'link-2-off', tone: 'neutral' },
  organization_connected: { icon: 'plug', tone: 'success' },
  organization_updated: { icon: 'pencil', tone: 'neutral' },
  organization_disconnected: { icon: 'unplug', tone: 'neutral' },
} satisfies Record<AuditAction, { icon: IconName; tone: Tone }>;

export interface ActivityRow {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string | undefined;
  time: string;
}

export interface ActivitySection {
  key: string;
  title: string;
  items: ActivityRow[];
}

function getTargetName(
  { action, targetId, targetName }: ActivityEntry,
  t: TFunction,
): string | undefined {
  const plan = action === 'plan_changed' && Object.values(Plan).find((value) => value === targetId);
  return plan ? t(`settings.plan.name.${plan}`) : (targetName ?? undefined);
}

/** One section per day, in the phone's time zone. */
export function getActivitySections(
  entries: ActivityEntry[],
  currentTime: number,
  t: TFunction,
  { formatDate, formatTime }: Formatters,
): ActivitySection[] {
  const today = formatDate(currentTime, 'long');
  const rowsByDay = new Map<string, ActivityRow[]>();
  for (const entry of entries) {
    const day = formatDate(entry.createdAt, 'long');
    const rows = rowsByDay.get(day) ?? [];
    rows.push({
      id: entry.id,
      ...APPEARANCES[entry.action],
      title: t(`settings.activity.actions.${entry.action}`),
      subtitle: getTargetName(entry, t),
      time: formatTime(entry.createdAt),
    });
    rowsByDay.set(day, rows);
  }
  return [...rowsByDay].map(([day, items]) => ({
    key: day,
    title: day === today ? t('settings.activity.today') : day,
    items,
  }));
}
