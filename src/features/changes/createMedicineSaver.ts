import type {Medicine, MedicineDetails} from '@dosewren/domain';
import {nanoid} from 'nanoid';
import {isRefusal} from '../api/appError';

export type MedicineDraft =
  | {opened?: undefined; details: MedicineDetails; stockQty: number}
  | {
      /** The medicine as the editor opened it, for detecting edit conflicts. */
      opened: Pick<Medicine, 'id' | 'updatedAt'>;
      details: MedicineDetails;
      /** Set only if the user changed it, because it records a new stock count. */
      stockQty?: number;
    };

/**
 * A retry reuses its `clientId`, so the server ignores it if it already applied an
 * unacknowledged attempt. If the draft changed between attempts, an edit follows.
 */
export const createMedicineSaver = (
  sendDraft: (clientId: string, draft: MedicineDraft) => Promise<void>,
  getSavedMedicine: (medicineId: string) => Medicine | undefined,
  firstClientId = nanoid(),
): ((draft: MedicineDraft) => Promise<string>) => {
  let clientId = firstClientId;
  let unacknowledgedDrafts: MedicineDraft[] = [];

  const saveDraft = async (draft: MedicineDraft): Promise<string> => {
    const medicineId = draft.opened?.id ?? clientId;
    await sendDraft(clientId, draft);

    const hasFieldChanged = (field: 'details' | 'stockQty'): boolean =>
      unacknowledgedDrafts.some(
        previousDraft =>
          JSON.stringify(previousDraft[field]) !== JSON.stringify(draft[field]),
      );
    const opened = getSavedMedicine(medicineId);
    if (opened && (hasFieldChanged('details') || hasFieldChanged('stockQty'))) {
      const stockQty = hasFieldChanged('stockQty') ? draft.stockQty : undefined;
      await sendDraft(nanoid(), {opened, details: draft.details, stockQty});
    }
    return medicineId;
  };

  return async draft => {
    try {
      const medicineId = await saveDraft(draft);
      clientId = nanoid();
      unacknowledgedDrafts = [];
      return medicineId;
    } catch (error) {
      if (!isRefusal(error)) {
        unacknowledgedDrafts.push(draft);
      }
      throw error;
    }
  };
};
