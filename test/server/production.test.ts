import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createInterface} from 'node:readline';
import {serverPath} from '../../server/src/paths';
import {call, outcomeOf} from './client';
import {withPostgres} from './eachStore';
import {newPatient} from './patient';
import {startSmtpInbox} from './smtpInbox';

const main = serverPath('dist', 'main.js');
const postgres = withPostgres();
let inbox, child;

beforeAll(async () => {
  execFileSync('npm', ['run', 'build'], {cwd: serverPath(), stdio: 'pipe'});
  inbox = await startSmtpInbox();
});
afterEach(() => child?.kill('SIGKILL'));
afterAll(() => inbox.close());

/** The built server as a process, in the shape that the test client takes. */
const launch = async () => {
  child = spawn(process.execPath, [main], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: postgres.url(),
      SMTP_URL: inbox.url,
      MAIL_FROM: 'no-reply@example.com',
      SUPPORT_PHONE: '+1 202 555 0142',
      SUPPORT_TIME_ZONE: 'Europe/Madrid',
      SUPPORT_DAYS: 'Sat, sun',
      SUPPORT_HOURS: '08:00 - 20:00',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
  });
  const lines = createInterface(child.stdout);
  const logged = pattern =>
    new Promise((resolve, reject) =>
      lines
        .on(
          'line',
          line => pattern.test(line) && resolve(line.match(pattern)[0]),
        )
        .on('close', () => reject(new Error(`It ended before ${pattern}`))),
    );
  const address = await logged(/http:[^"]+/);
  const inject = async ({method, url, query, headers, payload}) => {
    const reply = await fetch(
      `${address}${url}?${new URLSearchParams(query)}`,
      {method, headers, body: payload},
    );
    return {statusCode: reply.status, body: await reply.text()};
  };
  return {
    api: {inject},
    clock: Date,
    codeFor: () => inbox.mails.at(-1).subject.slice(0, 6),
    logged,
  };
};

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

test('a patient signs in by mail and takes a dose, across a loss of database connections', async () => {
  const server = await launch();
  const ann = await newPatient(server);
  const {doses} = await ann.add({startDate: '2020-01-01'});
  await postgres.dropConnections();
  expect(await ann.take(doses[0])).toMatchObject({
    stockQty: 29,
    dose: {state: 'taken'},
  });
  expect(await ann.call('getSupportDesk')).toMatchObject({
    weekdays: [6, 0],
    opensAt: '08:00',
    closesAt: '20:00',
  });
  expect((await server.api.inject({url: '/dev/clock'})).statusCode).toBe(404);
});

test('on SIGTERM it finishes the request under way, then ends', async () => {
  const server = await launch();
  const ended = once(child, 'exit');
  inbox.beforeAccepting = async () => {
    child.kill('SIGTERM');
    await server.logged(/Stopping/);
  };
  expect(
    await outcomeOf(
      call(server, 'requestSignInCode', {body: {email: 'ann@example.com'}}),
    ),
  ).toBe('accepted');
  expect(await ended).toEqual([0, null]);
});
