import {
  createDose,
  createTakenDose,
  parseTime,
  TIME_ZONE,
} from '../../../test/domain/createDose';
import {intakeSchema, suggestedIntake, withWallClock} from './intakeForm';

const morningDose = createDose('08:00');

const getErrorsAtNoon = (dose, takenTime, amount = '1') =>
  intakeSchema(dose, {now: () => parseTime('12:00')})
    .safeParse({takenAt: parseTime(takenTime), amount})
    .error?.issues.map(issue => issue.message) ?? [];

test.each([
  ['20:00', '20:00'],
  ['20:01', '08:00'],
])('at %s, the suggested time for the 08:00 dose is %s', (time, expected) => {
  expect(suggestedIntake(morningDose, parseTime(time)).takenAt).toBe(
    parseTime(expected),
  );
});

test('a correction starts from the recorded intake', () => {
  const dose = createTakenDose('08:00', '08:10', {takenAmount: 2});
  expect(suggestedIntake(dose, parseTime('12:00'))).toEqual({
    takenAt: parseTime('08:10'),
    amount: 2,
  });
});

test('changing the date across a daylight saving change keeps the local time', () => {
  expect(
    withWallClock(parseTime('08:00'), TIME_ZONE, {date: '2027-04-01'}),
  ).toBe(Date.parse('2027-04-01T07:00Z'));
});

test.each([
  ['12:00', '½', []],
  ['12:01', '1', ['inFuture']],
  ['2027-02-09 00:00', '1', []],
  ['2027-02-08 23:59', '1', ['tooEarly']],
  ['08:00', '0', ['outOfRange']],
  ['08:00', '500 mg', ['notANumber']],
])('time %s with amount "%s" has the errors %j', (time, amount, expected) => {
  expect(getErrorsAtNoon(morningDose, time, amount)).toEqual(expected);
});

test('an as-needed dose can be backdated by 30 days', () => {
  const dose = createDose('12:00', {kind: 'asNeeded'});
  expect(getErrorsAtNoon(dose, '2027-01-11 08:00')).toEqual([]);
});

test("an unchanged takenAt is valid even if it is ahead of the phone's clock", () => {
  expect(getErrorsAtNoon(createTakenDose('12:00', '12:10'), '12:10')).toEqual(
    [],
  );
});
