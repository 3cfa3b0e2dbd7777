import type {Instant} from '@dosewren/domain';
import {createMissedDoseAlerts} from '../alerts/missedDoseAlerts';
import type {Context} from '../services/context';
import type {StoredPatient} from '../store/patientStore';
import type {Tables} from '../store/store';
import {processPatients} from './processPatients';

const DOSES_PER_BATCH = 1_000;

/** Doses and alerts share a transaction, so no alert is lost or stored twice. */
const markBatch = async (
  tx: Tables,
  patients: StoredPatient[],
  now: Instant,
): Promise<void> => {
  const patientIds = patients.map(({id}) => id);
  const [markedDoses, links] = await Promise.all([
    tx.doses.markMissed(patientIds, now),
    tx.careLinks.listByPatients(patientIds),
  ]);
  await Promise.all([
    tx.patients.raiseRevisions([
      ...new Set(markedDoses.map(({patientId}) => patientId)),
    ]),
    tx.alerts.add(createMissedDoseAlerts(markedDoses, links, now)),
  ]);
};

export const markMissedDoses = (context: Context): Promise<void> => {
  const {store, now} = context;
  return processPatients(
    context,
    excludedIds =>
      store.doses.listOverduePatients(now, DOSES_PER_BATCH, excludedIds),
    (tx, patients) => markBatch(tx, patients, now),
  );
};
