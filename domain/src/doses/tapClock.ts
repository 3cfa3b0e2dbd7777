import type {ClockSample} from '../contract/route';
import type {DoseAction} from '../model/dose';
import type {Instant} from '../model/primitives';
import {MINUTE} from '../time/dates';

/** A smaller difference between two clock offsets is network latency. */
const OFFSET_TOLERANCE_MS = MINUTE;

const getOffset = ({phoneTime, serverTime}: ClockSample): number =>
  phoneTime - serverTime;

/** Whether the phone's clock was set between the two samples. */
export const hasClockChanged = (a: ClockSample, b: ClockSample): boolean =>
  Math.abs(getOffset(a) - getOffset(b)) > OFFSET_TOLERANCE_MS;

/**
 * The clock was set at an unknown time between `before` and `after`. Uses the
 * offset that puts `at` between them, and that of the nearer sample if both do.
 */
const estimateAcrossClockChange = (
  at: Instant,
  before: ClockSample,
  after: ClockSample,
): Instant => {
  const interval = Math.max(0, after.serverTime - before.serverTime);
  const sinceBefore = at - before.phoneTime;
  const untilAfter = after.phoneTime - at;
  const isPossible = (duration: number): boolean =>
    duration >= 0 && duration <= interval;

  const precedesChange =
    isPossible(sinceBefore) &&
    (!isPossible(untilAfter) || sinceBefore < untilAfter);
  return precedesChange
    ? before.serverTime + sinceBefore
    : after.serverTime - Math.min(Math.max(0, untilAfter), interval);
};

/**
 * Converts `at` from the phone's clock to the server's. `sentAt` is the phone's
 * clock at sending, and `clockSample` is its last sample before the tap.
 */
export const correctTapTime = (
  at: Instant,
  sentAt: Instant,
  now: Instant,
  clockSample?: ClockSample,
): Instant => {
  const currentSample = {phoneTime: sentAt, serverTime: now};
  const corrected =
    clockSample && hasClockChanged(clockSample, currentSample)
      ? estimateAcrossClockChange(at, clockSample, currentSample)
      : at - getOffset(currentSample);
  return Math.min(Math.max(0, corrected), now);
};

export const correctActionTimes = (
  action: DoseAction,
  sentAt: Instant,
  now: Instant,
  clockSample?: ClockSample,
): DoseAction => {
  const at = correctTapTime(action.at, sentAt, now, clockSample);
  if (action.kind === 'skip' || action.kind === 'undo') {
    return {...action, at};
  }
  // A time that the user chose did not come from the phone's clock.
  const isChosen = action.takenAt !== action.at;
  return {...action, at, takenAt: isChosen ? Math.min(action.takenAt, at) : at};
};
