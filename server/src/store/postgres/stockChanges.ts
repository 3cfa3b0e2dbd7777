import {and, eq} from 'drizzle-orm';
import type {StockChangeStore} from '../stockChangeStore';
import type {Database} from './connection';
import {stockChanges} from './schema/medicines';
import {prepareInsert} from './statements';

const add = prepareInsert('add', stockChanges);

export const createStockChangeStore = (db: Database): StockChangeStore => ({
  add: (patientId, changes) =>
    add(
      db,
      changes.map(change => ({...change, patientId})),
    ),
  list: async (patientId, medicineId) =>
    db
      .select({
        medicineId: stockChanges.medicineId,
        delta: stockChanges.delta,
        reason: stockChanges.reason,
        at: stockChanges.at,
      })
      .from(stockChanges)
      .where(
        and(
          eq(stockChanges.patientId, patientId),
          eq(stockChanges.medicineId, medicineId),
        ),
      )
      .orderBy(stockChanges.id),
});
