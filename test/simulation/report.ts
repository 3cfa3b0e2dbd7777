import type {RunResult} from './simulate';

export const DAYS_PER_RUN = 122;
export const TRACE_TAIL_LENGTH = 30;

export const sumCounts = (results: RunResult[]) => {
  const totals: Record<string, number> = {};
  for (const [name, count] of results.flatMap(({counts}) =>
    Object.entries(counts),
  )) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  return totals;
};

export const formatCounts = (counts: Record<string, number>) =>
  Object.keys(counts)
    .sort()
    .map(name => `${counts[name].toLocaleString('en').padStart(10)}  ${name}`)
    .join('\n');

export const formatViolation = ({seed, violation, trace}: RunResult) =>
  [
    `Violation in seed ${seed}: ${violation}`,
    ...trace.slice(-TRACE_TAIL_LENGTH).map(line => `  ${line}`),
    `Full trace: npm run simulate -- --replay ${seed}\n`,
  ].join('\n');
