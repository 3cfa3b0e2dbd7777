import {lastDateToGenerate} from '../doses/generate';
import type {Medicine} from '../model/medicine';
import type {Instant, LocalDate} from '../model/primitives';
import {allWeekdays, weekdaysOf, type Schedule} from '../model/schedule';
import type {Patient, Settings} from '../model/user';
import {dayPlanOf} from '../schedule/pattern';
import {assignSlots} from '../schedule/slots';
import {dayNumberOf, earlierDate} from '../time/dates';
import {localDateOf, utcOffsetOf} from '../time/zones';
import {
  afterCatchingUp,
  joinDoseChanges,
  type Regimen,
  type RegimenChange,
} from './change';
import {replanDoses} from './replan';

const HALF_DAY_MINUTES = 12 * 60;

/** Whether clocks differ now. Two names for one offset are no journey. */
export const zonesDiffer = (a: string, b: string, now: Instant): boolean =>
  utcOffsetOf(now, a) !== utcOffsetOf(now, b);

/** 1 when the traveller lives a date twice, -1 when they skip one. */
const datesRepeated = (from: string, to: string, now: Instant): number => {
  const minutesBack = utcOffsetOf(now, from) - utcOffsetOf(now, to);
  return Math.abs(minutesBack) > HALF_DAY_MINUTES ? Math.sign(minutesBack) : 0;
};

const hasDosesOnMostDays = (schedule: Schedule): boolean => {
  switch (schedule.kind) {
    case 'weekly':
      return new Set(schedule.times.flatMap(weekdaysOf)).size >= 4;
    case 'cycle':
      return schedule.daysOn > schedule.daysOff;
    case 'interval':
      return schedule.period === 'days' && schedule.every === 1;
    default:
      return schedule.kind === 'taper';
  }
};

/**
 * Across the date line a daily medicine keeps its rhythm, so its identities
 * shift by a day. Any other keeps its dates, even if it has doses on two
 * consecutive days, or it would gain or lose a dose.
 */
const shiftAcrossDateLine = (
  medicine: Medicine,
  shift: number,
  departure: LocalDate,
): Medicine => {
  const plan = dayPlanOf(medicine);
  const day = dayNumberOf(departure);
  const isDaily =
    hasDosesOnMostDays(medicine.schedule) &&
    plan(day).length > 0 &&
    plan(day + 1).length > 0;
  if (shift === 0 || !isDaily) {
    return medicine;
  }
  const slots = allWeekdays.map(
    weekday => medicine.slots[(weekday + shift + 7) % 7] ?? [],
  );
  return {
    ...medicine,
    dayShift: medicine.dayShift + shift,
    slots: assignSlots(slots, medicine.schedule),
  };
};

/** What began "today" has begun in the new zone too, though its date is earlier. */
const begunBy = (medicine: Medicine, arrival: LocalDate): Medicine => {
  const {activeFrom, pause} = medicine;
  return activeFrom > arrival || (pause && pause.from > arrival)
    ? {
        ...medicine,
        activeFrom: earlierDate(activeFrom, arrival),
        pause: pause && {...pause, from: earlierDate(pause.from, arrival)},
      }
    : medicine;
};

/** Future pending doses follow a new zone or grace period. */
export const changeSettings = (
  regimen: Regimen,
  settings: Partial<Settings>,
  now: Instant,
): RegimenChange =>
  afterCatchingUp(regimen, now, current => {
    const from = current.patient.timeZone;
    const to = settings.timeZone ?? from;
    const patient: Patient = {
      ...current.patient,
      ...settings,
      generatedThrough: lastDateToGenerate(to, now),
    };
    const shift = datesRepeated(from, to, now);
    const medicines = current.medicines.map(medicine =>
      begunBy(
        shiftAcrossDateLine(medicine, shift, localDateOf(now, from)),
        localDateOf(now, to),
      ),
    );
    return {
      ...joinDoseChanges(
        medicines.map(medicine =>
          replanDoses({
            medicine,
            patient,
            stored: current.doses,
            now,
            fillsPast: () => false,
          }),
        ),
      ),
      patient,
      medicines: medicines.filter(each => !current.medicines.includes(each)),
      stockChanges: [],
    };
  });
