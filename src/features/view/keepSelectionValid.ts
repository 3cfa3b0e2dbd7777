import type {Cache} from '../cache/createCache';
import type {Store} from '../store/createStore';
import {patientSelected} from './selectionSlice';

/**
 * Chooses whom the app opens on, and returns to one's own Home when access to
 * the patient on show ends. Otherwise the patient never changes by itself.
 */
export const keepSelectionValid = (
  store: Store,
  cache: Cache,
  accountId: string,
): void => {
  const selected = store.getState().selectedPatientId;
  const followed = cache.careCircle()?.patients.map(({person}) => person.id);

  if (selected === null) {
    const medicines = cache.home(accountId)?.snapshot.medicines;
    const isPatient = medicines?.some(({status}) => status === 'active');
    const first = isPatient ? accountId : medicines && followed?.[0];
    if (first) {
      store.dispatch(patientSelected(first));
    }
  } else if (
    selected !== accountId &&
    followed &&
    !followed.includes(selected) &&
    !cache.home(selected)
  ) {
    store.dispatch(patientSelected(accountId));
  }
};
