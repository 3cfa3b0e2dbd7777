import {Logger, run, type Runner} from 'graphile-worker';
import type {Dependencies} from '../dependencies';
import {runJobs} from './runJobs';

/** Each minute, one of the running copies of the server runs the jobs. */
export const scheduleJobs = (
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
    logger: new Logger(() => (level: string, message) => {
      logger[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
    }),
  });
};
