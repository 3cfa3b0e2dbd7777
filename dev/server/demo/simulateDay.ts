import {
  DAILY_NOTICE_TIME,
  HOUR,
  instantOf,
  localTimeOf,
  MINUTE,
  type Dose,
  type LocalDate,
} from '@dosewren/domain';
import type {PatientActions} from './patientActions';
import {runningLow} from './prescriptions';

type Day = {
  patient: PatientActions;
  date: LocalDate;
  daysAgo: number;
  /** Returns false, and stops at the present, if `instant` is in the future. */
  advanceClockTo(instant: number): boolean;
  runDueJobs(): Promise<unknown>;
};

const PACK_SIZE = 56;
const REFILL_BELOW = 16;
const LATE_DELAY = 20 * MINUTE;

/** Most doses are taken. A few, mostly in the evening, are missed or late. */
const chooseOutcome = (
  dose: Dose,
  daysAgo: number,
): 'taken' | 'takenLate' | 'skip' | 'missed' => {
  const time = localTimeOf(dose.scheduledAt, dose.timeZone);
  if (daysAgo % 41 === 19 || (daysAgo % 9 === 2 && time > '21:00')) {
    return 'missed';
  }
  if (daysAgo % 23 === 4 && time > '21:00') {
    return 'takenLate';
  }
  return daysAgo % 17 === 5 && time === '20:00' ? 'skip' : 'taken';
};

export const simulateDay = async (day: Day): Promise<void> => {
  const {patient, date, daysAgo, advanceClockTo, runDueJobs} = day;
  const {doses, medicines, patient: profile} = await patient.home();

  for (const medicine of medicines) {
    if (medicine.stockQty < REFILL_BELOW && medicine.name !== runningLow.name) {
      await patient.refill(medicine, PACK_SIZE);
    }
  }

  const delay = (daysAgo * 7 * MINUTE) % (HOUR / 3);
  const due = doses
    .filter(dose => dose.localDate === date)
    .sort((a, b) => a.scheduledAt - b.scheduledAt);
  const noticeAt = instantOf(date, DAILY_NOTICE_TIME, profile.timeZone);
  const simulateDose = async (dose: Dose): Promise<void> => {
    const outcome = chooseOutcome(dose, daysAgo);
    if (outcome === 'missed' || outcome === 'takenLate') {
      advanceClockTo(dose.missedAt);
      await runDueJobs();
      if (
        outcome === 'takenLate' &&
        advanceClockTo(dose.missedAt + LATE_DELAY)
      ) {
        await patient.record(dose, 'taken');
      }
    } else if (advanceClockTo(dose.scheduledAt + delay + 2 * MINUTE)) {
      await patient.record(dose, outcome);
    }
  };

  for (const dose of due.filter(({scheduledAt}) => scheduledAt < noticeAt)) {
    await simulateDose(dose);
  }
  advanceClockTo(noticeAt);
  await runDueJobs();
  for (const dose of due.filter(({scheduledAt}) => scheduledAt >= noticeAt)) {
    await simulateDose(dose);
  }
};
