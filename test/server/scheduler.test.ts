import {EventEmitter, once} from 'node:events';
import {HOUR} from '@dosewren/domain';
import {runMigrations} from 'graphile-worker';
import {SEND_TIMEOUTS} from '../../server/src/alerts/channels';
import {jobs} from '../../server/src/jobs/runJobs';
import {
  CRON_CONCURRENCY,
  POLL_INTERVALS,
  scheduleJobs,
} from '../../server/src/jobs/scheduleJobs';
import {createLogger} from '../../server/src/logger';
import {
  addCaretaker,
  createPushSenderMock,
  listAlertMails,
  registerPush,
} from './care';
import {withPostgres} from './eachStore';
import {createMemoryServer} from './memoryServer';
import {createTestPatient} from './patient';
import {waitForCondition} from './waitForCondition';

const postgres = withPostgres();

/** What the cron does each minute. */
const enqueueRun = () =>
  postgres.query(`select graphile_worker.add_job('run_jobs')`);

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
  const sweep = jest
    .spyOn(store.sessions, 'removeExpired')
    .mockImplementationOnce(() =>
      limitConnections(0).then(postgres.dropConnections),
    )
    .mockImplementation(async () => events.emit('swept'));

  const stopping = new AbortController();
  events
    .on('looking for jobs', enqueueRun)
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

test('doses are marked as missed while every push send hangs', async () => {
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');
  const pushSender = createPushSenderMock();
  pushSender.send.mockReturnValue(stopped);
  const server = createMemoryServer({
    pushSender,
    logger: createLogger('silent'),
  });
  const ann = await createTestPatient(server);
  await ann.add();
  await registerPush(ann);
  await registerPush(await addCaretaker(server, ann));
  await runMigrations({connectionString: postgres.url()});
  // A timeout would end the hanging sends, and hide a job that waits for them.
  const timeout = jest.replaceProperty(SEND_TIMEOUTS, 'push', HOUR);

  const scheduled = scheduleJobs(
    server.dependencies,
    postgres.url(),
    stopping.signal,
  );
  await waitForCondition(() => pushSender.send.mock.calls.length > 0);
  // More runs than the scheduler can execute concurrently.
  for (const {id, missedAt} of await ann.doses('2027-01-04', '2027-01-06')) {
    server.clock.moveTo(missedAt);
    await enqueueRun();
    await waitForCondition(
      async () => (await server.store.doses.find(ann.id, id)).alerted,
    );
  }
  const doses = await ann.doses('2027-01-04', '2027-01-06');
  stopping.abort();
  await scheduled;
  timeout.restore();

  expect(doses).toMatchObject(Array(6).fill({state: 'missed'}));
});

test('a caretaker is alerted while dose generation blocks every cron worker', async () => {
  const server = createMemoryServer();
  const ann = await createTestPatient(server);
  await ann.add();
  const ben = await addCaretaker(server, ann);
  const stopping = new AbortController();
  const generation = jest
    .spyOn(jobs, 'keepDosesGenerated')
    .mockReturnValue(once(stopping.signal, 'abort'));
  jest.replaceProperty(POLL_INTERVALS, 'missedDoses', 50);
  await runMigrations({connectionString: postgres.url()});
  await Promise.all(Array.from({length: CRON_CONCURRENCY}, enqueueRun));

  const scheduled = scheduleJobs(
    server.dependencies,
    postgres.url(),
    stopping.signal,
  );
  await waitForCondition(
    () => generation.mock.calls.length === CRON_CONCURRENCY,
  );
  server.clock.moveTo(ann.time('09:00'));
  const mail = await waitForCondition(() => listAlertMails(server, ben)[0]);
  stopping.abort();
  await scheduled;
  jest.restoreAllMocks();

  expect(mail.subject).toBe('Ann missed a dose');
});
