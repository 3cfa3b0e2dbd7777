import {
  otherTaken,
  standingAnswers,
  standingTakens,
  type Dose,
  type ErrorCode,
  type TakenAction,
} from '@dosewren/domain';
import type {DoseEntry, OutboxEntry} from './outboxEntry';

/** Something that the user must hear about a tap. It stays until dismissed. */
export type Notice = {id: string} & (
  | {kind: 'refused'; entry: OutboxEntry; code: ErrorCode}
  | {
      kind: 'alreadyTaken' | 'possibleDoubleDose' | 'skipOverruled';
      entry: DoseEntry;
      other: TakenAction;
    }
  | {kind: 'outboxDamaged'}
);

/** What to tell of an accepted action, given the dose as the server now has it. */
export const conflictNotice = (
  entry: DoseEntry,
  stored: Dose | null,
): Notice | null => {
  if (!stored) {
    return null;
  }
  const id = entry.action.clientId;
  const second = otherTaken(stored, id);
  if (second) {
    const kind = second.possibleDoubleDose
      ? 'possibleDoubleDose'
      : 'alreadyTaken';
    return {id, kind, entry, other: second.action};
  }
  const [other] = standingTakens(stored);
  const isStandingSkip = standingAnswers(stored).some(
    answer => answer.kind === 'skip' && answer.clientId === id,
  );
  return other && isStandingSkip
    ? {id, kind: 'skipOverruled', entry, other}
    : null;
};
