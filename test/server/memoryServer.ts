import {createMemoryStore} from './memoryStore/createMemoryStore';
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

/** The whole server with no database, and no socket unless it is told to listen. */
export const createMemoryServer = (options?: TestServerOptions): TestServer =>
  createTestServer(createMemoryStore(), options);
