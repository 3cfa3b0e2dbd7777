export type SerialQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs each task after the one before it has ended, however that ended. */
export const createSerialQueue = (): SerialQueue => {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
};

/** Runs a task one at a time. Calls made during a run share the next run. */
export const coalesced = (task: () => Promise<void>): (() => Promise<void>) => {
  const inTurn = createSerialQueue();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= inTurn(() => {
      next = undefined;
      return task();
    }));
};
