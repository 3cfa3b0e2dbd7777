import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {serverPath} from '../../server/src/paths';
import {call} from './client';
import {createTestPatient, tapOn} from './patient';
import {withServerProcesses} from './serverProcess';

const PATIENT_COUNT = 4;
const INITIAL_STOCK = 10_000;
const REFILL_QUANTITY = 3;
const WRITES_PER_PHASE = 40;
const CONNECTION_LOSS_COUNT = 3;
const RETRY_DELAY_MS = 10;

jest.setTimeout(180_000);

const {postgres, start} = withServerProcesses([
  '--import=tsx',
  serverPath('src', 'main.ts'),
]);

/** `fetch` rejects with a TypeError when the connection fails. */
const isRetryable = error =>
  error.name === 'TypeError' || error.code === 'unavailable';

const requestBodies = {
  refill: ({clientId, now}) => ({
    refill: {
      clientId,
      medicineId: 'metformin',
      quantity: REFILL_QUANTITY,
      at: now,
    },
    sentAt: now,
  }),
  recordDose: ({clientId, now, dose}) => ({
    action: {...tapOn(dose, 'taken', now), clientId},
    dose: {...dose, id: `metformin:extra:${clientId}`, kind: 'asNeeded'},
    sentAt: now,
  }),
};

/**
 * Runs one writer per patient and route until `stop` is called. Like the app's
 * outbox, a writer resends a write until it is acknowledged, and never after.
 */
const startLoad = (servers, patients) => {
  const events = new EventEmitter();
  const acknowledgedWrites = [];
  let retryCount = 0;
  let requestCount = 0;
  let isRunning = true;

  const sendUntilAcknowledged = async ({params, tokens}, route, body) => {
    for (;;) {
      const server = servers[requestCount++ % servers.length];
      try {
        return await call(server, route, {params, body}, tokens.sessionToken);
      } catch (error) {
        if (!isRetryable(error)) {
          throw error;
        }
        retryCount++;
        await sleep(RETRY_DELAY_MS, undefined, {ref: false});
      }
    }
  };

  const runWriter = async (patient, route) => {
    for (let index = 0; isRunning; index++) {
      const clientId = `${route}-${index}`;
      const body = requestBodies[route]({
        clientId,
        now: Date.now(),
        dose: patient.firstDose,
      });
      await sendUntilAcknowledged(patient, route, body);
      acknowledgedWrites.push({patientId: patient.id, route});
      events.emit('acknowledged');
    }
  };

  const writers = Promise.all(
    patients.flatMap(patient =>
      Object.keys(requestBodies).map(route => runWriter(patient, route)),
    ),
  );

  return {
    waitForWrites: async writeCount => {
      const targetCount = acknowledgedWrites.length + writeCount;
      while (acknowledgedWrites.length < targetCount) {
        await Promise.race([once(events, 'acknowledged'), writers]);
      }
    },
    stop: async () => {
      isRunning = false;
      await writers;
      return {acknowledgedWrites, retryCount};
    },
  };
};

const createPatients = async server => {
  const patients = [];
  for (let index = 0; index < PATIENT_COUNT; index++) {
    const patient = await createTestPatient(server, `Patient${index}`);
    const {doses} = await patient.add({
      startDate: '2020-01-01',
      stockQty: INITIAL_STOCK,
    });
    patients.push({...patient, firstDose: doses[0]});
  }
  return patients;
};

/** Makes each write's COMMIT last 100 ms, so that a fault can be timed to hit one. */
const delayCommits = () =>
  postgres.query(`
    create function delay_commit() returns trigger language plpgsql
      as 'begin perform pg_sleep(0.1); return null; end';
    create constraint trigger delay_commit after insert on stock_changes
      initially deferred for each row execute function delay_commit()`);

const waitUntilCommitting = async applicationName => {
  let backends = [];
  while (backends.length === 0) {
    backends = await postgres.query(
      `select from pg_stat_activity
       where datname = current_database() and application_name = $1
         and wait_event = 'PgSleep'`,
      [applicationName],
    );
  }
};

const readStoredTotals = async patientId => {
  const [totals] = await postgres.query(
    `select
       (select count(*)::int from stock_changes
        where patient_id = $1 and reason = 'refill') as "refillCount",
       (select count(*)::int from doses
        where patient_id = $1 and state = 'taken') as "doseCount",
       (select stock_qty::float from medicines
        where patient_id = $1) as "stockQty"`,
    [patientId],
  );
  return totals;
};

const computeExpectedTotals = writes => {
  const refillCount = writes.filter(({route}) => route === 'refill').length;
  const doseCount = writes.length - refillCount;
  return {
    refillCount,
    doseCount,
    stockQty: INITIAL_STOCK + refillCount * REFILL_QUANTITY - doseCount,
  };
};

test('every acknowledged write is stored once across lost database connections and a SIGKILL of one of two servers', async () => {
  const [killedServer, survivingServer] = await Promise.all([
    start({PGAPPNAME: 'killed'}),
    start({PGAPPNAME: 'surviving'}),
  ]);
  const patients = await createPatients(survivingServer);
  await delayCommits();
  const load = startLoad([killedServer, survivingServer], patients);

  // The interrupted COMMIT rolls back, so its write must not be acknowledged.
  for (let index = 0; index < CONNECTION_LOSS_COUNT; index++) {
    await load.waitForWrites(WRITES_PER_PHASE);
    await waitUntilCommitting('surviving');
    await postgres.dropConnections();
  }

  // This COMMIT completes without a reply, so its retry must have no effect.
  await load.waitForWrites(WRITES_PER_PHASE);
  await waitUntilCommitting('killed');
  killedServer.child.kill('SIGKILL');

  await load.waitForWrites(WRITES_PER_PHASE);
  const {acknowledgedWrites, retryCount} = await load.stop();

  expect(await killedServer.exit).toEqual([null, 'SIGKILL']);
  expect(retryCount).toBeGreaterThan(0);
  for (const {id} of patients) {
    const writes = acknowledgedWrites.filter(({patientId}) => patientId === id);
    expect(await readStoredTotals(id)).toEqual(computeExpectedTotals(writes));
  }
});
