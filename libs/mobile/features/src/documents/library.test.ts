import { failWithNetworkError, startSignedInRuntime, StubError } from '@liasse/core/testing';
import { createTestChanges, createTestDocument } from '../testing';
import { libraryQuery, patchLibrary } from './library';

const bill = createTestDocument({ id: 'bill', issuedAt: '2027-01-04' });
const notice = createTestDocument({ id: 'notice', issuedAt: '2026-07-28' });

/** `responses` is keyed by `sinceRevision`. */
async function startLibrary(responses: Record<number, unknown>) {
  const { runtime } = await startSignedInRuntime({
    stubs: {
      'GET /document-changes': ({ params }) =>
        responses[(params as { sinceRevision: number }).sinceRevision] ?? failWithNetworkError(),
    },
  });
  const { queryClient } = runtime.account.getValue()!;
  return {
    queryClient,
    syncLibrary: () => queryClient.fetchQuery({ ...libraryQuery, staleTime: 0, retry: false }),
    getCachedLibrary: () => queryClient.getQueryData(libraryQuery.queryKey),
  };
}

test('loads every page and orders the documents newest first', async () => {
  const { syncLibrary } = await startLibrary({
    0: createTestChanges([notice], { revision: 1, hasMore: true }),
    1: createTestChanges([bill], { revision: 2 }),
  });

  expect(await syncLibrary()).toEqual({ items: [bill, notice], revision: 2, hasMore: false });
});

test('keeps the first page when the second one fails', async () => {
  const { syncLibrary, getCachedLibrary } = await startLibrary({
    0: createTestChanges([notice], { revision: 1, hasMore: true }),
  });

  await expect(syncLibrary()).rejects.toMatchObject({ code: 'network' });

  expect(getCachedLibrary()).toEqual({ items: [notice], revision: 1, hasMore: true });
});

test('a refresh applies the changes since the cached revision', async () => {
  const renamedBill = { ...bill, title: 'Gas bill' };
  const { syncLibrary } = await startLibrary({
    0: createTestChanges([notice, bill], { revision: 2 }),
    2: createTestChanges([renamedBill], { revision: 4, deletedIds: [notice.id] }),
  });
  await syncLibrary();

  expect((await syncLibrary()).items).toEqual([renamedBill]);
});

test('a refresh without changes keeps the cached object', async () => {
  const { syncLibrary } = await startLibrary({
    0: createTestChanges([bill], { revision: 1 }),
    1: createTestChanges([], { revision: 1 }),
  });
  const library = await syncLibrary();

  expect(await syncLibrary()).toBe(library);
});

test('a conflict replaces the cache with the documents from revision 0', async () => {
  const responses = {
    0: createTestChanges([bill], { revision: 9 }),
    9: new StubError(409, 'conflict'),
  };
  const { syncLibrary } = await startLibrary(responses);
  await syncLibrary();
  responses[0] = createTestChanges([notice], { revision: 3 });

  expect(await syncLibrary()).toEqual({ items: [notice], revision: 3, hasMore: false });
});

test('a document patched in during a refresh stays in the library', async () => {
  const { syncLibrary, queryClient } = await startLibrary({
    0: createTestChanges([notice], { revision: 1 }),
    1: createTestChanges([], { revision: 1 }),
  });
  await syncLibrary();

  const refresh = syncLibrary();
  patchLibrary(queryClient, { items: [bill] });

  expect((await refresh).items).toEqual([bill, notice]);
});
