import {useEffect, useSyncExternalStore} from 'react';
import type {AppErrorCode} from '../api/appError';
import {useNow, useRuntime} from '../runtime/RuntimeProvider';
import {useStoreValue} from '../store/useStoreValue';
import type {PatientView} from './patientView';

/**
 * One part of a view. It renders again only when that part changes, or at the
 * minute. `select` must return a primitive or an object that the view holds.
 */
export const useViewValue = <Value>(
  patientId: string,
  select: (view: PatientView | null) => Value,
): Value => {
  const {views} = useRuntime();
  useNow();
  return useSyncExternalStore(views.subscribe, () =>
    select(views.of(patientId)),
  );
};

export type PatientViewResult = {
  /** Null while nothing is cached: it is loading, unless `error` says why not. */
  view: PatientView | null;
  /** Why the last read failed. A cached view is still worth showing. */
  error: AppErrorCode | null;
};

export const usePatientView = (patientId: string): PatientViewResult => {
  const runtime = useRuntime();
  const view = useViewValue(patientId, whole => whole);
  const error = useStoreValue(state => state.sync.failures[patientId] ?? null);
  const isMissing = view === null;

  useEffect(() => {
    if (isMissing) {
      void runtime.loadPatient(patientId);
    }
  }, [runtime, patientId, isMissing]);

  return {view, error};
};
