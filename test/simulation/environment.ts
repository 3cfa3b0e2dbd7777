import {createStillClock} from '../../dev/standIns/adjustableClock';
import {DAY, formatInstant} from './model/calendar';
import {createRandom} from './random';

const EARLIEST_START = Date.parse('2027-01-01T00:00Z');
const START_RANGE_DAYS = 730;

export type Task = () => unknown;

/** The random numbers, clock, task queue, counters and trace of one run. */
export const createEnvironment = (seed: number) => {
  const random = createRandom(seed);
  const clock = createStillClock(
    EARLIEST_START +
      random.nextInteger(0, START_RANGE_DAYS) * DAY +
      random.nextInteger(0, DAY),
  );
  const readyTasks: Task[] = [];
  const counts: Record<string, number> = {};
  const trace: {at: number; message: string}[] = [];

  return {
    random,
    clock,
    readyTasks,
    counts,
    isServerDown: false,
    /** Cleared for the final sync. */
    areFaultsEnabled: true,
    /** Returns a function that cancels the task. */
    scheduleTask: (delayMs: number, task: Task) =>
      clock.after(delayMs, () => readyTasks.push(task)),
    incrementCount: (name: string, amount = 1) => {
      counts[name] = (counts[name] ?? 0) + amount;
    },
    logEvent: (message: string) => trace.push({at: clock.now(), message}),
    formatTrace: () =>
      trace.map(({at, message}) => `${formatInstant(at)} ${message}`),
  };
};
export type Environment = ReturnType<typeof createEnvironment>;
