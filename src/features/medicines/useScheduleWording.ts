import type {ScheduleWording} from '@dosewren/domain';
import {useLocalisation} from '../localisation/useFormat';

export const useScheduleWording = (dateStyle?: 'short'): ScheduleWording => {
  const {t, format, settings} = useLocalisation();
  return {
    ...format,
    t,
    date: date => format.date(date, dateStyle),
    firstWeekday: settings.firstWeekday,
  };
};
