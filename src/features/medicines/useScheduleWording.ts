import type {ScheduleWording} from '@dosewren/domain';
import {useLocalisation} from '../localisation/useFormat';

const NO_BREAK_SPACE = '\u00a0';

export const useScheduleWording = (dateStyle?: 'short'): ScheduleWording => {
  const {t, format, settings} = useLocalisation();
  return {
    ...format,
    t,
    // Keeps a number and its unit on one line.
    amount: (quantity, unit) =>
      format.amount(quantity, unit).replace(' ', NO_BREAK_SPACE),
    date: date => format.date(date, dateStyle),
    firstWeekday: settings.firstWeekday,
  };
};
