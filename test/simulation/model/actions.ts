import {MINUTE} from './calendar';
import {findDose} from './doses';
import {createDose, findOccurrence} from './schedule';
import {
  incrementVersion,
  toHundredths,
  type DoseRecord,
  type Model,
  type ModelAction,
  type ModelDose,
  type ModelMedicine,
} from './state';

/** The Takens and Skips that no undo has cancelled. */
export const listAnswers = (actions: ModelAction[]) =>
  actions.filter(
    ({kind, clientId}) =>
      (kind === 'taken' || kind === 'skip') &&
      !actions.some(
        other => other.kind === 'undo' && other.seen!.includes(clientId),
      ),
  );

/** The latest correction of an uncancelled Taken, or else the earliest such Taken. */
const findIntake = (actions: ModelAction[]) => {
  const takens = listAnswers(actions).filter(({kind}) => kind === 'taken');
  const correction = actions.findLast(
    ({kind, seen}) =>
      kind === 'correct' &&
      takens.some(({clientId}) => seen!.includes(clientId)),
  );
  return correction ?? takens[0];
};

const isAfterCount = (medicine: ModelMedicine, intake?: ModelAction) =>
  intake !== undefined && intake.takenAt! >= medicine.countedAt;

const updateStock = (
  medicine: ModelMedicine,
  previous: DoseRecord | undefined,
  intake: ModelAction | undefined,
) => {
  const before = isAfterCount(medicine, previous?.intake)
    ? previous!
    : {consumed: 0, deducted: 0};
  const consumed = isAfterCount(medicine, intake)
    ? toHundredths(intake!.amount!)
    : 0;
  const deducted =
    consumed > before.consumed
      ? before.deducted + Math.min(consumed - before.consumed, medicine.stock)
      : Math.min(before.deducted, consumed);
  medicine.stock -= deducted - before.deducted;
  return {consumed, deducted};
};

const reopenDose = (
  model: Model,
  medicine: ModelMedicine,
  dose: ModelDose,
  undoneAt: number,
) => {
  const occurrence = findOccurrence(model, medicine, dose.key);
  const isFuture = dose.dueAt > undoneAt && !model.alertedDoseIds.has(dose.id);
  if (isFuture && !occurrence) {
    medicine.doses.delete(dose.key);
  } else if (isFuture && occurrence!.dueAt > undoneAt) {
    Object.assign(dose, createDose(occurrence!));
  } else {
    dose.isQuiet ||= !occurrence;
    dose.missedAt = Math.max(dose.missedAt, undoneAt + 5 * MINUTE);
    dose.isMarkedMissed = false;
  }
};

export const applyAction = (
  model: Model,
  medicine: ModelMedicine,
  doseId: string,
  action: ModelAction,
) => {
  const previous = model.records.get(doseId);
  const actions = [...(previous?.actions ?? []), action].sort(
    (a, b) => a.at - b.at,
  );
  const answers = listAnswers(actions);
  const intake = findIntake(actions);
  model.records.set(doseId, {
    actions,
    answers,
    intake,
    ...updateStock(medicine, previous, intake),
    version: incrementVersion(model),
  });

  const dose = findDose(medicine, doseId);
  if (dose && previous?.answers.length && answers.length === 0) {
    reopenDose(model, medicine, dose, action.at);
  }
};

export const applyRefill = (
  model: Model,
  medicine: ModelMedicine,
  quantity: number,
  tappedAt: number,
) => {
  incrementVersion(model);
  if (tappedAt >= medicine.countedAt) {
    medicine.stock += toHundredths(quantity);
  }
};
