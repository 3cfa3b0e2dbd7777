import {
  createDose,
  createTakenDose,
  parseTime,
  TODAY,
} from '../../../test/domain/createDose';
import {daily, patientStory} from '../../../test/domain/patientStory';
import {warningsBefore} from './warningsBefore';

const {medicine} = patientStory('2027-01-01 07:00').add(
  daily('08:00', '20:00'),
);

const getWarnings = (
  dueTime,
  {doses = [], history = [], medicines = [medicine]},
) =>
  warningsBefore(
    {
      of: () => ({today: TODAY, medicines, doses}),
      historyReader: () => () => history,
    },
    'patient',
    createDose(dueTime),
    {takenAt: parseTime(dueTime), amount: 1},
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
