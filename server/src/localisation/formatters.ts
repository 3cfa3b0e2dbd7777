import {
  MINUTE,
  minutesOf,
  utcMidnightOf,
  type Language,
  type LocalDate,
  type Settings,
  type TimeOfDay,
} from '@dosewren/domain';

export type Formatters = {
  /** 20:00 or 8:00 PM */
  time(time: TimeOfDay): string;
  /** Jan 7 */
  date(date: LocalDate): string;
};

// Inputs are wall-clock values, so they are formatted as UTC.
const createIntlFormats = (language: Language) => {
  const createFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language, {...options, timeZone: 'UTC'});
  return {
    time12: createFormat({
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: 'h12',
    }),
    time24: createFormat({
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
    date: createFormat({day: 'numeric', month: 'short'}),
  };
};

const intlFormats = {en: createIntlFormats('en'), es: createIntlFormats('es')};

export const createFormatters = ({
  language,
  uses24HourClock,
}: Pick<Settings, 'language' | 'uses24HourClock'>): Formatters => {
  const formats = intlFormats[language];
  const timeFormat = uses24HourClock ? formats.time24 : formats.time12;
  return {
    time: time => timeFormat.format(minutesOf(time) * MINUTE),
    date: date => formats.date.format(utcMidnightOf(date)),
  };
};
