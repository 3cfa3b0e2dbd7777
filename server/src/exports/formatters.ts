import {
  addDays,
  unitName,
  utcMidnightOf,
  type LocalDate,
  type ScheduleWording,
  type Settings,
} from '@dosewren/domain';
import {createFormatters} from '../localisation/formatters';
import {translatorFor, type Translate} from '../localisation/translator';

const REFERENCE_SUNDAY = '2023-01-01';
const NO_BREAK_SPACE = '\u00a0';

export type ReaderLocale = Pick<Settings, 'language' | 'uses24HourClock'> & {
  region?: string;
  firstWeekday?: number;
};

export type ExportFormatters = Omit<ScheduleWording, 't'> & {
  t: Translate;
  languageTag: string;
  /** January 2027 */
  month(date: LocalDate): string;
  /** Jan */
  shortMonth(date: LocalDate): string;
  dateRange(from: LocalDate, to: LocalDate): string;
  /** An integer with digit grouping. */
  count(count: number): string;
  /** A dash for null. */
  percent(percent: number | null): string;
};

export const createExportFormatters = ({
  language,
  region,
  uses24HourClock,
  firstWeekday = 1,
}: ReaderLocale): ExportFormatters => {
  const t = translatorFor(language);
  const languageTag = region ? `${language}-${region}` : language;
  // The values are wall-clock dates and times, already in the patient's zone.
  const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(languageTag, {...options, timeZone: 'UTC'});

  const {time: formatTime} = createFormatters({language, uses24HourClock});
  const dateFormat = createDateFormat({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const rangeFormat = createDateFormat({dateStyle: 'long'});
  const monthFormat = createDateFormat({month: 'long', year: 'numeric'});
  const shortMonthFormat = createDateFormat({month: 'short'});
  const weekdayFormats = {
    long: createDateFormat({weekday: 'long'}),
    short: createDateFormat({weekday: 'short'}),
    narrow: createDateFormat({weekday: 'narrow'}),
  };
  const countFormat = new Intl.NumberFormat(languageTag);
  const quantityFormat = new Intl.NumberFormat(languageTag, {
    useGrouping: false,
  });
  const listFormat = new Intl.ListFormat(languageTag);

  return {
    t,
    languageTag,
    firstWeekday,
    time: time => formatTime(time).replace(/\s/g, NO_BREAK_SPACE),
    date: date => dateFormat.format(utcMidnightOf(date)),
    dateRange: (from, to) =>
      rangeFormat.formatRange(utcMidnightOf(from), utcMidnightOf(to)),
    month: date => monthFormat.format(utcMidnightOf(date)),
    shortMonth: date => shortMonthFormat.format(utcMidnightOf(date)),
    weekday: (weekday, width = 'short') =>
      weekdayFormats[width].format(
        utcMidnightOf(addDays(REFERENCE_SUNDAY, weekday)),
      ),
    count: count => countFormat.format(count),
    percent: percent => (percent === null ? '—' : `${percent}%`),
    quantity: quantity => quantityFormat.format(quantity),
    amount: (quantity, unit) =>
      quantityFormat.format(quantity) +
      NO_BREAK_SPACE +
      unitName(unit, quantity, t),
    list: items => listFormat.format(items),
  };
};
