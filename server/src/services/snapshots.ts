import {
  addDays,
  localDateOf,
  type Access,
  type Dose,
  type Instant,
  type Patient,
  type Snapshot,
} from '@dosewren/domain';
import type {StoredPatient} from '../store/patientStore';
import type {Tables} from '../store/store';
import {authorise, withLockedPatient} from './access';
import type {CallerContext} from './context';
import {noteOwnRead} from './revisions';

type Located = Pick<Patient, 'id' | 'timeZone'>;
type Contents = Pick<Snapshot, 'medicines' | 'doses'>;

export const profileOf = (patient: StoredPatient): Patient => ({
  id: patient.id,
  displayName: patient.displayName,
  timeZone: patient.timeZone,
  graceMinutes: patient.graceMinutes,
  notificationsEnabled: patient.notificationsEnabled,
  repeatReminders: patient.repeatReminders,
  hideMedicineNames: patient.hideMedicineNames,
  language: patient.language,
  uses24HourClock: patient.uses24HourClock,
  createdAt: patient.createdAt,
  generatedThrough: patient.generatedThrough,
});

export const readCurrentDoses = (
  tables: Tables,
  {id, timeZone}: Located,
  now: Instant,
): Promise<Dose[]> =>
  tables.doses.listCurrent(id, addDays(localDateOf(now, timeZone), -1));

const readContents = async (
  tables: Tables,
  patient: Located,
  now: Instant,
): Promise<Contents> => {
  const [medicines, doses] = await Promise.all([
    tables.medicines.listKept(patient.id),
    readCurrentDoses(tables, patient, now),
  ]);
  return {medicines, doses};
};

const toSnapshot = (
  patient: StoredPatient,
  access: Access,
  contents: Contents,
): Snapshot => ({
  revision: patient.revision,
  access,
  patient: profileOf(patient),
  ...contents,
});

export const readLockedSnapshot = async (
  {now}: CallerContext,
  tx: Tables,
  patient: StoredPatient,
  access: Access,
): Promise<Snapshot> =>
  toSnapshot(patient, access, await readContents(tx, patient, now));

/** Takes the lock only if the revision changed between its reads. */
const readSnapshot = async (
  context: CallerContext,
  before: Located & {revision: number},
  access: Access,
): Promise<Snapshot> => {
  const {store, now} = context;
  const contents = await readContents(store, before, now);
  const after = await store.patients.find(before.id);
  return after?.revision === before.revision
    ? toSnapshot(after, access, contents)
    : withLockedPatient(
        context,
        before.id,
        'read',
        (tx, patient, currentAccess) =>
          readLockedSnapshot(context, tx, patient, currentAccess),
      );
};

export const readHome = async (
  context: CallerContext,
  patientId: string,
  knownRevision: number | undefined,
): Promise<Snapshot | undefined> => {
  const {access, patient} = authorise(context.caller, patientId, 'read');
  const snapshot =
    patient.revision === knownRevision
      ? undefined
      : await readSnapshot(context, patient, access);
  if (access === 'owner') {
    await noteOwnRead(context, patient, (snapshot ?? patient).revision);
  }
  return snapshot;
};
