import { Universe, type Account, type Connection } from '@liasse/api-client';
import type { Formatters, TFunction } from '@liasse/core';
import type { Tone, UniverseGridItem } from '@liasse/ui';

const STORAGE_WARNING_FRACTION = 0.9;

export function getUniverseTiles(connections: Connection[], t: TFunction): UniverseGridItem[] {
  return Object.values(Universe).map((universe) => {
    const label = t(`organizations.universes.${universe}`);
    const count = connections.filter((connection) => connection.universe === universe).length;
    const accessibilityLabel = t('home.universeLabel', { universe: label, count });
    return { universe, label, count, accessibilityLabel };
  });
}

export interface StorageSummary {
  title: string;
  detail: string;
  /** Null on a plan without a storage limit. */
  gauge: { progress: number; label: string; tone: Tone } | null;
}

export function getStorageSummary(
  { storageUsedBytes, storageLimitBytes, documentCount }: Account,
  t: TFunction,
  { formatSize }: Formatters,
): StorageSummary {
  const detail = t('home.storage.detail', { count: documentCount });
  const used = storageUsedBytes === 0 ? '0' : formatSize(storageUsedBytes);
  if (storageLimitBytes === null) {
    const title = t('home.storage.unlimited', { used });
    return { title, detail, gauge: null };
  }

  const progress = Math.min(1, storageUsedBytes / storageLimitBytes);
  return {
    title: t('home.storage.usage', { used, limit: formatSize(storageLimitBytes) }),
    detail,
    gauge: {
      progress,
      label: t('home.storage.percent', { percent: Math.floor(progress * 100) }),
      tone: progress >= STORAGE_WARNING_FRACTION ? 'warning' : 'primary',
    },
  };
}
