import {
  daily,
  onWeekdays,
  patientStory,
  timesAt,
} from '../../../test/domain/patientStory';
import {daysLeft, lowMedicines, getRunOutDate} from '..';

const monday = (schedule, stockQty, details) =>
  patientStory('2027-01-11 06:00').add(schedule, {stockQty, ...details});
const ask = (rule, story) =>
  rule(story.medicine, story.regimen.doses, story.today);
const lowDays = ({regimen, today}) =>
  lowMedicines(regimen.medicines, regimen.doses, today).map(
    low => low.daysLeft,
  );

const times = timesAt('08:00');
const asNeeded = {
  kind: 'asNeeded',
  amount: 2,
  leastGapHours: null,
  dailyMaximum: null,
};
const everyThirdDay = {kind: 'interval', every: 3, period: 'days', times};
const taper = {
  kind: 'taper',
  times,
  steps: [
    {from: '2027-01-11', amount: 3},
    {from: '2027-01-18', amount: 2},
  ],
};

test.each([
  ['twice a day', daily('08:00', '20:00'), 30, 15],
  ['three weekdays, exactly', onWeekdays([1, 3, 5], '08:00', 3), 9, 7],
  ['a fraction a day, exactly', onWeekdays([], '08:00', 0.4), 1.2, 3],
  ['every third day', everyThirdDay, 4, 12],
  ['a cycle', {kind: 'cycle', daysOn: 21, daysOff: 7, times}, 21, 28],
  ['monthly', {kind: 'monthly', dayOfMonth: 31, times}, 1, 48],
  ['a taper', taper, 26, 9],
  ['as needed', asNeeded, 2, null],
  ['as needed, short of one dose', asNeeded, 1.5, 0],
])('days left of %s', (_, schedule, stock, days) => {
  expect(ask(daysLeft, monday(schedule, stock))).toBe(days);
});

test('taking today’s dose does not change the day that stock runs out', () => {
  const story = monday(everyThirdDay, 4);
  expect(ask(getRunOutDate, story)).toBe('2027-01-23');
  expect(ask(getRunOutDate, story.takeAt('08:00'))).toBe('2027-01-23');
});

test('tomorrow’s dose is counted once when it is taken before midnight', () => {
  const story = monday(daily('00:00'), 2, {endDate: '2027-01-13'});
  story.act(story.dose('00:00'), {kind: 'skip'});
  story.at('23:00').take(story.dose('2027-01-12 00:00'));
  expect(ask(getRunOutDate, story)).toBeNull();
});

test('stock that outlasts its course never runs out', () => {
  expect(
    ask(getRunOutDate, monday(taper, 35, {endDate: '2027-01-24'})),
  ).toBeNull();
  expect(ask(getRunOutDate, monday(taper, 34, {endDate: '2027-01-24'}))).toBe(
    '2027-01-24',
  );
});

test('a medicine is low at its threshold', () => {
  const story = monday(daily('08:00', '20:00'), 12);
  expect(lowDays(story)).toEqual([]);
  expect(lowDays(story.takeAt('08:00'))).toEqual([5]);
});

test('ended and archived medicines are never low', () => {
  const ending = () => monday(daily('08:00'), 0, {endDate: '2027-01-11'});
  expect(lowDays(ending())).toEqual([0]);
  expect(lowDays(ending().at('2027-01-12 00:00'))).toEqual([]);
  expect(lowDays(ending().status('archived'))).toEqual([]);
});
