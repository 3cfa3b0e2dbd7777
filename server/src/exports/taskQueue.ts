import fastq from 'fastq';

/** `task` must not wait for a client or add a task to the same queue. */
type TaskRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

const createTaskQueue = (concurrency: number): TaskRunner => {
  const queue = fastq.promise(
    (task: () => Promise<unknown>) => task(),
    concurrency,
  );
  return <Result>(task: () => Promise<Result>) =>
    queue.push(task) as Promise<Result>;
};

/** Shared by all exports, so they leave pool connections for other requests. */
export const runQueryTask = createTaskQueue(2);

/** Rendering is CPU-bound, so a second document at once would only add memory. */
export const runRenderTask = createTaskQueue(1);
