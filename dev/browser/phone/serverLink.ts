import {callDevServer} from '../callDevServer';
import type {Device} from '../standIns/device';
import type {SharedClock} from '../standIns/sharedClock';

export type ServerLink = {
  /** Moves the server's clock and this phone's. Other phones follow. */
  advanceTo(instant: number): Promise<void>;
  /** Takes up the server's clock and pushes without waiting for the next poll. */
  catchUp(offsetMs: number): Promise<void>;
  /** Waits for the app's requests to end, but not for one that hangs. */
  settle(): Promise<void>;
};

const POLL_MS = 1000;
const SETTLE_STEP_MS = 25;
const SETTLE_STEPS = 120;

const pause = (ms: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, ms));

export const linkToServer = (
  {services: {network, push}}: Device,
  clock: SharedClock,
  wakeApp: () => void,
): ServerLink => {
  let isAheadOfServer = false;

  const catchUp = async (offsetMs: number): Promise<void> => {
    clock.follow(offsetMs);
    const token = await push?.token();
    if (push && token && network.isOnline()) {
      for (const message of await callDevServer('pushes/collect', {token})) {
        wakeApp();
        await push.inject(message);
      }
    }
  };

  const settle = async (): Promise<void> => {
    let steps = 0;
    do {
      await pause(SETTLE_STEP_MS);
    } while (network.isBusy() && ++steps < SETTLE_STEPS);
  };

  const advanceServer = async (to: number): Promise<void> => {
    const {offsetMs} = await callDevServer('clock/advance', {to});
    isAheadOfServer = false;
    await catchUp(offsetMs);
  };

  const poll = async (): Promise<void> =>
    isAheadOfServer
      ? advanceServer(clock.system.now())
      : catchUp((await callDevServer('clock/read')).offsetMs);

  const pollIfConnected = (): void => {
    if (navigator.onLine) {
      poll().catch(console.debug);
    }
  };
  setInterval(pollIfConnected, POLL_MS);
  // Captured, so that the server's clock moves before the app sends anything.
  window.addEventListener('online', pollIfConnected, {capture: true});

  return {
    catchUp,
    settle,
    advanceTo: async instant => {
      // The server would take a request that spans the jump for a wrong clock.
      await settle();
      if (navigator.onLine) {
        await advanceServer(instant);
      } else {
        isAheadOfServer = true;
        clock.follow(instant - Date.now());
      }
    },
  };
};
