import { markDocumentsSeen, type Connection } from '@liasse/api-client';
import {
  defineStorageKey,
  useAccountScope,
  usePlatform,
  useStoredValue,
  useTranslation,
  type LocalNotification,
  type TFunction,
} from '@liasse/core';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useAccount } from '../account';
import { useConnections } from './queries';

/** Announced on this phone, but still listed as unseen by the server. */
const announcedIdsKey = defineStorageKey({
  scope: 'account',
  name: 'announcedDocumentIds',
  schema: z.array(z.string()),
  defaultValue: [],
});

/** A document is marked "New" until the user has opened it or its organization's sheet. */
const newMarksKey = defineStorageKey({
  scope: 'account',
  name: 'newDocumentMarks',
  schema: z.array(z.object({ documentId: z.string(), connectionId: z.string() })),
  defaultValue: [],
});

function createNotification(
  { id, orgName }: Connection,
  count: number,
  t: TFunction,
): LocalNotification {
  return {
    id: `documents-${id}`,
    title: t('organizations.notification.title', { count }),
    body: t('organizations.notification.body', { name: orgName }),
    channel: { id: 'documents', name: t('organizations.notification.channel') },
    data: { route: 'Organization', connectionId: id },
  };
}

/**
 * Announces each collected document once, when its sync has ended, then reports it as seen so
 * that the server sends no e-mail about it.
 */
export function useAnnounceNewDocuments(): void {
  const { t } = useTranslation();
  const { notifications } = usePlatform();
  const { store } = useAccountScope();
  const { data: connections, dataUpdatedAt } = useConnections();
  const isEnabled = useAccount().data?.isDocumentNotificationEnabled;
  const markSeen = useMutation({
    mutationFn: (documentIds: string[]) => markDocumentsSeen({ documentIds }),
  });

  const announceDocuments = useEffectEvent(() => {
    if (!connections || isEnabled === undefined) return;
    const announcedIds = new Set(store.getValue(announcedIdsKey));

    for (const connection of connections.filter(({ isSyncing }) => !isSyncing)) {
      const addedIds = connection.unseenDocumentIds.filter((id) => !announcedIds.has(id));
      if (addedIds.length === 0) continue;
      const addedMarks = addedIds.map((documentId) => ({
        documentId,
        connectionId: connection.id,
      }));
      store.setValue(newMarksKey, [...store.getValue(newMarksKey), ...addedMarks]);
      addedIds.forEach((id) => announcedIds.add(id));
      if (isEnabled) {
        void notifications.showNotification(createNotification(connection, addedIds.length, t));
      }
    }

    const unreportedIds = connections
      .flatMap(({ unseenDocumentIds }) => unseenDocumentIds)
      .filter((id) => announcedIds.has(id));
    store.setValue(announcedIdsKey, unreportedIds);
    if (unreportedIds.length > 0) markSeen.mutate(unreportedIds);
  });

  // Runs after every fetch, which also retries a report that failed.
  useEffect(() => announceDocuments(), [dataUpdatedAt, connections, isEnabled]);
}

/** Covers every connection when `connectionId` is omitted. */
export function useNewDocumentIds(connectionId?: string): ReadonlySet<string> {
  const [marks] = useStoredValue(newMarksKey);
  const matches = marks.filter((mark) => !connectionId || mark.connectionId === connectionId);
  return new Set(matches.map(({ documentId }) => documentId));
}

export function useClearNewMarks(): (target: {
  documentId?: string;
  connectionId?: string;
}) => void {
  const { store } = useAccountScope();
  return useCallback(
    ({ documentId, connectionId }) => {
      const remainingMarks = store
        .getValue(newMarksKey)
        .filter((mark) => mark.documentId !== documentId && mark.connectionId !== connectionId);
      store.setValue(newMarksKey, remainingMarks);
    },
    [store],
  );
}
