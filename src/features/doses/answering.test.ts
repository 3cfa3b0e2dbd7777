import {
  createDose,
  createTakenDose,
  parseTime,
  TODAY,
} from '../../../test/domain/createDose';
import {isAnswerable, isDueSoon} from './answering';

test.each([
  ['17:59', false],
  ['18:00', true],
  ['23:00', true],
])('at %s, the 20:00 dose is due soon: %s', (time, expected) => {
  expect(isDueSoon(createDose('20:00'), parseTime(time))).toBe(expected);
});

test.each([
  [
    'an old missed dose',
    true,
    createDose('2026-01-01 08:00', {state: 'missed'}),
  ],
  ['a taken dose', false, createTakenDose('08:00')],
  ["tomorrow's 00:30 dose", true, createDose('2027-02-11 00:30')],
  ["tomorrow's 08:00 dose", false, createDose('2027-02-11 08:00')],
])('at 23:00, %s is answerable: %s', (_, expected, dose) => {
  expect(isAnswerable(dose, TODAY, parseTime('23:00'))).toBe(expected);
});
