import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {Logger, run, type Runner} from 'graphile-worker';
import type {Dependencies} from '../dependencies';
import {deliverAlerts} from './deliverAlerts';
import {runJobs} from './runJobs';

const RESTART_DELAY = 2_000;
const DELIVERY_POLL_INTERVAL = 2_000;

const startWorker = (
  dependencies: Dependencies,
  databaseUrl: string,
): Promise<Runner> => {
  const {clock, logger} = dependencies;
  return run({
    connectionString: databaseUrl,
    // A slow run does not hold up the next minute's.
    concurrency: 3,
    maxPoolSize: 4,
    noHandleSignals: true,
    crontab: '* * * * * run_jobs ?max=1&jobKey=run_jobs',
    taskList: {
      // A failure has been logged, and the next minute's run is its retry.
      run_jobs: () => runJobs(dependencies, clock.now()).catch(() => {}),
    },
    // Unbatched, failing to mark a run as complete is an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    logger: new Logger(() => (level: string, message) => {
      logger[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
    }),
  });
};

/**
 * Each minute, one of the running copies of the server runs the jobs. This
 * copy takes part until `signal` aborts. graphile-worker stops for good when it
 * loses the database during a run, so it is then started again.
 */
const runCronWorker = async (
  dependencies: Dependencies,
  databaseUrl: string,
  signal: AbortSignal,
): Promise<void> => {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const worker = await startWorker(dependencies, databaseUrl);
      await Promise.race([aborted, worker.promise]);
      if (signal.aborted) {
        return await worker.stop();
      }
    } catch (err) {
      dependencies.logger.error({err}, 'The job scheduler failed');
    }
    await sleep(RESTART_DELAY);
  }
};

const pollAlertQueue = async (
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> => {
  while (!signal.aborted) {
    try {
      await deliverAlerts(dependencies, signal);
    } catch (err) {
      dependencies.logger.error({err, job: 'deliverAlerts'}, 'A job failed');
    }
    await sleep(DELIVERY_POLL_INTERVAL);
  }
};

/**
 * Runs the jobs and sends alerts until `signal` aborts. Sending has its own
 * loop, so a slow push or mail server cannot delay marking doses as missed.
 */
export const scheduleJobs = async (
  dependencies: Dependencies,
  databaseUrl: string,
  signal: AbortSignal,
): Promise<void> => {
  await Promise.all([
    runCronWorker(dependencies, databaseUrl, signal),
    pollAlertQueue(dependencies, signal),
  ]);
};
