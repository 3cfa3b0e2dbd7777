import {DAY} from '@dosewren/domain';
import {testLogins} from '../protocol';
import {createDevServer} from './createDevServer';
import {createDatabase, dropDatabase} from './database';
import {signInApiUser} from './demo/apiUser';
import {openSavedClock} from './savedClock';

const database = `dosewren_dev_test_${process.pid}` as const;
let server;

const start = async () => {
  const url = await createDatabase(database);
  server = createDevServer(url, await openSavedClock(url));
};

beforeEach(start);
afterEach(() => server.api.close());
afterAll(() => dropDatabase(database));

test('the clock never goes back, even over a restart', async () => {
  const advanced = await server.advanceTo(Date.now() + 2 * DAY);
  expect(advanced.offsetMs).toBeGreaterThan(DAY);

  await server.api.close();
  await start();

  expect(await server.advanceTo(Date.now())).toEqual(advanced);
});

test.each([
  [200, {host: 'localhost:3000'}],
  [200, {host: '127.0.0.1:5173', origin: 'http://127.0.0.1:5173'}],
  [403, {host: 'localhost:3000', origin: 'https://example.com'}],
  [403, {host: 'localhost:3000', origin: 'http://localhost:8080'}],
  [403, {host: 'localhost:3000', origin: 'null'}],
  [403, {host: 'example.com:3000', origin: 'http://example.com:3000'}],
])('the mailbox and the API answer %i to %j', async (status, headers) => {
  const replies = await Promise.all([
    server.api.inject({
      method: 'POST',
      url: '/dev/mailbox/read',
      body: {},
      headers,
    }),
    server.api.inject({url: '/health', headers}),
  ]);
  expect(replies.map(reply => reply.statusCode)).toEqual([status, status]);
});

test("the demo's caretaker has a few unread alerts about the demo's patient", async () => {
  await server.api.inject({
    method: 'POST',
    url: '/dev/demo/prepare',
    body: {timeZone: 'Europe/London'},
  });
  const caretaker = await signInApiUser(server, testLogins.caretaker.email);
  const {alerts} = await caretaker.call('listAlerts', {query: {}});

  const person = {name: testLogins.patient.name};
  expect(alerts.filter(({kind}) => kind === 'missedDoses')).toMatchObject([
    {person, isResolved: false, isRead: false},
    {person, isResolved: true, isRead: true},
    {person, isResolved: false, isRead: true},
  ]);
  expect(alerts[0]).toMatchObject({kind: 'refillDue', person, isRead: false});
}, 180_000);
