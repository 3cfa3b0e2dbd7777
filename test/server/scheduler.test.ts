import {EventEmitter, once} from 'node:events';
import {scheduleJobs} from '../../server/src/jobs/scheduleJobs';
import {createLogger} from '../../server/src/logger';
import {withPostgres} from './eachStore';
import {createMemoryServer} from './memoryServer';

const postgres = withPostgres();

test('the scheduler goes on after losing the database in the middle of a run', async () => {
  const events = new EventEmitter();
  const logger = createLogger('debug', {
    write: line =>
      events.emit(/looking for jobs|scheduler failed/.exec(line)?.[0]),
  });
  const {dependencies, store} = createMemoryServer({logger});
  const limitConnections = limit =>
    postgres.query(
      `alter database ${new URL(postgres.url()).pathname.slice(1)} connection limit ${limit}`,
    );
  // What the cron does each minute.
  const tick = () =>
    postgres.query(`select graphile_worker.add_job('run_jobs')`);
  const sweep = jest
    .spyOn(store.sessions, 'removeExpired')
    .mockImplementationOnce(() =>
      limitConnections(0).then(postgres.dropConnections),
    )
    .mockImplementation(async () => events.emit('swept'));

  const stopping = new AbortController();
  events
    .on('looking for jobs', tick)
    .on('scheduler failed', () => limitConnections(-1));
  const scheduled = scheduleJobs(dependencies, postgres.url(), stopping.signal);
  await once(events, 'swept');
  stopping.abort();
  await scheduled;

  expect(sweep).toHaveBeenNthCalledWith(2, dependencies.clock.now());
  expect(
    await postgres.query(
      'select identifier from graphile_worker._private_known_crontabs',
    ),
  ).toEqual([{identifier: 'run_jobs'}]);
});
