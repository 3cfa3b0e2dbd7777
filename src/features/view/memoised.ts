import {MINUTE, startOfMinute, type Dose, type Instant} from '@dosewren/domain';
import type {Clock} from '../../shared/ports/clock';
import {haveSameItems} from './keepIdentity';

/** Computes again only when an input changes or the clock could have changed a dose. */
export const memoised = <Result extends {doses: Dose[]} | null>(
  clock: Clock,
  readInputs: () => unknown[],
  compute: (now: Instant, previous: Result | undefined) => Result,
): (() => Result) => {
  let last:
    | {inputs: unknown[]; from: Instant; until: Instant; result: Result}
    | undefined;
  return () => {
    const now = clock.now();
    const inputs = readInputs();
    if (
      !last ||
      now < last.from ||
      now >= last.until ||
      !haveSameItems(inputs, last.inputs)
    ) {
      const result = compute(now, last?.result);
      const until = (result?.doses ?? []).reduce(
        (soonest, {state, missedAt}) =>
          state === 'pending' ? Math.min(soonest, missedAt) : soonest,
        startOfMinute(now) + MINUTE,
      );
      last = {inputs, from: now, until, result};
    }
    return last.result;
  };
};
