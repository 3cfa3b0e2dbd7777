import {getLocalDay, MINUTE} from './calendar';
import {createDose, listOccurrences} from './schedule';
import {
  isAnswered,
  type Model,
  type ModelDose,
  type ModelMedicine,
  type Occurrence,
} from './state';

export const DAYS_AHEAD = 7;

export const getToday = (model: Model, now: number) =>
  getLocalDay(now, model.settings.timeZone);

export const listDoses = (
  model: Model,
  predicate: (dose: ModelDose) => boolean,
) => {
  const matches: {medicine: ModelMedicine; dose: ModelDose}[] = [];
  for (const medicine of model.medicines.values()) {
    for (const dose of medicine.doses.values()) {
      if (predicate(dose)) {
        matches.push({medicine, dose});
      }
    }
  }
  return matches;
};

export const findDose = (medicine: ModelMedicine, doseId: string) =>
  [...medicine.doses.values()].findLast(dose => dose.id === doseId);

/** Whether `dose` is unanswered, rings, and is within its grace period. */
export const isDue = (model: Model, dose: ModelDose, now: number) =>
  dose.dueAt <= now &&
  now < dose.graceEndsAt &&
  !dose.isQuiet &&
  !isAnswered(model, dose);

export const generateDoses = (model: Model, now: number) => {
  const firstDay = model.lastGeneratedDay + 1;
  const lastDay = getToday(model, now) + DAYS_AHEAD;
  for (const medicine of model.medicines.values()) {
    const occurrences = listOccurrences(model, medicine, firstDay, lastDay);
    for (const occurrence of occurrences) {
      medicine.doses.set(occurrence.key, createDose(occurrence));
    }
  }
  model.lastGeneratedDay = Math.max(model.lastGeneratedDay, lastDay);
};

const listUnmarkedDoses = (model: Model) =>
  listDoses(model, dose => !dose.isMarkedMissed && !isAnswered(model, dose));

export const getNextMissedAt = (model: Model) =>
  Math.min(...listUnmarkedDoses(model).map(({dose}) => dose.missedAt));

export const markMissedDoses = (model: Model, now: number) => {
  for (const {dose} of listUnmarkedDoses(model)) {
    dose.isMarkedMissed = dose.missedAt <= now;
    if (dose.isMarkedMissed && !dose.isQuiet) {
      model.alertedDoseIds.add(dose.id);
    }
  }
};

const restartGrace = (model: Model, dose: ModelDose, startAt: number) => {
  dose.graceEndsAt = startAt + model.settings.graceMinutes * MINUTE;
  dose.missedAt = dose.graceEndsAt;
};

const makeQuiet = (model: Model, dose: ModelDose, now: number) => {
  dose.isQuiet = true;
  restartGrace(model, dose, now);
};

/**
 * Moves the future unanswered doses of `medicine` to its current schedule.
 * `shouldBackfill` decides whether a new dose earlier today is created.
 */
export const rescheduleDoses = (
  model: Model,
  medicine: ModelMedicine,
  now: number,
  shouldBackfill: (occurrence: Occurrence) => boolean,
) => {
  const today = getToday(model, now);
  const movable = new Map(
    [...medicine.doses].filter(
      ([, dose]) => dose.dueAt > now && !isAnswered(model, dose),
    ),
  );
  movable.forEach(({key}) => medicine.doses.delete(key));

  const movedIntoPast: ModelDose[] = [];
  const occurrences = listOccurrences(
    model,
    medicine,
    today - 2,
    model.lastGeneratedDay,
  ).filter(({key}) => !medicine.doses.has(key));
  for (const occurrence of occurrences) {
    const previous = movable.get(occurrence.key);
    const dose = {...createDose(occurrence), id: previous?.id};
    if (dose.dueAt > now) {
      medicine.doses.set(dose.key, dose);
    } else if (previous) {
      movedIntoPast.push(dose);
    } else if (dose.day === today && shouldBackfill(occurrence)) {
      if (dose.graceEndsAt <= now) {
        makeQuiet(model, dose, now);
      }
      medicine.doses.set(dose.key, dose);
    }
  }

  // The latest one is due now, unless another dose of the medicine already is.
  for (const dose of movedIntoPast.reverse()) {
    if ([...medicine.doses.values()].some(other => isDue(model, other, now))) {
      makeQuiet(model, dose, now);
    } else {
      dose.dueAt = now - (now % MINUTE);
      restartGrace(model, dose, dose.dueAt);
    }
    medicine.doses.set(dose.key, dose);
  }
};
