import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls until `getValue` returns a truthy value. The test's timeout bounds it. */
export const waitForCondition = async <Value>(
  getValue: () => Value | Promise<Value>,
) => {
  while (true) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS, undefined, {ref: false});
  }
};
