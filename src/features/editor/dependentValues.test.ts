import {TODAY} from '../../../test/domain/createMedicine';
import {getUnitForForm, suggestStartDate} from './dependentValues';

test.each([
  ['daily', '2026-06-01', 'taper', TODAY],
  ['daily', '2026-06-01', 'interval', TODAY],
  ['interval', '2026-06-01', 'cycle', TODAY],
  ['daily', '2026-06-01', 'monthly', '2026-06-01'],
  ['taper', '2026-06-01', 'taper', '2026-06-01'],
  ['daily', '2027-06-01', 'taper', '2027-06-01'],
])(
  '%s from %s, changed to %s, starts on %s',
  (kind, startDate, nextKind, expected) => {
    expect(
      suggestStartDate({kind: nextKind}, {schedule: {kind}, startDate}, TODAY),
    ).toBe(expected);
  },
);

describe('with a start date 30 days ago', () => {
  const startDate = '2027-01-11';
  const interval = {kind: 'interval', every: '2', period: 'weeks'};
  const cycle = {kind: 'cycle', daysOn: '21', daysOff: '4'};
  const suggestAfterEdit = (schedule, changes) =>
    suggestStartDate({...schedule, ...changes}, {schedule, startDate}, TODAY);

  test('a changed interval counts from the latest dose date', () => {
    expect(suggestAfterEdit(interval, {every: '3'})).toBe('2027-02-08');
  });

  test('a changed cycle counts from the first day of the current cycle', () => {
    expect(suggestAfterEdit(cycle, {daysOff: '7'})).toBe('2027-02-05');
  });

  test('an interval of the same length keeps the start date', () => {
    expect(suggestAfterEdit(interval, {every: '14', period: 'days'})).toBe(
      startDate,
    );
  });
});

test.each([
  ['liquid', 'ml', 'injection', 'injection'],
  ['tablet', 'mg', 'capsule', 'mg'],
  ['tablet', 'mg', 'inhaler', 'puff'],
  ['tablet', 'own', 'liquid', 'own'],
])(
  '%s in %s, changed to %s, uses %s',
  (form, unitChoice, nextForm, expected) => {
    expect(getUnitForForm(nextForm, {form, unitChoice})).toBe(expected);
  },
);
