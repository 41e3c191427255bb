import {
  createShare,
  getShareOptions,
  listShares,
  revokeShare,
  type Share,
  type ShareCreation,
  type ShareOptions,
} from '@liasse/api-client';
import { createUuid, invalidateTopics, useCurrentTime, usePlatform } from '@liasse/core';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { buildShareCreation, type ShareFormValues } from './shareForm';
import { getShareState } from './shareState';

const DELIVERY_POLL_INTERVAL_MS = 5000;

const sharesQuery = queryOptions({
  queryKey: ['shares', 'list'],
  queryFn: async ({ signal }) => (await listShares({ signal })).items,
});

export function useShares(): UseQueryResult<Share[]> {
  return useQuery(sharesQuery);
}

/** Polls while the share's message is queued, in case live updates are not connected. */
export function useShare(shareId: string): UseQueryResult<Share | null> {
  const findShare = (shares: Share[] = []): Share | null =>
    shares.find(({ id }) => id === shareId) ?? null;

  return useQuery({
    ...sharesQuery,
    select: findShare,
    refetchInterval: ({ state }) =>
      findShare(state.data)?.deliveryState === 'queued' && DELIVERY_POLL_INTERVAL_MS,
  });
}

/** The active shares that hold any of `documentIds`. */
export function useActiveShares(documentIds: readonly string[]): Share[] {
  const currentTime = useCurrentTime();
  return (useShares().data ?? []).filter(
    (share) =>
      getShareState(share, currentTime) === 'active' &&
      share.docIds.some((id) => documentIds.includes(id)),
  );
}

export function useShareOptions(): UseQueryResult<ShareOptions> {
  return useQuery({
    queryKey: ['shares', 'options'],
    queryFn: ({ signal }) => getShareOptions({ signal }),
  });
}

function useStoreShare(): (share: Share) => void {
  const queryClient = useQueryClient();
  return (share) => {
    queryClient.setQueryData(sharesQuery.queryKey, (shares = []) =>
      shares.some(({ id }) => id === share.id)
        ? shares.map((cachedShare) => (cachedShare.id === share.id ? share : cachedShare))
        : [share, ...shares],
    );
    void invalidateTopics(queryClient, ['shares']);
  };
}

/** A retry of unchanged values reuses their `requestId`, so a lost response sends nothing twice. */
export function useCreateShare(): UseMutationResult<Share, Error, ShareFormValues> {
  const { clock, cryptography } = usePlatform();
  const requestIdsByValues = useRef(new Map<string, string>());

  function buildRequest(values: ShareFormValues): ShareCreation {
    const key = JSON.stringify(values);
    const requestId = requestIdsByValues.current.get(key) ?? createUuid(cryptography);
    requestIdsByValues.current.set(key, requestId);
    return { ...buildShareCreation(values, clock.getTime()), requestId };
  }

  return useMutation({
    mutationFn: (values) => createShare(buildRequest(values)),
    onSuccess: useStoreShare(),
  });
}

/** Never queued: a link must not look closed while it still opens. */
export function useRevokeShare(): UseMutationResult<Share, Error, string> {
  return useMutation({ mutationFn: (shareId) => revokeShare(shareId), onSuccess: useStoreShare() });
}
