import {
  isOpen,
  MINUTE,
  startOfMinute,
  type Dose,
  type Instant,
} from '@dosewren/domain';
import {bookingOf, type ReminderMemory} from '../memory';
import type {Situation} from './situation';

/** One sounding for doses of one minute, not yet put into words. */
export type Ring = {
  id: string;
  kind: 'due' | 'snooze' | 'repeat';
  at: Instant;
  doses: Dose[];
};

const LEAST_GAP_BEFORE_REPEAT = 2 * MINUTE;

/**
 * A missed dose can still be taken late, but not once its medicine's next dose
 * is due: two reminders side by side would invite a double dose.
 */
export const listRemindableDoses = ({view, now}: Situation): Dose[] => {
  const lastDueAt = new Map<string, Instant>();
  for (const {medicineId, scheduledAt} of view.doses) {
    if (scheduledAt > now) {
      break;
    }
    lastDueAt.set(medicineId, scheduledAt);
  }
  // Compares `missedAt`, not `state`: on a slow clock, the server marks a dose
  // missed before its reminder has rung.
  return view.doses.filter(
    dose =>
      dose.kind === 'scheduled' &&
      isOpen(dose) &&
      (now < dose.missedAt ||
        lastDueAt.get(dose.medicineId) === dose.scheduledAt),
  );
};

/** Takes doses by due time, and stops at the first ring that cannot fit. */
export const dueRings = (
  doses: readonly Dose[],
  {now, phone}: Situation,
): Ring[] => {
  const rings: Ring[] = [];
  let ring: Ring | undefined;
  let ahead = 0;
  for (const dose of doses) {
    if (ring && dose.scheduledAt - ring.at < MINUTE) {
      ring.doses.push(dose);
    } else if (ahead > phone.capacity) {
      break;
    } else {
      const at = startOfMinute(dose.scheduledAt);
      ring = {id: `due:${at / MINUTE}`, kind: 'due', at, doses: [dose]};
      rings.push(ring);
      ahead += at > now ? 1 : 0;
    }
  }
  return rings;
};

export const kindOfRing = (id: string): Ring['kind'] =>
  id.split(':')[0] as Ring['kind'];

const followUps = (
  due: Ring,
  kind: Ring['kind'],
  timeOf: (dose: Dose) => Instant | undefined,
): Ring[] => {
  const times = due.doses.map(timeOf);
  const distinct = [...new Set(times)];
  return distinct
    .filter(at => at !== undefined)
    .map(at => ({
      id: `${kind}:${due.at / MINUTE}:${at - due.at}`,
      kind,
      at,
      // Sharing the list lets its wording be shared too.
      doses:
        distinct.length === 1
          ? due.doses
          : due.doses.filter((_, index) => times[index] === at),
    }));
};

export const snoozedUntil = (
  {snoozes}: ReminderMemory,
  {id, scheduledAt}: Dose,
): Instant | undefined =>
  snoozes.find(each => each.doseId === id && each.scheduledAt === scheduledAt)
    ?.until;

export const snoozeRings = (due: Ring, {memory}: Situation): Ring[] =>
  memory.snoozes.some(({scheduledAt}) => startOfMinute(scheduledAt) === due.at)
    ? followUps(due, 'snooze', dose => snoozedUntil(memory, dose))
    : [];

/** A repeat comes halfway from the first reminder to the end of grace. */
export const repeatRings = (due: Ring, {memory, now}: Situation): Ring[] =>
  followUps(due, 'repeat', dose => {
    if (due.at > now) {
      return startOfMinute((due.at + dose.graceEndsAt) / 2);
    }
    const rangAt = startOfMinute(bookingOf(memory, due.id, dose.id)?.at ?? now);
    const at = startOfMinute((rangAt + dose.graceEndsAt) / 2);
    const lastRing = snoozedUntil(memory, dose) ?? rangAt;
    return at - lastRing >= LEAST_GAP_BEFORE_REPEAT ? at : undefined;
  });
