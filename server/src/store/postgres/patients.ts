import {sql} from 'drizzle-orm';
import type {PatientStore} from '../patientStore';
import type {Database} from './connection';
import {patients} from './schema/patients';
import {fieldsOf, orReplace, param, prepare, prepareInsert} from './statements';

type Row = typeof patients.$inferSelect;

const find = prepare<Row>(
  'find_patient',
  sql`select ${fieldsOf(patients)} from patients where id = ${param('id')}`,
);

const findAll = prepare<Row>(
  'find_patients',
  sql`select ${fieldsOf(patients)} from patients where id = any(${param('ids')})`,
);

// "No key" lets other transactions go on adding rows that refer to the patient.
const lock = prepare<Row>(
  'lock_patients',
  sql`select ${fieldsOf(patients)} from patients where id = any(${param('ids')})
      order by id for no key update`,
);

const listDueForGeneration = prepare<{id: string}>(
  'list_patients_due_for_generation',
  sql`select id from patients where generate_at <= ${param('now')}
        and id <> all(${param('excludedIds')})
      order by generate_at limit ${param('limit')}`,
);

const listDueForNotices = prepare<{id: string}>(
  'list_patients_due_for_notices',
  sql`select id from patients where notice_at <= ${param('now')}
        and id <> all(${param('excludedIds')})
      order by notice_at limit ${param('limit')}`,
);

const save = prepareInsert(
  'save',
  patients,
  orReplace(patients, [patients.id]),
);

const raiseRevisions = prepare(
  'raise_revisions',
  sql`update patients set revision = revision + 1
      where id = any(${param('ids')})`,
);

const noteSynced = prepare(
  'note_synced',
  sql`update patients set synced_at = ${param('at')},
        synced_revision = greatest(synced_revision, ${param('revision')})
      where id = ${param('id')}`,
);

export const createPatientStore = (db: Database): PatientStore => ({
  find: async id => (await find(db, {id}))[0],
  findAll: async ids => (ids.length > 0 ? findAll(db, {ids}) : []),
  lock: ids => lock(db, {ids}),
  listDueForGeneration: async (now, limit, excludedIds) =>
    (await listDueForGeneration(db, {now, limit, excludedIds})).map(
      ({id}) => id,
    ),
  listDueForNotices: async (now, limit, excludedIds) =>
    (await listDueForNotices(db, {now, limit, excludedIds})).map(({id}) => id),
  addNew: async patient => {
    await db.insert(patients).values(patient).onConflictDoNothing();
  },
  save: saved => save(db, saved),
  raiseRevisions: async ids => {
    await raiseRevisions(db, {ids});
  },
  noteSynced: async (id, revision, at) => {
    await noteSynced(db, {id, revision, at});
  },
});
