import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {Logger, run, type Runner} from 'graphile-worker';
import type {Dependencies} from '../dependencies';
import {deliverAlerts} from './deliverAlerts';
import {missedDoseJobs, runJobs} from './runJobs';

/** Above 1, so that a slow run does not delay the next minute's. */
export const CRON_CONCURRENCY = 3;
const RESTART_DELAY = 2_000;
export const POLL_INTERVALS = {missedDoses: 15_000, alerts: 2_000};

const startWorker = (
  dependencies: Dependencies,
  databaseUrl: string,
): Promise<Runner> => {
  const {clock, logger} = dependencies;
  return run({
    connectionString: databaseUrl,
    concurrency: CRON_CONCURRENCY,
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

const repeatUntilAborted = async (
  task: () => Promise<void>,
  intervalMs: number,
  signal: AbortSignal,
): Promise<void> => {
  while (!signal.aborted) {
    await task();
    // Rejects only when `signal` aborts.
    await sleep(intervalMs, undefined, {signal}).catch(() => {});
  }
};

/**
 * Runs the jobs and sends alerts until `signal` aborts. Sending has its own
 * loop, so a slow push or mail server cannot delay marking doses as missed.
 * Missed doses are polled too, for those that the cron would mark late: a grace
 * period can end between two runs, and a run can be blocked or killed.
 */
export const scheduleJobs = async (
  dependencies: Dependencies,
  databaseUrl: string,
  signal: AbortSignal,
): Promise<void> => {
  const {clock, logger} = dependencies;
  // `runJobs` logs its own failures.
  const pollMissedDoses = (): Promise<void> =>
    runJobs(dependencies, clock.now(), missedDoseJobs).catch(() => {});
  const pollAlerts = (): Promise<void> =>
    deliverAlerts(dependencies, signal).catch(err =>
      logger.error({err, job: 'deliverAlerts'}, 'A job failed'),
    );

  await Promise.all([
    runCronWorker(dependencies, databaseUrl, signal),
    repeatUntilAborted(pollMissedDoses, POLL_INTERVALS.missedDoses, signal),
    repeatUntilAborted(pollAlerts, POLL_INTERVALS.alerts, signal),
  ]);
};
