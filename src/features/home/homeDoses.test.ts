import {
  createDose,
  createTakenDose,
  parseTime,
  TODAY,
} from '../../../test/domain/createDose';
import {daily, patientStory} from '../../../test/domain/patientStory';
import {
  asNeededMedicines,
  listHomeDoses,
  nextUp,
  todaysCount,
} from './homeDoses';

const LAST_NIGHT = '2027-02-09 23:30';

const createView = (doses, medicines = []) => ({
  today: TODAY,
  doses,
  medicines,
});

describe('listHomeDoses', () => {
  const missedDose = createDose(LAST_NIGHT, {state: 'missed'});
  test.each([
    ["yesterday's pending dose", '00:10', true, createDose(LAST_NIGHT)],
    ["yesterday's missed dose", '05:29', true, missedDose],
    ["yesterday's missed dose", '05:30', false, missedDose],
    [
      "yesterday's late dose",
      '00:50',
      true,
      createTakenDose(LAST_NIGHT, '00:45'),
    ],
    ["yesterday's on-time dose", '00:50', false, createTakenDose(LAST_NIGHT)],
    ["tomorrow's 00:30 dose", '22:29', false, createDose('2027-02-11 00:30')],
    ["tomorrow's 00:30 dose", '22:30', true, createDose('2027-02-11 00:30')],
    [
      'an as-needed dose',
      '08:00',
      false,
      createTakenDose('08:00', '08:00', {kind: 'asNeeded'}),
    ],
  ])('%s at %s is listed: %s', (_, time, expected, dose) => {
    expect(
      listHomeDoses(createView([dose]), parseTime(time)).includes(dose),
    ).toBe(expected);
  });
});

test("todaysCount counts only today's scheduled doses", () => {
  const view = createView([
    createTakenDose(LAST_NIGHT),
    createTakenDose('08:00'),
    createTakenDose('09:00', '09:00', {kind: 'asNeeded'}),
    createDose('20:00'),
  ]);
  expect(todaysCount(view)).toEqual({taken: 1, total: 2});
});

describe('nextUp', () => {
  test('returns every pending dose of the earliest minute', () => {
    const expected = [createDose('13:00'), createDose('13:00', {id: 'second'})];
    const view = createView([
      createTakenDose('08:00'),
      ...expected,
      createDose('13:01'),
    ]);
    expect(nextUp(view, parseTime('13:30'))).toEqual(expected);
  });

  test('ignores a dose that asks "Already taken?"', () => {
    const eveningDose = createDose('20:00');
    const view = createView([
      createDose('08:00', {kind: 'quiet'}),
      eveningDose,
    ]);
    expect(nextUp(view, parseTime('14:00'))).toEqual([eveningDose]);
  });

  test('finds a dose beyond the generated week', () => {
    const {regimen, now} = patientStory(`${TODAY} 07:00`).add(daily('08:00'), {
      startDate: '2027-03-01',
    });
    expect(nextUp(regimen, now)).toMatchObject([
      {scheduledAt: parseTime('2027-03-01 08:00')},
    ]);
  });
});

describe('asNeededMedicines', () => {
  const {medicine} = patientStory(`${TODAY} 07:00`).add({
    kind: 'asNeeded',
    amount: 2,
    leastGapHours: null,
    dailyMaximum: null,
  });

  test('returns the default amount and the dose with the latest takenAt', () => {
    const lastTaken = createTakenDose('08:00', '11:00');
    const view = createView([lastTaken, createTakenDose('09:00')], [medicine]);
    expect(asNeededMedicines(view)).toEqual([{medicine, amount: 2, lastTaken}]);
  });

  test.each([
    ['archived', {status: 'archived'}],
    ['paused', {pause: {from: TODAY, resumesOn: null}}],
    ['ended', {endDate: '2027-02-09'}],
    ['not started', {startDate: '2027-02-11'}],
    ['scheduled', {schedule: daily('08:00')}],
  ])('omits a medicine that is %s', (_, overrides) => {
    expect(
      asNeededMedicines(createView([], [{...medicine, ...overrides}])),
    ).toEqual([]);
  });
});
