import {
  addDays,
  amountSchema,
  sumQuantities,
  typedNumberSchema,
  wholeNumberSchema,
  type DateSpan,
  type LocalDate,
} from '@dosewren/domain';
import type {PrintNumber, ScheduleValues, StepValues} from './editorValues';

export const stepDayBounds = {min: 1, max: 3650};
export const stepDaysSchema = wholeNumberSchema(
  stepDayBounds.min,
  stepDayBounds.max,
);

const typedDays = typedNumberSchema(stepDaysSchema);
const typedAmount = typedNumberSchema(amountSchema);

type Taper = Pick<ScheduleValues, 'steps' | 'afterSteps'>;

export const isOpenEnded = (
  {steps, afterSteps}: Taper,
  index: number,
): boolean => afterSteps === 'stay' && index === steps.length - 1;

/** Such a schedule has no end date of its own. */
export const endsWithSteps = ({
  kind,
  afterSteps,
}: Pick<ScheduleValues, 'kind' | 'afterSteps'>): boolean =>
  kind === 'taper' && afterSteps === 'stop';

/** Each step's dates, up to the first whose length cannot be read. */
export const stepSpans = (taper: Taper, startDate: LocalDate): DateSpan[] => {
  const spans: DateSpan[] = [];
  let from = startDate;
  for (const [index, step] of taper.steps.entries()) {
    if (isOpenEnded(taper, index)) {
      return [...spans, {from, to: null}];
    }
    const {data: days} = typedDays.safeParse(step.days);
    if (days === undefined) {
      break;
    }
    spans.push({from, to: addDays(from, days - 1)});
    from = addDays(from, days);
  }
  return spans;
};

/** Carries on as the steps so far go, or else down by one. */
export const nextStep = (
  steps: readonly StepValues[],
  print: PrintNumber,
): StepValues => {
  const [last = NaN, before = last + 1] = steps
    .slice(-2)
    .reverse()
    .map(step => typedAmount.safeParse(step.amount).data);
  const {data: amount} = amountSchema.safeParse(
    sumQuantities([last, last, -before]),
  );
  return {
    amount: amount === undefined ? '' : print(amount),
    days: steps.at(-1)?.days ?? '',
  };
};
