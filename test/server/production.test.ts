import {execFileSync, spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {HOUR, localDateOf, localTimeOf, MINUTE} from '@dosewren/domain';
import {runMigrations} from 'graphile-worker';
import {testLogins} from '../../dev/protocol';
import {serverPath} from '../../server/src/paths';
import {call, outcomeOf, send, signUp} from './client';
import {daily, createTestPatient} from './patient';
import {withServerProcesses} from './serverProcess';

const main = serverPath('dist', 'main.js');
const {postgres, start} = withServerProcesses([main]);

beforeAll(() => {
  execFileSync('npm', ['run', 'build'], {cwd: serverPath(), stdio: 'pipe'});
});

test('it refuses to start on bad settings, and names each one', () => {
  const {status, stderr} = spawnSync(process.execPath, [main], {
    env: {SMTP_URL: 'secret', MAIL_FROM: ' ', SUPPORT_HOURS: '9-5'},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr.match(/^\w+ is not \w+/gm)).toEqual([
    'DATABASE_URL is not set',
    'SMTP_URL is not valid',
    'MAIL_FROM is not set',
    'SUPPORT_PHONE is not set',
    'SUPPORT_TIME_ZONE is not set',
    'SUPPORT_HOURS is not valid',
  ]);
  expect(stderr).not.toContain('secret');
});

test('the build holds only server and domain code, and needs only their dependencies', () => {
  const {sources} = JSON.parse(readFileSync(`${main}.map`, 'utf8'));
  expect(
    sources.filter(source => !/^\.\.\/(src|\.\.\/domain)\//.test(source)),
  ).toEqual([]);

  const declared = {
    ...require('../../server/package.json').dependencies,
    ...require('../../domain/package.json').dependencies,
  };
  const required = readFileSync(main, 'utf8').match(
    /(?<=require\(")(@[^/]+\/)?[^"/]+/g,
  );
  expect(
    required.filter(name => !name.startsWith('node:') && !declared[name]),
  ).toEqual([]);
});

test('the build contains no dev route or test login', () => {
  const code = readFileSync(main, 'utf8');
  expect(code).not.toContain('/dev/');
  for (const {email} of Object.values(testLogins)) {
    expect(code).not.toContain(email);
  }
});

test("the dev server's routes respond with 404", async () => {
  const {api} = await start();
  for (const url of [
    '/dev/clock/read',
    '/dev/mailbox/read',
    '/dev/demo/prepare',
  ]) {
    expect((await api.inject({method: 'POST', url})).statusCode).toBe(404);
  }
});

test('the support desk is read from the environment', async () => {
  const ann = await createTestPatient(
    await start({SUPPORT_DAYS: 'Sat, sun', SUPPORT_HOURS: '08:00 - 20:00'}),
  );
  expect(await ann.call('getSupportDesk')).toMatchObject({
    weekdays: [6, 0],
    opensAt: '08:00',
    closesAt: '20:00',
  });
});

test('a patient signs in over SMTP, adds a medicine and takes a dose', async () => {
  const ann = await createTestPatient(await start());
  const {doses} = await ann.add({startDate: '2020-01-01'});
  expect(await ann.take(doses[0])).toMatchObject({
    stockQty: 29,
    dose: {state: 'taken'},
  });
});

test('the report is a complete PDF with embedded fonts', async () => {
  const server = await start();
  const ann = await createTestPatient(server);
  const {doses} = await ann.add({name: 'Метформин', startDate: '2020-01-01'});
  await ann.take(doses[0]);
  const date = localDateOf(doses[0].scheduledAt, doses[0].timeZone);

  const {body} = await send(
    server,
    'exportReport',
    {params: ann.params, query: {from: date, to: date}},
    ann.tokens.sessionToken,
  );
  expect(body).toMatch(/^%PDF-.*\/FontFile.*%%EOF\n$/s);
});

test("a missed dose is mailed to the patient's caretaker", async () => {
  // The build uses the system clock, so a test server creates the data in the past.
  const dueAt = Date.now() - 90 * MINUTE;
  const pastServer = postgres.start({now: dueAt - HOUR});
  const ann = await createTestPatient(pastServer, 'Ann', {timeZone: 'UTC'});
  const ben = await signUp(pastServer, 'Ben');
  await ben.call('redeemInvite', {body: await ann.call('createInvite')});
  await ann.add({
    startDate: '2020-01-01',
    schedule: daily(localTimeOf(dueAt, 'UTC')),
  });
  // Enqueues the job now, as the cron would at the next full minute.
  await runMigrations({connectionString: postgres.url()});
  await postgres.query(`select graphile_worker.add_job('run_jobs')`);

  const server = await start();
  expect(await server.waitForMail(ben.email)).toMatchObject({
    subject: expect.stringContaining('Ann'),
    text: expect.stringContaining(localTimeOf(dueAt, 'UTC')),
  });
});

test('on SIGTERM it completes the in-flight request, then exits with 0', async () => {
  const server = await start();
  server.inbox.beforeAccepting = async () => {
    server.child.kill('SIGTERM');
    await server.waitForLog(/Stopping/);
  };
  expect(
    await outcomeOf(
      call(server, 'requestSignInCode', {body: {email: 'ann@example.com'}}),
    ),
  ).toBe('accepted');
  expect(await server.exit).toEqual([0, null]);
});
