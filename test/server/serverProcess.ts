import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createInterface, type Interface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {withPostgres} from './eachStore';
import {startSmtpInbox} from './smtpInbox';

const POLL_INTERVAL_MS = 50;

/** Resolves to the first match of `pattern`, or rejects when the log ends. */
const waitForLine = (log: Interface, pattern: RegExp) =>
  new Promise<string>((resolve, reject) => {
    log.on('line', line => {
      const match = pattern.exec(line);
      if (match) {
        resolve(match[0]);
      }
    });
    log.on('close', () =>
      reject(new Error(`The server exited before logging ${pattern}`)),
    );
  });

const findLastMail = (inbox, email: string) =>
  inbox.mails.findLast(({to}) => to === email);

const waitForMail = async (inbox, email: string) => {
  while (!findLastMail(inbox, email)) {
    await sleep(POLL_INTERVAL_MS, undefined, {ref: false});
  }
  return findLastMail(inbox, email);
};

/** Implements the part of Fastify's `inject` that the test client uses. */
const createHttpApi = (origin: string) => ({
  inject: async ({method, url, query, headers, payload}) => {
    const response = await fetch(
      `${origin}${url}?${new URLSearchParams(query)}`,
      {method, headers, body: payload},
    );
    return {statusCode: response.status, body: await response.text()};
  },
});

/**
 * Gives the enclosing suite a database, an SMTP server and `start`, which runs
 * `node ...nodeArguments` against them. The processes are killed after each test.
 */
export const withServerProcesses = (nodeArguments: string[]) => {
  const running: {child: ChildProcess; exit: Promise<unknown>}[] = [];
  let inbox;

  beforeEach(async () => {
    inbox = await startSmtpInbox();
  });
  // Registered before the database hooks, so it runs before the tables are emptied.
  afterEach(async () => {
    for (const {child, exit} of running.splice(0)) {
      child.kill('SIGKILL');
      await exit;
    }
    await inbox.close();
  });
  const postgres = withPostgres();

  const start = async (environment: Record<string, string> = {}) => {
    const child = spawn(process.execPath, nodeArguments, {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: postgres.url(),
        SMTP_URL: inbox.url,
        MAIL_FROM: 'no-reply@example.com',
        SUPPORT_PHONE: '+1 202 555 0142',
        SUPPORT_TIME_ZONE: 'Europe/Madrid',
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        ...environment,
      },
    });
    const exit = once(child, 'exit');
    running.push({child, exit});

    const log = createInterface(child.stdout);
    const origin = await waitForLine(log, /http:[^"]+/);
    return {
      child,
      /** Resolves to `[exitCode, signal]`. */
      exit,
      inbox,
      api: createHttpApi(origin),
      clock: Date,
      codeFor: (email: string) =>
        findLastMail(inbox, email).subject.slice(0, 6),
      waitForMail: (email: string) => waitForMail(inbox, email),
      waitForLog: (pattern: RegExp) => waitForLine(log, pattern),
    };
  };

  return {postgres, start};
};
