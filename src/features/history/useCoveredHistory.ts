import {
  datesBetween,
  startOfMonth,
  type LocalDate,
  type Period,
} from '@dosewren/domain';
import type {CachedHome, CachedMonth} from '../cache/cachedData';
import {queryKeys} from '../cache/queryKeys';
import {useRuntime} from '../runtime/RuntimeProvider';
import {useHistory, type HistoryResult} from '../view/useHistory';
import {isDateCached} from './cacheCoverage';

export type CoveredHistory = HistoryResult & {
  /** The dates of the period for which `doses` may be incomplete. */
  uncachedDates: LocalDate[];
};

export const useCoveredHistory = (
  patientId: string,
  period: Period,
): CoveredHistory => {
  const {queryClient} = useRuntime();
  // `useHistory` subscribes to the queries that are read below.
  const history = useHistory(patientId, period);
  const home = queryClient.getQueryData<CachedHome>(queryKeys.home(patientId));
  const getMonth = (date: LocalDate): CachedMonth | undefined =>
    queryClient.getQueryData(
      queryKeys.historyMonth(patientId, startOfMonth(date)),
    );
  return {
    ...history,
    uncachedDates: datesBetween(period.from, period.to).filter(
      date => !home || !isDateCached(date, home, getMonth(date)),
    ),
  };
};
