import {jobs, runJobs} from '../../server/src/jobs/runJobs';
import {createLogger} from '../../server/src/logger';
import {StoreUnavailable} from '../../server/src/store/store';
import {describeEachStore, withPostgres} from './eachStore';
import {daily, createTestPatient} from './patient';

describeEachStore(start => {
  let server, ann;
  beforeEach(async () => {
    server = start({logger: createLogger('silent')});
    ann = await createTestPatient(server);
    await ann.add();
  });

  test('a dose is missed when its grace ends, and Home hears of it', async () => {
    const {revision} = await ann.home();
    await ann.waitUntil('08:59');
    expect((await ann.home()).revision).toBe(revision);
    await ann.waitUntil('09:00');
    expect(await ann.day()).toEqual(['08:00 missed', '20:00 pending']);
    expect((await ann.home()).revision).toBe(revision + 1);
  });

  test("another day is generated at each patient's own midnight", async () => {
    const kai = await createTestPatient(server, 'Kai');
    await kai.changeSettings({timeZone: 'America/Chicago'});
    const lastDays = () =>
      Promise.all(
        [ann, kai].map(
          async ({home}) => (await home()).patient.generatedThrough,
        ),
      );

    await ann.waitUntil('23:59');
    expect(await lastDays()).toEqual(['2027-01-11', '2027-01-11']);
    await ann.waitUntil('2027-01-05 00:00');
    expect(await lastDays()).toEqual(['2027-01-12', '2027-01-11']);
    await ann.waitUntil('01:00');
    expect(await lastDays()).toEqual(['2027-01-12', '2027-01-12']);
    expect(await ann.day('2027-01-12')).toEqual([
      '08:00 pending',
      '20:00 pending',
    ]);
  });

  test.each([
    ['2027-01-06', 3],
    ['2027-02-03', 31],
  ])(
    'after downtime until %s, one run has %i days of missed doses',
    async (date, days) => {
      await ann.waitUntil(`${date} 23:00`);
      const doses = await ann.doses('2027-01-01', date);
      expect(doses.map(({state}) => state)).toEqual(
        Array(days * 2).fill('missed'),
      );
    },
  );

  test('an edit that comes before the late job leaves the past to the old schedule', async () => {
    server.clock.moveTo(ann.time('2027-02-03 07:00'));
    await ann.edit({schedule: daily('12:00')});
    await server.runJobs();
    expect(await ann.day('2027-01-25')).toEqual([
      '08:00 missed',
      '20:00 missed',
    ]);
    expect(await ann.day()).toEqual(['12:00 pending']);
  });

  test('running again, or for an earlier minute, changes nothing', async () => {
    await ann.waitUntil('2027-01-06 09:00');
    const before = await ann.home();
    await server.runJobs();
    await runJobs(server.dependencies, ann.time('2027-01-05 09:00'));
    expect(await ann.home()).toEqual(before);
  });

  test('a job that fails does not stop the others', async () => {
    jest
      .spyOn(server.store.patients, 'listDueForGeneration')
      .mockRejectedValue(new Error('broken'));
    await expect(ann.waitUntil('09:00')).rejects.toThrow('broken');
    expect((await ann.dose('08:00')).state).toBe('missed');
  });

  test('a batch is not retried per patient while the store is unavailable', async () => {
    await (await createTestPatient(server, 'Kai')).add();
    const transaction = jest
      .spyOn(server.store, 'transaction')
      .mockRejectedValue(new StoreUnavailable());
    await expect(
      jobs.markMissedDoses({...server.dependencies, now: ann.time('09:00')}),
    ).rejects.toThrow(StoreUnavailable);
    expect(transaction).toHaveBeenCalledTimes(1);
  });
});

describe('a patient whose row cannot be written', () => {
  const postgres = withPostgres();
  let server, logEntries, ann, kai;

  beforeEach(async () => {
    logEntries = [];
    server = postgres.start({
      logger: createLogger('error', {
        write: line => logEntries.push(JSON.parse(line)),
      }),
    });
    ann = await createTestPatient(server);
    kai = await createTestPatient(server, 'Kai');
    await ann.add();
    await kai.add();
    await postgres.query(
      `alter table patients add check (id <> '${ann.id}') not valid`,
    );
    await kai.waitUntil('2027-01-05 09:00');
  });

  test("does not stop another patient's doses being marked as missed", async () => {
    expect(await kai.day()).toEqual(['08:00 missed', '20:00 pending']);
  });

  test("does not stop another patient's notices or generation", async () => {
    expect(await server.store.patients.find(kai.id)).toMatchObject({
      noticeAt: kai.time('2027-01-06 09:00'),
      generatedThrough: '2027-01-12',
    });
  });

  test('is logged by id, once for each job', () => {
    expect(logEntries).toMatchObject(
      Array(3).fill({msg: 'A job failed for a patient', patientId: ann.id}),
    );
  });
});
