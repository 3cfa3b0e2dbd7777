import {TODAY} from '../../../test/domain/createMedicine';
import {blankValues, firstTime} from './editorValues';
import {editorSchema} from './readValues';

const parseForm = ({schedule, ...fields}) => {
  const values = {...blankValues(TODAY), name: 'Aspirin', stockQty: '30'};
  return editorSchema.safeParse({
    ...values,
    ...fields,
    schedule: {...values.schedule, ...schedule},
  });
};

/** The first issue of each field, which is the one that the form shows. */
const getErrors = fields =>
  Object.fromEntries(
    parseForm(fields)
      .error.issues.map(({path, message}) => [path.join('.'), message])
      .reverse(),
  );

test('a name and a stock are enough for a once-daily tablet', () => {
  expect(parseForm({}).data).toEqual({
    stockQty: 30,
    details: {
      name: 'Aspirin',
      strength: null,
      form: 'tablet',
      unit: 'tablet',
      instructions: null,
      schedule: {
        kind: 'weekly',
        times: [{timeOfDay: '08:00', amount: 1, weekdays: []}],
      },
      startDate: TODAY,
      endDate: null,
      refillThresholdDays: 5,
    },
  });
});

test.each([
  ['name', 'required', {name: '  '}],
  ['unit', 'required', {unitChoice: 'own'}],
  ['stockQty', 'ambiguousSeparator', {stockQty: '1.000'}],
  ['refillThresholdDays', 'notWholeNumber', {refillThresholdDays: '1.5'}],
  ['endDate', 'endBeforeStart', {endDate: '2027-02-09'}],
  ['schedule.times.0.weekdays', 'required', {schedule: {kind: 'weekdays'}}],
  ['schedule.every', 'outOfRange', {schedule: {kind: 'interval', every: '0'}}],
  ['schedule.daysOff', 'required', {schedule: {kind: 'cycle', daysOff: ''}}],
  [
    'schedule.dayOfMonth',
    'outOfRange',
    {schedule: {kind: 'monthly', dayOfMonth: '32'}},
  ],
  [
    'schedule.steps.0.days',
    'outOfRange',
    {schedule: {kind: 'taper', steps: [{amount: '1', days: '0'}]}},
  ],
  [
    'schedule.dailyMaximum',
    'maximumBelowDose',
    {schedule: {kind: 'asNeeded', amount: '2', dailyMaximum: '1'}},
  ],
])('%s is refused as %s', (path, expected, fields) => {
  expect(getErrors(fields)).toEqual({[path]: expected});
});

test('an unparsable number does not hide the errors of other fields', () => {
  expect(getErrors({name: '', stockQty: 'many'})).toEqual({
    name: 'required',
    stockQty: 'notANumber',
  });
});

test('the hidden fields of other schedule kinds are not validated', () => {
  expect(parseForm({schedule: {every: 'x', dayOfMonth: '99'}}).success).toBe(
    true,
  );
});

test('a daily schedule ignores weekdays that were selected earlier', () => {
  const {data} = parseForm({
    schedule: {kind: 'daily', times: [{...firstTime, weekdays: [1]}]},
  });
  expect(data.details.schedule.times[0].weekdays).toEqual([]);
});

test.each([
  ['stop', '2027-02-19'],
  ['stay', null],
])('a taper with afterSteps %s has the end date %s', (afterSteps, expected) => {
  const steps = [
    {amount: '2', days: '7'},
    {amount: '1', days: '3'},
  ];
  const {data} = parseForm({schedule: {kind: 'taper', steps, afterSteps}});
  expect(data.details.endDate).toBe(expected);
});
