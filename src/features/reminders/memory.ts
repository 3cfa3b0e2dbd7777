import {DAY, MINUTE, type Instant, type ShownDose} from '@dosewren/domain';
import type {ReminderData} from './notificationData';

export const SNOOZE_MINUTES = 10;

const KEPT_FOR = 2 * DAY;
const KEPT_ANSWERS = 20;

/** A notification that the phone accepted. Once `at` has passed, it has rung. */
export type Booking = {id: string; at: Instant; doseIds: string[]};

/** It lapses if the dose is moved from `scheduledAt`. */
export type Snooze = {doseId: string; scheduledAt: Instant; until: Instant};

/** What only this phone knows about an account's reminders. */
export type ReminderMemory = {
  bookings: Booking[];
  snoozes: Snooze[];
  /** The latest presses of Taken and Snooze, which a phone may report twice. */
  answers: string[];
};

export const emptyMemory: ReminderMemory = {
  bookings: [],
  snoozes: [],
  answers: [],
};

export const bookingOf = (
  {bookings}: ReminderMemory,
  id: string,
  doseId: string,
): Booking | undefined =>
  bookings.find(each => each.id === id && each.doseIds.includes(doseId));

/** A reminder that was seen has rung, even if its booking was never saved. */
export const withRung = (
  memory: ReminderMemory,
  id: string,
  {at, doses}: ReminderData,
): ReminderMemory => {
  const doseIds = doses
    .map(dose => dose.id)
    .filter(doseId => !bookingOf(memory, id, doseId));
  return doseIds.length === 0
    ? memory
    : {...memory, bookings: [...memory.bookings, {id, at, doseIds}]};
};

export const withSnooze = (
  memory: ReminderMemory,
  doses: readonly ShownDose[],
  now: Instant,
): ReminderMemory => ({
  ...memory,
  snoozes: [
    ...memory.snoozes.filter(
      ({doseId}) => !doses.some(({id}) => id === doseId),
    ),
    ...doses.map(({id, scheduledAt}) => ({
      doseId: id,
      scheduledAt,
      until: now + SNOOZE_MINUTES * MINUTE,
    })),
  ],
});

export const withAnswer = (
  memory: ReminderMemory,
  answer: string,
): ReminderMemory => ({
  ...memory,
  answers: [...memory.answers, answer].slice(-KEPT_ANSWERS),
});

export const withoutOld = (
  memory: ReminderMemory,
  now: Instant,
): ReminderMemory => ({
  ...memory,
  bookings: memory.bookings.filter(({at}) => now - at < KEPT_FOR),
  snoozes: memory.snoozes.filter(({until}) => now - until < KEPT_FOR),
});
