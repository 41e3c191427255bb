import { listDocumentChanges, type Document, type DocumentChanges } from '@liasse/api-client';
import { getErrorCode } from '@liasse/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { compareByDocumentDate } from './documentOrder';

export interface Library {
  /** Newest first. */
  items: Document[];
  /** The server revision up to which every change has been applied. */
  revision: number;
  hasMore: boolean;
}

const LIBRARY_KEY = ['documents', 'library'];
const PAGE_SIZE = 1000;
const EMPTY_LIBRARY: Library = { items: [], revision: 0, hasMore: false };

/** Returns `library` itself when `changes` is empty, so that nothing is rendered or stored again. */
function applyChanges(library: Library, changes: DocumentChanges): Library {
  const { items, deletedIds, revision, hasMore } = changes;
  const outdatedIds = new Set([...deletedIds, ...items.map(({ id }) => id)]);
  if (outdatedIds.size === 0 && revision === library.revision) return library;
  const unchangedItems = library.items.filter(({ id }) => !outdatedIds.has(id));
  return { items: [...unchangedItems, ...items].sort(compareByDocumentDate), revision, hasMore };
}

/** Reads the library again after the request, so that a `patchLibrary` made meanwhile is kept. */
async function fetchNextPage(getLibrary: () => Library, signal: AbortSignal): Promise<Library> {
  const sinceRevision = getLibrary().revision;
  try {
    const changes = await listDocumentChanges({ sinceRevision, limit: PAGE_SIZE }, { signal });
    return applyChanges(getLibrary(), changes);
  } catch (error) {
    // `conflict` means that the server was restored to a revision older than the cache's.
    if (getErrorCode(error) !== 'conflict' || sinceRevision === 0) throw error;
    return fetchNextPage(() => EMPTY_LIBRARY, signal);
  }
}

export const libraryQuery = queryOptions({
  queryKey: LIBRARY_KEY,
  queryFn: async ({ client, signal }): Promise<Library> => {
    const getLibrary = (): Library => client.getQueryData(LIBRARY_KEY) ?? EMPTY_LIBRARY;
    let library = await fetchNextPage(getLibrary, signal);
    while (library.hasMore) {
      // Shows the pages received so far. They stay stale, so an interrupted load resumes.
      client.setQueryData(LIBRARY_KEY, library, { updatedAt: 0 });
      library = await fetchNextPage(getLibrary, signal);
    }
    return library;
  },
  // `applyChanges` keeps unchanged references without a deep comparison of every document.
  structuralSharing: false,
});

/** Applies a write's response at once, in case the refetch that follows it fails. */
export function patchLibrary(
  queryClient: QueryClient,
  changes: Partial<Pick<DocumentChanges, 'items' | 'deletedIds'>>,
): void {
  queryClient.setQueryData(
    libraryQuery.queryKey,
    (library) =>
      library && applyChanges(library, { ...library, items: [], deletedIds: [], ...changes }),
  );
}
