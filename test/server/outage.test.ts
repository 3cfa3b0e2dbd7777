import {once} from 'node:events';
import {createServer} from 'node:net';
import {createLogger} from '../../server/src/logger';
import {createPostgresStore} from '../../server/src/store/postgres/createPostgresStore';
import {call, outcomeOf} from './client';
import {withPostgres} from './eachStore';
import {createTestPatient} from './patient';
import {createTestServer} from './testServer';

const postgres = withPostgres();
const logger = createLogger('error', {write: () => {}});

test('a write that loses its connection is a 503 and leaves nothing, and its retry counts once', async () => {
  const server = postgres.start({logger});
  const ann = await createTestPatient(server);
  await ann.add();
  const {transaction} = server.store;
  jest.spyOn(server.store, 'transaction').mockImplementationOnce(work =>
    transaction(async tx => {
      const result = await work(tx);
      await postgres.dropConnections();
      return result;
    }),
  );

  expect(await outcomeOf(ann.refill(10, {clientId: 'box'}))).toBe(
    'unavailable',
  );
  expect((await ann.medicine()).stockQty).toBe(30);
  expect((await ann.refill(10, {clientId: 'box'})).medicine.stockQty).toBe(40);
});

test('with no database, every answer but the ping is a 503, so nobody is signed out', async () => {
  const deadEnd = createServer(socket => socket.destroy()).listen(
    0,
    '127.0.0.1',
  );
  await once(deadEnd, 'listening');
  const store = createPostgresStore(
    `postgresql://nobody@127.0.0.1:${deadEnd.address().port}/none`,
    logger,
  );
  const server = createTestServer(store, {logger});
  try {
    expect((await server.api.inject('/health')).statusCode).toBe(503);
    expect((await server.api.inject('/v1/ping')).statusCode).toBe(204);
    expect([
      await outcomeOf(call(server, 'getSupportDesk', {}, 'token')),
      await outcomeOf(
        call(server, 'refreshSession', {body: {refreshToken: 'token'}}),
      ),
      await outcomeOf(
        call(server, 'requestSignInCode', {body: {email: 'ann@example.com'}}),
      ),
    ]).toEqual(Array(3).fill('unavailable'));
  } finally {
    await store.close();
    deadEnd.close();
  }
});
