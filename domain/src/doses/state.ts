import {ACTIVITY_LENGTH} from '../contract/home';
import type {Dose, DoseState} from '../model/dose';
import type {Instant} from '../model/primitives';
import {DAY} from '../time/dates';

export const UNDO_WINDOW = DAY;

/** The state by the clock, which the server's job may not have stored yet. */
export const stateAt = (
  dose: Pick<Dose, 'state' | 'missedAt'>,
  now: Instant,
): DoseState =>
  dose.state === 'pending' && dose.missedAt <= now ? 'missed' : dose.state;

/** Returns the same object unless the clock has made it missed. */
export const withStateAt = (dose: Dose, now: Instant): Dose =>
  stateAt(dose, now) === dose.state ? dose : {...dose, state: 'missed'};

/** Neither taken nor skipped. */
export const isOpen = ({state}: Pick<Dose, 'state'>): boolean =>
  state === 'pending' || state === 'missed';

/** A dose that an undo made pending after its grace period is not due. */
export const isDoseDue = (dose: Dose, now: Instant): boolean =>
  dose.kind === 'scheduled' &&
  dose.state === 'pending' &&
  dose.scheduledAt <= now &&
  now < dose.graceEndsAt;

export const canUndo = (dose: Dose, now: Instant): boolean =>
  dose.recordedAt !== null && now - dose.recordedAt <= UNDO_WINDOW;

export const isTakenLate = (dose: Dose): boolean =>
  dose.kind !== 'asNeeded' &&
  dose.takenAt !== null &&
  dose.takenAt > dose.graceEndsAt;

/** Whether caretakers are to be told when this dose becomes missed. */
export const alertsWhenMissed = (
  dose: Pick<Dose, 'kind' | 'alerted'>,
): boolean => dose.kind === 'scheduled' && !dose.alerted;

const byText = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const byDueTime = (a: Dose, b: Dose): number =>
  a.scheduledAt - b.scheduledAt || byText(a.name, b.name) || byText(a.id, b.id);

/** When a dose was recorded, or else became missed. */
export const eventTimeOf = (dose: Dose): Instant =>
  dose.recordedAt ?? dose.missedAt;

/** The last five doses that were recorded or missed, newest first. */
export const recentActivity = (doses: readonly Dose[]): Dose[] =>
  doses
    .filter(dose => dose.state !== 'pending')
    .sort((a, b) => eventTimeOf(b) - eventTimeOf(a) || byDueTime(b, a))
    .slice(0, ACTIVITY_LENGTH);
