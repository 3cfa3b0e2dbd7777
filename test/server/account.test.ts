import {runMigrations} from 'graphile-worker';
import {hashOf} from '../../server/src/services/secrets';
import {addCaretaker, linkPeople} from './care';
import {call, outcomeOf, signIn, signUp} from './client';
import {describeEachStore, withPostgres} from './eachStore';
import {createTestPatient, setLink} from './patient';

const supportCall = {
  clientId: 'call',
  startedAt: 1_000,
  endedAt: 61_000,
  result: 'completed',
};

describeEachStore(start => {
  let server;
  beforeEach(() => {
    server = start();
  });

  test('a new account must save a profile before it has a Home', async () => {
    const ann = await signIn(server, 'ann@example.com');
    expect(ann.hasProfile).toBe(false);
    expect(
      await outcomeOf(ann.call('getHome', {params: {patientId: ann.id}})),
    ).toBe('profile_missing');
  });

  test('a profile starts with the defaults, and saving it again changes nothing', async () => {
    const ann = await createTestPatient(server);
    await signUp(server, 'Ann', {displayName: 'Other', timeZone: 'Asia/Tokyo'});
    expect(await ann.home()).toMatchObject({
      access: 'owner',
      patient: {
        displayName: 'Ann',
        timeZone: 'America/New_York',
        graceMinutes: 60,
        notificationsEnabled: true,
      },
      medicines: [],
      doses: [],
    });
  });

  test('a change of settings leaves the others as they are', async () => {
    const ann = await createTestPatient(server);
    const {patient} = await ann.home();
    const changes = {displayName: 'Zoë 李 <b>💊</b>', hideMedicineNames: true};
    await ann.changeSettings(changes);
    expect((await ann.home()).patient).toEqual({...patient, ...changes});
  });

  test('support has its number and hours, and a call is recorded once', async () => {
    const ann = await signUp(server, 'Ann');
    expect(await ann.call('getSupportDesk')).toEqual(
      server.dependencies.settings.supportDesk,
    );
    await ann.call('recordSupportCall', {body: supportCall});
    await ann.call('recordSupportCall', {
      body: {...supportCall, result: 'failed'},
    });
    expect(await server.store.supportCalls.list(ann.id)).toEqual([supportCall]);
  });

  test('a deleted account is signed out, and its address starts afresh', async () => {
    const ann = await createTestPatient(server);
    await ann.add();
    await ann.call('deleteAccount');
    expect(await outcomeOf(ann.home())).toBe('unauthenticated');

    const again = await signIn(server, ann.email);
    expect(again.id).not.toBe(ann.id);
    expect(again.hasProfile).toBe(false);
  });

  test('doses that a deleted caretaker recorded stay, without their name', async () => {
    const ann = await createTestPatient(server);
    const ben = await signUp(server, 'Ben');
    await ann.add();
    await setLink(server, ann, ben, 'record');
    await ann.skip('08:00', {at: '06:59'});
    const {revision} = await ann.take('08:00', {by: ben});
    await setLink(server, ann, ben, 'revoked');
    await ben.call('deleteAccount');

    expect(await ann.dose('08:00')).toMatchObject({
      state: 'taken',
      recordedBy: null,
      actions: [{by: {name: 'Ann'}}, {by: null}],
    });
    expect((await ann.home()).revision).toBeGreaterThan(revision);
  });
});

describe("by the database's own catalogue", () => {
  const postgres = withPostgres();

  const allTables = async () => {
    const rows = await postgres.query(`
      select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
    return rows.map(({name}) => name);
  };
  const tablesHolding = async traces => {
    const holding = [];
    for (const table of await allTables()) {
      const text = JSON.stringify(await postgres.query(`table ${table}`));
      if (traces.some(trace => text.includes(trace))) {
        holding.push(table);
      }
    }
    return holding;
  };

  test('deleting an account leaves no row about that person in any table', async () => {
    await runMigrations({connectionString: postgres.url()});
    const server = postgres.start();
    const ann = await createTestPatient(server);
    const leaver = await createTestPatient(server, 'Bartholomew');
    for (const [patient, caretaker] of [
      [ann, leaver],
      [leaver, ann],
    ]) {
      const params = await linkPeople(patient, caretaker);
      await patient.call('setCanRecord', {params, body: {canRecord: true}});
    }
    const {linkParams} = await addCaretaker(server, leaver);
    await leaver.call('endCareLink', {params: linkParams});
    await ann.add();
    await leaver.add({name: 'Levothyroxine', stockQty: 3});
    await ann.take('08:00', {by: leaver});
    await ann.undo('08:00', {by: leaver});
    await ann.take('20:00', {by: leaver});
    await leaver.take('08:00', {by: ann});
    await leaver.refill(1);
    await leaver.waitUntil('2027-01-05 09:30');
    // These leave alerts that are still queued for delivery.
    await ann.take('08:00', {by: leaver});
    await leaver.take('08:00');
    await leaver.pause(null);
    await leaver.resume();
    // The earlier invites have expired: one used by the leaver, and one unused.
    await linkPeople(await signUp(server, 'Cy'), leaver);
    await leaver.call('createInvite');
    await leaver.call('setPushToken', {body: {pushToken: 'leavers-phone'}});
    await leaver.call('recordSupportCall', {body: supportCall});
    await call(server, 'requestSignInCode', {body: {email: leaver.email}});

    const keys = [leaver.id, leaver.email];
    const traces = [
      ...keys,
      ...keys.map(hashOf),
      'Bartholomew',
      'Levothyroxine',
      'leavers-phone',
    ];
    expect(await allTables()).toContain('graphile_worker._private_jobs');
    expect(await tablesHolding(traces)).toEqual(
      (await allTables()).filter(table => table.startsWith('public.')),
    );

    await leaver.call('deleteAccount');
    expect(await tablesHolding(traces)).toEqual([]);
    expect(await ann.day('2027-01-04')).toEqual([
      '08:00 missed',
      '20:00 taken',
    ]);
  });

  test('codes and tokens are stored only as hashes', async () => {
    const server = postgres.start();
    const ann = await signUp(server, 'Ann');
    const {email, tokens} = ann;
    const invite = await ann.call('createInvite');
    await call(server, 'requestSignInCode', {body: {email}});
    expect(
      await tablesHolding([
        `"${server.codeFor(email)}"`,
        invite.code,
        ...Object.values(tokens),
      ]),
    ).toEqual([]);
    expect(await tablesHolding([email])).toEqual(['public.accounts']);
  });

  test('expired codes, sessions and rate limits are swept away', async () => {
    const server = postgres.start();
    const ann = await createTestPatient(server);
    await call(server, 'requestSignInCode', {body: {email: ann.email}});
    const traces = [ann.email, ann.tokens.refreshToken].map(hashOf);
    await ann.waitUntil('07:09');
    expect(await tablesHolding(traces)).toEqual([
      'public.rate_limits',
      'public.sessions',
      'public.sign_in_codes',
    ]);
    await ann.waitUntil('2027-01-06 07:00');
    expect(await tablesHolding(traces)).toEqual(['public.sessions']);
    await ann.waitUntil('2029-01-06 07:00');
    expect(await tablesHolding(traces)).toEqual([]);
  });
});
