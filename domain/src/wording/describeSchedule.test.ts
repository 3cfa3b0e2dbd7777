import {createInstance} from 'i18next';
import {describeSchedule, summariseSchedule} from './describeSchedule';
import {scheduleTexts, unitName} from './wording';

const createWording = (language, firstWeekday = 1) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {[language]: {translation: {schedule: scheduleTexts[language]}}},
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return {
    t: i18n.t,
    firstWeekday,
    time: time => time,
    date: date => date.slice(5),
    weekday: (day, width = 'short') =>
      new Date(2023, 0, 1 + day).toLocaleDateString(language, {weekday: width}),
    quantity: String,
    amount: (count, unit) => `${count} ${unitName(unit, count, i18n.t)}`,
    list: items => new Intl.ListFormat(language).format(items),
  };
};
const english = createWording('en');
const spanish = createWording('es');

const at = (timeOfDay, amount = 1, weekdays = []) => ({
  timeOfDay,
  amount,
  weekdays,
});
const times = [at('08:00')];
const weekly = (...rows) => ({kind: 'weekly', times: rows});
const taking = (schedule, rest) => ({
  schedule,
  unit: 'tablet',
  startDate: '2027-02-10',
  endDate: null,
  ...rest,
});
const taper = {
  kind: 'taper',
  times,
  steps: [
    {from: '2027-02-10', amount: 3},
    {from: '2027-02-17', amount: 2},
    {from: '2027-02-18', amount: 1},
  ],
};

test.each([
  [
    weekly(at('20:00'), at('08:00', 2)),
    'Daily at 08:00 and 20:00',
    'Cada día a las 08:00 y 20:00',
  ],
  [
    weekly(at('01:00', 1, [0, 5, 1])),
    'Mon, Fri, Sun at 01:00',
    'Lun, vie, dom a la 01:00',
  ],
  [
    weekly(at('08:00', 6, [1])),
    'Every week on Monday at 08:00',
    'Cada semana, el lunes a las 08:00',
  ],
  [
    weekly(at('08:00'), at('20:00', 1, [6, 0])),
    'Daily at 08:00; Sat, Sun at 20:00',
    'Cada día a las 08:00; Sáb, dom a las 20:00',
  ],
  [
    {kind: 'interval', every: 1, period: 'days', times},
    'Daily at 08:00',
    'Cada día a las 08:00',
  ],
  [
    {kind: 'interval', every: 3, period: 'days', times},
    'Every 3 days at 08:00',
    'Cada 3 días a las 08:00',
  ],
  [
    {kind: 'interval', every: 2, period: 'weeks', times},
    'Every 2 weeks on Wednesday at 08:00',
    'Cada 2 semanas, el miércoles a las 08:00',
  ],
  [
    {kind: 'cycle', daysOn: 21, daysOff: 7, times},
    '21 days on, 7 off, at 08:00',
    '21 días de toma y 7 de descanso, a las 08:00',
  ],
  [
    {kind: 'monthly', dayOfMonth: 5, times},
    'Monthly on day 5 at 08:00',
    'El día 5 de cada mes a las 08:00',
  ],
  [
    {kind: 'monthly', dayOfMonth: 31, times},
    'Monthly on the last day at 08:00',
    'El último día de cada mes a las 08:00',
  ],
  [taper, 'Tapering, daily at 08:00', 'Pauta gradual, cada día a las 08:00'],
  [{kind: 'asNeeded', amount: 1}, 'As needed', 'Cuando haga falta'],
])('summary %#', (schedule, inEnglish, inSpanish) => {
  expect(summariseSchedule(taking(schedule), english)).toBe(inEnglish);
  expect(summariseSchedule(taking(schedule), spanish)).toBe(inSpanish);
});

test("weekdays follow the reader's week", () => {
  expect(
    summariseSchedule(
      taking(weekly(at('08:00', 1, [1, 0]))),
      createWording('en', 0),
    ),
  ).toBe('Sun, Mon at 08:00');
});

test('amounts that differ by weekday have a line each, under one summary', () => {
  const warfarin = taking(
    weekly(at('18:00', 1, [1, 3, 5]), at('18:00', 1.5, [0, 2, 4, 6])),
  );
  expect(summariseSchedule(warfarin, english)).toBe('Daily at 18:00');
  expect(describeSchedule(warfarin, english)).toEqual([
    'Mon, Wed, Fri at 18:00, 1 tablet',
    'Tue, Thu, Sat, Sun at 18:00, 1.5 tablets',
  ]);
});

test("an amount at several times is not mistaken for the day's total", () => {
  expect(
    describeSchedule(
      taking(weekly(at('08:00', 2), at('20:00', 2)), {unit: 'scoop'}),
      english,
    ),
  ).toEqual(['Daily at 08:00 and 20:00, 2 scoop each time']);
});

test("a taper lists its steps within the medicine's dates", () => {
  expect(describeSchedule(taking(taper), english).slice(1)).toEqual([
    '02-10 to 02-16, 3 tablets',
    '02-17, 2 tablets',
    'From 02-18, 1 tablet',
  ]);
  expect(
    describeSchedule(
      taking(taper, {startDate: '2027-02-12', endDate: '2027-02-15'}),
      english,
    ).slice(1),
  ).toEqual(['02-12 to 02-15, 3 tablets']);
});

test('as needed lists only the limits that were entered', () => {
  const schedule = {
    kind: 'asNeeded',
    amount: 2,
    leastGapHours: 4,
    dailyMaximum: 8,
  };
  expect(describeSchedule(taking(schedule), english)).toEqual([
    'As needed, 2 tablets',
    'At least 4 hours apart',
    'At most 8 tablets in 24 hours',
  ]);
  expect(
    describeSchedule(
      taking({...schedule, leastGapHours: null, dailyMaximum: null}),
      spanish,
    ),
  ).toEqual(['Cuando haga falta, 2 comprimidos']);
});
