import { getAccount, updateAccount, type Account } from '@liasse/api-client';
import {
  isPendingWrite,
  useAccountScope,
  useQueuedWrites,
  useWriteQueue,
  type WriteOperation,
} from '@liasse/core';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

export type AccountChanges = Partial<
  Pick<
    Account,
    'fullName' | 'language' | 'isReminderNotificationEnabled' | 'isDocumentNotificationEnabled'
  >
>;

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: ({ signal }) => getAccount({ signal }),
});

export const updateAccountWrite: WriteOperation<AccountChanges> = {
  kind: 'account.update',
  topics: ['account'],
  getLabel: (_changes, t) => t('settings.updateLabel'),
  sendWrite: (changes, { signal }) => updateAccount(changes, { signal }),
};

/** The server's account, with the changes that are still queued. */
export function useAccount(): UseQueryResult<Account> {
  const writes = useQueuedWrites(updateAccountWrite);
  const applyWrites = useCallback(
    (account: Account) =>
      writes
        .filter(isPendingWrite)
        .reduce<Account>((result, { payload }) => ({ ...result, ...payload }), account),
    [writes],
  );
  return useQuery({ ...accountQuery, select: applyWrites });
}

export function useUpdateAccount(): (changes: AccountChanges) => void {
  const queue = useWriteQueue();
  const { accountId } = useAccountScope();
  return (payload) => void queue.enqueue(updateAccountWrite, { recordId: accountId, payload });
}
