import {once} from 'node:events';
import {createServer} from 'node:net';
import {LOOPBACK} from './loopback';

/** Its two-line message is all that the user needs to see. */
export class PortProblem extends Error {}

/** The port that a setting names, once it has proved to be free. */
export const freePortFrom = async (
  setting: string,
  fallback: number,
): Promise<number> => {
  const chosen = process.env[setting] || fallback;
  try {
    const probe = createServer().listen(Number(chosen), LOOPBACK);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return Number(chosen);
  } catch (error) {
    const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw new PortProblem(
      `Port ${chosen} ${isTaken ? 'is already in use' : 'cannot be used'}.\nChoose another: ${setting}=${fallback + 1} npm run dev`,
    );
  }
};
