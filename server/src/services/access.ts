import {Refusal, type Access} from '@dosewren/domain';
import type {StoredCareLink} from '../store/careLinkStore';
import type {StoredPatient} from '../store/patientStore';
import type {Caller} from '../store/sessionStore';
import type {Tables} from '../store/store';
import type {CallerContext} from './context';

const RANK: Record<Access, number> = {read: 0, record: 1, owner: 2};

/**
 * The one place that decides who may read, record or edit for whom. A stranger
 * cannot tell a patient who exists from one who does not.
 */
export const authorise = <Patient extends {id: string}>(
  {
    accountId,
    patient,
    canRecord,
  }: Pick<Caller, 'accountId' | 'canRecord'> & {patient: Patient | null},
  patientId: string,
  need: Access,
): {access: Access; patient: Patient} => {
  const isOwner = accountId === patientId;
  if (isOwner && !patient) {
    throw new Refusal('profile_missing', 'Save a profile first.');
  }
  if (patient?.id !== patientId || (!isOwner && canRecord === null)) {
    throw new Refusal('no_access', 'You are not linked to this patient.');
  }
  const access = isOwner ? 'owner' : canRecord ? 'record' : 'read';
  if (RANK[access] < RANK[need]) {
    throw new Refusal('read_only', 'The patient has not allowed you this.');
  }
  return {access, patient};
};

/** The read check for jobs, which have no caller. */
export const canReadPatient = (
  accountId: string,
  patientId: string,
  activeLinks: readonly StoredCareLink[],
): boolean =>
  accountId === patientId ||
  activeLinks.some(
    link => link.patientId === patientId && link.caretakerId === accountId,
  );

/**
 * Runs a write in one transaction under the patient's lock. Links change under
 * that lock too, so no write lands after its right has been taken away.
 */
export const withLockedPatient = async <Result>(
  {store, caller}: CallerContext,
  patientId: string,
  requiredAccess: Access,
  work: (tx: Tables, patient: StoredPatient, access: Access) => Promise<Result>,
): Promise<Result> => {
  // An unauthorised caller must not take the patient's lock.
  authorise(caller, patientId, requiredAccess);
  const {accountId} = caller;
  return store.transaction(async tx => {
    const [patient = null] = await tx.patients.lock([patientId]);
    const link =
      accountId === patientId
        ? undefined
        : await tx.careLinks.findActive(patientId, accountId);
    const authorised = authorise(
      {accountId, patient, canRecord: link?.canRecord ?? null},
      patientId,
      requiredAccess,
    );
    return work(tx, authorised.patient, authorised.access);
  });
};
