import type {Medicine, MedicineDetails} from '@dosewren/domain';
import {nanoid} from 'nanoid';
import {isRefusal} from '../api/appError';

export type MedicineDraft =
  | {opened?: undefined; details: MedicineDetails; stockQty: number}
  | {
      /** The medicine as the editor opened it, so no edit is overwritten unseen. */
      opened: Pick<Medicine, 'id' | 'updatedAt'>;
      details: MedicineDetails;
      /** Only if the user changed it: it is taken as a new count. */
      stockQty?: number;
    };

/**
 * A retry reuses its clientId, so the server ignores it if an unanswered try
 * counted. If the user changed the draft in between, an edit therefore follows.
 */
export const createMedicineSaver = (
  send: (clientId: string, draft: MedicineDraft) => Promise<void>,
  savedMedicine: (medicineId: string) => Medicine | undefined,
  firstClientId = nanoid(),
): ((draft: MedicineDraft) => Promise<string>) => {
  let clientId = firstClientId;
  let unanswered: MedicineDraft[] = [];

  const save = async (draft: MedicineDraft): Promise<string> => {
    const medicineId = draft.opened?.id ?? clientId;
    await send(clientId, draft);

    const differsIn = (part: 'details' | 'stockQty'): boolean =>
      unanswered.some(
        other => JSON.stringify(other[part]) !== JSON.stringify(draft[part]),
      );
    const opened = savedMedicine(medicineId);
    if (opened && (differsIn('details') || differsIn('stockQty'))) {
      const stockQty = differsIn('stockQty') ? draft.stockQty : undefined;
      await send(nanoid(), {opened, details: draft.details, stockQty});
    }
    return medicineId;
  };

  return async draft => {
    try {
      const medicineId = await save(draft);
      clientId = nanoid();
      unanswered = [];
      return medicineId;
    } catch (error) {
      if (!isRefusal(error)) {
        unanswered.push(draft);
      }
      throw error;
    }
  };
};
