import {britishLocalisation} from '../../../test/app/britishLocalisation';
import {
  createDose,
  createTakenDose,
  parseTime,
  TODAY,
} from '../../../test/domain/createDose';
import {createDoseWording} from './doseWording';

const wording = createDoseWording(britishLocalisation, 'patient');

test.each([
  ['Pending', createDose('08:00')],
  ['Already taken?', createDose('08:00', {kind: 'quiet'})],
  ['Missed', createDose('08:00', {kind: 'quiet', state: 'missed'})],
  ['Taken', createTakenDose('08:00', '09:00')],
  ['Taken late', createTakenDose('08:00', '09:01')],
])('status returns "%s"', (expected, dose) => {
  expect(wording.status(dose)).toBe(expected);
});

test.each([
  ['1 tablet · with food', createDose('08:00')],
  ['2 tablets, at 08:04', createTakenDose('08:00', '08:04', {takenAmount: 2})],
  [
    '1 tablet, on 11 Feb at 00:10',
    createTakenDose('23:30', '2027-02-11 00:10'),
  ],
  [
    '1 tablet, as needed',
    createTakenDose('08:00', '08:00', {kind: 'asNeeded'}),
  ],
])('summary returns "%s"', (expected, dose) => {
  expect(wording.summary(dose, 'with food')).toBe(expected);
});

test("name includes the day of another day's dose", () => {
  expect(wording.name(createDose('2027-02-09 23:30'), TODAY)).toBe(
    'Metformin 500 mg, Yesterday, 23:30',
  );
});

test.each([
  [null, {id: 'patient', name: 'Ann'}],
  ['Recorded by <b>Ben', {id: 'caretaker', name: '<b>Ben'}],
  ['Recorded by a former caretaker', null],
])('proxy returns %j', (expected, recordedBy) => {
  const dose = createTakenDose('08:00', '08:00', {recordedBy});
  expect(wording.proxy(dose, 'patient')).toBe(expected);
});

test.each([
  [null, createDose('08:00')],
  ['Recorded by you', createTakenDose('08:00')],
  [
    'Recorded by you (10 Feb, 11:00)',
    createTakenDose('08:00', '08:00', {recordedAt: parseTime('11:00')}),
  ],
])('describeRecord returns %j', (expected, dose) => {
  expect(wording.describeRecord(dose)).toBe(expected);
});
