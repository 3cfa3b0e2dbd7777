import {QueryClient, type QueryKey} from '@tanstack/react-query';
import type {Unsubscribe} from '../../shared/ports/clock';
import type {AppError} from '../api/appError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: AppError;
  }
}

/**
 * React Query's online, focus and timer managers belong to the whole process,
 * and ours belong to one runtime's ports. So this client uses none of them:
 * the sync refetches on foreground and reconnect, and the cache prunes itself.
 */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
        retry: false,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: Infinity},
    },
  });

/** Calls back whenever a query gets new data or is removed. */
export const watchQueryData = (
  queryClient: QueryClient,
  onChange: (queryKey: QueryKey) => void,
): Unsubscribe =>
  queryClient.getQueryCache().subscribe(event => {
    const hasNewData =
      event.type === 'updated' && event.action.type === 'success';
    if (hasNewData || event.type === 'removed') {
      onChange(event.query.queryKey);
    }
  });
