import type {Instant} from '@dosewren/domain';
import type {Dependencies} from '../dependencies';
import {catchUpAfterDowntime, keepDosesGenerated} from './keepDosesGenerated';
import {markMissedDoses} from './markMissedDoses';
import {storeDailyNotices} from './storeDailyNotices';
import {sweepExpired} from './sweepExpired';

/** In this order, so that next week's doses never hold up a missed one. */
export const jobs = {
  catchUpAfterDowntime,
  markMissedDoses,
  storeDailyNotices,
  keepDosesGenerated,
  sweepExpired,
};

/**
 * Does all that is due by `now`. It is safe to run twice, late, or on several
 * workers at once. If a job fails, the rest still run before it rejects.
 * It stores alerts but sends none: `deliverAlerts` does that.
 */
export const runJobs = async (
  dependencies: Dependencies,
  now: Instant,
): Promise<void> => {
  const failures: unknown[] = [];
  for (const [job, run] of Object.entries(jobs)) {
    try {
      await run({...dependencies, now});
    } catch (err) {
      dependencies.logger.error({err, job}, 'A job failed');
      failures.push(err);
    }
  }
  if (failures.length > 0) {
    throw failures[0];
  }
};
