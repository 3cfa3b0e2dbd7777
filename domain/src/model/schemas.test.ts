import {daily, onWeekdays, timesAt} from '../../../test/domain/patientStory';
import {
  emailSchema,
  inviteCodeSchema,
  labelShape,
  localDateSchema,
  scheduleSchema,
  signInCodeSchema,
  timeOfDayAt,
} from '..';

const problemsOf = (schema, value) =>
  schema
    .safeParse(value)
    .error?.issues.map(({path, message}) => [...path, message].join(' '));

test('addresses and codes are read as people type them', () => {
  expect(emailSchema.parse(' Ann@Example.COM ')).toBe('ann@example.com');
  expect(inviteCodeSchema.parse(' k7m–2p q ')).toBe('K7M2PQ');
  expect(signInCodeSchema.parse('123 456')).toBe('123456');
});

test.each([
  'Ibuprofène',
  'Метформин',
  '二甲双胍',
  '💊'.repeat(80),
  '<b>',
  '=1+1',
])('the name %s is kept as typed', name => {
  expect(labelShape.name.parse(name)).toBe(name);
});

test.each([
  ['  ', 'required'],
  ['a'.repeat(81), 'tooLong'],
  ['a\u0000', 'controlCharacters'],
  ['a\ud83d', 'controlCharacters'],
])('the name %j is refused as %s', (name, problem) => {
  expect(problemsOf(labelShape.name, name)).toEqual([problem]);
});

test('a date must exist', () => {
  expect(problemsOf(localDateSchema, '2027-02-29')).toEqual(['invalidDate']);
});

test.each([
  [
    {
      kind: 'weekly',
      times: [...onWeekdays([1, 2]).times, ...onWeekdays([2]).times],
    },
    'times 1 timeOfDay overlappingTimes',
  ],
  [
    daily(...Array.from({length: 9}, (_, hour) => timeOfDayAt(hour * 60))),
    'times tooManyTimes',
  ],
  [daily(), 'times required'],
  [onWeekdays([], '08:00', 100.25), 'times 0 amount outOfRange'],
  [
    {
      kind: 'taper',
      times: timesAt('08:00'),
      steps: [2, 1].map(amount => ({from: '2027-01-11', amount})),
    },
    'steps 1 from stepsOutOfOrder',
  ],
  [
    {kind: 'asNeeded', amount: 2, leastGapHours: null, dailyMaximum: 1},
    'dailyMaximum maximumBelowDose',
  ],
])('schedule %# is refused at its field', (schedule, problem) => {
  expect(problemsOf(scheduleSchema, schedule)).toEqual([problem]);
});
