import fastq from 'fastq';

const CONCURRENCY = 2;

const queue = fastq.promise(
  (task: () => Promise<unknown>) => task(),
  CONCURRENCY,
);

/**
 * Limits the export work of the whole process, so that any number of exports
 * leaves pool connections and CPU time for other requests. `task` must not
 * wait for a client or call `runExportTask`.
 */
export const runExportTask = <Result>(
  task: () => Promise<Result>,
): Promise<Result> => queue.push(task) as Promise<Result>;
