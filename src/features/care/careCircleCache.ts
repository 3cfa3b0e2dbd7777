import type {CareCircle} from '@dosewren/domain';
import type {QueryClient} from '@tanstack/react-query';
import {queryKeys} from '../cache/queryKeys';

export const refetchCareCircle = (queryClient: QueryClient): Promise<void> =>
  queryClient.invalidateQueries({queryKey: queryKeys.careCircle});

/** Cancels any in-flight read first, so a stale response cannot overwrite the update. */
export const updateCareCircle = async (
  queryClient: QueryClient,
  update: (circle: CareCircle) => CareCircle,
): Promise<void> => {
  await queryClient.cancelQueries({queryKey: queryKeys.careCircle});
  queryClient.setQueryData<CareCircle>(
    queryKeys.careCircle,
    circle => circle && update(circle),
  );
};
