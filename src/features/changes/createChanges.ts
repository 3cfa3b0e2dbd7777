import type {Medicine, RouteInput, Settings, Snapshot} from '@dosewren/domain';
import {isRefusal} from '../api/appError';
import type {Api} from '../api/createApi';
import type {Accounts} from '../runtime/createAccounts';
import {createMedicineSaver, type MedicineDraft} from './createMedicineSaver';

export type StatusChange = {
  medicineId: string;
} & RouteInput<'setMedicineStatus'>['body'];
export type PauseChange = RouteInput<'pauseMedicines'>['body'];

/** Changes to one's own medicines and settings. They need a connection. */
export type Changes = {
  /**
   * Makes the save of one editor, which adds or edits and resolves to the
   * medicine's id. However often it is tried after a failure, it counts once.
   * `firstClientId` becomes the id of the first medicine that it adds.
   */
  medicineSaver(
    firstClientId?: string,
  ): (draft: MedicineDraft) => Promise<string>;
  setMedicineStatus(change: StatusChange): Promise<void>;
  deleteMedicine(medicineId: string): Promise<void>;
  pauseMedicines(change: PauseChange): Promise<void>;
  updateSettings(settings: Partial<Settings>): Promise<void>;
};

export const createChanges = (api: Api, accounts: Accounts): Changes => {
  /** Drains the outbox first, so the server applies the change after every recorded dose. */
  const sendChange = async (
    send: (patientId: string) => Promise<Snapshot>,
  ): Promise<void> => {
    const {id, sync, cache} = accounts.require();
    await sync.drain();
    try {
      cache.putSnapshot(await send(id));
    } catch (error) {
      // A rejection means that the cached snapshot is stale, so refetch it.
      if (isRefusal(error)) {
        await sync.readHome(id);
      }
      throw error;
    }
  };

  const saveDraft = (clientId: string, draft: MedicineDraft): Promise<void> =>
    sendChange(patientId => {
      const {opened, details, stockQty} = draft;
      return opened
        ? api.call('editMedicine', {
            params: {patientId, medicineId: opened.id},
            body: {clientId, basedOn: opened.updatedAt, details, stockQty},
          })
        : api.call('addMedicine', {
            params: {patientId},
            body: {clientId, details, stockQty},
          });
    });

  const savedMedicine = (medicineId: string): Medicine | undefined => {
    const {id, cache} = accounts.require();
    return cache
      .home(id)
      ?.snapshot.medicines.find(each => each.id === medicineId);
  };

  return {
    medicineSaver: firstClientId =>
      createMedicineSaver(saveDraft, savedMedicine, firstClientId),
    setMedicineStatus: ({medicineId, status}) =>
      sendChange(patientId =>
        api.call('setMedicineStatus', {
          params: {patientId, medicineId},
          body: {status},
        }),
      ),
    deleteMedicine: medicineId =>
      sendChange(patientId =>
        api.call('deleteMedicine', {params: {patientId, medicineId}}),
      ),
    pauseMedicines: body =>
      sendChange(patientId =>
        api.call('pauseMedicines', {params: {patientId}, body}),
      ),
    updateSettings: body =>
      sendChange(() => api.call('updateSettings', {body})),
  };
};
