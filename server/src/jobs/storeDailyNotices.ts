import {
  indexById,
  isCurrent,
  localDateOf,
  lowMedicines,
  type Instant,
  type LocalDate,
} from '@dosewren/domain';
import {createAlert} from '../alerts/alertRecords';
import {getNextNoticeTime} from '../alerts/noticeTime';
import {createPauseEndedAlerts} from '../alerts/pauseAlerts';
import {groupBy} from '../collections';
import type {Context} from '../services/context';
import {readPatientDays, type PatientDay} from '../services/patientDays';
import type {AlertContent, StoredAlert} from '../store/alertStore';
import type {StoredPatient} from '../store/patientStore';
import type {Tables} from '../store/store';
import {processPatients} from './processPatients';

const PEOPLE_PER_BATCH = 250;

const getNextNoticeDate = (timeZone: string, now: Instant): LocalDate =>
  localDateOf(getNextNoticeTime(timeZone, now), timeZone);

/** False if the job resumes after downtime between midnight and 09:00. */
const isPastNoticeTime = ({timeZone}: StoredPatient, now: Instant): boolean =>
  getNextNoticeDate(timeZone, now) > localDateOf(now, timeZone);

const createRefillAlerts = (
  recipientId: string,
  {patient, today, medicines, doses}: PatientDay,
  now: Instant,
): StoredAlert[] => {
  const low = lowMedicines(medicines, doses, today);
  if (low.length === 0) {
    return [];
  }
  const content: AlertContent = {
    kind: 'refillDue',
    medicines: low.map(({medicine: {name, strength, stockQty}, daysLeft}) => ({
      name,
      strength,
      daysLeft,
      isOutOfStock: stockQty === 0,
    })),
  };
  return [createAlert({recipientId, personId: patient.id, content}, now)];
};

/** Covers every date since the patient's last run, so downtime loses none. */
const createResumeDateAlerts = (
  {patient, today, medicines}: PatientDay,
  caretakerIds: string[],
  now: Instant,
): StoredAlert[] => {
  const firstDate = localDateOf(patient.noticeAt, patient.timeZone);
  const nextDate = getNextNoticeDate(patient.timeZone, now);
  const resumed = medicines.filter(medicine => {
    const resumesOn = medicine.pause?.resumesOn;
    return (
      resumesOn &&
      resumesOn >= firstDate &&
      resumesOn < nextDate &&
      isCurrent(medicine, today)
    );
  });
  const recipientIds = [patient.id, ...caretakerIds];
  return createPauseEndedAlerts(patient.id, resumed, recipientIds, now);
};

/** Stores the notices and advances `noticeAt` in one transaction. */
const storeBatch = async (
  tx: Tables,
  lockedPeople: StoredPatient[],
  now: Instant,
): Promise<void> => {
  const people = lockedPeople.filter(({noticeAt}) => noticeAt <= now);
  const ids = people.map(({id}) => id);
  const [linksAsCaretaker, linksAsPatient] = await Promise.all([
    tx.careLinks.listByCaretakers(ids),
    tx.careLinks.listByPatients(ids),
  ]);
  const followed = await tx.patients.findAll(
    linksAsCaretaker.map(link => link.patientId),
  );
  const patients = [...indexById([...followed, ...people]).values()];
  const days = await readPatientDays(tx, patients, now);
  const getDays = (patientIds: string[]) =>
    patientIds.flatMap(id => days.get(id) ?? []);

  const linksByCaretaker = groupBy(linksAsCaretaker, link => link.caretakerId);
  const refillAlerts = people
    .filter(person => isPastNoticeTime(person, now))
    .flatMap(({id}) => {
      const links = linksByCaretaker.get(id) ?? [];
      return getDays([id, ...links.map(link => link.patientId)]).flatMap(day =>
        createRefillAlerts(id, day, now),
      );
    });

  const linksByPatient = groupBy(linksAsPatient, link => link.patientId);
  const pauseAlerts = getDays(ids).flatMap(day => {
    const links = linksByPatient.get(day.patient.id) ?? [];
    const caretakerIds = links.map(link => link.caretakerId);
    return createResumeDateAlerts(day, caretakerIds, now);
  });

  await Promise.all([
    tx.alerts.add([...refillAlerts, ...pauseAlerts]),
    tx.patients.save(
      people.map(person => ({
        ...person,
        noticeAt: getNextNoticeTime(person.timeZone, now),
      })),
    ),
  ]);
};

/** Stores the refill and pause notices of everyone whose local 09:00 has come. */
export const storeDailyNotices = (context: Context): Promise<void> => {
  const {store, now} = context;
  return processPatients(
    context,
    excludedIds =>
      store.patients.listDueForNotices(now, PEOPLE_PER_BATCH, excludedIds),
    (tx, people) => storeBatch(tx, people, now),
  );
};
