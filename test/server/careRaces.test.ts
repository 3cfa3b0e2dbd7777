import {addDays} from '@dosewren/domain';
import {Client} from 'pg';
import {createAlert} from '../../server/src/alerts/alertRecords';
import {addCaretaker, linkPeople, listAlerts, redeemCode} from './care';
import {outcomeOf, signUp} from './client';
import {withPostgres} from './eachStore';
import {createTestPatient} from './patient';

const ROUND_COUNT = 10;

const postgres = withPostgres();
let server, otherServer, ann;
beforeEach(async () => {
  server = postgres.start();
  otherServer = postgres.start({clock: server.clock});
  ann = await createTestPatient(server);
  await ann.add({stockQty: 4});
});

/** Calls `race` at 09:00 on each of several days, when a dose and a notice are due. */
const repeatEachMorning = async race => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    await ann.waitUntil(`${addDays('2027-01-04', round)} 08:30`);
    await ann.refresh();
    server.clock.moveTo(ann.time('09:00'));
    await race();
  }
};

test('people who race for one invite code make one link', async () => {
  const people = await Promise.all(
    Array.from({length: 8}, (_, index) =>
      signUp(index % 2 ? server : otherServer, `User${index}`),
    ),
  );
  const {code} = await ann.call('createInvite');
  const outcomes = await Promise.all(
    people.map(person => outcomeOf(redeemCode(person, code))),
  );
  expect(outcomes.sort()).toEqual([
    'accepted',
    ...Array(7).fill('code_expired'),
  ]);
  expect(await postgres.query('table care_links')).toHaveLength(1);
  expect(await listAlerts(ann)).toHaveLength(1);
});

test("two people who redeem each other's codes at once are both linked", async () => {
  const ben = await signUp(otherServer, 'Ben');
  await Promise.all([linkPeople(ann, ben), linkPeople(ben, ann)]);
  expect(await postgres.query('table care_links')).toHaveLength(2);
});

test('both sides ending a link at once store one alert', async () => {
  const ben = await addCaretaker(otherServer, ann);
  await Promise.all(
    [ann, ben].map(user => user.call('endCareLink', {params: ben.linkParams})),
  );
  expect([
    ...(await listAlerts(ann, 'caretakerLeft')),
    ...(await listAlerts(ben, 'accessEnded')),
  ]).toHaveLength(1);
});

test('both sides deleting their accounts at once leave no alert', async () => {
  const ben = await addCaretaker(otherServer, ann);
  await Promise.all([ann, ben].map(user => user.call('deleteAccount')));
  expect(await postgres.query('table alerts')).toEqual([]);
});

test("a revocation that races the jobs leaves none of the patient's alerts", async () => {
  const ben = await signUp(server, 'Ben');
  await repeatEachMorning(async () => {
    const params = await linkPeople(ann, ben);
    await Promise.all([
      otherServer.runJobs(),
      ann.call('endCareLink', {params}),
    ]);
    const alerts = await listAlerts(ben);
    expect(alerts.filter(({kind}) => kind !== 'accessEnded')).toEqual([]);
  });
});

test('a Taken that races the job leaves no unresolved alert', async () => {
  const ben = await addCaretaker(server, ann);
  await repeatEachMorning(async () => {
    await ann.take('20:00');
    const dose = await ann.dose('08:00');
    await Promise.all([otherServer.runJobs(), ann.take(dose)]);
  });
  const alerts = await listAlerts(ben, 'missedDoses');
  expect(alerts.filter(({isResolved}) => !isResolved)).toEqual([]);
});

test.each(['markAlertsRead', 'endCareLink', 'deleteAccount'])(
  '%s locks alerts in id order, so it cannot deadlock with delivery',
  async route => {
    const ben = await addCaretaker(server, ann);
    const content = {kind: 'refillDue', medicines: []};
    const alert = createAlert(
      {recipientId: ben.id, personId: ann.id, content},
      server.clock.now(),
    );
    const alerts = ['b', 'a'].map(id => ({...alert, id}));
    await server.store.alerts.add(alerts);
    const requests = {
      markAlertsRead: {body: {alerts}},
      endCareLink: {params: ben.linkParams},
    };

    const blocker = new Client(postgres.url());
    await blocker.connect();
    await blocker.query(`begin; select from alerts where id = 'a' for update`);
    const response = ben.call(route, requests[route]);
    await postgres.waitForBlockedConnections(1);
    const unlockedRows = await postgres.query(
      `select id from alerts where id = 'b' for update skip locked`,
    );
    await blocker.end();
    await response;

    expect(unlockedRows).toEqual([{id: 'b'}]);
  },
);
