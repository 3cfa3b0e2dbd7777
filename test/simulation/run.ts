import {fork} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {build} from 'esbuild';
import {z} from 'zod';
import {DAYS_PER_RUN, formatCounts, formatViolation, sumCounts} from './report';
import {simulatePatient, type RunResult} from './simulate';

const DAYS_PER_YEAR = 365.25;
const WORKER_PATH = join(__dirname, '../../build/simulation/worker.cjs');

const optionsSchema = z.object({
  years: z.coerce.number().positive().default(100),
  workers: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.min(2, availableParallelism())),
  'first-seed': z.coerce.number().int().default(1),
  replay: z.coerce.number().int().optional(),
});
type Options = z.infer<typeof optionsSchema>;

const parseOptions = () => {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map(name => [
      name,
      {type: 'string' as const},
    ]),
  );
  return optionsSchema.parse(parseArgs({options}).values);
};

const replaySeed = async (seed: number) => {
  const {trace, violation} = await simulatePatient(seed, DAYS_PER_RUN);
  console.log(trace.join('\n'));
  console.log(violation ?? 'No violation.');
  return violation === undefined;
};

/** tsx instruments every closure and import, which slows a long run. */
const bundleWorker = () =>
  build({
    entryPoints: [join(__dirname, 'worker.ts')],
    outfile: WORKER_PATH,
    bundle: true,
    platform: 'node',
    packages: 'external',
    alias: {'@dosewren/domain': join(__dirname, '../../domain/src/index.ts')},
  });

/** Runs seeds from the shared `queue` in a child process until it is empty. */
const runWorker = async (
  queue: number[],
  onResult: (result: RunResult) => void,
) => {
  const worker = fork(WORKER_PATH, {
    execArgv: ['--max-semi-space-size=64'],
    env: {...process.env, NODE_ENV: 'production'},
  });
  const sendNextSeed = () =>
    queue.length > 0 ? worker.send(queue.shift()!) : worker.disconnect();
  worker.on('message', (result: RunResult) => {
    onResult(result);
    sendNextSeed();
  });
  sendNextSeed();
  const [exitCode] = await once(worker, 'exit');
  if (exitCode !== 0) {
    throw new Error(`A simulation worker exited with code ${exitCode}`);
  }
};

const runSeeds = async ({years, workers, 'first-seed': firstSeed}: Options) => {
  const startedAt = Date.now();
  await bundleWorker();
  const runCount = Math.ceil((years * DAYS_PER_YEAR) / DAYS_PER_RUN);
  const queue = Array.from({length: runCount}, (_, index) => firstSeed + index);
  console.log(
    `Simulating seeds ${firstSeed} to ${queue.at(-1)}, ${DAYS_PER_RUN} days each.`,
  );

  const results: RunResult[] = [];
  const collectResult = (result: RunResult) => {
    results.push(result);
    if (result.violation) {
      console.log(formatViolation(result));
    } else if (results.length % 10 === 0) {
      console.log(`${results.length} of ${runCount} runs finished.`);
    }
  };
  await Promise.all(
    Array.from({length: workers}, () => runWorker(queue, collectResult)),
  );

  const counts = sumCounts(results);
  const violationCount = results.filter(({violation}) => violation).length;
  const patientYears = (counts['run: patient-days'] ?? 0) / DAYS_PER_YEAR;
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(formatCounts(counts));
  console.log(
    `${patientYears.toFixed(1)} patient-years passed in ${seconds} s. Violations: ${violationCount}.`,
  );
  return violationCount === 0;
};

const main = async () => {
  const options = parseOptions();
  const hasPassed =
    options.replay === undefined
      ? await runSeeds(options)
      : await replaySeed(options.replay);
  process.exitCode = hasPassed ? 0 : 1;
};

void main();
