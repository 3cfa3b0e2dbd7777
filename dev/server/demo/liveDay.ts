import {
  HOUR,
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
  /** Moves the story's clock on, unless that instant is still to come. */
  reach(instant: number): boolean;
  runDueJobs(): Promise<unknown>;
};

const PACK_SIZE = 56;
const REFILL_BELOW = 16;

/** A careful patient who now and then forgets, mostly in the evening. */
const habitFor = (dose: Dose, daysAgo: number): 'taken' | 'skip' | 'forgot' => {
  const time = localTimeOf(dose.scheduledAt, dose.timeZone);
  if (daysAgo % 41 === 19 || (daysAgo % 9 === 2 && time > '21:00')) {
    return 'forgot';
  }
  return daysAgo % 17 === 5 && time === '20:00' ? 'skip' : 'taken';
};

export const liveDay = async (day: Day): Promise<void> => {
  const {patient, date, daysAgo, reach, runDueJobs} = day;
  await runDueJobs();
  const {doses, medicines} = await patient.home();

  for (const medicine of medicines) {
    if (medicine.stockQty < REFILL_BELOW && medicine.name !== runningLow.name) {
      await patient.refill(medicine, PACK_SIZE);
    }
  }

  const delay = (daysAgo * 7 * MINUTE) % (HOUR / 3);
  const due = doses
    .filter(dose => dose.localDate === date)
    .sort((a, b) => a.scheduledAt - b.scheduledAt);
  for (const dose of due) {
    const habit = habitFor(dose, daysAgo);
    if (habit === 'forgot') {
      reach(dose.missedAt + MINUTE);
      await runDueJobs();
    } else if (reach(dose.scheduledAt + delay + 2 * MINUTE)) {
      await patient.record(dose, habit);
    }
  }
};
