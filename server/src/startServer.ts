import {buildApi} from './api/buildApi';
import type {Dependencies, PushSender} from './dependencies';
import {readEnvironment, type Environment} from './environment';
import {scheduleJobs} from './jobs/scheduleJobs';
import {createLogger} from './logger';
import {createSmtpMailer} from './mail/smtpMailer';
import {createPostgresStore} from './store/postgres/createPostgresStore';
import {migrate} from './store/postgres/migrate';

const dependenciesOf = (environment: Environment): Dependencies => {
  const logger = createLogger(environment.LOG_LEVEL);
  const [opensAt, closesAt] = environment.SUPPORT_HOURS;
  return {
    store: createPostgresStore(environment.DATABASE_URL, logger),
    clock: {now: Date.now},
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    logger,
    settings: {
      supportDesk: {
        phoneNumber: environment.SUPPORT_PHONE,
        timeZone: environment.SUPPORT_TIME_ZONE,
        weekdays: environment.SUPPORT_DAYS,
        opensAt,
        closesAt,
      },
      trustedProxies: environment.TRUST_PROXY,
      requestsPerMinute: environment.REQUESTS_PER_MINUTE,
    },
  };
};

const stopSignal = (): Promise<NodeJS.Signals> =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

/**
 * Migrates, then serves the API and runs the jobs until SIGTERM or SIGINT.
 * It settles once the requests and jobs under way have finished.
 */
export const startServer = async ({
  pushSender,
}: {pushSender?: PushSender} = {}): Promise<void> => {
  const environment = readEnvironment(process.env);
  await migrate(environment.DATABASE_URL);

  const dependencies = {...dependenciesOf(environment), pushSender};
  const api = buildApi(dependencies);
  const stopped = stopSignal();
  const stopping = new AbortController();
  const jobs = scheduleJobs(
    dependencies,
    environment.DATABASE_URL,
    stopping.signal,
  );
  try {
    await api.listen({host: environment.HOST, port: environment.PORT});
    dependencies.logger.info({signal: await stopped}, 'Stopping');
  } finally {
    stopping.abort();
    await Promise.all([api.close(), jobs]);
    await dependencies.store.close();
  }
};
