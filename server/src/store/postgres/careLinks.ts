import {and, eq, or, sql} from 'drizzle-orm';
import type {CareLinkStore, StoredCareLink} from '../careLinkStore';
import type {Database} from './connection';
import {careLinks} from './schema/care';
import {fieldsOf, param, prepare} from './statements';

const findActive = prepare<StoredCareLink>(
  'find_care_link',
  sql`select ${fieldsOf(careLinks)} from care_links
      where patient_id = ${param('patientId')}
        and caretaker_id = ${param('caretakerId')} and status = 'active'`,
);

export const careLinksIn = (db: Database): CareLinkStore => ({
  findActive: async (patientId, caretakerId) =>
    (await findActive(db, {patientId, caretakerId}))[0],
  listActive: async personId =>
    db
      .select()
      .from(careLinks)
      .where(
        and(
          eq(careLinks.status, 'active'),
          or(
            eq(careLinks.patientId, personId),
            eq(careLinks.caretakerId, personId),
          ),
        ),
      ),
  save: async link => {
    await db
      .insert(careLinks)
      .values(link)
      .onConflictDoUpdate({target: careLinks.id, set: link});
  },
});
