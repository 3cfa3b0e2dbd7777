import fc from 'fast-check';
import moment from 'moment';
import {
  onWeekdays,
  patientStory,
  timesAt,
} from '../../../test/domain/patientStory';
import {
  addDays,
  datesBetween,
  daysBetween,
  plannedDoses,
  getRunOutDate,
  sumQuantities,
} from '..';

const START = '2027-12-20';
const times = timesAt('08:00');

const dosesOf = (schedule, days, details) => {
  const {medicine, regimen} = patientStory(`${START} 06:00`).add(
    schedule,
    details,
  );
  return plannedDoses(medicine, regimen.patient, START, addDays(START, days));
};
const datesOf = (...args) => dosesOf(...args).map(dose => dose.localDate);

const count = max => fc.integer({min: 1, max});
const ofKind = (kind, fields) =>
  fc.record(fields).map(own => ({kind, times, ...own}));

/** For each kind: any such schedule, and its amount on a date, worked out another way. */
const kinds = {
  weekly: [
    fc
      .subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1})
      .map(days => onWeekdays(days)),
    (schedule, date) =>
      Number(schedule.times[0].weekdays.includes(moment.utc(date).day())),
  ],
  interval: [
    ofKind('interval', {
      every: count(12),
      period: fc.constantFrom('days', 'weeks'),
    }),
    ({every, period}, date) =>
      Number(
        moment.utc(date).diff(moment.utc(START), period, true) % every === 0,
      ),
  ],
  cycle: [
    ofKind('cycle', {daysOn: count(30), daysOff: count(30)}),
    ({daysOn, daysOff}, date) => {
      const pack = '1'.repeat(daysOn) + '0'.repeat(daysOff);
      return Number(pack.repeat(100)[daysBetween(START, date)]);
    },
  ],
  monthly: [
    ofKind('monthly', {dayOfMonth: count(31)}),
    ({dayOfMonth}, date) =>
      Number(
        moment.utc(date).date() ===
          Math.min(dayOfMonth, moment.utc(date).daysInMonth()),
      ),
  ],
  taper: [
    ofKind('taper', {
      steps: fc
        .uniqueArray(fc.nat(60), {minLength: 1, maxLength: 5})
        .map(offsets =>
          offsets
            .sort((a, b) => a - b)
            .map((offset, index) => ({
              from: addDays(START, offset),
              amount: 5 - index,
            })),
        ),
    }),
    ({steps}, date) => steps.findLast(step => step.from <= date)?.amount ?? 0,
  ],
  asNeeded: [
    fc.record({
      kind: fc.constant('asNeeded'),
      amount: count(4),
      leastGapHours: fc.option(count(24)),
      dailyMaximum: fc.constantFrom(null, 8),
    }),
    () => 0,
  ],
};

describe.each(Object.entries(kinds))(
  'any %s schedule',
  (_, [schedules, amountOn]) => {
    test('has its amount on its dates, and on no others', () => {
      fc.assert(
        fc.property(schedules, schedule => {
          expect(
            dosesOf(schedule, 120).map(dose => [dose.localDate, dose.amount]),
          ).toEqual(
            datesBetween(START, addDays(START, 120))
              .map(date => [date, amountOn(schedule, date)])
              .filter(([, amount]) => amount > 0),
          );
        }),
        {seed: 1, numRuns: 50},
      );
    });

    test('runs out at the first dose that stock cannot cover', () => {
      fc.assert(
        fc.property(schedules, fc.nat(40), (schedule, stockQty) => {
          const details = {stockQty, endDate: addDays(START, 120)};
          const doses = dosesOf(schedule, 120, details);
          const uncovered = doses.find(
            (dose, index) =>
              sumQuantities(
                doses.slice(0, index + 1).map(each => each.amount),
              ) > stockQty,
          );
          const story = patientStory(`${START} 06:00`).add(schedule, details);
          expect(
            getRunOutDate(story.medicine, story.regimen.doses, START),
          ).toBe(uncovered?.localDate ?? null);
        }),
        {seed: 1, numRuns: 50},
      );
    });
  },
);

test('the 31st is the last day of a shorter month', () => {
  expect(datesOf({kind: 'monthly', dayOfMonth: 31, times}, 135)).toEqual([
    '2027-12-31',
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
  ]);
});

test('an interval counts from a start date in the past', () => {
  const fortnightly = {kind: 'interval', every: 2, period: 'weeks', times};
  expect(datesOf(fortnightly, 28, {startDate: '2027-12-10'})).toEqual([
    '2027-12-24',
    '2028-01-07',
  ]);
});

test('21 days on are followed by 7 off', () => {
  const dates = datesOf({kind: 'cycle', daysOn: 21, daysOff: 7, times}, 28);
  expect(dates.slice(20)).toEqual(['2028-01-09', '2028-01-17']);
});

test('a taper steps down on its dates and stops at the end date', () => {
  const steps = [3, 2, 1].map((amount, step) => ({
    from: addDays(START, step * 2),
    amount,
  }));
  const doses = dosesOf({kind: 'taper', steps, times}, 30, {
    endDate: addDays(START, 5),
  });
  expect(doses.map(dose => dose.amount)).toEqual([3, 3, 2, 2, 1, 1]);
});
