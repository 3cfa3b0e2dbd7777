import type {Context} from '../services/context';
import type {StoredPatient} from '../store/patientStore';
import {isStoreUnavailable, type Tables} from '../store/store';

/**
 * Processes patients until none is due, one locked batch per transaction.
 * Another worker may have processed a batch while this one waited for its locks,
 * so `processBatch` must check again what is due, and must leave nothing due.
 *
 * A batch that fails is bisected down to the patients who cause the failure.
 * They are logged and excluded until the next run, so they block nobody else.
 */
export const processPatients = async (
  {store, logger}: Context,
  listDue: (excludedIds: string[]) => Promise<string[]>,
  processBatch: (tx: Tables, patients: StoredPatient[]) => Promise<unknown>,
): Promise<void> => {
  const failedIds: string[] = [];

  const processOrBisect = async (ids: string[]): Promise<void> => {
    try {
      await store.transaction(async tx =>
        processBatch(tx, await tx.patients.lock(ids)),
      );
    } catch (err) {
      if (isStoreUnavailable(err)) {
        throw err;
      }
      if (ids.length === 1) {
        logger.error({err, patientId: ids[0]}, 'A job failed for a patient');
        failedIds.push(...ids);
        return;
      }
      const middleIndex = Math.floor(ids.length / 2);
      await processOrBisect(ids.slice(0, middleIndex));
      await processOrBisect(ids.slice(middleIndex));
    }
  };

  let dueIds = await listDue(failedIds);
  while (dueIds.length > 0) {
    await processOrBisect(dueIds);
    dueIds = await listDue(failedIds);
  }
};
