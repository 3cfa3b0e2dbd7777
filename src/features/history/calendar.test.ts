import {
  createDose,
  createTakenDose,
  TODAY,
} from '../../../test/domain/createDose';
import {adherenceByDay, lastDays, weeksOf, yearsBetween} from './calendar';

test.each([
  // Month, first weekday, row count, column of day 1, day count.
  ['2027-02-01', 1, 4, 0, 28],
  ['2027-02-01', 0, 5, 1, 28],
  ['2027-02-01', 6, 5, 2, 28],
  ['2027-08-01', 1, 6, 6, 31],
  ['2028-02-01', 1, 5, 1, 29],
])(
  'weeksOf lays out %s from weekday %i',
  (month, firstWeekday, rowCount, firstColumn, dayCount) => {
    const weeks = weeksOf(month, firstWeekday);
    expect(weeks.map(week => week.length)).toEqual(Array(rowCount).fill(7));
    expect(weeks[0].indexOf(month)).toBe(firstColumn);
    expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
  },
);

test('adherenceByDay marks each date by its scheduled doses', () => {
  const adherence = adherenceByDay([
    createTakenDose('2027-02-08 08:00'),
    createDose('2027-02-08 20:00', {state: 'skipped'}),
    createDose('2027-02-09 08:00', {state: 'missed'}),
    createDose('2027-02-09 12:00', {state: 'taken', kind: 'asNeeded'}),
    createTakenDose('08:00'),
    createDose('20:00'),
    createDose('2027-02-11 08:00'),
  ]);
  expect(Object.fromEntries(adherence)).toEqual({
    '2027-02-08': 'partial',
    '2027-02-09': 'none',
    '2027-02-10': 'partial',
    '2027-02-11': null,
  });
});

test('lastDays includes today', () => {
  expect(lastDays(30, TODAY)).toEqual({from: '2027-01-12', to: TODAY});
});

test('yearsBetween lists the latest year first', () => {
  expect(yearsBetween('2025-12-31', TODAY)).toEqual([2027, 2026, 2025]);
});
