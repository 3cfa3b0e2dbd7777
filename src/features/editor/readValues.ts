import {
  allWeekdays,
  medicineDetailsSchema,
  stockSchema,
  typedNumberSchema,
  type MedicineDetails,
  type Schedule,
  type ScheduleTime,
} from '@dosewren/domain';
import {z} from 'zod';
import {unitOf, type EditorValues} from './editorValues';
import {
  endsWithSteps,
  isOpenEnded,
  stepDaysSchema,
  stepSpans,
} from './taperSteps';

type Path = (string | number)[];

type Reader = {
  refuse(path: readonly PropertyKey[], message: string): void;
  /** Gives NaN for what it refuses. The domain's schema checks the ranges. */
  number(typed: string, path: Path, schema?: z.ZodType<number, number>): number;
};

const readTimes = (
  {schedule: {kind, times}}: EditorValues,
  read: Reader,
): ScheduleTime[] =>
  times.map(({timeOfDay, amount, weekdays}, index) => {
    const path = ['schedule', 'times', index];
    if (kind === 'weekdays' && weekdays.length === 0) {
      read.refuse([...path, 'weekdays'], 'required');
    }
    return {
      timeOfDay,
      // A taper's steps replace this amount.
      amount: kind === 'taper' ? 1 : read.number(amount, [...path, 'amount']),
      weekdays:
        kind === 'weekdays' && weekdays.length < allWeekdays.length
          ? weekdays
          : [],
    };
  });

const readTaper = (values: EditorValues, read: Reader): Schedule => {
  const {schedule, startDate} = values;
  const spans = stepSpans(schedule, startDate);
  const steps = schedule.steps.map(({amount, days}, index) => {
    const path = ['schedule', 'steps', index];
    if (!isOpenEnded(schedule, index)) {
      read.number(days, [...path, 'days'], stepDaysSchema);
    }
    return {
      from: spans[index]?.from ?? startDate,
      amount: read.number(amount, [...path, 'amount']),
    };
  });
  return {kind: 'taper', steps, times: readTimes(values, read)};
};

type OptionalField = 'leastGapHours' | 'dailyMaximum';
type NumberField =
  'every' | 'daysOn' | 'daysOff' | 'dayOfMonth' | 'amount' | OptionalField;

const readSchedule = (values: EditorValues, read: Reader): Schedule => {
  const {schedule} = values;
  const {kind} = schedule;
  const number = (field: NumberField): number =>
    read.number(schedule[field], ['schedule', field]);
  const optional = (field: OptionalField): number | null =>
    schedule[field].trim() === '' ? null : number(field);
  const times = (): ScheduleTime[] => readTimes(values, read);

  switch (kind) {
    case 'daily':
    case 'weekdays':
      return {kind: 'weekly', times: times()};
    case 'interval':
      return {
        kind,
        every: number('every'),
        period: schedule.period,
        times: times(),
      };
    case 'cycle':
      return {
        kind,
        daysOn: number('daysOn'),
        daysOff: number('daysOff'),
        times: times(),
      };
    case 'monthly':
      return {kind, dayOfMonth: number('dayOfMonth'), times: times()};
    case 'taper':
      return readTaper(values, read);
    case 'asNeeded':
      return {
        kind,
        amount: number('amount'),
        leastGapHours: optional('leastGapHours'),
        dailyMaximum: optional('dailyMaximum'),
      };
  }
};

const readDetails = (values: EditorValues, read: Reader): MedicineDetails => ({
  name: values.name,
  strength: values.strength.trim() || null,
  form: values.form,
  unit: unitOf(values),
  instructions: values.instructions.trim() || null,
  schedule: readSchedule(values, read),
  startDate: values.startDate,
  endDate: endsWithSteps(values.schedule)
    ? (stepSpans(values.schedule, values.startDate).at(-1)?.to ?? null)
    : values.endDate,
  refillThresholdDays: read.number(values.refillThresholdDays, [
    'refillThresholdDays',
  ]),
});

export type EditorResult = {details: MedicineDetails; stockQty: number};

/**
 * Reads what was typed, then leaves every rule to the server's own schema. It
 * is not a pipe, which would hide all other problems behind one bad number.
 */
export const editorSchema = z
  .custom<EditorValues>()
  .transform((values, context): EditorResult => {
    const read: Reader = {
      refuse: (path, message) =>
        context.addIssue({code: 'custom', path: [...path], message}),
      number: (typed, path, schema = z.number()) => {
        const {data = NaN, error} = typedNumberSchema(schema).safeParse(typed);
        error?.issues.forEach(({message}) => read.refuse(path, message));
        return data;
      },
    };
    const stockQty = read.number(values.stockQty, ['stockQty'], stockSchema);
    const {data: details, error} = medicineDetailsSchema.safeParse(
      readDetails(values, read),
    );
    error?.issues.forEach(({path, message}) => read.refuse(path, message));
    return details ? {details, stockQty} : z.NEVER;
  });
