import {isTaken, type TakenDose} from '../doses/dosingWarnings';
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

export type ShortGap = {lastTaken: TakenDose; next: Dose; usualGap: number};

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
  const [oldDoses, newDoses] = [before, after].map(
    ({doses}) => new Map(doses.map(dose => [dose.id, dose])),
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

const shortGapOf = (
  old: Medicine,
  before: Regimen,
  after: Regimen,
  now: Instant,
): ShortGap[] => {
  const medicine = after.medicines.find(({id}) => id === old.id) ?? old;
  const [lastTaken] = before.doses
    .filter(isTaken)
    .filter(dose => dose.medicineId === old.id)
    .sort((a, b) => b.takenAt - a.takenAt);
  const [next] = nextDoses(after, medicine, now, 1);
  if (!lastTaken || !next) {
    return [];
  }
  // The old gap, so that turning a weekly medicine into a daily one asks too.
  const usualGap =
    usualGapAfter(lastTaken, old) ?? usualGapAfter(lastTaken, medicine) ?? 0;
  const wasDueAt = nextDoses(before, old, now, 1)[0]?.scheduledAt ?? Infinity;
  return next.scheduledAt < wasDueAt &&
    next.scheduledAt - lastTaken.takenAt < usualGap / 2
    ? [{lastTaken, next, usualGap}]
    : [];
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
      shortGapOf(medicine, before, after, now),
    ),
  };
};
