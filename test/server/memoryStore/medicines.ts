import type {MedicineStore} from '../../../server/src/store/medicineStore';
import type {StockChangeStore} from '../../../server/src/store/stockChangeStore';
import type {Rows} from './rows';

export const createMedicineStore = (rows: Rows): MedicineStore => {
  const byBadge = (patientId: string) =>
    Array.from(rows.of(patientId).medicines.values()).sort(
      (a, b) => a.badge - b.badge,
    );

  return {
    find: async (patientId, id) => rows.of(patientId).medicines.get(id),
    listKept: async patientId =>
      byBadge(patientId).filter(({status}) => status !== 'deleted'),
    listActive: async patientIds =>
      patientIds.flatMap(patientId =>
        byBadge(patientId)
          .filter(({status}) => status === 'active')
          .map(medicine => ({...medicine, patientId})),
      ),
    listAll: async patientId => byBadge(patientId),
    listLabels: async patientId =>
      byBadge(patientId).map(({id, name, strength, status, badge}) => ({
        id,
        name,
        strength,
        status,
        badge,
      })),
    save: async (patientId, medicines) =>
      medicines.forEach(medicine =>
        rows.of(patientId).medicines.set(medicine.id, medicine),
      ),
  };
};

export const createStockChangeStore = (rows: Rows): StockChangeStore => ({
  add: async (patientId, changes) => {
    rows.of(patientId).stockChanges.push(...changes);
  },
  list: async (patientId, medicineId) =>
    rows
      .of(patientId)
      .stockChanges.filter(change => change.medicineId === medicineId),
});
