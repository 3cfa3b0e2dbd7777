import {setImmediate} from 'node:timers/promises';
import type {Clock} from '../../src/shared/ports/clock';

/** A shared promise would retain every killed process. */
const waitForever = () => new Promise<never>(() => {});

/**
 * Simulates one app process. Each asynchronous port call is a step. After `kill`,
 * no step starts or resolves.
 */
export const createAppProcess = (onStep: (name: string) => void) => {
  const inFlightSteps = new Set<Promise<unknown>>();
  const cleanUps = new Set<() => void>();
  let isAlive = true;
  let isSuspended = false;
  const overdueTimers = new Set<() => void>();

  const runStep = async <Result>(
    name: string,
    operation: () => Promise<Result>,
  ) => {
    if (isAlive) {
      onStep(name);
    }
    if (!isAlive) {
      return waitForever();
    }
    const result = operation();
    inFlightSteps.add(result);
    await Promise.allSettled([result]);
    inFlightSteps.delete(result);
    return isAlive ? result : waitForever();
  };

  /** Runs `cleanUp` on `kill`, or earlier if the returned function is called. */
  const registerCleanUp = (cleanUp: () => void) => {
    cleanUps.add(cleanUp);
    return () => {
      cleanUps.delete(cleanUp);
      cleanUp();
    };
  };

  return {
    runStep,
    registerCleanUp,
    isAlive: () => isAlive,

    /** Returns a copy of `port` in which each call to one of `methods` is a step. */
    wrapPort: <Port extends object>(
      name: string,
      port: Port,
      methods = Object.keys(port),
    ): Port => ({
      ...port,
      ...Object.fromEntries(
        methods.map(method => [
          method,
          (...args: unknown[]) =>
            runStep(`${name}.${method}`, async () =>
              Reflect.apply(
                Reflect.get(port, method) as () => unknown,
                port,
                args,
              ),
            ),
        ]),
      ),
    }),

    /** Timers count elapsed time on `baseClock`, whatever `getTime` reads. */
    createClock: (baseClock: Clock, getTime: () => number): Clock => ({
      now: getTime,
      after: (delayMs, callback) => {
        if (!isAlive) {
          return () => {};
        }
        const fireTimer = () => {
          cancelTimer();
          callback();
        };
        const cancelBaseTimer = baseClock.after(delayMs, () =>
          isSuspended ? overdueTimers.add(fireTimer) : fireTimer(),
        );
        const cancelTimer = registerCleanUp(() => {
          cancelBaseTimer();
          overdueTimers.delete(fireTimer);
        });
        return cancelTimer;
      },
    }),

    /** No timer fires until `resume`, as in a background app. */
    suspend: () => {
      isSuspended = true;
    },
    resume: () => {
      isSuspended = false;
      overdueTimers.forEach(fireTimer => fireTimer());
    },

    /** Resolves when no step is in flight. Timers may still be pending. */
    waitUntilIdle: async () => {
      do {
        await Promise.allSettled(inFlightSteps);
        await setImmediate();
      } while (inFlightSteps.size > 0);
    },

    kill: () => {
      isAlive = false;
      cleanUps.forEach(cleanUp => cleanUp());
      cleanUps.clear();
    },
  };
};
export type AppProcess = ReturnType<typeof createAppProcess>;
