import type {Medicine, MedicineLabel} from '@dosewren/domain';
import {sql} from 'drizzle-orm';
import type {MedicineStore} from '../medicineStore';
import type {Database} from './connection';
import {medicines} from './schema/medicines';
import {fieldsOf, orReplace, param, prepare, prepareInsert} from './statements';

const patientsMedicines = sql`
  select ${fieldsOf(medicines, medicines.patientId)} from medicines
  where patient_id = ${param('patientId')}`;

const find = prepare<Medicine>(
  'find_medicine',
  sql`${patientsMedicines} and id = ${param('id')}`,
);

const listKept = prepare<Medicine>(
  'list_kept_medicines',
  sql`${patientsMedicines} and status <> 'deleted' order by badge`,
);

const listAll = prepare<Medicine>(
  'list_all_medicines',
  sql`${patientsMedicines} order by badge`,
);

const listActive = prepare<typeof medicines.$inferSelect>(
  'list_active_medicines',
  sql`select ${fieldsOf(medicines)} from medicines
      where patient_id = any(${param('patientIds')}) and status = 'active'`,
);

const listLabels = prepare<MedicineLabel>(
  'list_medicine_labels',
  sql`select id, name, strength, status, badge from medicines
      where patient_id = ${param('patientId')} order by badge`,
);

const save = prepareInsert(
  'save',
  medicines,
  orReplace(medicines, [medicines.patientId, medicines.id]),
);

export const createMedicineStore = (db: Database): MedicineStore => ({
  find: async (patientId, id) => (await find(db, {patientId, id}))[0],
  listKept: patientId => listKept(db, {patientId}),
  listActive: patientIds => listActive(db, {patientIds}),
  listAll: patientId => listAll(db, {patientId}),
  listLabels: patientId => listLabels(db, {patientId}),
  save: (patientId, saved) =>
    save(
      db,
      saved.map(medicine => ({...medicine, patientId})),
    ),
});
