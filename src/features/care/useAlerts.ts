import type {AlertPage} from '@dosewren/domain';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {watchQueryData} from '../cache/createQueryClient';
import {queryKeys} from '../cache/queryKeys';
import {useRuntime} from '../runtime/RuntimeProvider';

export type AlertsQuery = UseInfiniteQueryResult<InfiniteData<AlertPage>>;

/** The user's alerts. They are refetched with the care circle, which every sync reads. */
export const useAlerts = (): AlertsQuery => {
  const {api, queryClient} = useRuntime();
  const query = useInfiniteQuery({
    queryKey: ['alerts'],
    queryFn: ({pageParam: cursor}) => api.call('listAlerts', {query: {cursor}}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    // Evicted on unmount, so no alert about a revoked patient stays in memory.
    gcTime: 0,
  });
  const {refetch} = query;

  useEffect(
    () =>
      watchQueryData(queryClient, ([rootKey]) => {
        if (rootKey === queryKeys.careCircle[0]) {
          void refetch({cancelRefetch: false});
        }
      }),
    [queryClient, refetch],
  );

  return query;
};
