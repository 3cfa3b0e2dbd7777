import {
  createDose,
  createTakenDose,
  parseTime,
  TIME_ZONE,
} from '../../../test/domain/createDose';
import {isDateCached} from './cacheCoverage';

// A snapshot read on 20 February, for an account created on 3 February.
const home = {
  newestRevision: 9,
  snapshot: {
    patient: {
      createdAt: parseTime('2027-02-03 07:00'),
      generatedThrough: '2027-02-27',
      timeZone: TIME_ZONE,
    },
  },
};

test.each([
  ['2027-02-02', true],
  ['2027-02-03', false],
  ['2027-02-18', false],
  ['2027-02-19', true],
])('with only the snapshot, %s is cached: %s', (date, expected) => {
  expect(isDateCached(date, home, undefined)).toBe(expected);
});

test('a current month covers a date with no doses', () => {
  expect(isDateCached('2027-02-10', home, {revision: 9, doses: []})).toBe(true);
});

test.each([
  ['2027-02-09', true],
  ['2027-02-10', false],
  ['2027-02-18', false],
])(
  'with a month read at noon on 10 February, %s is cached: %s',
  (date, expected) => {
    const doses = [createTakenDose('08:00'), createDose('20:00')];
    expect(isDateCached(date, home, {revision: 4, doses})).toBe(expected);
  },
);

test('a stale empty month covers nothing', () => {
  expect(isDateCached('2027-02-10', home, {revision: 1, doses: []})).toBe(
    false,
  );
});
