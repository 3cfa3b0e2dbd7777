import {
  endOfMonth,
  type CareCircle,
  type LocalDate,
  type MedicineLabel,
  type SupportDesk,
} from '@dosewren/domain';
import type {QueryClient, QueryKey} from '@tanstack/react-query';
import type {Api} from '../api/createApi';
import type {CachedHome, CachedMonth} from './cachedData';
import {queryKeys} from './queryKeys';

type Query<Data> = {
  queryKey: QueryKey;
  queryFn: (context: {client: QueryClient}) => Promise<Data>;
};

export const careCircleQuery = (api: Api): Query<CareCircle> => ({
  queryKey: queryKeys.careCircle,
  queryFn: () => api.call('getCareCircle'),
});

export const supportDeskQuery = (api: Api): Query<SupportDesk> => ({
  queryKey: queryKeys.supportDesk,
  queryFn: () => api.call('getSupportDesk'),
});

export const medicineLabelsQuery = (
  api: Api,
  patientId: string,
): Query<MedicineLabel[]> => ({
  queryKey: queryKeys.labels(patientId),
  queryFn: () => api.call('listMedicineLabels', {params: {patientId}}),
});

export const newestRevisionOf = (
  client: QueryClient,
  patientId: string,
): number =>
  client.getQueryData<CachedHome>(queryKeys.home(patientId))?.newestRevision ??
  0;

/** History is read by the month, so that every screen's period shares it. */
export const historyMonthQuery = (
  api: Api,
  patientId: string,
  month: LocalDate,
): Query<CachedMonth> => ({
  queryKey: queryKeys.historyMonth(patientId, month),
  queryFn: async ({client}) => {
    for (;;) {
      const newestWhenAsked = newestRevisionOf(client, patientId);
      const reply = await api.call('listDoses', {
        params: {patientId},
        query: {from: month, to: endOfMonth(month)},
      });
      const newest = newestRevisionOf(client, patientId);
      if (reply.revision >= newest || newest === newestWhenAsked) {
        return reply;
      }
    }
  },
});
