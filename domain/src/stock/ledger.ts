import {isTaken} from '../doses/dosingWarnings';
import type {Dose} from '../model/dose';
import type {Medicine, Refill, StockChange} from '../model/medicine';
import type {Instant} from '../model/primitives';
import {sumQuantities} from '../quantity/arithmetic';

const RECENT_REFILLS = 5;

export type StockOutcome = {
  medicine: Medicine;
  stockChange: StockChange | null;
};

/** The only way that stock moves, so it always equals the sum of its changes. */
const changeStock = (
  medicine: Medicine,
  delta: number,
  reason: StockChange['reason'],
  at: Instant,
): StockOutcome =>
  delta === 0
    ? {medicine, stockChange: null}
    : {
        medicine: {
          ...medicine,
          stockQty: sumQuantities([medicine.stockQty, delta]),
        },
        stockChange: {medicineId: medicine.id, delta, reason, at},
      };

export const recountStock = (
  medicine: Medicine,
  count: number,
  now: Instant,
): StockOutcome =>
  changeStock(
    {...medicine, countedAt: now},
    sumQuantities([count, -medicine.stockQty]),
    'correction',
    now,
  );

/** A refill that the medicine already has does nothing. */
export const applyRefill = (
  medicine: Medicine,
  {clientId, quantity, at}: Refill,
): StockOutcome => {
  if (medicine.recentRefills.some(refill => refill.clientId === clientId)) {
    return {medicine, stockChange: null};
  }
  const recentRefills = [{clientId, quantity}, ...medicine.recentRefills].slice(
    0,
    RECENT_REFILLS,
  );
  const delta = at < medicine.countedAt ? 0 : quantity;
  return changeStock({...medicine, recentRefills}, delta, 'refill', at);
};

/** The last count already reflects a dose whose corrected `takenAt` precedes it. */
const getAmountSinceCount = (
  dose: Dose | null,
  {countedAt}: Medicine,
): number =>
  dose && isTaken(dose) && dose.takenAt >= countedAt ? dose.takenAmount : 0;

/** Replaces the deduction of `before` with that of `after`. Stock never goes below zero. */
export const settleDoseStock = (
  medicine: Medicine,
  before: Dose,
  after: Dose | null,
  at: Instant,
): StockOutcome & {deducted: number} => {
  const previousAmount = getAmountSinceCount(before, medicine);
  const amount = getAmountSinceCount(after, medicine);
  const previousDeduction = previousAmount === 0 ? 0 : before.deducted;
  const deducted =
    amount > previousAmount
      ? Math.min(
          sumQuantities([previousDeduction, amount, -previousAmount]),
          sumQuantities([previousDeduction, medicine.stockQty]),
        )
      : Math.min(previousDeduction, amount);
  const delta = sumQuantities([previousDeduction, -deducted]);
  return {...changeStock(medicine, delta, 'dose', at), deducted};
};
