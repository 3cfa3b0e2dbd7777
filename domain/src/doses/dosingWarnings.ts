import type {Dose, ShownDose} from '../model/dose';
import type {Medicine} from '../model/medicine';
import type {Instant} from '../model/primitives';
import {sumQuantities} from '../quantity/arithmetic';
import {usualGapAfter} from '../schedule/usualGap';
import {DAY, HOUR} from '../time/dates';

export type Intake = {takenAt: Instant; amount: number};
export type TakenDose = Dose & {takenAt: Instant; takenAmount: number};

/** `other` is the nearest taken dose: it says when, and by whom it was recorded. */
export type DosingWarning =
  | {kind: 'tooSoon'; other: TakenDose; usualGap: number}
  | {kind: 'leastGap'; other: TakenDose; leastGap: number}
  | {kind: 'dailyMaximum'; other: TakenDose; total: number; maximum: number};

export const isTaken = (dose: Dose): dose is TakenDose =>
  dose.state === 'taken';

/** The most taken in any 24 hours that hold this intake, which may be backdated. */
const busiestDayTotal = (intake: Intake, others: TakenDose[]): number => {
  const intakes = [
    intake,
    ...others.map(({takenAt, takenAmount}) => ({takenAt, amount: takenAmount})),
  ];
  const isInDayEnding = ({takenAt}: Intake, end: Intake): boolean =>
    takenAt <= end.takenAt && end.takenAt - takenAt < DAY;
  return Math.max(
    ...intakes
      .filter(end => isInDayEnding(intake, end))
      .map(end =>
        sumQuantities(
          intakes
            .filter(each => isInDayEnding(each, end))
            .map(each => each.amount),
        ),
      ),
  );
};

/** What to ask about before `dose` is recorded as taken. None of it forbids that. */
export const dosingWarnings = (
  dose: ShownDose,
  intake: Intake,
  medicine: Medicine,
  knownDoses: readonly Dose[],
): DosingWarning[] => {
  const distanceTo = ({takenAt}: TakenDose): number =>
    Math.abs(takenAt - intake.takenAt);
  const others = knownDoses
    .filter(isTaken)
    .filter(({id, medicineId}) => medicineId === medicine.id && id !== dose.id)
    .sort((a, b) => distanceTo(a) - distanceTo(b));
  const [other] = others;
  if (!other) {
    return [];
  }

  const {schedule} = medicine;
  if (schedule.kind !== 'asNeeded') {
    const earlier = other.scheduledAt < dose.scheduledAt ? other : dose;
    const usualGap = usualGapAfter(earlier, medicine) ?? 0;
    return distanceTo(other) < usualGap / 2
      ? [{kind: 'tooSoon', other, usualGap}]
      : [];
  }

  const warnings: DosingWarning[] = [];
  const leastGap = (schedule.leastGapHours ?? 0) * HOUR;
  if (distanceTo(other) < leastGap) {
    warnings.push({kind: 'leastGap', other, leastGap});
  }
  const maximum = schedule.dailyMaximum ?? Infinity;
  const total = busiestDayTotal(intake, others);
  if (total > maximum) {
    warnings.push({kind: 'dailyMaximum', other, total, maximum});
  }
  return warnings;
};
