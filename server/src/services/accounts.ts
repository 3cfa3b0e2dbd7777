import {
  lastDateToGenerate,
  limits,
  nextGenerationAt,
  type Dose,
  type Instant,
  type NewProfile,
  type Person,
  type Snapshot,
} from '@dosewren/domain';
import {createAlert} from '../alerts/alertRecords';
import {getNextNoticeTime} from '../alerts/noticeTime';
import type {StoredPatient} from '../store/patientStore';
import type {Tables} from '../store/store';
import {withLockedPatient} from './access';
import {describeLinkEnd} from './careLinks';
import type {CallerContext} from './context';
import {hashOf} from './secrets';
import {readLockedSnapshot} from './snapshots';

export const createProfile = async (
  context: CallerContext,
  profile: NewProfile,
): Promise<Snapshot> => {
  const {store, caller, now} = context;
  const generatedThrough = lastDateToGenerate(profile.timeZone, now);
  const patient: StoredPatient = {
    ...profile,
    id: caller.accountId,
    graceMinutes: limits.graceMinutes.initial,
    notificationsEnabled: true,
    repeatReminders: true,
    hideMedicineNames: false,
    createdAt: now,
    generatedThrough,
    generateAt: nextGenerationAt({...profile, generatedThrough}),
    noticeAt: getNextNoticeTime(profile.timeZone, now),
    revision: 1,
    syncedRevision: 1,
    syncedAt: now,
  };
  await store.patients.addNew(patient);
  const withProfile = {...context, caller: {...caller, patient}};
  return withLockedPatient(withProfile, patient.id, 'owner', (tx, stored) =>
    readLockedSnapshot(withProfile, tx, stored, 'owner'),
  );
};

const withoutPerson = (dose: Dose, personId: string): Dose => {
  const forget = (person: Person | null) =>
    person?.id === personId ? null : person;
  return {
    ...dose,
    recordedBy: forget(dose.recordedBy),
    actions: dose.actions.map(action => ({...action, by: forget(action.by)})),
  };
};

const forgetInOthersDoses = async (
  tx: Tables,
  personId: string,
): Promise<void> => {
  for (const {patientId, doseIds} of await tx.receipts.listDosesActedOn(
    personId,
  )) {
    const doses = await tx.doses.findAll(patientId, doseIds);
    await Promise.all([
      tx.doses.save(
        patientId,
        doses.map(dose => withoutPerson(dose, personId)),
      ),
      tx.patients.raiseRevisions([patientId]),
    ]);
  }
};

/** Locks the person, everyone linked to them, and everyone whose doses name them. */
const lockAffectedPeople = async (
  tx: Tables,
  personId: string,
): Promise<void> => {
  const [links, recordedDoses] = await Promise.all([
    tx.careLinks.listActive(personId),
    tx.receipts.listDosesActedOn(personId),
  ]);
  await tx.patients.lock([
    personId,
    ...links.flatMap(link => [link.patientId, link.caretakerId]),
    ...recordedDoses.map(({patientId}) => patientId),
  ]);
};

/** The alerts have no `personId`, because no row may refer to a deleted person. */
const notifyLinkedPeople = async (
  tx: Tables,
  personId: string,
  now: Instant,
): Promise<void> => {
  const links = await tx.careLinks.listActive(personId);
  await tx.alerts.add(
    links.map(link =>
      createAlert({...describeLinkEnd(link, personId), personId: null}, now),
    ),
  );
};

export const deleteAccount = ({
  store,
  caller,
  now,
}: CallerContext): Promise<void> =>
  store.transaction(async tx => {
    await lockAffectedPeople(tx, caller.accountId);
    const account = await tx.accounts.find(caller.accountId);
    if (!account) {
      return;
    }
    await forgetInOthersDoses(tx, account.id);
    await notifyLinkedPeople(tx, account.id, now);
    await Promise.all([
      tx.signInCodes.remove(hashOf(account.email)),
      tx.rateLimits.remove([account.id, account.email].map(hashOf)),
      tx.accounts.remove(account.id),
    ]);
  });
