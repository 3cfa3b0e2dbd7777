import {indexById} from '../collections';
import {isTaken} from '../doses/dosingWarnings';
import {plannedDoses} from '../doses/generate';
import {byDueTime, stateAt} from '../doses/state';
import type {Dose} from '../model/dose';
import type {Medicine} from '../model/medicine';
import type {Instant} from '../model/primitives';
import {usualGapAfter} from '../schedule/usualGap';
import {addDays, laterDate} from '../time/dates';
import {localDateOf} from '../time/zones';
import {regimenAfter, type Regimen, type RegimenChange} from './change';

/** A dose that a change adds, removes, moves or resizes. */
export type DoseMove =
  {before: Dose; after: Dose | null} | {before: null; after: Dose};

/** `next` follows `previous`, a taken or due dose, by under half of `usualGap`. */
export type ShortGap = {
  previous: Dose;
  next: Dose;
  gap: number;
  usualGap: number;
};

export type ChangePreview = {
  today: DoseMove[];
  /** Ask before saving when there is any. */
  shortGaps: ShortGap[];
};

// Widening steps, so a daily medicine is not planned a year ahead.
const SEARCH_DAYS = [14, 120, 1_500];

/** A medicine's next doses that will ring, due ones included, even months ahead. */
export const nextDoses = (
  {patient, doses}: Regimen,
  medicine: Medicine,
  now: Instant,
  count: number,
): Dose[] => {
  const willRing = (dose: Dose): boolean =>
    dose.kind === 'scheduled' && stateAt(dose, now) === 'pending';
  const known = doses.filter(dose => dose.medicineId === medicine.id);
  const found = known.filter(willRing).sort(byDueTime);

  let from = laterDate(
    addDays(patient.generatedThrough, 1),
    medicine.startDate,
  );
  for (const days of SEARCH_DAYS) {
    if (found.length >= count) {
      break;
    }
    found.push(
      ...plannedDoses(medicine, patient, from, addDays(from, days - 1)).filter(
        dose => willRing(dose) && !known.some(({id}) => id === dose.id),
      ),
    );
    from = addDays(from, days);
  }
  return found.slice(0, count);
};

const movesToday = (
  before: Regimen,
  after: Regimen,
  now: Instant,
): DoseMove[] => {
  const todaysIds = [before, after].flatMap(({patient, doses}) => {
    const today = localDateOf(now, patient.timeZone);
    return doses.filter(dose => dose.localDate === today).map(({id}) => id);
  });
  const [oldDoses, newDoses] = [before, after].map(({doses}) =>
    indexById(doses),
  );
  const shownAs = (move: DoseMove): Dose => move.after ?? (move.before as Dose);

  return [...new Set(todaysIds)]
    .map(
      id =>
        ({
          before: oldDoses?.get(id) ?? null,
          after: newDoses?.get(id) ?? null,
        }) as DoseMove,
    )
    .filter(
      move =>
        move.before?.scheduledAt !== move.after?.scheduledAt ||
        move.before?.amount !== move.after?.amount,
    )
    .sort((a, b) => byDueTime(shownAs(a), shownAs(b)));
};

const findShortGaps = (
  oldMedicine: Medicine,
  before: Regimen,
  after: Regimen,
  now: Instant,
): ShortGap[] => {
  const medicine =
    after.medicines.find(({id}) => id === oldMedicine.id) ?? oldMedicine;

  /** Ignores a gap that was already short, when `oldNext` followed `previous`. */
  const checkGap = (
    previous?: Dose,
    next?: Dose,
    oldNext?: Dose,
  ): ShortGap[] => {
    if (!previous || !next) {
      return [];
    }
    // The longer usual gap, so that weekly to daily and daily to weekly both ask.
    const oldUsualGap = usualGapAfter(previous, oldMedicine) ?? 0;
    const usualGap = Math.max(
      oldUsualGap,
      usualGapAfter(previous, medicine) ?? 0,
    );
    const gap = next.scheduledAt - (previous.takenAt ?? previous.scheduledAt);
    const isCausedByChange =
      usualGap > oldUsualGap ||
      next.scheduledAt < (oldNext?.scheduledAt ?? Infinity);
    return isCausedByChange && gap < usualGap / 2
      ? [{previous, next, gap, usualGap}]
      : [];
  };

  const [lastTaken] = before.doses
    .filter(isTaken)
    .filter(dose => dose.medicineId === medicine.id)
    .sort((a, b) => b.takenAt - a.takenAt);
  const [first, second] = nextDoses(after, medicine, now, 2);
  const [oldFirst, oldSecond] = nextDoses(before, oldMedicine, now, 2);
  const isFirstDue = first !== undefined && first.scheduledAt <= now;
  return [
    ...checkGap(lastTaken, first, oldFirst),
    ...(isFirstDue ? checkGap(first, second, oldSecond) : []),
  ];
};

/** What an edit or a zone change would do, to show before it is saved. */
export const previewChange = (
  before: Regimen,
  change: RegimenChange,
  now: Instant,
): ChangePreview => {
  const after = regimenAfter(before, change);
  return {
    today: movesToday(before, after, now),
    shortGaps: before.medicines.flatMap(medicine =>
      findShortGaps(medicine, before, after, now),
    ),
  };
};
