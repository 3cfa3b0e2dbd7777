import {once} from 'node:events';
import {createExportStream, IDLE_TIMEOUT_MS} from './exportStream';

const CHUNK = 'x'.repeat(100_000);

let chunkCount;
async function* generateEndlessChunks() {
  for (chunkCount = 1; ; chunkCount++) {
    yield CHUNK;
  }
}

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}));
afterEach(() => jest.useRealTimers());

test('only one chunk is generated ahead of the reader', async () => {
  const stream = createExportStream(generateEndlessChunks());

  await once(stream, 'readable');
  await flushPromises();

  expect(chunkCount).toBe(1);
});

test('a stalled reader fails the stream after the idle timeout', async () => {
  const stream = createExportStream(generateEndlessChunks());
  await once(stream, 'readable');

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  const [error] = await once(stream, 'error');
  expect(error.message).toMatch(/idle/);
});

test('each read restarts the idle timeout', async () => {
  const stream = createExportStream(generateEndlessChunks());
  await once(stream, 'readable');

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  stream.read();
  await flushPromises();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(stream.destroyed).toBe(false);
});
