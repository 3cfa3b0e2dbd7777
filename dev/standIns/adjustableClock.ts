import type {Clock} from '../../src/shared/ports/clock';

export interface AdjustableClock extends Clock {
  /** Fires the timers on the way in order, each at its own time. */
  advance(durationMs: number): void;
  /** Advances to a later instant, or jumps back to an earlier one. */
  moveTo(instant: number): void;
  /** Lets a test stop at each timer and wait for the work that it starts. */
  nextTimerAt(): number | null;
}

type Timer = {at: number; callback: () => void};

/** setTimeout fires at once for any longer delay. */
const LONGEST_TIMEOUT = 2 ** 31 - 1;

const createClock = (
  baseTime: () => number,
  initialOffset: number,
  onTimersChange?: () => void,
): AdjustableClock => {
  let offset = initialOffset;
  let timers: Timer[] = [];

  const now = (): number => baseTime() + offset;

  const advanceTo = (instant: number): void => {
    for (let next = timers[0]; next && next.at <= instant; next = timers[0]) {
      timers.shift();
      offset += Math.max(0, next.at - now());
      next.callback();
    }
    offset += Math.max(0, instant - now());
    onTimersChange?.();
  };

  return {
    now,
    advance: durationMs => advanceTo(now() + durationMs),
    moveTo: instant => {
      offset += Math.min(0, instant - now());
      advanceTo(instant);
    },
    nextTimerAt: () => timers[0]?.at ?? null,
    after: (delayMs, callback) => {
      const timer = {at: now() + Math.max(0, delayMs), callback};
      timers = [...timers, timer].sort((a, b) => a.at - b.at);
      onTimersChange?.();
      return () => {
        timers = timers.filter(other => other !== timer);
        onTimersChange?.();
      };
    },
  };
};

/** Moves only when it is told to. */
export const createStillClock = (startAt: number): AdjustableClock =>
  createClock(() => 0, startAt);

/** Ticks with the system's clock, `offsetMs` ahead of it. */
export const createRunningClock = (offsetMs = 0): AdjustableClock => {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const clock = createClock(Date.now, offsetMs, () => {
    clearTimeout(timeout);
    const next = clock.nextTimerAt();
    if (next !== null) {
      const delay = Math.min(Math.max(0, next - clock.now()), LONGEST_TIMEOUT);
      timeout = setTimeout(() => clock.advance(0), delay);
    }
  });
  return clock;
};
