import {languages} from '@dosewren/domain';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import {getWeekStartByRegion} from 'weekstart';
import type {DeviceLocale} from '../ports/device';

/** The first of the user's languages that the app speaks, with its region. */
const preferredLanguageTag = (): string =>
  getLocales().find(({languageCode}) =>
    languages.some(language => language === languageCode),
  )?.languageTag ?? `en-${getCountry()}`;

export const locale: DeviceLocale = {
  read: () => ({
    languageTag: preferredLanguageTag(),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
    firstWeekday: getWeekStartByRegion(getCountry()),
  }),
};
