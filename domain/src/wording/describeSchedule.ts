import type {MedicineDetails} from '../model/medicine';
import {
  allWeekdays,
  type Schedule,
  type TimedSchedule,
} from '../model/schedule';
import {weekdayOf} from '../time/dates';
import {
  groupTimes,
  taperSpans,
  weekFrom,
  type DateSpan,
  type TimeGroup,
} from './scheduleParts';
import type {ScheduleWording} from './wording';

type Prescription = Pick<
  MedicineDetails,
  'schedule' | 'unit' | 'startDate' | 'endDate'
>;

const LAST_DAY_OF_MONTH = 31;

/** Spells out the interval and the weekday, since "Mon at 08:00" can be misread as every morning. */
const describeWeeklyInterval = (
  weekCount: number,
  dayOfWeek: number,
  {t, weekday}: ScheduleWording,
): string =>
  t('schedule.onWeekday', {
    days: t('schedule.every.weeks', {count: weekCount}),
    weekday: weekday(dayOfWeek, 'long'),
  });

const describeWeekdays = (
  weekdays: readonly number[],
  wording: ScheduleWording,
): string => {
  const [firstDay = 0] = weekdays;
  if (weekdays.length === 1) {
    return describeWeeklyInterval(1, firstDay, wording);
  }
  return weekdays.length === allWeekdays.length
    ? wording.t('schedule.daily')
    : weekdays
        .map(day => wording.weekday(day))
        .join(', ')
        .replace(/^./, first => first.toUpperCase());
};

const describeDays = (
  {schedule, startDate}: Prescription,
  weekdays: readonly number[],
  wording: ScheduleWording,
): string => {
  const {t} = wording;
  switch (schedule.kind) {
    case 'weekly':
      return describeWeekdays(weekdays, wording);
    case 'interval':
      return schedule.period === 'weeks'
        ? describeWeeklyInterval(schedule.every, weekdayOf(startDate), wording)
        : t('schedule.every.days', {count: schedule.every});
    case 'cycle':
      return t('schedule.cycle', {
        count: schedule.daysOn,
        off: schedule.daysOff,
      });
    case 'monthly':
      return schedule.dayOfMonth === LAST_DAY_OF_MONTH
        ? t('schedule.monthlyLast')
        : t('schedule.monthly', {day: schedule.dayOfMonth});
    case 'taper':
    case 'asNeeded':
      return t(`schedule.${schedule.kind}`);
  }
};

const describeDaysAndTimes = (
  prescription: Prescription,
  group: TimeGroup,
  wording: ScheduleWording,
): string => {
  const times = wording.list(group.times.map(time => wording.time(time)));
  return wording.t('schedule.at', {
    days: describeDays(prescription, group.weekdays, wording),
    times,
    // Spanish agrees with the hour as it is printed: "a la 1:00", "a las 13:00".
    count: Number(/\d+/.exec(times)?.[0]),
  });
};

const asNeededLimits = (
  {leastGapHours, dailyMaximum}: Exclude<Schedule, TimedSchedule>,
  unit: string,
  {t, quantity, amount}: ScheduleWording,
): string[] => [
  ...(leastGapHours
    ? [
        t('schedule.leastGap', {
          count: leastGapHours,
          hours: quantity(leastGapHours),
        }),
      ]
    : []),
  ...(dailyMaximum
    ? [t('schedule.dailyMaximum', {amount: amount(dailyMaximum, unit)})]
    : []),
];

export const describeSpan = (
  {from, to}: DateSpan,
  {t, date}: ScheduleWording,
): string => {
  if (to === null) {
    return t('schedule.from', {from: date(from)});
  }
  return to === from
    ? date(from)
    : t('schedule.fromTo', {from: date(from), to: date(to)});
};

/** One line without amounts, for a list: "Daily at 08:00 and 20:00". */
export const summariseSchedule = (
  prescription: Prescription,
  wording: ScheduleWording,
): string => {
  const {schedule} = prescription;
  return schedule.kind === 'asNeeded'
    ? wording.t('schedule.asNeeded')
    : groupTimes(
        schedule.times.map(time => ({...time, amount: 0})),
        weekFrom(wording.firstWeekday),
      )
        .map(group => describeDaysAndTimes(prescription, group, wording))
        .join('; ');
};

/** All of a schedule, with a line for each amount, step or limit. */
export const describeSchedule = (
  prescription: Prescription,
  wording: ScheduleWording,
): string[] => {
  const {schedule, unit} = prescription;
  // With several times it says "each time", so it is never read as the day's total.
  const line = (text: string, amount: number, times: number): string =>
    wording.t('schedule.withAmount', {
      text,
      amount: wording.amount(amount, unit),
      count: times,
    });

  switch (schedule.kind) {
    case 'asNeeded':
      return [
        line(summariseSchedule(prescription, wording), schedule.amount, 1),
        ...asNeededLimits(schedule, unit, wording),
      ];
    case 'taper':
      return [
        summariseSchedule(prescription, wording),
        ...taperSpans(prescription).map(span =>
          line(describeSpan(span, wording), span.amount, schedule.times.length),
        ),
      ];
    default:
      return groupTimes(schedule.times, weekFrom(wording.firstWeekday)).map(
        group =>
          line(
            describeDaysAndTimes(prescription, group, wording),
            group.amount,
            group.times.length,
          ),
      );
  }
};
