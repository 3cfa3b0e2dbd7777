import {createLocalisation} from '../../src/features/localisation/createLocalisation';

export const britishLocalisation = createLocalisation({
  read: () => ({
    languageTag: 'en-GB',
    timeZone: 'Europe/London',
    uses24HourClock: true,
    firstWeekday: 1,
  }),
});
