import {
  alertsWhenMissed,
  recentActivity,
  stateAt,
  type Dose,
} from '@dosewren/domain';
import type {DoseStore} from '../../../server/src/store/doseStore';
import type {ReceiptStore} from '../../../server/src/store/receiptStore';
import {where, type Rows} from './rows';

const lastTakenOfEach = (doses: Map<string, Dose>) => {
  const last = new Map<string, Dose>();
  doses.forEach(dose => {
    if ((dose.takenAt ?? -1) > (last.get(dose.medicineId)?.takenAt ?? -1)) {
      last.set(dose.medicineId, dose);
    }
  });
  return Array.from(last.values());
};

export const createDoseStore = (rows: Rows): DoseStore => {
  const overdue = (patientId: string, now: number) =>
    where(rows.of(patientId).doses, dose => stateAt(dose, now) !== dose.state);
  const save = (patientId: string, doses: Dose[]) =>
    doses.forEach(dose => rows.of(patientId).doses.set(dose.id, dose));

  return {
    find: async (patientId, id) => rows.of(patientId).doses.get(id),
    findAll: async (patientId, ids) =>
      ids.flatMap(id => rows.of(patientId).doses.get(id) ?? []),
    list: async (patientId, {from, to, medicineId}) =>
      where(
        rows.of(patientId).doses,
        dose =>
          dose.localDate >= from &&
          dose.localDate <= to &&
          dose.medicineId === (medicineId ?? dose.medicineId),
      ).sort((a, b) => a.scheduledAt - b.scheduledAt || (a.id < b.id ? -1 : 1)),
    listCurrent: async (patientId, from) => {
      const {doses, medicines} = rows.of(patientId);
      return Array.from(
        new Set([
          ...where(doses, ({localDate}) => localDate >= from),
          ...recentActivity(Array.from(doses.values())),
          ...lastTakenOfEach(doses).filter(
            ({medicineId}) => medicines.get(medicineId)?.status !== 'deleted',
          ),
        ]),
      );
    },
    listSummaries: async days =>
      days.flatMap(({patientId, localDate}) =>
        where(
          rows.of(patientId).doses,
          dose => dose.localDate === localDate,
        ).map(dose => ({...dose, patientId})),
      ),
    addNew: async added =>
      added.forEach(({patientId, ...dose}) =>
        save(patientId, [rows.of(patientId).doses.get(dose.id) ?? dose]),
      ),
    save: async (patientId, doses) => save(patientId, doses),
    remove: async (patientId, ids) =>
      ids.forEach(id => rows.of(patientId).doses.delete(id)),
    listOverduePatients: async (now, limit, excludedIds) =>
      Array.from(rows.patients.keys())
        .filter(id => !excludedIds.includes(id) && overdue(id, now).length > 0)
        .slice(0, limit),
    markMissed: async (patientIds, now) =>
      patientIds.flatMap(patientId =>
        overdue(patientId, now).map(dose => {
          const isNewlyAlerted = alertsWhenMissed(dose);
          const alerted = dose.alerted || isNewlyAlerted;
          save(patientId, [{...dose, state: 'missed', alerted}]);
          return {...dose, patientId, isNewlyAlerted};
        }),
      ),
  };
};

export const createReceiptStore = (rows: Rows): ReceiptStore => ({
  has: async (patientId, clientId) => rows.of(patientId).receipts.has(clientId),
  add: async receipt => {
    rows.of(receipt.patientId).receipts.set(receipt.clientId, receipt);
  },
  listDosesActedOn: async caretakerId =>
    Array.from(rows.owned, ([patientId, {receipts}]) => {
      const sent = where(
        receipts,
        receipt => receipt.caretakerId === caretakerId,
      );
      return {
        patientId,
        doseIds: [...new Set(sent.flatMap(({doseId}) => doseId ?? []))],
      };
    }).filter(({doseIds}) => doseIds.length > 0),
});
