import type {Dose, Period} from '@dosewren/domain';
import {useQueries} from '@tanstack/react-query';
import {useMemo, useSyncExternalStore} from 'react';
import type {AppErrorCode} from '../api/appError';
import type {CachedMonth} from '../cache/cachedData';
import {historyMonthQuery, newestRevisionOf} from '../cache/queries';
import {useRuntime} from '../runtime/RuntimeProvider';
import {monthsOf} from './knownHistory';
import {usePatientView} from './usePatientView';

export type HistoryResult = {
  /** By due time, with the outbox and the clock applied. */
  doses: Dose[];
  /** Part of the period has never been read, and is on its way. */
  isLoading: boolean;
  /** Why `doses` may lack some, holding only what is cached. */
  error: AppErrorCode | null;
};

export const useHistory = (
  patientId: string,
  {from, to, medicineId}: Period,
): HistoryResult => {
  const {api, queryClient, views} = useRuntime();
  const {view, error: viewError} = usePatientView(patientId);

  const isCurrent = (month: CachedMonth | undefined): boolean =>
    month?.revision === newestRevisionOf(queryClient, patientId);

  const months = useQueries({
    queries: monthsOf({from, to}).map(month => {
      const query = historyMonthQuery(api, patientId, month);
      return {
        ...query,
        enabled: view !== null,
        refetchOnMount: () =>
          !isCurrent(queryClient.getQueryData(query.queryKey)),
      };
    }),
  });

  const read = useMemo(
    () => views.historyReader(patientId, {from, to, medicineId}),
    [views, patientId, from, to, medicineId],
  );
  const doses = useSyncExternalStore(views.subscribe, read);

  const error = view
    ? (months.find(month => month.error && !isCurrent(month.data))?.error
        ?.code ?? null)
    : viewError;
  return {doses, isLoading: !error && months.some(month => !month.data), error};
};
