import type {Clock} from '../../shared/ports/clock';

const DOUBLE_TAP_MS = 2_000;

/** For taps that make something new each time, so no state shows them to be repeats. */
export type DoubleTapGuard = {
  /** Resolves to null if the tap just before this one had the same `intent`. */
  once<Result>(
    intent: unknown[],
    act: () => Promise<Result>,
  ): Promise<Result | null>;
};

export const createDoubleTapGuard = (clock: Clock): DoubleTapGuard => {
  let last: {key: string; at: number} | undefined;
  return {
    once: async (intent, act) => {
      const tap = {key: JSON.stringify(intent), at: clock.now()};
      if (last?.key === tap.key && Math.abs(tap.at - last.at) < DOUBLE_TAP_MS) {
        return null;
      }
      last = tap;
      try {
        return await act();
      } catch (error) {
        last = undefined;
        throw error;
      }
    },
  };
};
