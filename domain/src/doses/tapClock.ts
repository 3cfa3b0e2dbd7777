import type {DoseAction} from '../model/dose';
import type {Instant} from '../model/primitives';

/** A tap's time on the server's clock, given the phone's clock at sending. */
export const correctTapTime = (
  at: Instant,
  sentAt: Instant,
  now: Instant,
): Instant => Math.max(0, now - Math.max(0, sentAt - at));

export const correctActionTimes = (
  action: DoseAction,
  sentAt: Instant,
  now: Instant,
): DoseAction => {
  const at = correctTapTime(action.at, sentAt, now);
  if (action.kind === 'skip' || action.kind === 'undo') {
    return {...action, at};
  }
  // A time that the user chose did not come from the phone's clock.
  const isChosen = action.takenAt !== action.at;
  return {...action, at, takenAt: isChosen ? Math.min(action.takenAt, at) : at};
};
