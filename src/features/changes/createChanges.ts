import type {
  Medicine,
  MedicineDetails,
  RouteInput,
  Settings,
  Snapshot,
} from '@dosewren/domain';
import {nanoid} from 'nanoid';
import type {Api} from '../api/createApi';
import type {Accounts} from '../runtime/createAccounts';

export type MedicineDraft =
  | {opened?: undefined; details: MedicineDetails; stockQty: number}
  | {
      /** The medicine as the editor opened it, so no edit is overwritten unseen. */
      opened: Pick<Medicine, 'id' | 'updatedAt'>;
      details: MedicineDetails;
      /** Only if the user changed it: it is taken as a new count. */
      stockQty?: number;
    };

export type StatusChange = {
  medicineId: string;
} & RouteInput<'setMedicineStatus'>['body'];
export type PauseChange = RouteInput<'pauseMedicines'>['body'];

/** Changes to one's own medicines and settings. They need a connection. */
export type Changes = {
  /**
   * Makes the save of one editor, which adds or edits and resolves to the
   * medicine's id. However often it is tried after a failure, it counts once.
   */
  medicineSaver(): (draft: MedicineDraft) => Promise<string>;
  setMedicineStatus(change: StatusChange): Promise<void>;
  deleteMedicine(medicineId: string): Promise<void>;
  pauseMedicines(change: PauseChange): Promise<void>;
  updateSettings(settings: Partial<Settings>): Promise<void>;
};

export const createChanges = (api: Api, accounts: Accounts): Changes => {
  /** The outbox goes first, so the change sees every dose already recorded. */
  const change = async (
    send: (patientId: string) => Promise<Snapshot>,
  ): Promise<void> => {
    const {id, sync, cache} = accounts.require();
    await sync.drain();
    cache.putSnapshot(await send(id));
  };

  const saveDraft = (clientId: string, draft: MedicineDraft): Promise<void> =>
    change(patientId => {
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

  const medicineSaver: Changes['medicineSaver'] = () => {
    let clientId = nanoid();
    /** Each draft sent under this clientId. Any one of them may have counted. */
    let tried: MedicineDraft[] = [];
    /** Set while what counted may differ from the latest draft. */
    let toMend:
      {opened: Medicine; stocks: MedicineDraft['stockQty'][]} | undefined;

    const save = async (draft: MedicineDraft): Promise<string> => {
      const isCounted = toMend?.stocks.every(stock => stock === draft.stockQty);
      const sent: MedicineDraft = toMend
        ? {
            ...draft,
            opened: toMend.opened,
            stockQty: isCounted ? undefined : draft.stockQty,
          }
        : draft;
      const id = clientId;
      tried.push(draft);
      await saveDraft(id, sent);

      const medicineId = sent.opened?.id ?? id;
      const opened = savedMedicine(medicineId);
      const wasChanged = tried.some(
        other => JSON.stringify(other) !== JSON.stringify(draft),
      );
      toMend =
        opened && wasChanged
          ? {opened, stocks: tried.map(({stockQty}) => stockQty)}
          : undefined;
      clientId = nanoid();
      tried = [];
      return toMend ? save(draft) : medicineId;
    };
    return save;
  };

  return {
    medicineSaver,
    setMedicineStatus: ({medicineId, status}) =>
      change(patientId =>
        api.call('setMedicineStatus', {
          params: {patientId, medicineId},
          body: {status},
        }),
      ),
    deleteMedicine: medicineId =>
      change(patientId =>
        api.call('deleteMedicine', {params: {patientId, medicineId}}),
      ),
    pauseMedicines: body =>
      change(patientId =>
        api.call('pauseMedicines', {params: {patientId}, body}),
      ),
    updateSettings: body => change(() => api.call('updateSettings', {body})),
  };
};
