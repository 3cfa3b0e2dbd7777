import {
  addDays,
  allWeekdays,
  knownUnits,
  limits,
  medicineDetailsSchema,
  medicineForms,
  textSchema,
  timeOfDayAt,
} from '@dosewren/domain';
import fc from 'fast-check';

export const arbitraryQuantity = (min, max) =>
  fc
    .integer({min: min * 100, max: max * 100})
    .map(hundredths => hundredths / 100);

const arbitraryCount = max => fc.integer({min: 1, max});
const arbitraryAmount = arbitraryQuantity(limits.amount.min, limits.amount.max);

const arbitraryText = maxLength =>
  fc
    .string({unit: 'grapheme', minLength: 1})
    .filter(text => textSchema(maxLength).safeParse(text).success);

const arbitraryTimes = ({
  amount = arbitraryAmount,
  weekdays = fc.constant([]),
} = {}) =>
  fc.uniqueArray(
    fc.record({
      timeOfDay: fc.nat(24 * 60 - 1).map(timeOfDayAt),
      amount,
      weekdays,
    }),
    {
      minLength: 1,
      maxLength: limits.timesPerDay,
      selector: time => time.timeOfDay,
    },
  );

const arbitraryKind = (kind, fields) =>
  fc.record({kind: fc.constant(kind), ...fields});

const arbitraryUndatedSchedule = fc.oneof(
  arbitraryKind('weekly', {times: arbitraryTimes()}),
  arbitraryKind('weekly', {
    // All seven weekdays are stored as an empty list.
    times: arbitraryTimes({
      weekdays: fc.subarray([...allWeekdays], {maxLength: 6}),
    }),
  }),
  arbitraryKind('interval', {
    every: arbitraryCount(limits.intervalCount),
    period: fc.constantFrom('days', 'weeks'),
    times: arbitraryTimes(),
  }),
  arbitraryKind('cycle', {
    daysOn: arbitraryCount(limits.cycleDays),
    daysOff: arbitraryCount(limits.cycleDays),
    times: arbitraryTimes(),
  }),
  arbitraryKind('monthly', {
    dayOfMonth: arbitraryCount(31),
    times: arbitraryTimes(),
  }),
  arbitraryKind('asNeeded', {
    amount: arbitraryAmount,
    leastGapHours: fc.option(arbitraryQuantity(0.25, limits.leastGapHours)),
    dailyMaximum: fc.option(
      arbitraryQuantity(limits.amount.max, limits.dailyMaximum),
    ),
  }),
);

/** The first step is on `startDate`. The amounts of a taper's times are unused. */
const arbitraryTaper = startDate =>
  arbitraryKind('taper', {
    times: arbitraryTimes({amount: fc.constant(1)}),
    steps: fc
      .uniqueArray(fc.record({day: fc.nat(1000), amount: arbitraryAmount}), {
        minLength: 1,
        maxLength: limits.taperSteps,
        selector: step => step.day,
      })
      .map(steps => [...steps].sort((a, b) => a.day - b.day))
      .map(steps =>
        steps.map(({day, amount}) => ({
          from: addDays(startDate, day - steps[0].day),
          amount,
        })),
      ),
  });

const arbitraryCourse = fc
  .nat(20_000)
  .map(days => addDays('2000-01-01', days))
  .chain(startDate =>
    fc
      .tuple(
        fc.oneof(
          {arbitrary: arbitraryUndatedSchedule, weight: 5},
          arbitraryTaper(startDate),
        ),
        fc.option(fc.nat(1000), {freq: 2}),
      )
      .map(([schedule, extraDays]) => {
        const earliestEndDate = schedule.steps?.at(-1).from ?? startDate;
        const endDate =
          extraDays === null ? null : addDays(earliestEndDate, extraDays);
        return {schedule, startDate, endDate};
      }),
  );

/** Valid `MedicineDetails` of every schedule kind. */
export const arbitraryDetails = fc
  .record({
    name: arbitraryText(limits.nameLength),
    strength: fc.option(arbitraryText(limits.strengthLength)),
    form: fc.constantFrom(...medicineForms),
    unit: fc.oneof(
      fc.constantFrom(...knownUnits, 'own'),
      arbitraryText(limits.unitLength),
    ),
    instructions: fc.option(arbitraryText(limits.instructionsLength)),
    refillThresholdDays: arbitraryCount(limits.refillThresholdDays.max),
    course: arbitraryCourse,
  })
  .map(({course, ...fields}) =>
    medicineDetailsSchema.parse({...fields, ...course}),
  );
