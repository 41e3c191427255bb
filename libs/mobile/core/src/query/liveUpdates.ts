import { createEventTicket } from '@liasse/api-client';
import type { QueryClient } from '@tanstack/react-query';
import { getBackoffMs } from '../backoff';
import type { Unsubscribe } from '../platform';
import { invalidateTopics, isTopic, TOPICS, type Topic } from './topics';

/** A sync sends one event per document; events within this window cause one refetch. */
const BATCH_WINDOW_MS = 150;
/** The window grows while events keep coming, as in a multi-file upload. */
const WINDOW_GROWTH_FACTOR = 1.5;
const MAX_BATCH_WINDOW_MS = 1000;

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Refetches the topics that the server announces, and reconnects until unsubscribed. */
export function subscribeToLiveUpdates(apiOrigin: string, queryClient: QueryClient): Unsubscribe {
  const changedTopics = new Set<Topic>();
  const refetchingTopics = new Set<Topic>();
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSubscribed = true;

  /** Refetches never overlap: on a slow network, each would cancel the previous one's request. */
  async function refetchWhileChanged(topic: Topic): Promise<void> {
    refetchingTopics.add(topic);
    let windowMs = BATCH_WINDOW_MS;
    await waitForDuration(windowMs);
    while (isSubscribed && changedTopics.delete(topic)) {
      await invalidateTopics(queryClient, [topic]);
      windowMs = Math.min(windowMs * WINDOW_GROWTH_FACTOR, MAX_BATCH_WINDOW_MS);
      await waitForDuration(windowMs);
    }
    refetchingTopics.delete(topic);
  }

  function addChangedTopic(topic: Topic): void {
    changedTopics.add(topic);
    if (!refetchingTopics.has(topic)) void refetchWhileChanged(topic);
  }

  function scheduleReconnect(): void {
    failureCount += 1;
    if (isSubscribed) reconnectTimer = setTimeout(connectSocket, getBackoffMs(failureCount));
  }

  function openSocket({ ticket }: { ticket: string }): void {
    if (!isSubscribed) return;
    const socketOrigin = apiOrigin.replace(/^http/, 'ws');
    socket = new WebSocket(`${socketOrigin}/events?ticket=${encodeURIComponent(ticket)}`);
    socket.onopen = () => {
      failureCount = 0;
      // The server does not replay the events sent while the socket was closed.
      TOPICS.forEach(addChangedTopic);
    };
    socket.onmessage = (event) => {
      const { topic } = JSON.parse(String(event.data)) as { topic: unknown };
      if (isTopic(topic)) addChangedTopic(topic);
    };
    socket.onclose = scheduleReconnect;
  }

  function connectSocket(): void {
    createEventTicket().then(openSocket).catch(scheduleReconnect);
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
