import type {LocalDate} from '../model/primitives';

// The phone and the server derive a dose's id alike, so neither waits for the
// other to make a dose, and one dose can never be stored twice.

export const scheduledDoseId = (
  medicineId: string,
  slot: number,
  day: LocalDate,
): string => `${medicineId}:${slot}:${day}`;

export const asNeededDoseId = (medicineId: string, clientId: string): string =>
  `${medicineId}:extra:${clientId}`;

/** `slot` is NaN for an as-needed dose, whose `day` is then no date. */
export const identityOf = (
  doseId: string,
): {medicineId: string; slot: number; day: string} => {
  const [medicineId = '', slot, day = ''] = doseId.split(':');
  return {medicineId, slot: Number(slot), day};
};
