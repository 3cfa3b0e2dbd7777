import type {MedicineDetails} from '../model/medicine';
import type {LocalDate, TimeOfDay} from '../model/primitives';
import {allWeekdays, weekdaysOf, type ScheduleTime} from '../model/schedule';
import {addDays, earlierDate, laterDate, minutesOf} from '../time/dates';

export const weekFrom = (firstWeekday: number): number[] =>
  allWeekdays.map(day => (day + firstWeekday) % allWeekdays.length);

export type TimeGroup = {
  weekdays: number[];
  amount: number;
  times: TimeOfDay[];
};

/** Gathers the clock times that share an amount and their days of `week`. */
export const groupTimes = (
  rows: readonly ScheduleTime[],
  week: readonly number[],
): TimeGroup[] => {
  const groups = new Map<string, TimeGroup>();
  const byClock = [...rows].sort(
    (a, b) => minutesOf(a.timeOfDay) - minutesOf(b.timeOfDay),
  );
  for (const {timeOfDay, amount} of byClock) {
    const days = rows
      .filter(row => row.timeOfDay === timeOfDay && row.amount === amount)
      .flatMap(weekdaysOf);
    const weekdays = week.filter(day => days.includes(day));
    const key = `${amount} ${weekdays}`;
    const times = [...new Set(groups.get(key)?.times).add(timeOfDay)];
    groups.set(key, {weekdays, amount, times});
  }
  return [...groups.values()];
};

/** Both ends are included. A null `to` means that it has no end. */
export type DateSpan = {from: LocalDate; to: LocalDate | null};

/** The days that each step of a taper really covers, within the medicine's dates. */
export const taperSpans = ({
  schedule,
  startDate,
  endDate,
}: Pick<MedicineDetails, 'schedule' | 'startDate' | 'endDate'>): (DateSpan & {
  amount: number;
})[] =>
  (schedule.kind === 'taper' ? schedule.steps : [])
    .map(({from, amount}, index, steps) => {
      const next = steps[index + 1];
      const to = next ? addDays(next.from, -1) : endDate;
      return {
        amount,
        from: laterDate(from, startDate),
        to: to && earlierDate(to, endDate ?? to),
      };
    })
    .filter(({from, to}) => from <= (to ?? from));
