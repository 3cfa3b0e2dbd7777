import type {Dose} from '../model/dose';
import type {Medicine} from '../model/medicine';
import type {LocalDate} from '../model/primitives';
import {weekdaysOf} from '../model/schedule';
import {toHundredths} from '../quantity/arithmetic';
import {dayPlanOf, isCurrent} from '../schedule/pattern';
import {DAY, dayNumberOf, daysBetween, utcDateOf} from '../time/dates';

const LOOK_AHEAD_DAYS = 3660;

/** Of the doses passed to these functions, only today's pending ones matter. */
export type SupplyDose = Pick<
  Dose,
  'medicineId' | 'localDate' | 'state' | 'amount'
>;

export type LowMedicine = {medicine: Medicine; daysLeft: number};

/**
 * The date of the first dose that stock cannot cover. Null when there is none:
 * the stock outlasts the course or ten years, or no doses are planned.
 */
export const runsOutOn = (
  medicine: Medicine,
  doses: readonly SupplyDose[],
  today: LocalDate,
): LocalDate | null => {
  let left = toHundredths(medicine.stockQty);
  for (const {medicineId, localDate, state, amount} of doses) {
    if (
      medicineId === medicine.id &&
      localDate === today &&
      state === 'pending'
    ) {
      left -= toHundredths(amount);
    }
  }

  const plan = dayPlanOf(medicine);
  let day = dayNumberOf(today);
  const lastDay = Math.min(
    day + LOOK_AHEAD_DAYS,
    medicine.endDate ? dayNumberOf(medicine.endDate) : Infinity,
  );
  while (left >= 0 && day < lastDay) {
    day += 1;
    for (const {amount} of plan(day)) {
      left -= toHundredths(amount);
    }
  }
  return left < 0 ? utcDateOf(day * DAY) : null;
};

/** Null when the stock is not due to run out. */
export const daysLeft = (
  medicine: Medicine,
  doses: readonly SupplyDose[],
  today: LocalDate,
): number | null => {
  const {schedule, stockQty} = medicine;
  if (schedule.kind === 'asNeeded') {
    return stockQty < schedule.amount ? 0 : null;
  }
  if (schedule.kind === 'weekly') {
    const eachWeek = schedule.times.reduce(
      (sum, time) =>
        sum + toHundredths(time.amount) * new Set(weekdaysOf(time)).size,
      0,
    );
    return Math.floor((toHundredths(stockQty) * 7) / eachWeek);
  }
  const date = runsOutOn(medicine, doses, today);
  return date === null ? null : daysBetween(today, date);
};

/** The medicines at or below their refill threshold, the most urgent first. */
export const lowMedicines = (
  medicines: readonly Medicine[],
  doses: readonly SupplyDose[],
  today: LocalDate,
): LowMedicine[] =>
  medicines
    .filter(medicine => isCurrent(medicine, today))
    .flatMap(medicine => {
      const days = daysLeft(medicine, doses, today);
      return days !== null && days <= medicine.refillThresholdDays
        ? [{medicine, daysLeft: days}]
        : [];
    })
    .sort((a, b) => a.daysLeft - b.daysLeft);
