import {nextStep, stepSpans} from './taperSteps';

const getSpans = (dayCounts, afterSteps) =>
  stepSpans(
    {steps: dayCounts.map(days => ({amount: '1', days})), afterSteps},
    '2027-02-25',
  );

test('each step starts on the day after the previous one ends', () => {
  expect(getSpans(['7', '1'], 'stop')).toEqual([
    {from: '2027-02-25', to: '2027-03-03'},
    {from: '2027-03-04', to: '2027-03-04'},
  ]);
});

test('a last step that continues has no end date', () => {
  expect(getSpans(['7', ''], 'stay')[1]).toEqual({
    from: '2027-03-04',
    to: null,
  });
});

test('steps from the first invalid length on have no dates', () => {
  expect(getSpans(['7', 'x', '7'], 'stop')).toHaveLength(1);
});

test.each([
  [['3'], '2'],
  [['8', '6'], '4'],
  [['1', '1,5'], '2'],
  [['0.9', '0.6'], '0.3'],
  [['2', '1'], ''],
  [[''], ''],
])('the step after amounts %j suggests "%s"', (amounts, expected) => {
  const steps = amounts.map(amount => ({amount, days: '5'}));
  expect(nextStep(steps, String)).toEqual({amount: expected, days: '5'});
});
