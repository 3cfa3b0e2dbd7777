import {
  daysLeft,
  isCurrent,
  lowMedicines,
  type Medicine,
} from '@dosewren/domain';
import type {PatientView} from '../view/patientView';

const FULL_SUPPLY_DAYS = 60;

export type Supply = {
  /** Null when the stock is not being used up. */
  days: number | null;
  /** From 0 to 1. */
  fullness: number;
  level: 'unused' | 'enough' | 'low' | 'out';
};

export const getSupply = (
  {doses, today}: Pick<PatientView, 'doses' | 'today'>,
  medicine: Medicine,
): Supply => {
  if (!isCurrent(medicine, today)) {
    return {days: null, fullness: 0, level: 'unused'};
  }
  const days = daysLeft(medicine, doses, today);
  if (medicine.stockQty === 0) {
    return {days, fullness: 0, level: 'out'};
  }
  return {
    days,
    fullness: Math.min((days ?? Infinity) / FULL_SUPPLY_DAYS, 1),
    level: lowMedicines([medicine], doses, today).length > 0 ? 'low' : 'enough',
  };
};
