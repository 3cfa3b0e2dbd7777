import {z} from 'zod';
import {limits} from '../limits';
import {
  localDateSchema,
  problem,
  quantitySchema,
  timeOfDaySchema,
  wholeNumberSchema,
  type FieldProblem,
} from './primitives';

/** 0 is Sunday. */
export const allWeekdays: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

export const amountSchema = quantitySchema(
  limits.amount.min,
  limits.amount.max,
);

const scheduleTimeSchema = z.object({
  timeOfDay: timeOfDaySchema,
  amount: amountSchema,
  /** Empty means every day. Only a `weekly` schedule may name weekdays. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
});
export type ScheduleTime = z.infer<typeof scheduleTimeSchema>;

export const weekdaysOf = (time: ScheduleTime): readonly number[] =>
  time.weekdays.length === 0 ? allWeekdays : time.weekdays;

const refuse = (
  context: z.RefinementCtx,
  message: FieldProblem,
  path: PropertyKey[],
): void => context.addIssue({code: 'custom', message, path});

const checkEachWeekday = (
  times: ScheduleTime[],
  context: z.RefinementCtx,
): void => {
  const usedOn = allWeekdays.map(() => new Set<string>());
  times.forEach((time, index) => {
    const days = usedOn.filter((_, day) => weekdaysOf(time).includes(day));
    if (days.some(used => used.has(time.timeOfDay))) {
      refuse(context, 'overlappingTimes', [index, 'timeOfDay']);
    }
    days.forEach(used => used.add(time.timeOfDay));
  });
  if (usedOn.some(used => used.size > limits.timesPerDay)) {
    refuse(context, 'tooManyTimes', []);
  }
};

const timesSchema = z
  .array(scheduleTimeSchema)
  .min(1, problem('required'))
  .max(limits.timesPerDay * allWeekdays.length, problem('tooManyTimes'))
  .superRefine(checkEachWeekday);

const everyDoseDayTimesSchema = timesSchema.refine(
  times => times.every(time => time.weekdays.length === 0),
  problem('outOfRange'),
);

const taperStepsSchema = z
  .array(z.object({from: localDateSchema, amount: amountSchema}))
  .min(1, problem('required'))
  .max(limits.taperSteps, problem('outOfRange'))
  .superRefine((steps, context) =>
    steps.forEach((step, index) => {
      if (step.from <= (steps[index - 1]?.from ?? '')) {
        refuse(context, 'stepsOutOfOrder', [index, 'from']);
      }
    }),
  );

/** Intervals and cycles count from the medicine's start date. */
export const scheduleSchema = z.discriminatedUnion('kind', [
  /** Daily, or on chosen weekdays. */
  z.object({kind: z.literal('weekly'), times: timesSchema}),
  z.object({
    kind: z.literal('interval'),
    every: wholeNumberSchema(1, limits.intervalCount),
    period: z.enum(['days', 'weeks']),
    times: everyDoseDayTimesSchema,
  }),
  z.object({
    kind: z.literal('cycle'),
    daysOn: wholeNumberSchema(1, limits.cycleDays),
    daysOff: wholeNumberSchema(1, limits.cycleDays),
    times: everyDoseDayTimesSchema,
  }),
  z.object({
    kind: z.literal('monthly'),
    /** A shorter month uses its last day. */
    dayOfMonth: wholeNumberSchema(1, 31),
    times: everyDoseDayTimesSchema,
  }),
  z.object({
    kind: z.literal('taper'),
    /** A step's amount replaces that of every time, until the next step. */
    steps: taperStepsSchema,
    times: everyDoseDayTimesSchema,
  }),
  z
    .object({
      kind: z.literal('asNeeded'),
      amount: amountSchema,
      leastGapHours: quantitySchema(0.25, limits.leastGapHours).nullable(),
      /** In the medicine's unit, over any 24 hours. */
      dailyMaximum: quantitySchema(
        limits.amount.min,
        limits.dailyMaximum,
      ).nullable(),
    })
    .refine(({amount, dailyMaximum}) => (dailyMaximum ?? amount) >= amount, {
      ...problem('maximumBelowDose'),
      path: ['dailyMaximum'],
    }),
]);
export type Schedule = z.infer<typeof scheduleSchema>;
export type TimedSchedule = Exclude<Schedule, {kind: 'asNeeded'}>;
