import {britishLocalisation} from '../../../test/app/britishLocalisation';
import {createDose, parseTime} from '../../../test/domain/createDose';
import {describeWait} from './describeWait';

test.each([
  ['11:55', 'due 5 minutes ago'],
  ['12:00', 'due now'],
  ['12:01', 'in 1 minute'],
  ['14:05', 'in 2 h 5 min'],
  ['2027-02-11 08:00', 'in 20 hours'],
  ['2027-02-11 23:00', 'in 1 day'],
  ['2027-02-12 01:00', 'in 2 days'],
  ['2027-06-10 08:00', 'in 4 months'],
])('at 12:00, a dose at %s is "%s"', (dueTime, expected) => {
  expect(
    describeWait(britishLocalisation, createDose(dueTime), parseTime('12:00')),
  ).toBe(expected);
});
