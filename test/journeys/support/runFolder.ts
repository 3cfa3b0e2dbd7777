import {randomBytes} from 'node:crypto';
import {tmpdir} from 'node:os';
import path from 'node:path';

// Workers inherit the name, so runs side by side share nothing.
const runName = (process.env.JOURNEY_RUN ??= randomBytes(4).toString('hex'));

export const runFolder = path.join(tmpdir(), `dosewren-journeys-${runName}`);
export const appFolder = path.join(runFolder, 'app');
export const resultsFolder = path.join(runFolder, 'results');

export const databaseOfWorker = (parallelIndex: number) =>
  `dosewren_journeys_${runName}_${parallelIndex}` as const;
