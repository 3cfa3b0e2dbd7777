import type {Instant} from '@dosewren/domain';
import {createStillClock} from '../../dev/standIns/adjustableClock';
import {buildApi} from '../../server/src/api/buildApi';
import type {
  Dependencies,
  Mail,
  ServerSettings,
} from '../../server/src/dependencies';
import {deliverAlerts} from '../../server/src/jobs/deliverAlerts';
import {runJobs} from '../../server/src/jobs/runJobs';
import {createLogger} from '../../server/src/logger';
import type {Store} from '../../server/src/store/store';

/** Monday, 07:00 in New York. */
export const TEST_START = Date.parse('2027-01-04T12:00:00Z');

const testSettings: ServerSettings = {
  supportDesk: {
    phoneNumber: '+1 202 555 0142',
    timeZone: 'America/New_York',
    weekdays: [1, 2, 3, 4, 5],
    opensAt: '09:00',
    closesAt: '17:00',
  },
  trustedProxies: [],
  // This limit runs on the real clock, and a test lives years in a minute.
  requestsPerMinute: Number.MAX_SAFE_INTEGER,
};

export type TestServerOptions = Partial<
  Pick<Dependencies, 'logger' | 'mailer' | 'pushSender'>
> & {
  /** Hand in the phones' clock to move them and the server together. */
  clock?: ReturnType<typeof createStillClock>;
  now?: Instant;
  settings?: Partial<ServerSettings>;
};

/** The real routes, services and jobs over a store, with a still clock and a mailbox. */
export const createTestServer = (
  store: Store,
  {
    now = TEST_START,
    clock = createStillClock(now),
    settings,
    ...ports
  }: TestServerOptions = {},
) => {
  const mailbox: Mail[] = [];
  const dependencies: Dependencies = {
    store,
    clock,
    mailer: {
      send: async mail => {
        mailbox.push(mail);
      },
    },
    logger: createLogger('error', process.stderr),
    settings: {...testSettings, ...settings},
    ...ports,
  };
  const api = buildApi(dependencies);
  return {
    /** `api.inject` answers a request with no socket. */
    api,
    dependencies,
    store,
    clock,
    mailbox,
    /** The newest sign-in code mailed to this address. */
    codeFor: (email: string) =>
      mailbox
        .filter(({to}) => to === email)
        .flatMap(({subject}) => subject.match(/^\d{6}/) ?? [])
        .pop() ?? '',
    /** Runs the jobs, then sends the alerts that are due. */
    runJobs: async () => {
      await runJobs(dependencies, clock.now());
      await deliverAlerts(dependencies);
    },
    /** Gives the address of a free port on loopback. */
    listen: () => api.listen({host: '127.0.0.1', port: 0}),
    close: () => api.close(),
  };
};
export type TestServer = ReturnType<typeof createTestServer>;
