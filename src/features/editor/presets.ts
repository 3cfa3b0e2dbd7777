import {
  allWeekdays,
  minutesOf,
  timeOfDayAt,
  weekdayOf,
  type LocalDate,
  type TimeOfDay,
} from '@dosewren/domain';
import {firstTime, type ScheduleValues, type TimeValues} from './editorValues';

const HOURS_IN_DAY = 24;
const HOURS_TO_NEXT_TIME = 4;

export const presets = ['once', 'twice', 'thrice', 'weekly'] as const;
export type Preset = (typeof presets)[number];

export const hourlyFills = [3, 4, 6, 8, 12] as const;

const dailyTimes = {
  once: ['08:00'],
  twice: ['08:00', '20:00'],
  thrice: ['08:00', '14:00', '20:00'],
};

type Pattern = Pick<ScheduleValues, 'kind' | 'times'>;

const hoursAfter = (time: TimeOfDay, hours: number): TimeOfDay =>
  timeOfDayAt(minutesOf(time) + hours * 60);

/** The hours between `times`, if they are evenly spaced over the day. */
export const findHourlyInterval = (
  times: readonly TimeValues[],
): number | undefined =>
  hourlyFills.find(
    hours =>
      times.length === HOURS_IN_DAY / hours &&
      everyFewHours(hours, times).every(
        ({timeOfDay}, index) => timeOfDay === times[index]?.timeOfDay,
      ),
  );

/** The preset with this number of times, at any clock times. */
export const findPreset = ({kind, times}: Pattern): Preset | undefined => {
  if (kind === 'weekdays') {
    const dayCount = times.length === 1 ? times[0]?.weekdays.length : 0;
    return dayCount === 1 ? 'weekly' : undefined;
  }
  // "Every 8 hours" has a night dose, so it is not "3 times a day".
  if (kind !== 'daily' || findHourlyInterval(times) === 8) {
    return undefined;
  }
  return presets.find(
    preset => preset !== 'weekly' && dailyTimes[preset].length === times.length,
  );
};

/** Keeps the amount already typed. A weekly dose falls on `firstDay`'s weekday. */
export const patternFor = (
  preset: Preset,
  [first = firstTime]: readonly TimeValues[],
  firstDay: LocalDate,
): Pattern =>
  preset === 'weekly'
    ? {kind: 'weekdays', times: [{...first, weekdays: [weekdayOf(firstDay)]}]}
    : {
        kind: 'daily',
        times: dailyTimes[preset].map(timeOfDay => ({
          timeOfDay,
          amount: first.amount,
          weekdays: [],
        })),
      };

/** Round the clock, from the first time. */
export const everyFewHours = (
  hours: number,
  [first = firstTime]: readonly TimeValues[],
): TimeValues[] =>
  Array.from({length: HOURS_IN_DAY / hours}, (_, index) => ({
    ...first,
    timeOfDay: hoursAfter(first.timeOfDay, index * hours),
  }));

/** Like the last time but some hours later, on an hour that is still free. */
export const nextTime = (times: readonly TimeValues[]): TimeValues => {
  const last = times.at(-1) ?? firstTime;
  const timeOfDay = Array.from({length: HOURS_IN_DAY}, (_, extra) =>
    hoursAfter(last.timeOfDay, HOURS_TO_NEXT_TIME + extra),
  ).find(free => times.every(time => time.timeOfDay !== free));
  return {...last, timeOfDay: timeOfDay ?? last.timeOfDay};
};

/** The last time again, on the weekdays that lack it. Null when it has all or none. */
export const onOtherDays = (
  times: readonly TimeValues[],
): TimeValues | null => {
  const {timeOfDay} = times.at(-1) ?? firstTime;
  const used = times
    .filter(time => time.timeOfDay === timeOfDay)
    .flatMap(time => time.weekdays);
  const weekdays = allWeekdays.filter(day => !used.includes(day));
  return used.length > 0 && weekdays.length > 0
    ? {timeOfDay, amount: '', weekdays}
    : null;
};
