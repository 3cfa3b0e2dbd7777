import {DAY, errorReplySchema, routes} from '@dosewren/domain';
import {
  badValues,
  httpMutations,
  LAST_INSTANT,
  listPaths,
  replaceAtPath,
} from './badInput/mutations';
import {createRequestFixture, requestBuilders} from './badInput/validRequests';
import {send} from './client';
import {withPostgres} from './eachStore';
import {daily} from './patient';

jest.setTimeout(180_000);

const postgres = withPostgres();
const routeNames = Object.keys(routes);

const {times} = daily('08:00');
const otherSchedules = [
  {kind: 'interval', every: 2, period: 'weeks', times},
  {kind: 'cycle', daysOn: 21, daysOff: 7, times},
  {kind: 'monthly', dayOfMonth: 31, times},
  {kind: 'taper', steps: [{from: '2027-01-01', amount: 2}], times},
  {kind: 'asNeeded', amount: 1, leastGapHours: 4, dailyMaximum: 8},
];

const matchesContract = (name, reply) => {
  if (reply.statusCode >= 500) {
    return false;
  }
  const schema =
    reply.statusCode >= 400 ? errorReplySchema : routes[name].response;
  return !schema || !reply.body || schema.safeParse(reply.json()).success;
};

/** Sends requests as one patient, and collects the replies that break the contract. */
const createFuzzer = async () => {
  const server = postgres.start({settings: {trustedProxies: ['loopback']}});
  let fixture = await createRequestFixture(server);
  const failures = [];

  const sendRequest = async (
    name,
    request,
    label,
    mutateHttp = options => options,
  ) => {
    // A rate limit would reject the request before the code under test runs.
    await postgres.query('delete from rate_limits');
    const api = {inject: options => server.api.inject(mutateHttp(options))};
    const {sessionToken} = fixture.ann.tokens;
    const reply = await send({api}, name, request, sessionToken);
    if (!matchesContract(name, reply)) {
      failures.push({name, label, status: reply.statusCode});
    }
    const hasEndedSession =
      ['signOut', 'deleteAccount'].includes(name) && reply.statusCode < 400;
    if (hasEndedSession) {
      fixture = await createRequestFixture(server);
    }
    return reply;
  };

  /** Sends each of `badValues` at each of `paths` in a new request from `buildRequest`. */
  const sendBadValues = async (name, paths, buildRequest) => {
    for (const path of paths) {
      for (const value of badValues) {
        // A URL cannot encode a lone surrogate.
        const sentValue =
          path[0] === 'body' ? value : String(value).toWellFormed();
        const request = replaceAtPath(
          await buildRequest(name),
          path,
          sentValue,
        );
        await sendRequest(name, request, {path, value});
      }
    }
  };

  /** Runs the jobs and every GET route over the values that the server accepted. */
  const readStoredData = async () => {
    server.clock.moveTo(server.clock.now() + DAY);
    await server.runJobs();
    await fixture.ann.refresh();
    for (const name of routeNames.filter(key => routes[key].method === 'GET')) {
      await sendRequest(name, await fixture.buildRequest(name), 'stored data');
    }
  };

  return {
    buildRequest: name => fixture.buildRequest(name),
    sendRequest,
    sendBadValues,
    readStoredData,
    failures,
  };
};

test('every route has a request builder', () => {
  expect(Object.keys(requestBuilders).sort()).toEqual([...routeNames].sort());
});

describe.each(routeNames)('%s', name => {
  test('accepts the request that the other tests mutate', async () => {
    const {buildRequest, sendRequest} = await createFuzzer();
    const reply = await sendRequest(name, await buildRequest(name));
    expect(reply.statusCode).toBeLessThan(300);
  });

  test('survives malformed HTTP', async () => {
    const {buildRequest, sendRequest, failures} = await createFuzzer();
    for (const [label, mutateHttp] of Object.entries(httpMutations)) {
      await sendRequest(name, await buildRequest(name), label, mutateHttp);
    }
    expect(failures).toEqual([]);
  });
});

test.each(
  routeNames.filter(
    name => routes[name].params || routes[name].query || routes[name].body,
  ),
)('%s survives a bad value in each field', async name => {
  const fuzzer = await createFuzzer();
  // Only the body can be replaced as a whole.
  const paths = listPaths(await fuzzer.buildRequest(name)).filter(
    path => path.length > 1 || path[0] === 'body',
  );
  await fuzzer.sendBadValues(name, paths, fuzzer.buildRequest);
  await fuzzer.readStoredData();
  expect(fuzzer.failures).toEqual([]);
});

test.each(otherSchedules)(
  'addMedicine survives a bad value in each field of the $kind schedule',
  async schedule => {
    const fuzzer = await createFuzzer();
    const schedulePath = ['body', 'details', 'schedule'];
    await fuzzer.sendBadValues(
      'addMedicine',
      listPaths(schedule, schedulePath),
      async name =>
        replaceAtPath(await fuzzer.buildRequest(name), schedulePath, schedule),
    );
    await fuzzer.readStoredData();
    expect(fuzzer.failures).toEqual([]);
  },
);

test.each([
  ['1900-01-01', 0],
  ['2199-12-31', LAST_INSTANT],
])(
  'every route survives all dates at %s and all instants at %d',
  async (date, instant) => {
    const fuzzer = await createFuzzer();
    for (const name of routeNames) {
      const validJson = JSON.stringify(await fuzzer.buildRequest(name));
      const extremeJson = validJson
        .replace(/"\d{4}-\d\d-\d\d"/g, `"${date}"`)
        .replace(/:\d{13}\b/g, `:${instant}`);
      if (extremeJson !== validJson) {
        await fuzzer.sendRequest(name, JSON.parse(extremeJson), extremeJson);
      }
    }
    await fuzzer.readStoredData();
    expect(fuzzer.failures).toEqual([]);
  },
);
