import { getAccount, type Account } from '@liasse/api-client';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: ({ signal }) => getAccount({ signal }),
});

export function useAccount(): UseQueryResult<Account> {
  return useQuery(accountQuery);
}
