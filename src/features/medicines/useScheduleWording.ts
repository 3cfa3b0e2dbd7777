import type {ScheduleWording} from '@dosewren/domain';
import {useLocalisation} from '../localisation/useFormat';

export const useScheduleWording = (): ScheduleWording => {
  const {t, format, settings} = useLocalisation();
  return {...format, t, firstWeekday: settings.firstWeekday};
};
