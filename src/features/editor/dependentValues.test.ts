import {TODAY} from '../../../test/domain/createMedicine';
import {getStartDateForKind, getUnitForForm} from './dependentValues';

test.each([
  ['daily', '2026-06-01', 'taper', TODAY],
  ['daily', '2026-06-01', 'interval', TODAY],
  ['interval', '2026-06-01', 'cycle', TODAY],
  ['daily', '2026-06-01', 'monthly', '2026-06-01'],
  ['cycle', '2026-06-01', 'cycle', '2026-06-01'],
  ['daily', '2027-06-01', 'taper', '2027-06-01'],
])(
  '%s from %s, changed to %s, starts on %s',
  (kind, startDate, nextKind, expected) => {
    expect(
      getStartDateForKind(nextKind, {schedule: {kind}, startDate}, TODAY),
    ).toBe(expected);
  },
);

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
