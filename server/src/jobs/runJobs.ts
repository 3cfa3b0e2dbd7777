import type {Instant} from '@dosewren/domain';
import type {Dependencies} from '../dependencies';
import {catchUpAfterDowntime, keepDosesGenerated} from './keepDosesGenerated';
import {markMissedDoses} from './markMissedDoses';
import {storeDailyNotices} from './storeDailyNotices';
import {sweepExpired} from './sweepExpired';

export const missedDoseJobs = {catchUpAfterDowntime, markMissedDoses};

/** They run in this order, so that no other job delays a missed dose. */
export const jobs = {
  ...missedDoseJobs,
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
  selectedJobs: Partial<typeof jobs> = jobs,
): Promise<void> => {
  const failures: unknown[] = [];
  for (const [job, runJob] of Object.entries(selectedJobs)) {
    try {
      await runJob({...dependencies, now});
    } catch (err) {
      dependencies.logger.error({err, job}, 'A job failed');
      failures.push(err);
    }
  }
  if (failures.length > 0) {
    throw failures[0];
  }
};
