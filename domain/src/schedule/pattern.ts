import type {Medicine, MedicineDetails} from '../model/medicine';
import type {LocalDate, TimeOfDay} from '../model/primitives';
import {allWeekdays, weekdaysOf} from '../model/schedule';
import {DAY, dayNumberOf, laterDate, minutesOf} from '../time/dates';

export type DoseTime = {timeOfDay: TimeOfDay; amount: number};

/** Gives a day's times in order. It takes a day number, so long walks are cheap. */
export type DayPlan = (day: number) => readonly DoseTime[];

type Course = Pick<MedicineDetails, 'schedule' | 'startDate' | 'endDate'>;

const NO_TIMES: readonly DoseTime[] = [];

const isDayOfMonth = (day: number, wanted: number): boolean => {
  const dayOfMonth = new Date(day * DAY).getUTCDate();
  return (
    dayOfMonth === wanted ||
    (dayOfMonth < wanted && new Date((day + 1) * DAY).getUTCDate() === 1)
  );
};

/** The schedule's rhythm, as if it had no start, end or pause. */
export const rhythmOf = ({schedule, startDate}: Course): DayPlan => {
  if (schedule.kind === 'asNeeded') {
    return () => NO_TIMES;
  }
  const times = [...schedule.times].sort(
    (a, b) => minutesOf(a.timeOfDay) - minutesOf(b.timeOfDay),
  );
  const start = dayNumberOf(startDate);
  const repeating =
    (daysOn: number, length: number): DayPlan =>
    day =>
      (((day - start) % length) + length) % length < daysOn ? times : NO_TIMES;

  switch (schedule.kind) {
    case 'weekly': {
      const week = allWeekdays.map(weekday =>
        times.filter(time => weekdaysOf(time).includes(weekday)),
      );
      return day => week[new Date(day * DAY).getUTCDay()] ?? NO_TIMES;
    }
    case 'interval':
      return repeating(
        1,
        schedule.every * (schedule.period === 'weeks' ? 7 : 1),
      );
    case 'cycle':
      return repeating(schedule.daysOn, schedule.daysOn + schedule.daysOff);
    case 'monthly':
      return day => (isDayOfMonth(day, schedule.dayOfMonth) ? times : NO_TIMES);
    case 'taper': {
      const latestFirst = schedule.steps
        .map(({from, amount}) => ({
          from: dayNumberOf(from),
          times: times.map(({timeOfDay}) => ({timeOfDay, amount})),
        }))
        .reverse();
      return day =>
        latestFirst.find(step => step.from <= day)?.times ?? NO_TIMES;
    }
  }
};

const dayNumberOrNever = (date: LocalDate | null | undefined): number =>
  date ? dayNumberOf(date) : Infinity;

/** The times at which a medicine really has doses. */
export const dayPlanOf = (medicine: Medicine): DayPlan => {
  if (medicine.status !== 'active') {
    return () => NO_TIMES;
  }
  const rhythm = rhythmOf(medicine);
  const first = dayNumberOf(laterDate(medicine.startDate, medicine.activeFrom));
  const last = dayNumberOrNever(medicine.endDate);
  const pausedFrom = dayNumberOrNever(medicine.pause?.from);
  const resumesOn = dayNumberOrNever(medicine.pause?.resumesOn);
  return day =>
    day < first || day > last || (day >= pausedFrom && day < resumesOn)
      ? NO_TIMES
      : rhythm(day);
};

export const hasEnded = ({endDate}: Course, today: LocalDate): boolean =>
  endDate !== null && endDate < today;

/** Neither archived, deleted nor past its end date. It may be paused. */
export const isCurrent = (medicine: Medicine, today: LocalDate): boolean =>
  medicine.status === 'active' && !hasEnded(medicine, today);

export const isPaused = (medicine: Medicine, today: LocalDate): boolean =>
  medicine.pause !== null &&
  (medicine.pause.resumesOn === null || today < medicine.pause.resumesOn) &&
  isCurrent(medicine, today);
