import {and, eq, max, sql} from 'drizzle-orm';
import type {CareLinkStore, StoredCareLink} from '../careLinkStore';
import type {Database} from './connection';
import {careLinks} from './schema/care';
import {fieldsOf, param, prepare} from './statements';

const activeLinks = sql`
  select ${fieldsOf(careLinks)} from care_links where status = 'active'`;

const findActive = prepare<StoredCareLink>(
  'find_care_link',
  sql`${activeLinks} and patient_id = ${param('patientId')}
        and caretaker_id = ${param('caretakerId')}`,
);

const listActive = prepare<StoredCareLink>(
  'list_care_links',
  sql`${activeLinks} and ${param('personId')} in (patient_id, caretaker_id)`,
);

const listByPatients = prepare<StoredCareLink>(
  'list_care_links_by_patients',
  sql`${activeLinks} and patient_id = any(${param('ids')})`,
);

const listByCaretakers = prepare<StoredCareLink>(
  'list_care_links_by_caretakers',
  sql`${activeLinks} and caretaker_id = any(${param('ids')})`,
);

export const createCareLinkStore = (db: Database): CareLinkStore => ({
  find: async id =>
    (await db.select().from(careLinks).where(eq(careLinks.id, id)))[0],
  findActive: async (patientId, caretakerId) =>
    (await findActive(db, {patientId, caretakerId}))[0],
  listActive: personId => listActive(db, {personId}),
  listByPatients: ids => listByPatients(db, {ids}),
  listByCaretakers: ids => listByCaretakers(db, {ids}),
  findRevokedAt: async (patientId, caretakerId) => {
    const [row] = await db
      .select({revokedAt: max(careLinks.revokedAt)})
      .from(careLinks)
      .where(
        and(
          eq(careLinks.patientId, patientId),
          eq(careLinks.caretakerId, caretakerId),
        ),
      );
    return row?.revokedAt ?? null;
  },
  save: async link => {
    await db
      .insert(careLinks)
      .values(link)
      .onConflictDoUpdate({target: careLinks.id, set: link});
  },
});
