import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {Client} from 'pg';
import {
  ALERTS_PER_BATCH,
  LEASE_DURATION,
} from '../../server/src/jobs/deliverAlerts';
import {createPushSenderMock, registerPush} from './care';
import {signUp} from './client';
import {withPostgres} from './eachStore';
import {createTestPatient, setLink} from './patient';

// More than the batch size of any job.
const PATIENT_COUNT = 1_101;

let killWorker;
// Registered before the database hooks, so it runs before the tables are emptied.
afterEach(() => killWorker?.());

const postgres = withPostgres();
let server, otherServer, pushSender, ann, ben;

/** Copies Ann with her medicine, her doses and her link to Ben. */
const clonePatients = async () => {
  const uniqueColumns = {
    accounts: ['id', 'email'],
    patients: ['id'],
    medicines: ['patient_id'],
    doses: ['patient_id'],
    care_links: ['patient_id', 'id'],
  };
  for (const [table, columns] of Object.entries(uniqueColumns)) {
    const overrides = columns.map(column => `'${column}', n`).join();
    await postgres.query(
      `insert into ${table}
       select copy.* from ${table} original, generate_series(2, $2::int) n,
         jsonb_populate_record(original, jsonb_build_object(${overrides})) copy
       where original.${columns[0]} = $1`,
      [ann.id, PATIENT_COUNT],
    );
  }
};

const startHangingWorker = () => {
  const script = require.resolve('./hangingWorker');
  const worker = spawn(
    process.execPath,
    ['--import=tsx', script, postgres.url(), String(server.clock.now())],
    {stdio: ['ignore', 'pipe', 'inherit']},
  );
  const exit = once(worker, 'exit');
  killWorker = () => {
    worker.kill('SIGKILL');
    return exit;
  };
  return worker;
};

const expectOneAlertPerPatient = async () => {
  const stored = await postgres.query('select id, person_id from alerts');
  expect(stored).toHaveLength(PATIENT_COUNT);
  expect(new Set(stored.map(row => row.person_id)).size).toBe(PATIENT_COUNT);
  expect(
    pushSender
      .listMessages(ben)
      .map(({alertId}) => alertId)
      .sort(),
  ).toEqual(stored.map(({id}) => id).sort());
};

beforeEach(async () => {
  pushSender = createPushSenderMock();
  server = postgres.start({pushSender});
  otherServer = postgres.start({pushSender, clock: server.clock});
  ann = await createTestPatient(server);
  await ann.add();
  ben = await signUp(server, 'Ben');
  await registerPush(ben);
  await setLink(server, ann, ben, 'read');
});

describe('two workers', () => {
  const runBothWorkers = time =>
    Promise.all([ann.waitUntil(time), otherServer.runJobs()]);

  test("mark and generate each patient's doses once", async () => {
    await clonePatients();
    const {revision} = await ann.home();
    await runBothWorkers('2027-01-05 00:00');
    expect(
      await postgres.query(
        'select state, count(*)::int from doses group by 1 order by 1',
      ),
    ).toEqual([
      {state: 'missed', count: PATIENT_COUNT * 2},
      {state: 'pending', count: PATIENT_COUNT * 16},
    ]);
    expect(
      await postgres.query(
        'select distinct revision from patients where id <> $1',
        [ben.id],
      ),
    ).toEqual([{revision: revision + 2}]);
  });

  test('store and send each missed-dose alert once', async () => {
    await clonePatients();
    await runBothWorkers('09:00');
    await expectOneAlertPerPatient();
  });

  test('store each refill notice once', async () => {
    await ann.edit({stockQty: 4});
    await ann.take('08:00');
    await clonePatients();
    await runBothWorkers('09:00');
    expect(
      await postgres.query(`
        select count(*)::int as total, count(distinct (recipient_id, person_id))::int as pairs
        from alerts`),
    ).toEqual([{total: PATIENT_COUNT * 2, pairs: PATIENT_COUNT * 2}]);
  });
});

describe('no alert is lost or duplicated when a worker is killed', () => {
  beforeEach(async () => {
    await clonePatients();
    server.clock.moveTo(ann.time('09:00'));
  });

  test('between marking a batch of doses and storing its alerts', async () => {
    const blocker = new Client(postgres.url());
    await blocker.connect();
    await blocker.query('begin; lock table alerts in share mode');
    startHangingWorker();
    await postgres.waitForBlockedConnections(1);
    const survivingRun = server.runJobs();
    await postgres.waitForBlockedConnections(2);

    await killWorker();
    await blocker.end();
    await survivingRun;
    await expectOneAlertPerPatient();
  });

  test('while it sends a claimed batch', async () => {
    await once(startHangingWorker().stdout, 'data');
    await server.runJobs();
    expect(pushSender.send).toHaveBeenCalledTimes(
      PATIENT_COUNT - ALERTS_PER_BATCH,
    );

    await killWorker();
    server.clock.advance(LEASE_DURATION);
    await server.runJobs();
    await expectOneAlertPerPatient();
  });
});
