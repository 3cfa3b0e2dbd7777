import {instantSchema, MINUTE, timeZoneSchema} from '@dosewren/domain';
import type {FastifyInstance} from 'fastify';
import {pino} from 'pino';
import {z} from 'zod';
import {buildApi} from '../../server/src/api/buildApi';
import type {Dependencies, ServerSettings} from '../../server/src/dependencies';
import {deliverAlerts} from '../../server/src/jobs/deliverAlerts';
import {runJobs} from '../../server/src/jobs/runJobs';
import {createPostgresStore} from '../../server/src/store/postgres/createPostgresStore';
import {createSerialQueue} from '../../src/features/storage/serialQueue';
import {CLOCK_OFFSET_HEADER, type DevRoutes} from '../protocol';
import {prepareDemo} from './demo/prepareDemo';
import {createLocalMailbox, type LocalMailbox} from './localMailbox';
import {createLocalPushSender} from './localPushSender';
import {refuseOtherSites} from './loopback';
import type {SavedClock} from './savedClock';

export type DevServer = {
  /** Closing it also stops the jobs and closes the store. */
  api: FastifyInstance;
  dependencies: Dependencies & {mailer: LocalMailbox};
  advanceTo(instant: number): Promise<{offsetMs: number}>;
};

const settings: ServerSettings = {
  supportDesk: {
    // From the range that is kept free for fiction.
    phoneNumber: '+442079460123',
    timeZone: 'Europe/London',
    weekdays: [1, 2, 3, 4, 5],
    opensAt: '09:00',
    closesAt: '17:00',
  },
  trustedProxies: [],
  requestsPerMinute: 100_000,
};

/** The real API and jobs, with local mail and push and a clock that advances. */
export const createDevServer = (
  databaseUrl: string,
  savedClock: SavedClock,
): DevServer => {
  let {offsetMs} = savedClock;
  const clock = {now: () => Date.now() + offsetMs};
  const logger = pino({level: 'warn'});
  const store = createPostgresStore(databaseUrl, logger);
  const mailer = createLocalMailbox(clock);
  const pushSender = createLocalPushSender();
  const dependencies = {store, clock, mailer, pushSender, logger, settings};
  const api = buildApi(dependencies);
  // Today's jobs would mark the demo's doses missed while its past is played.
  const inTurn = createSerialQueue();

  let lastJobMinute = 0;
  const currentMinute = (): number => Math.floor(clock.now() / MINUTE);
  const runDueJobs = (): Promise<void> => {
    lastJobMinute = currentMinute();
    return inTurn(async () => {
      await runJobs(dependencies, clock.now());
      await deliverAlerts(dependencies);
    });
  };
  const ticker = setInterval(() => {
    const work =
      currentMinute() === lastJobMinute
        ? inTurn(() => deliverAlerts(dependencies))
        : runDueJobs();
    work.catch(err => logger.error({err}, 'The jobs failed'));
  }, 1000);

  const advanceTo: DevServer['advanceTo'] = async instant => {
    offsetMs = Math.max(offsetMs, instant - Date.now());
    await Promise.all([savedClock.save(offsetMs), runDueJobs()]);
    return {offsetMs};
  };

  const answer = <Name extends keyof DevRoutes, Body>(
    name: Name,
    body: z.ZodType<Body>,
    handle: (
      body: Body,
    ) => ReturnType<DevRoutes[Name]> | Promise<ReturnType<DevRoutes[Name]>>,
  ): void => {
    api.post(`/dev/${name}`, {schema: {hide: true, body}}, async request =>
      handle(request.body as Body),
    );
  };
  const noBody = z.object({});
  answer('clock/read', noBody, () => ({offsetMs}));
  answer('clock/advance', z.object({to: instantSchema}), ({to}) =>
    advanceTo(to),
  );
  answer('mailbox/read', noBody, mailer.read);
  answer('pushes/collect', z.object({token: z.string()}), ({token}) =>
    pushSender.collect(token),
  );
  answer('demo/prepare', z.object({timeZone: timeZoneSchema}), ({timeZone}) =>
    inTurn(() => prepareDemo(dependencies, timeZone)).then(() => null),
  );

  api.addHook('onRequest', refuseOtherSites);
  api.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(CLOCK_OFFSET_HEADER, offsetMs);
    done();
  });
  api.addHook('onClose', async () => {
    clearInterval(ticker);
    await inTurn(store.close);
  });

  return {api, dependencies, advanceTo};
};
