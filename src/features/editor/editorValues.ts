import {
  daysBetween,
  isKnownUnit,
  limits,
  taperSpans,
  unitsByForm,
  weekdaysOf,
  type KnownUnit,
  type LocalDate,
  type Medicine,
  type MedicineForm,
  type TimeOfDay,
} from '@dosewren/domain';

/** The domain's `weekly` is two choices here, so that no weekday never means daily. */
export const editorKinds = [
  'daily',
  'weekdays',
  'interval',
  'cycle',
  'monthly',
  'taper',
  'asNeeded',
] as const;
export type EditorKind = (typeof editorKinds)[number];

export type TimeValues = {
  timeOfDay: TimeOfDay;
  amount: string;
  weekdays: number[];
};
export type StepValues = {amount: string; days: string};

/** It holds every kind's fields at once, so trying another kind loses nothing. */
export type ScheduleValues = {
  kind: EditorKind;
  times: TimeValues[];
  every: string;
  period: 'days' | 'weeks';
  daysOn: string;
  daysOff: string;
  dayOfMonth: string;
  steps: StepValues[];
  afterSteps: 'stop' | 'stay';
  amount: string;
  leastGapHours: string;
  dailyMaximum: string;
};

/** The form as it is typed. Its paths are those of the domain's schema. */
export type EditorValues = {
  name: string;
  strength: string;
  form: MedicineForm;
  unitChoice: KnownUnit | 'own';
  /** The user's own unit. */
  unit: string;
  instructions: string;
  schedule: ScheduleValues;
  startDate: LocalDate;
  endDate: LocalDate | null;
  stockQty: string;
  refillThresholdDays: string;
};

export type PrintNumber = (value: number) => string;

export const firstTime: TimeValues = {
  timeOfDay: '08:00',
  amount: '1',
  weekdays: [],
};

export const unitOf = ({
  unitChoice,
  unit,
}: Pick<EditorValues, 'unitChoice' | 'unit'>): string =>
  unitChoice === 'own' ? unit.trim() : unitChoice;

export const blankValues = (today: LocalDate): EditorValues => ({
  name: '',
  strength: '',
  form: 'tablet',
  unitChoice: unitsByForm.tablet[0],
  unit: '',
  instructions: '',
  schedule: {
    kind: 'daily',
    times: [firstTime],
    every: '2',
    period: 'days',
    daysOn: '21',
    daysOff: '7',
    dayOfMonth: String(Number(today.slice(-2))),
    steps: [{amount: '', days: '7'}],
    afterSteps: 'stop',
    amount: '1',
    leastGapHours: '',
    dailyMaximum: '',
  },
  startDate: today,
  endDate: null,
  stockQty: '',
  refillThresholdDays: String(limits.refillThresholdDays.initial),
});

const scheduleValuesOf = (
  medicine: Medicine,
  print: PrintNumber,
): Partial<ScheduleValues> => {
  const {schedule} = medicine;
  const {kind} = schedule;
  const printAny = (value: number | null): string =>
    value === null ? '' : print(value);

  if (kind === 'asNeeded') {
    return {
      kind,
      amount: print(schedule.amount),
      leastGapHours: printAny(schedule.leastGapHours),
      dailyMaximum: printAny(schedule.dailyMaximum),
    };
  }

  const namesWeekdays = schedule.times.some(time => time.weekdays.length > 0);
  const times = schedule.times.map(time => ({
    timeOfDay: time.timeOfDay,
    amount: print(time.amount),
    weekdays: namesWeekdays ? [...weekdaysOf(time)] : [],
  }));
  switch (kind) {
    case 'weekly':
      return {kind: namesWeekdays ? 'weekdays' : 'daily', times};
    case 'interval':
      return {
        kind,
        times,
        every: print(schedule.every),
        period: schedule.period,
      };
    case 'cycle':
      return {
        kind,
        times,
        daysOn: print(schedule.daysOn),
        daysOff: print(schedule.daysOff),
      };
    case 'monthly':
      return {kind, times, dayOfMonth: print(schedule.dayOfMonth)};
    case 'taper':
      return {
        kind,
        times,
        steps: taperSpans(medicine).map(({amount, from, to}) => ({
          amount: print(amount),
          days: to === null ? '' : print(daysBetween(from, to) + 1),
        })),
        afterSteps: medicine.endDate ? 'stop' : 'stay',
      };
  }
};

export const valuesOf = (
  medicine: Medicine,
  print: PrintNumber,
): EditorValues => {
  const {name, form, unit, startDate, schedule} = medicine;
  return {
    name,
    strength: medicine.strength ?? '',
    form,
    ...(isKnownUnit(unit)
      ? {unitChoice: unit, unit: ''}
      : {unitChoice: 'own', unit}),
    instructions: medicine.instructions ?? '',
    schedule: {
      ...blankValues(startDate).schedule,
      ...scheduleValuesOf(medicine, print),
    },
    // A taper's steps are lengths counted from the start, and they give its end.
    startDate: taperSpans(medicine)[0]?.from ?? startDate,
    endDate: schedule.kind === 'taper' ? null : medicine.endDate,
    stockQty: print(medicine.stockQty),
    refillThresholdDays: print(medicine.refillThresholdDays),
  };
};

/** Lays what the user changed since `opened` over what another phone has saved since. */
export const mergeValues = (
  opened: EditorValues,
  typed: EditorValues,
  latest: EditorValues,
): EditorValues => ({
  ...latest,
  ...Object.fromEntries(
    Object.entries(typed).filter(
      ([field, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(opened[field as keyof EditorValues]),
    ),
  ),
});
