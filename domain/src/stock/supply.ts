import type {Dose, DoseState} from '../model/dose';
import type {Medicine} from '../model/medicine';
import type {LocalDate} from '../model/primitives';
import {weekdaysOf} from '../model/schedule';
import {toHundredths} from '../quantity/arithmetic';
import {dayPlanOf, isCurrent} from '../schedule/pattern';
import {DAY, addDays, dayNumberOf, daysBetween, utcDateOf} from '../time/dates';

const LOOK_AHEAD_DAYS = 3660;

/** Of the doses passed to these functions, only today's and tomorrow's matter. */
export type SupplyDose = Pick<
  Dose,
  'medicineId' | 'localDate' | 'state' | 'amount'
>;

export type LowMedicine = {medicine: Medicine; daysLeft: number};

/**
 * The date of the first dose that stock cannot cover. Null when there is none:
 * the stock outlasts the course or ten years, or no doses are planned.
 */
export const getRunOutDate = (
  medicine: Medicine,
  doses: readonly SupplyDose[],
  today: LocalDate,
): LocalDate | null => {
  const sumAmounts = (date: LocalDate, states: DoseState[]): number =>
    doses
      .filter(
        dose =>
          dose.medicineId === medicine.id &&
          dose.localDate === date &&
          states.includes(dose.state),
      )
      .reduce((sum, dose) => sum + toHundredths(dose.amount), 0);

  let remaining =
    toHundredths(medicine.stockQty) - sumAmounts(today, ['pending']);
  if (remaining < 0) {
    return today;
  }
  // The plan still lists a dose of tomorrow that was recorded before midnight.
  remaining += sumAmounts(addDays(today, 1), ['taken', 'skipped']);

  const plan = dayPlanOf(medicine);
  let day = dayNumberOf(today);
  const lastDay = Math.min(
    day + LOOK_AHEAD_DAYS,
    medicine.endDate ? dayNumberOf(medicine.endDate) : Infinity,
  );
  while (remaining >= 0 && day < lastDay) {
    day += 1;
    for (const {amount} of plan(day)) {
      remaining -= toHundredths(amount);
    }
  }
  return remaining < 0 ? utcDateOf(day * DAY) : null;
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
  const date = getRunOutDate(medicine, doses, today);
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
