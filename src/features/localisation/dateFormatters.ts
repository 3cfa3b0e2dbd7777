import {
  addDays,
  allWeekdays,
  DAY,
  daysBetween,
  formatTimeZoneName,
  HOUR,
  localDateOf,
  localTimeOf,
  MINUTE,
  minutesOf,
  timeOfDayAt,
  utcMidnightOf,
  utcOffsetOf,
  type Instant,
  type LocalDate,
  type TimeOfDay,
} from '@dosewren/domain';
import type {TFunction} from 'i18next';
import type {LocaleSettings} from '../../shared/ports/device';
import {memoiseBounded} from './memoiseBounded';

const A_SUNDAY = '2023-01-01';

const dateStyles = {
  /** 7 Jan */
  short: {day: 'numeric', month: 'short'},
  /** 7 Jan 2027 */
  medium: {day: 'numeric', month: 'short', year: 'numeric'},
  /** 7 January */
  dayMonth: {day: 'numeric', month: 'long'},
  /** Thu 7 Jan */
  weekdayShort: {weekday: 'short', day: 'numeric', month: 'short'},
  /** Thursday 7 January */
  weekdayLong: {weekday: 'long', day: 'numeric', month: 'long'},
  /** January 2027 */
  month: {month: 'long', year: 'numeric'},
  /** January */
  monthName: {month: 'long'},
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof dateStyles;
type WeekdayWidth = 'narrow' | 'short' | 'long';

export type DateFormatters = {
  /** 20:00 or 8:00 PM */
  time(time: TimeOfDay): string;
  timeAt(instant: Instant, timeZone: string): string;
  date(date: LocalDate, style?: DateStyle): string;
  /** 0 is Sunday. */
  weekday(weekday: number, width?: WeekdayWidth): string;
  /** Mon, Fri, Sun: in the order of the phone's week. */
  weekdays(weekdays: readonly number[]): string;
  /** Today, Yesterday, Tomorrow, or else the date. */
  relativeDay(date: LocalDate, today: LocalDate): string;
  /** Yesterday, 20:00 */
  dayAndTime(instant: Instant, timeZone: string, now: Instant): string;
  /** 25 minutes, 2 h 5 min, 3 days */
  duration(milliseconds: number): string;
  /** New York */
  zone(timeZone: string): string;
  /** UTC−05:00 */
  zoneOffset(timeZone: string, now: Instant): string;
};

export const createDateFormatters = (
  {languageTag, uses24HourClock, firstWeekday}: LocaleSettings,
  t: TFunction,
): DateFormatters => {
  // Wall-clock values are printed as UTC, so the phone's own zone data, which
  // may be years old, has no say.
  const printer = (
    options: Intl.DateTimeFormatOptions,
  ): ((wallClock: number) => string) => {
    const intl = new Intl.DateTimeFormat(languageTag, {
      ...options,
      timeZone: 'UTC',
      calendar: 'gregory',
      numberingSystem: 'latn',
    });
    return memoiseBounded(wallClock => intl.format(wallClock));
  };
  const printTime = printer({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const datePrinter = memoiseBounded((style: DateStyle) =>
    printer(dateStyles[style]),
  );
  const weekdayPrinter = memoiseBounded((weekday: WeekdayWidth) =>
    printer({weekday}),
  );
  const nearDays = [
    t('common.day.yesterday'),
    t('common.day.today'),
    t('common.day.tomorrow'),
  ];

  const format: DateFormatters = {
    time: time => printTime(minutesOf(time) * MINUTE),
    timeAt: (instant, timeZone) => format.time(localTimeOf(instant, timeZone)),
    date: (date, style = 'medium') => datePrinter(style)(utcMidnightOf(date)),
    weekday: (weekday, width = 'short') =>
      weekdayPrinter(width)(utcMidnightOf(addDays(A_SUNDAY, weekday))),
    weekdays: weekdays =>
      allWeekdays
        .map(day => (firstWeekday + day) % 7)
        .filter(day => weekdays.includes(day))
        .map(day => format.weekday(day))
        .join(', '),
    relativeDay: (date, today) =>
      nearDays[daysBetween(today, date) + 1] ??
      format.date(
        date,
        date.slice(0, 4) === today.slice(0, 4) ? 'weekdayShort' : 'medium',
      ),
    dayAndTime: (instant, timeZone, now) =>
      t('common.dayAndTime', {
        day: format.relativeDay(
          localDateOf(instant, timeZone),
          localDateOf(now, timeZone),
        ),
        time: format.timeAt(instant, timeZone),
      }),
    duration: milliseconds => {
      const length = Math.round(Math.abs(milliseconds) / MINUTE) * MINUTE;
      const hours = Math.floor(length / HOUR);
      const minutes = (length % HOUR) / MINUTE;
      if (length === DAY || length >= 2 * DAY - HOUR) {
        return t('common.duration.days', {count: Math.round(length / DAY)});
      }
      if (hours === 0) {
        return t('common.duration.minutes', {count: minutes});
      }
      return minutes === 0 || length > DAY
        ? t('common.duration.hours', {count: hours})
        : t('common.duration.hoursAndMinutes', {hours, minutes});
    },
    zone: formatTimeZoneName,
    zoneOffset: (timeZone, now) => {
      const offset = utcOffsetOf(now, timeZone);
      return `UTC${offset < 0 ? '−' : '+'}${timeOfDayAt(Math.abs(offset))}`;
    },
  };
  return format;
};
