import {setImmediate} from 'node:timers/promises';
import type {Clock} from '../../src/shared/ports/clock';

/** A shared promise would retain every killed process. */
const waitForever = () => new Promise<never>(() => {});

/**
 * One life of the app. Everything that it asks of the phone is a step, and once
 * it is killed no step starts or answers, just as when a process ends.
 */
export const createAppProcess = (onStep: (name: string) => void) => {
  const underWay = new Set<Promise<unknown>>();
  const cleanUps = new Set<() => void>();
  let isAlive = true;
  let isSuspended = false;
  const overdueTimers = new Set<() => void>();

  const step = async <Result>(name: string, work: () => Promise<Result>) => {
    if (isAlive) {
      onStep(name);
    }
    if (!isAlive) {
      return waitForever();
    }
    const result = work();
    underWay.add(result);
    await Promise.allSettled([result]);
    underWay.delete(result);
    return isAlive ? result : waitForever();
  };

  /** Ends a subscription when the process ends, if it has not ended before. */
  const own = (cleanUp: () => void) => {
    cleanUps.add(cleanUp);
    return () => {
      cleanUps.delete(cleanUp);
      cleanUp();
    };
  };

  return {
    step,
    own,
    isAlive: () => isAlive,

    /** A copy of a port, in which each of these methods is a step. */
    stepping: <Port extends object>(
      name: string,
      port: Port,
      methods = Object.keys(port),
    ): Port => ({
      ...port,
      ...Object.fromEntries(
        methods.map(method => [
          method,
          (...args: unknown[]) =>
            step(`${name}.${method}`, async () =>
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
        const fire = () => {
          cancel();
          callback();
        };
        const cancelBaseTimer = baseClock.after(delayMs, () =>
          isSuspended ? overdueTimers.add(fire) : fire(),
        );
        const cancel = own(() => {
          cancelBaseTimer();
          overdueTimers.delete(fire);
        });
        return cancel;
      },
    }),

    /** No timer fires until `resume`, as in a background app. */
    suspend: () => {
      isSuspended = true;
    },
    resume: () => {
      isSuspended = false;
      overdueTimers.forEach(fire => fire());
    },

    /** Resolves once the app waits for nothing but the clock. */
    settled: async () => {
      do {
        await Promise.allSettled(underWay);
        await setImmediate();
      } while (underWay.size > 0);
    },

    kill: () => {
      isAlive = false;
      cleanUps.forEach(cleanUp => cleanUp());
      cleanUps.clear();
    },
  };
};
export type AppProcess = ReturnType<typeof createAppProcess>;
