import {DAY, DAYS_AHEAD, type Instant} from '@dosewren/domain';
import type {Context} from '../services/context';
import {generateDoses} from '../services/generation';
import {processPatients} from './processPatients';

const PATIENTS_PER_BATCH = 250;
const FAR_BEHIND_PER_BATCH = 25;

const generateDueDoses = (
  context: Context,
  dueBy: Instant,
  batchSize: number,
): Promise<void> =>
  processPatients(
    context,
    excludedIds =>
      context.store.patients.listDueForGeneration(
        dueBy,
        batchSize,
        excludedIds,
      ),
    (tx, patients) => generateDoses(tx, patients, context.now),
  );

/** After downtime of about a week, doses that are already past are lacking. */
export const catchUpAfterDowntime = (context: Context): Promise<void> =>
  generateDueDoses(
    context,
    context.now - (DAYS_AHEAD - 1) * DAY,
    FAR_BEHIND_PER_BATCH,
  );

/** Adds a day for each patient whose local midnight has passed. */
export const keepDosesGenerated = (context: Context): Promise<void> =>
  generateDueDoses(context, context.now, PATIENTS_PER_BATCH);
