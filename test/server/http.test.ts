import {SERVER_TIME_HEADER} from '@dosewren/domain';
import {handlers} from '../../server/src/api/handlers';
import {createLogger} from '../../server/src/logger';
import {outcomeOf, send} from './client';
import {createMemoryServer} from './memoryServer';
import {createTestPatient, onWeekdays} from './patient';
import {TEST_START} from './testServer';

const post = (payload, type = 'application/json') => ({
  method: 'POST',
  url: '/v1/sign-in-codes',
  headers: {'content-type': type},
  payload,
});

test.each([
  ['the health check', {url: '/health'}, 200, undefined],
  ['a ping', {method: 'HEAD', url: '/v1/ping'}, 204, undefined],
  ['no token', {url: '/v1/support'}, 401, 'unauthenticated'],
  ['an unknown route', {url: '/v1/nothing'}, 404, 'not_found'],
  ['a broken URL', {url: '/v1/patients/%zz/home'}, 400, 'invalid_input'],
  ['broken JSON', post('{"email":'), 400, 'invalid_input'],
  ['an empty body', post(''), 400, 'invalid_input'],
  ['another media type', post('<a/>', 'text/xml'), 400, 'invalid_input'],
  ['an oversized body', post({email: 'a'.repeat(70_000)}), 413, 'too_large'],
])(
  '%s is answered with the server time, and never cached',
  async (_, request, status, code) => {
    const reply = await createMemoryServer().api.inject(request);
    expect(reply.statusCode).toBe(status);
    expect(reply.body ? reply.json().code : undefined).toBe(code);
    expect(reply.headers).toMatchObject({
      [SERVER_TIME_HEADER]: String(TEST_START),
      'cache-control': 'no-store',
    });
  },
);

test('a refusal names the field at fault and the problem', async () => {
  const ann = await createTestPatient(createMemoryServer());
  await expect(
    ann.add({schedule: onWeekdays([], ['08:00'], 0.333)}),
  ).rejects.toMatchObject({
    code: 'invalid_input',
    field: 'details.schedule.times.0.amount',
    message: 'tooManyDecimals',
  });
  await expect(ann.doses('2020-01-01', '2027-01-01')).rejects.toMatchObject({
    field: 'to',
    message: 'outOfRange',
  });
});

test('the OpenAPI document describes every route', async () => {
  const {paths} = (
    await createMemoryServer().api.inject('/openapi.json')
  ).json();
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({operationId}) => operationId).sort()).toEqual(
    Object.keys(handlers).sort(),
  );

  const {responses, security} = paths['/v1/patients/{patientId}/home'].get;
  expect(security).toEqual([{session: []}]);
  expect(responses[200].content['application/json'].schema.required).toContain(
    'revision',
  );
  expect(responses[204].content).toBeUndefined();
});

test.each([
  [['loopback'], [401, 429, 401]],
  [[], [401, 429, 429]],
])(
  'trusting the proxies %j, one request a minute gives %j',
  async (trustedProxies, statuses) => {
    const {api} = createMemoryServer({
      settings: {trustedProxies, requestsPerMinute: 1},
    });
    const from = address =>
      api.inject({url: '/v1/support', headers: {'x-forwarded-for': address}});
    const replies = [
      await from('192.0.2.1'),
      await from('192.0.2.1'),
      await from('192.0.2.2'),
    ];
    expect(replies.map(({statusCode}) => statusCode)).toEqual(statuses);
    expect(replies[1].json().code).toBe('rate_limited');
    expect(replies[1].headers).toHaveProperty('retry-after');
    expect((await api.inject('/v1/ping')).statusCode).toBe(204);
  },
);

test('logs and failures hold no token, code, address or medicine name', async () => {
  let log = '';
  const server = createMemoryServer({
    logger: createLogger('debug', {write: line => (log += line)}),
  });
  const ann = await createTestPatient(server);
  await ann.add();
  await send(server, 'getHome', {
    params: ann.params,
    query: {revision: 'Metformin'},
  });
  jest
    .spyOn(server.store, 'transaction')
    .mockRejectedValueOnce(new Error(`params: ${ann.email},\n at Metformin`));
  expect(await outcomeOf(ann.take('08:00'))).toBe('internal');

  expect(log).toContain('"route":"/v1/patients/:patientId/medicines"');
  expect(log).toContain('http.test.ts');
  expect(log).not.toMatch(new RegExp(`[" ]${server.codeFor(ann.email)}\\b`));
  for (const secret of [
    ann.email,
    ann.id,
    '127.0.0.1',
    'Metformin',
    ...Object.values(ann.tokens),
  ]) {
    expect(log).not.toContain(secret);
  }
});
