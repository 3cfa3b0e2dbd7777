import type {MedicineDetails} from '@dosewren/domain';
import {DAY, getInstant, MINUTE, parseDay} from './calendar';
import type {Model, ModelDose, ModelMedicine, Occurrence} from './state';

const listTimes = ({schedule, startDate}: MedicineDetails, day: number) => {
  const date = new Date(day * DAY);
  const elapsedDays = day - parseDay(startDate);
  switch (schedule.kind) {
    case 'asNeeded':
      return [];
    case 'weekly':
      return schedule.times.filter(
        ({weekdays}) =>
          weekdays.length === 0 || weekdays.includes(date.getUTCDay()),
      );
    case 'interval': {
      const periodDays = schedule.every * (schedule.period === 'weeks' ? 7 : 1);
      return elapsedDays % periodDays === 0 ? schedule.times : [];
    }
    case 'cycle': {
      const cycleDay = elapsedDays % (schedule.daysOn + schedule.daysOff);
      return cycleDay < schedule.daysOn ? schedule.times : [];
    }
    case 'monthly': {
      const monthLength = new Date(
        Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0),
      ).getUTCDate();
      const dayOfMonth = Math.min(schedule.dayOfMonth, monthLength);
      return date.getUTCDate() === dayOfMonth ? schedule.times : [];
    }
    case 'taper': {
      const step = schedule.steps.findLast(({from}) => parseDay(from) <= day);
      return step
        ? schedule.times.map(time => ({...time, amount: step.amount}))
        : [];
    }
  }
};

/** Counts the days of one cycle, or of two weeks, from `firstDay`. */
export const hasDosesOnMostDays = (
  details: MedicineDetails,
  firstDay: number,
) => {
  const {schedule} = details;
  const dayCount =
    schedule.kind === 'cycle' ? schedule.daysOn + schedule.daysOff : 14;
  const days = Array.from({length: dayCount}, (_, index) => firstDay + index);
  return (
    days.filter(day => listTimes(details, day).length > 0).length > dayCount / 2
  );
};

export const isPausedOn = ({pause}: ModelMedicine, day: number) =>
  pause !== null && day >= pause.firstDay && day < pause.resumeDay;

const isActiveOn = (medicine: ModelMedicine, day: number) => {
  const {startDate, endDate} = medicine.details;
  return (
    medicine.status === 'active' &&
    day >= Math.max(medicine.firstActiveDay, parseDay(startDate)) &&
    (endDate === null || day <= parseDay(endDate)) &&
    !isPausedOn(medicine, day)
  );
};

export const listOccurrences = (
  {settings}: Model,
  medicine: ModelMedicine,
  firstDay: number,
  lastDay = firstDay,
) => {
  const occurrences: Occurrence[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    const times = isActiveOn(medicine, day)
      ? listTimes(medicine.details, day)
      : [];
    for (const {timeOfDay, amount} of times) {
      const dueAt = getInstant(day, timeOfDay, settings.timeZone);
      occurrences.push({
        key: `${day + medicine.dayShift}/${medicine.slots.get(timeOfDay)}`,
        day,
        name: medicine.details.name,
        amount,
        dueAt,
        graceEndsAt: dueAt + settings.graceMinutes * MINUTE,
      });
    }
  }
  return occurrences.sort((a, b) => a.dueAt - b.dueAt);
};

/** The occurrence with `key` under the schedule of `medicine`, if there is one. */
export const findOccurrence = (
  model: Model,
  medicine: ModelMedicine,
  key: string,
) => {
  const day = Number(key.split('/')[0]) - medicine.dayShift;
  return listOccurrences(model, medicine, day).find(
    occurrence => occurrence.key === key,
  );
};

export const createDose = (occurrence: Occurrence): ModelDose => ({
  ...occurrence,
  isQuiet: false,
  missedAt: occurrence.graceEndsAt,
  isMarkedMissed: false,
});
