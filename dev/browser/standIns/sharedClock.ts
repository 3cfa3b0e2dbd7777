import type {Clock} from '../../../src/shared/ports/clock';
import {
  createRunningClock,
  type AdjustableClock,
} from '../../standIns/adjustableClock';

export type SharedClock = {
  /** Stops at every alarm on its way, as the system does. */
  system: AdjustableClock;
  /** Sleeps through a jump, as an app does: its timers fire at the end. */
  app: Clock;
  follow(offsetMs: number): void;
};

/** Runs as far ahead of this computer's clock as the dev server's does. */
export const createSharedClock = (initialOffsetMs: number): SharedClock => {
  let currentOffsetMs = initialOffsetMs;
  const system = createRunningClock(initialOffsetMs);

  return {
    system,
    app: {
      now: system.now,
      after: (delayMs, callback) => {
        let isWanted = true;
        const cancel = system.after(delayMs, () =>
          queueMicrotask(() => isWanted && callback()),
        );
        return () => {
          isWanted = false;
          cancel();
        };
      },
    },
    follow: offsetMs => {
      // A slow reply may carry an offset that is already out of date.
      if (offsetMs > currentOffsetMs) {
        currentOffsetMs = offsetMs;
        system.moveTo(Date.now() + offsetMs);
      }
    },
  };
};
