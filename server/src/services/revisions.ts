import {MINUTE} from '@dosewren/domain';
import type {StoredPatient, SyncState} from '../store/patientStore';
import type {CallerContext} from './context';

const SYNC_TIME_PRECISION = 5 * MINUTE;

/** For a write that answers the patient's phone with a whole snapshot. */
export const revisedAndSynced = (
  patient: StoredPatient,
  {now}: CallerContext,
): StoredPatient => ({
  ...patient,
  revision: patient.revision + 1,
  syncedRevision: patient.revision + 1,
  syncedAt: now,
});

/** For one that answers with its effect alone, so a phone behind stays behind. */
export const revised = (
  patient: StoredPatient,
  context: CallerContext,
): StoredPatient =>
  context.caller.accountId === patient.id &&
  patient.syncedRevision === patient.revision
    ? revisedAndSynced(patient, context)
    : {...patient, revision: patient.revision + 1};

/**
 * A caretaker's snapshot includes their `access`. The patient's own snapshot is
 * unchanged, so a phone that was in sync still is.
 */
export const reviseForAccessChange = (
  patient: StoredPatient,
): StoredPatient => {
  const revision = patient.revision + 1;
  return patient.syncedRevision === patient.revision
    ? {...patient, revision, syncedRevision: revision}
    : {...patient, revision};
};

/** Lets caretakers tell a silent phone from a missed dose. Most reads write nothing. */
export const noteOwnRead = async (
  {store, caller, now}: CallerContext,
  {syncedAt, syncedRevision}: SyncState,
  revision: number,
): Promise<void> => {
  if (revision > syncedRevision || now - syncedAt >= SYNC_TIME_PRECISION) {
    await store.patients.noteSynced(caller.accountId, revision, now);
  }
};
