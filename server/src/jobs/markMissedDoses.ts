import type {Instant} from '@dosewren/domain';
import type {Context} from '../services/context';
import type {StoredPatient} from '../store/patientStore';
import type {Tables} from '../store/store';
import {inBatches} from './inBatches';

const DOSES_PER_BATCH = 1_000;

/** All that follows from a dose being missed is stored in this transaction. */
const markBatch = async (
  tx: Tables,
  patients: StoredPatient[],
  now: Instant,
): Promise<void> => {
  const newlyMissed = await tx.doses.markMissed(
    patients.map(({id}) => id),
    now,
  );
  await tx.patients.raiseRevisions([
    ...new Set(newlyMissed.map(({patientId}) => patientId)),
  ]);
};

export const markMissedDoses = ({store, now}: Context): Promise<void> =>
  inBatches(
    store,
    () => store.doses.listOverduePatients(now, DOSES_PER_BATCH),
    (tx, patients) => markBatch(tx, patients, now),
  );
