// A job worker for a test to kill. It blocks in its first push send.
// Usage: node --import=tsx hangingWorker.ts DATABASE_URL NOW
import {writeSync} from 'node:fs';
import {createLogger} from '../../server/src/logger';
import {createPostgresStore} from '../../server/src/store/postgres/createPostgresStore';
import {createTestServer} from './testServer';

const [databaseUrl, now] = process.argv.slice(2);

/** Blocks the event loop too, so that the send timeout cannot release the batch. */
const blockForever = async () => {
  writeSync(process.stdout.fd, 'sending\n');
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
};

const store = createPostgresStore(databaseUrl, createLogger('silent'));
void createTestServer(store, {
  now: Number(now),
  pushSender: {send: blockForever},
}).runJobs();
