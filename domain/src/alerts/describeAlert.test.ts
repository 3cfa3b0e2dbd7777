import {createInstance} from 'i18next';
import {alertTexts, describeAlert, HOUR, MINUTE} from '..';

const DUE_AT = Date.parse('2027-01-04T08:00Z');
const ann = {id: 'ann', name: 'Ann'};

const i18n = createInstance();
void i18n.init({
  resources: {
    en: {translation: {alert: alertTexts.en}},
    es: {translation: {alert: alertTexts.es}},
  },
  initAsync: false,
});

const describeFor = (alert, {language = 'en', ...recipient} = {}) =>
  describeAlert(
    {person: ann, ...alert},
    {id: 'ben', timeZone: 'Europe/London', ...recipient},
    {
      t: i18n.getFixedT(language),
      time: time => time,
      date: date => date.slice(5),
    },
  );

/** One dose per state, an hour apart. */
const createMissedDosesAlert = (...states) => {
  const countState = expected =>
    states.filter(state => state === expected).length;
  return {
    kind: 'missedDoses',
    timeZone: 'Europe/London',
    firstDueAt: DUE_AT,
    lastDueAt: DUE_AT + (states.length - 1) * HOUR,
    counts: {
      missed: countState('missed'),
      taken: countState('taken'),
      skipped: countState('skipped'),
    },
    isResolved: !states.includes('missed'),
    doses: states.map(state => ({
      name: 'Metformin',
      strength: null,
      state,
      takenAt: state === 'taken' ? DUE_AT + 5 * MINUTE : null,
    })),
  };
};

const createRefillAlert = (...supplies) => ({
  kind: 'refillDue',
  medicines: supplies.map((supply, index) => ({
    name: `M${index}`,
    strength: null,
    ...supply,
  })),
});

test.each([
  [['missed'], 'Ann missed a dose', 'Due 01-04, 08:00.'],
  [
    ['taken'],
    'Ann took the dose after all',
    'Due 01-04, 08:00. Taken 01-04, 08:05.',
  ],
  [['skipped'], "Ann's dose was marked as skipped", 'Due 01-04, 08:00.'],
  [
    ['missed', 'missed'],
    'Ann missed 2 doses',
    'Due between 01-04, 08:00 and 01-04, 09:00.',
  ],
  [
    ['missed', 'taken'],
    'Ann missed 1 of 2 doses',
    'Due between 01-04, 08:00 and 01-04, 09:00. Taken: 1.',
  ],
  [
    ['taken', 'skipped'],
    "Ann's 2 doses are now recorded",
    'Due between 01-04, 08:00 and 01-04, 09:00. Taken: 1. Skipped: 1.',
  ],
])('doses that are %j have the title "%s"', (states, title, summary) => {
  expect(describeFor(createMissedDosesAlert(...states))).toMatchObject({
    title,
    summary,
  });
});

test.each([
  [['missed', 'missed'], ['Metformin']],
  [
    ['missed', 'taken'],
    ['Metformin, missed', 'Metformin, taken'],
  ],
])('doses that are %j are listed as %j', (states, expected) => {
  expect(describeFor(createMissedDosesAlert(...states)).medicineLines).toEqual(
    expected,
  );
});

test.each([
  ['Europe/Lisbon', 'Due 01-04, 08:00.'],
  ['Europe/Madrid', 'Due 01-04, 08:00 (London time).'],
])('a recipient in %s reads "%s"', (timeZone, expected) => {
  expect(
    describeFor(createMissedDosesAlert('missed'), {timeZone}).summary,
  ).toBe(expected);
});

test("a refill notice states each medicine's supply", () => {
  const alert = createRefillAlert(
    {daysLeft: 0, isOutOfStock: true},
    {daysLeft: 0},
    {daysLeft: 1},
  );
  expect(describeFor(alert)).toEqual({
    title: 'Ann has 3 medicines that need a refill',
    summary: '1 medicine is out of stock.',
    medicineLines: [
      'M0, out of stock',
      'M1, less than a day left',
      'M2, 1 day left',
    ],
  });
});

test.each([
  [5, 'M4, 2 days left'],
  [6, 'and 2 more'],
])('of %i medicines, the fifth and last line is "%s"', (count, expected) => {
  const alert = createRefillAlert(...Array(count).fill({daysLeft: 2}));
  expect(describeFor(alert).medicineLines.slice(4)).toEqual([expected]);
});

test.each([
  ['ann', 'en', 'Your pause has ended'],
  ['ben', 'en', "Ann's pause has ended"],
  ['ann', 'es', 'Tu pausa ha terminado'],
  ['ben', 'es', 'La pausa de Ann ha terminado'],
])(
  '%s reads the end of Ann\'s pause in %s as "%s"',
  (id, language, expected) => {
    const alert = {kind: 'pauseEnded', medicines: [{name: 'Metformin'}]};
    expect(describeFor(alert, {id, language}).title).toBe(expected);
  },
);
