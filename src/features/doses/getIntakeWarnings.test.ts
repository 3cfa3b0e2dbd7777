import {
  createDose,
  createTakenDose,
  parseTime,
  TODAY,
} from '../../../test/domain/createDose';
import {daily, patientStory} from '../../../test/domain/patientStory';
import {getIntakeWarnings} from './getIntakeWarnings';

const {medicine} = patientStory('2027-01-01 07:00').add(
  daily('08:00', '20:00'),
);

const getWarnings = (
  dueTime,
  {doses = [], history = [], medicines = [medicine], takenTime = dueTime},
) =>
  getIntakeWarnings(
    {
      of: () => ({today: TODAY, medicines, doses}),
      historyReader: () => () => history,
    },
    'patient',
    createDose(dueTime),
    {takenAt: parseTime(takenTime), amount: 1},
  );

test("warns about a dose in Home's data", () => {
  const other = createTakenDose('08:00', '17:00');
  expect(getWarnings('20:00', {doses: [other]})).toMatchObject([
    {kind: 'tooSoon', other},
  ]);
});

test('checks a backdated intake against the cached history', () => {
  const other = createTakenDose('2027-01-20 08:00', '2027-01-20 17:00');
  expect(getWarnings('2027-01-20 20:00', {history: [other]})).toMatchObject([
    {kind: 'tooSoon', other},
  ]);
});

test("ignores a history dose that Home's data shows as undone", () => {
  const history = [createTakenDose('2027-02-09 08:00', '2027-02-09 17:00')];
  const doses = [createDose('2027-02-09 08:00')];
  expect(getWarnings('2027-02-09 20:00', {history, doses})).toEqual([]);
});

test('returns no warning for a deleted medicine', () => {
  const doses = [createTakenDose('08:00', '17:00')];
  expect(getWarnings('20:00', {doses, medicines: []})).toEqual([]);
});

describe('with 08:00 missed and 20:00 pending', () => {
  const missedDose = createDose('08:00', {state: 'missed'});

  test('warns when 20:00 is taken nearer to 08:00', () => {
    expect(
      getWarnings('20:00', {doses: [missedDose], takenTime: '09:01'}),
    ).toMatchObject([{kind: 'nearerMissedDose', other: missedDose}]);
  });

  test('returns no warning when 20:00 is taken nearer to 20:00', () => {
    expect(
      getWarnings('20:00', {doses: [missedDose], takenTime: '14:01'}),
    ).toEqual([]);
  });

  test('ignores a missed dose of another medicine', () => {
    const doses = [{...missedDose, medicineId: 'other'}];
    expect(getWarnings('20:00', {doses, takenTime: '09:01'})).toEqual([]);
  });
});
