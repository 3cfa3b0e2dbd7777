import type {Dose, LoggedAction} from '../model/dose';
import {MINUTE} from '../time/dates';

// Every action is kept, and an undo cancels only what its user had seen.
// So a dose's state depends on the set of its actions, never on their order.

export type TakenAction = Extract<LoggedAction, {kind: 'taken'}>;
export type Answer = Extract<LoggedAction, {kind: 'taken' | 'skip'}>;
type Log = Pick<Dose, 'actions'>;

const DOUBLE_DOSE_GAP = 30 * MINUTE;

export const byTap = (a: LoggedAction, b: LoggedAction): number =>
  a.at - b.at || (a.clientId < b.clientId ? -1 : 1);

export const hasAction = ({actions}: Log, clientId: string): boolean =>
  actions.some(action => action.clientId === clientId);

/** The Takens and Skips that no undo has cancelled, earliest first. */
export const standingAnswers = ({actions}: Log): Answer[] => {
  const undone = actions.flatMap(action =>
    action.kind === 'undo' ? action.seen : [],
  );
  return actions.filter(
    (action): action is Answer =>
      (action.kind === 'taken' || action.kind === 'skip') &&
      !undone.includes(action.clientId),
  );
};

export const standingTakens = (dose: Log): TakenAction[] =>
  standingAnswers(dose).filter(answer => answer.kind === 'taken');

/** What an undo or a correction of this dose carries as `seen`. */
export const seenAnswerIds = (dose: Log): string[] =>
  standingAnswers(dose).map(answer => answer.clientId);

/** Another Taken that stands beside this one, to tell its user of. */
export const otherTaken = (
  dose: Log,
  clientId: string,
): {action: TakenAction; possibleDoubleDose: boolean} | null => {
  const takens = standingTakens(dose);
  const own = takens.find(taken => taken.clientId === clientId);
  const action = takens.find(taken => taken !== own);
  return own && action
    ? {
        action,
        possibleDoubleDose: Math.abs(own.at - action.at) > DOUBLE_DOSE_GAP,
      }
    : null;
};
