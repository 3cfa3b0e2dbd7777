import {
  indexById,
  isPaused,
  lowMedicines,
  STALE_SYNC_AGE_MS,
  tallyOf,
  type CareCircle,
  type CareLink,
  type FollowedPatient,
  type Instant,
} from '@dosewren/domain';
import type {StoredCareLink} from '../store/careLinkStore';
import {toApiLink} from './careLinks';
import type {CallerContext} from './context';
import {readPatientDays, type PatientDay} from './patientDays';

const toFollowedPatient = (
  link: StoredCareLink,
  {patient, today, medicines, doses}: PatientDay,
): FollowedPatient => {
  const {pending, taken, skipped, missed} = tallyOf(doses);
  return {
    ...toApiLink(link, patient),
    timeZone: patient.timeZone,
    lastSyncedAt: patient.syncedAt,
    phoneIsBehind: patient.syncedRevision < patient.revision,
    today: {total: pending + taken + skipped + missed, taken, missed},
    lowMedicines: lowMedicines(medicines, doses, today).length,
    pausedMedicines: medicines.filter(medicine => isPaused(medicine, today))
      .length,
  };
};

/** A higher priority needs attention sooner. */
const getPriority = (patient: FollowedPatient, now: Instant): number => {
  if (patient.today.missed > 0) {
    return 3;
  }
  if (patient.lowMedicines > 0) {
    return 2;
  }
  const isSyncStale = now - (patient.lastSyncedAt ?? 0) >= STALE_SYNC_AGE_MS;
  return isSyncStale || !patient.notificationsEnabled ? 1 : 0;
};

const compareByName = (a: CareLink, b: CareLink): number =>
  a.person.name.localeCompare(b.person.name) || a.id.localeCompare(b.id);

/** Runs at most five statements, whatever the number of links. */
export const readCareCircle = async ({
  store,
  caller: {accountId},
  now,
}: CallerContext): Promise<CareCircle> => {
  const [links, unreadAlerts] = await Promise.all([
    store.careLinks.listActive(accountId),
    store.alerts.countUnread(accountId),
  ]);
  const caretakerLinks = links.filter(link => link.patientId === accountId);
  const patientLinks = links.filter(link => link.caretakerId === accountId);
  const profiles = indexById(
    await store.patients.findAll([
      ...caretakerLinks.map(link => link.caretakerId),
      ...patientLinks.map(link => link.patientId),
    ]),
  );
  const days = await readPatientDays(
    store,
    patientLinks.flatMap(link => profiles.get(link.patientId) ?? []),
    now,
  );

  // A profile is absent if its account was deleted between these reads.
  const caretakers = caretakerLinks.flatMap(link => {
    const caretaker = profiles.get(link.caretakerId);
    return caretaker ? toApiLink(link, caretaker) : [];
  });
  const patients = patientLinks.flatMap(link => {
    const day = days.get(link.patientId);
    return day ? toFollowedPatient(link, day) : [];
  });
  return {
    caretakers: caretakers.sort(compareByName),
    patients: patients.sort(
      (a, b) =>
        getPriority(b, now) - getPriority(a, now) || compareByName(a, b),
    ),
    unreadAlerts,
  };
};
