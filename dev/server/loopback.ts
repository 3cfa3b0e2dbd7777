import {Refusal} from '@dosewren/domain';
import type {FastifyRequest} from 'fastify';

export const LOOPBACK = '127.0.0.1';

/**
 * Any site open in a developer's browser can send requests to loopback, from
 * its own origin or by pointing its name here.
 */
export const refuseOtherSites = async ({
  hostname,
  host,
  headers: {origin},
}: FastifyRequest): Promise<void> => {
  const isLocal = hostname === LOOPBACK || hostname === 'localhost';
  if (!isLocal || (origin && origin !== `http://${host}`)) {
    throw new Refusal(
      'no_access',
      'The dev server answers only its own pages.',
    );
  }
};
