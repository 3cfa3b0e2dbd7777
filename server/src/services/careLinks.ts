import {Refusal, type CareLink, type Patient} from '@dosewren/domain';
import {
  createAlert,
  PATIENT_ALERT_KINDS,
  toPerson,
} from '../alerts/alertRecords';
import type {StoredAlert} from '../store/alertStore';
import type {StoredCareLink} from '../store/careLinkStore';
import type {StoredPatient} from '../store/patientStore';
import type {Tables} from '../store/store';
import type {CallerContext} from './context';
import {reviseForAccessChange} from './revisions';

export const toApiLink = (
  {id, canRecord, createdAt}: StoredCareLink,
  otherPerson: Patient,
): CareLink => ({
  id,
  person: toPerson(otherPerson),
  notificationsEnabled: otherPerson.notificationsEnabled,
  canRecord,
  createdAt,
});

/** The recipient and content of the alert for the side that did not end `link`. */
export const describeLinkEnd = (
  {patientId, caretakerId}: StoredCareLink,
  endedBy: string,
): Pick<StoredAlert, 'recipientId' | 'content'> =>
  endedBy === patientId
    ? {recipientId: caretakerId, content: {kind: 'accessEnded'}}
    : {recipientId: patientId, content: {kind: 'caretakerLeft'}};

const createNotFoundError = (): Refusal =>
  new Refusal('not_found', 'The caller has no link with this id.', 'linkId');

/**
 * Locks both people of one of the caller's links. The jobs that store alerts
 * hold one of these two locks, so none is stored for a link that has ended.
 */
const lockLink = async (
  tx: Tables,
  linkId: string,
  accountId: string,
): Promise<{link: StoredCareLink; patient: StoredPatient}> => {
  const unlocked = await tx.careLinks.find(linkId);
  const personIds = unlocked ? [unlocked.patientId, unlocked.caretakerId] : [];
  if (!personIds.includes(accountId)) {
    throw createNotFoundError();
  }
  const people = await tx.patients.lock(personIds);
  const link = await tx.careLinks.find(linkId);
  const patient = people.find(({id}) => id === link?.patientId);
  if (!link || !patient) {
    throw createNotFoundError();
  }
  return {link, patient};
};

export const setCanRecord = (
  {store, caller: {accountId}}: CallerContext,
  linkId: string,
  canRecord: boolean,
): Promise<void> =>
  store.transaction(async tx => {
    const {link, patient} = await lockLink(tx, linkId, accountId);
    if (link.status !== 'active') {
      throw createNotFoundError();
    }
    if (link.patientId !== accountId) {
      throw new Refusal('read_only', 'Only the patient can set canRecord.');
    }
    if (link.canRecord !== canRecord) {
      await Promise.all([
        tx.careLinks.save({...link, canRecord}),
        tx.patients.save([reviseForAccessChange(patient)]),
      ]);
    }
  });

/** Idempotent: ending a link that has already ended does nothing. */
export const endCareLink = (
  {store, caller: {accountId}, now}: CallerContext,
  linkId: string,
): Promise<void> =>
  store.transaction(async tx => {
    const {link} = await lockLink(tx, linkId, accountId);
    if (link.status !== 'active') {
      return;
    }
    const {patientId, caretakerId} = link;
    const alert = {...describeLinkEnd(link, accountId), personId: accountId};
    await Promise.all([
      tx.careLinks.save({...link, status: 'revoked', revokedAt: now}),
      tx.alerts.removeByPerson(caretakerId, patientId, PATIENT_ALERT_KINDS),
      tx.alerts.add([createAlert(alert, now)]),
    ]);
  });
