import type {StoredPatient} from '../store/patientStore';
import type {Store, Tables} from '../store/store';

/**
 * Works through patients until none is due, a locked batch to a transaction.
 * Another worker may have done a batch while this one waited for its locks, so
 * `work` must check again what is due, and must leave nothing due.
 */
export const inBatches = async (
  store: Store,
  listDue: () => Promise<string[]>,
  work: (tx: Tables, patients: StoredPatient[]) => Promise<unknown>,
): Promise<void> => {
  for (let ids = await listDue(); ids.length > 0; ids = await listDue()) {
    await store.transaction(async tx => work(tx, await tx.patients.lock(ids)));
  }
};
