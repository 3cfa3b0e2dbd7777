import {
  daysLeft,
  refillQuantitySchema,
  sumQuantities,
  typedNumberSchema,
  type Medicine,
} from '@dosewren/domain';
import {z} from 'zod';
import type {PatientView} from '../view/patientView';

export const refillFormSchema = z.object({
  quantity: typedNumberSchema(refillQuantitySchema),
});

type RefillResult = {stockQty: number; daysLeft: number | null};

/** What the typed refill would leave, or null while it is not a valid one. */
export const previewRefill = (
  {doses, today}: PatientView,
  medicine: Medicine,
  typed: string,
): RefillResult | null => {
  const {data} = refillFormSchema.safeParse({quantity: typed});
  if (!data) {
    return null;
  }
  const stockQty = sumQuantities([medicine.stockQty, data.quantity]);
  return {stockQty, daysLeft: daysLeft({...medicine, stockQty}, doses, today)};
};
