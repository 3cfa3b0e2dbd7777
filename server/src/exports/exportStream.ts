import {Readable} from 'node:stream';
import {MINUTE} from '@dosewren/domain';

export const IDLE_TIMEOUT_MS = 2 * MINUTE;

/**
 * Pulls from `chunks` only as fast as the client reads. If `chunks` throws or
 * the client stalls, the stream fails, and Fastify then closes the connection
 * without the final HTTP chunk, which clients report as a failed download.
 */
export const createExportStream = (chunks: AsyncIterable<string>): Readable => {
  async function* readWithTimeout(): AsyncGenerator<string> {
    const timeout = setTimeout(
      () => stream.destroy(new Error(`Export idle for ${IDLE_TIMEOUT_MS} ms`)),
      IDLE_TIMEOUT_MS,
    );
    try {
      for await (const chunk of chunks) {
        timeout.refresh();
        yield chunk;
      }
    } finally {
      clearTimeout(timeout);
    }
  }
  const stream = Readable.from(readWithTimeout(), {objectMode: false});
  return stream;
};
