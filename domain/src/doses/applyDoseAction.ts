import {Refusal} from '../contract/errors';
import type {Dose, DoseAction, LoggedAction} from '../model/dose';
import type {Medicine, StockChange} from '../model/medicine';
import {settleDoseStock} from '../stock/ledger';
import {MINUTE} from '../time/dates';
import {localDateOf} from '../time/zones';
import {byTap, hasAction, standingAnswers} from './actionLog';
import {openDose, plannedDoseById, type DoseSettings} from './generate';
import {UNDO_WINDOW, isOpen} from './state';

const GRACE_AFTER_UNDO = 5 * MINUTE;

export type DoseOutcome<Known extends Medicine | undefined> = {
  /** Null when nothing is left of the dose, which is then removed. */
  dose: Dose | null;
  medicine: Known;
  stockChange: StockChange | null;
};

/** The server's one refusal of an action. It is judged by the taps' times. */
export const checkDoseAction = (dose: Dose, action: DoseAction): void => {
  if (action.kind !== 'undo') {
    return;
  }
  const isExpired = standingAnswers(dose).some(
    answer =>
      action.seen.includes(answer.clientId) &&
      // Each tap is corrected by its own request, so allow for their delays.
      action.at - answer.at > UNDO_WINDOW + MINUTE,
  );
  if (isExpired) {
    throw new Refusal('undo_expired', 'A dose can be undone for 24 hours.');
  }
};

const recorded = (dose: Dose, actions: LoggedAction[]): Dose | null => {
  const answers = standingAnswers({actions});
  const takens = answers.filter(answer => answer.kind === 'taken');
  const deciding = takens[0] ?? answers[0];
  if (!deciding) {
    return null;
  }
  const correction = actions
    .filter(action => action.kind === 'correct')
    .filter(({seen}) => takens.some(taken => seen.includes(taken.clientId)))
    .pop();
  const intake = correction ?? takens[0];
  return {
    ...dose,
    ...(dose.kind === 'asNeeded' &&
      intake && {
        scheduledAt: intake.takenAt,
        localDate: localDateOf(intake.takenAt, dose.timeZone),
      }),
    actions,
    state: intake ? 'taken' : 'skipped',
    recordedAt: deciding.at,
    recordedBy: deciding.by,
    takenAt: intake?.takenAt ?? null,
    takenAmount: intake?.amount ?? null,
  };
};

/** The schedule may have changed while the dose was recorded, so a future dose follows `planned`. */
const reopenDose = (
  dose: Dose,
  undoneAt: number,
  planned: Dose | undefined,
): Dose | null => {
  if (dose.kind === 'asNeeded' || dose.kind === 'withdrawn') {
    return null;
  }
  // An undo can sync late. A dose that has alerted is past, and is never moved or removed.
  const isFuture = dose.scheduledAt > undoneAt && !dose.alerted;
  if (isFuture && planned && planned.scheduledAt > undoneAt) {
    return planned;
  }
  if (isFuture && !planned) {
    return null;
  }
  return {
    ...openDose(dose),
    kind: planned ? dose.kind : 'quiet',
    missedAt: Math.max(dose.missedAt, undoneAt + GRACE_AFTER_UNDO),
  };
};

const getDoseAfterAction = (
  dose: Dose,
  action: LoggedAction,
  medicine: Medicine | undefined,
  settings: DoseSettings,
): Dose | null => {
  const actions = [...dose.actions, action].sort(byTap);
  const answered = recorded(dose, actions);
  if (answered) {
    return answered;
  }
  if (isOpen(dose)) {
    const isStored = dose.kind === 'scheduled' || dose.kind === 'quiet';
    return isStored ? {...dose, actions} : null;
  }
  const planned = medicine && plannedDoseById(dose.id, medicine, settings);
  const open = reopenDose(dose, action.at, planned);
  return open && {...open, actions, alerted: dose.alerted};
};

/**
 * What an action does, on the phone and on the server alike. An action that
 * the dose already has does nothing. A phone may not know a deleted medicine.
 */
export const applyDoseAction = <Known extends Medicine | undefined>(
  before: Dose,
  action: LoggedAction,
  medicine: Known,
  settings: DoseSettings,
): DoseOutcome<Known> => {
  if (hasAction(before, action.clientId)) {
    return {dose: before, medicine, stockChange: null};
  }
  const after = getDoseAfterAction(before, action, medicine, settings);
  if (!medicine) {
    return {dose: after, medicine, stockChange: null};
  }
  const stock = settleDoseStock(medicine, before, after, action.at);
  return {
    dose: after && {...after, deducted: stock.deducted},
    medicine: stock.medicine as Known,
    stockChange: stock.stockChange,
  };
};
