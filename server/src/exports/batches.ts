import {
  limits,
  type AlertVersion,
  type Period,
  type StockChange,
} from '@dosewren/domain';
import {authorise} from '../services/access';
import type {CallerContext} from '../services/context';
import type {StoredAlert} from '../store/alertStore';
import {runQueryTask} from './taskQueue';

export const BATCH_ROW_COUNT = 500;

type DoseBatch = Period & {rowCount: number};

/**
 * Repeats the access check after each query. Otherwise a slow download would
 * outlive a revoked link, and a deleted account would end as a short but
 * well-formed file.
 */
const readBatch = <Row>(
  {store, caller: {accountId}}: CallerContext,
  patientId: string,
  readRows: () => Promise<Row[]>,
): Promise<Row[]> =>
  runQueryTask(async () => {
    const rows = await readRows();
    const patient = (await store.patients.find(patientId)) ?? null;
    const link =
      accountId === patientId
        ? undefined
        : await store.careLinks.findActive(patientId, accountId);
    const canRecord = link?.canRecord ?? null;
    authorise({accountId, patient, canRecord}, patientId, 'read');
    return rows;
  });

/** Splits `period` into ranges of whole days with about `BATCH_ROW_COUNT` doses. */
export const planDoseBatches = async (
  {store, now}: CallerContext,
  patientId: string,
  period: Period,
): Promise<Period[]> => {
  const {medicineId} = period;
  const counts = await runQueryTask(() =>
    store.exports.countDosesByDate(patientId, period, now),
  );
  const batches: DoseBatch[] = [];
  for (const {localDate, doseCount} of counts) {
    const batch = batches.at(-1);
    if (batch && (batch.to === localDate || batch.rowCount < BATCH_ROW_COUNT)) {
      batch.to = localDate;
      batch.rowCount += doseCount;
    } else {
      batches.push({
        from: localDate,
        to: localDate,
        medicineId,
        rowCount: doseCount,
      });
    }
  }
  return batches;
};

/** Each batch is its own query, so no connection is held between batches. */
export async function* readDoseBatches<Row>(
  context: CallerContext,
  patientId: string,
  batches: readonly Period[],
  listRows: (batch: Period) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (const batch of batches) {
    yield await readBatch(context, patientId, () => listRows(batch));
  }
}

export async function* readStockChangeBatches(
  context: CallerContext,
  patientId: string,
  medicineIds: readonly string[],
): AsyncGenerator<StockChange[]> {
  const readAfter = (medicineId: string, afterId: number) =>
    readBatch(context, patientId, () =>
      context.store.exports.listStockChanges(
        patientId,
        medicineId,
        afterId,
        BATCH_ROW_COUNT,
      ),
    );

  for (const medicineId of medicineIds) {
    let cursor: number | undefined = 0;
    while (cursor !== undefined) {
      const rows = await readAfter(medicineId, cursor);
      yield rows.map(({delta, reason, at}) => ({
        medicineId,
        delta,
        reason,
        at,
      }));
      cursor = rows[BATCH_ROW_COUNT - 1]?.id;
    }
  }
}

export async function* readAlertBatches(
  context: CallerContext,
  recipientId: string,
): AsyncGenerator<StoredAlert[]> {
  const readAfter = (version: AlertVersion | null) =>
    readBatch(context, recipientId, () =>
      context.store.alerts.list(recipientId, version, limits.alertsPerPage),
    );

  let cursor: AlertVersion | null = null;
  do {
    const alerts: StoredAlert[] = await readAfter(cursor);
    yield alerts;
    cursor = alerts[limits.alertsPerPage - 1] ?? null;
  } while (cursor);
}
