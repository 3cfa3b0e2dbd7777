import type {Dose} from '../model/dose';

export type Tally = Record<Dose['state'], number>;
export type DayAdherence = 'all' | 'partial' | 'none';

type Counted = Pick<Dose, 'kind' | 'state'>;

export const createEmptyTally = (): Tally => ({
  pending: 0,
  taken: 0,
  skipped: 0,
  missed: 0,
});

/** Increments `tally` for the dose's state. As-needed doses do not count. */
export const countDose = (tally: Tally, {kind, state}: Counted): Tally => {
  if (kind !== 'asNeeded') {
    tally[state] += 1;
  }
  return tally;
};

export const tallyOf = (doses: readonly Counted[]): Tally =>
  doses.reduce(countDose, createEmptyTally());

/** A whole percentage, or null with no doses. Only all is 100, and only none is 0. */
export const adherencePercent = ({
  taken,
  skipped,
  missed,
}: Tally): number | null => {
  const total = taken + skipped + missed;
  if (total === 0) {
    return null;
  }
  const percent = Math.round((taken * 100) / total);
  return taken > 0 && taken < total
    ? Math.min(99, Math.max(1, percent))
    : percent;
};

/** A day with a pending dose is never 'all': the user still has one to take. */
export const getDayAdherence = (tally: Tally): DayAdherence | null => {
  const percent = adherencePercent(tally);
  if (percent === null) {
    return null;
  }
  if (percent === 0) {
    return 'none';
  }
  return percent === 100 && tally.pending === 0 ? 'all' : 'partial';
};
