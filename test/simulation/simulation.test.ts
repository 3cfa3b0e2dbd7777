import {formatViolation, sumCounts} from './report';
import {simulatePatient, type RunResult} from './simulate';

/** Chosen so that every count that is tested below is positive. */
const SEEDS = [1, 6, 12];
const DAY_COUNT = 40;
const TIMEOUT_MS = 600_000;

const results: RunResult[] = [];
beforeAll(async () => {
  for (const seed of SEEDS) {
    results.push(await simulatePatient(seed, DAY_COUNT));
  }
}, TIMEOUT_MS);

test('a short simulation has no violation', () => {
  const violations = results.filter(({violation}) => violation);
  expect(violations.map(formatViolation).join('\n')).toBe('');
});

test.each([
  'alerts: missed doses',
  'app: syncs compared with the server',
  'changes: editMedicine',
  'faults: kills between two steps',
  'faults: offline periods',
  'faults: replyLost',
  'reminders: on time',
  'reminders: snoozes on time',
  'reminders: with names hidden',
  'taps: taken',
  "taps: Taken on a group's notification",
])('it counts at least one of "%s"', name => {
  expect(sumCounts(results)[name]).toBeGreaterThan(0);
});

test(
  'the same seed gives the same trace',
  async () => {
    const {trace} = await simulatePatient(SEEDS[0], DAY_COUNT);
    expect(trace).toEqual(results[0].trace);
  },
  TIMEOUT_MS,
);
