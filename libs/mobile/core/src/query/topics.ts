import type { QueryClient } from '@tanstack/react-query';

/**
 * A query whose key starts with a topic is persisted, and refetched when that topic changes.
 * Any other query, such as one that holds a temporary file, lasts until the app closes.
 */
export const TOPICS = [
  'account',
  'documents',
  'procedures',
  'tasks',
  'shares',
  'connections',
] as const;

export type Topic = (typeof TOPICS)[number];

export function isTopic(value: unknown): value is Topic {
  return TOPICS.some((topic) => topic === value);
}

/** Resolves once the mounted queries of `topics` have been refetched. */
export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly Topic[],
): Promise<void> {
  await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}
