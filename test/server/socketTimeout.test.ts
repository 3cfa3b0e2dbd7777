import {createLogger} from '../../server/src/logger';
import {
  createPool,
  rethrowAsStoreError,
} from '../../server/src/store/postgres/connection';
import {StoreUnavailable} from '../../server/src/store/store';
import {withPostgres} from './eachStore';

const postgres = withPostgres();

test('a query with no reply within the socket timeout fails and leaves the pool', async () => {
  const pool = createPool(postgres.url(), createLogger('silent'), 1000);

  const query = pool.query('select pg_sleep(3600)').catch(rethrowAsStoreError);

  await expect(query).rejects.toBeInstanceOf(StoreUnavailable);
  expect(pool.totalCount).toBe(0);
  await pool.end();
});
