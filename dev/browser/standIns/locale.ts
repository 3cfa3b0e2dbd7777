import type {DeviceLocale} from '../../../src/shared/ports/device';
import type {Switches} from '../phone/switches';
import type {Observable} from './observable';

/** Firefox has no week info. Its days run from 1, Monday, to 7. */
type WeekAware = Intl.Locale & {getWeekInfo?: () => {firstDay: number}};

export const createLocale = (switches: Observable<Switches>): DeviceLocale => {
  const languageTag = navigator.language;
  const locale: WeekAware = new Intl.Locale(languageTag);
  const {hour12, timeZone} = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
  }).resolvedOptions();

  return {
    read: () => ({
      languageTag,
      timeZone: switches.get().timeZone ?? timeZone,
      uses24HourClock: !hour12,
      firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    }),
  };
};
