import {HOUR, MINUTE, type Dose} from '@dosewren/domain';
import {bookingOf} from '../memory';
import type {MorningNotice} from './morningNotices';
import {snoozedUntil, type Ring} from './rings';
import {SCHEDULING_MARGIN, type Situation} from './situation';

/** How late the phone may be with a notification before the app rings it. */
export const DELIVERY_TIMEOUT = MINUTE;

/** Android can defer an inexact alarm by an hour or more, which exceeds a grace period. */
const MAX_ALARM_DELAY = 2 * HOUR;

type Triage = {
  ahead: Ring[];
  imminentIds: string[];
  /** Each holds only its doses that have not rung. */
  overdue: Ring[];
};

/** Rewriting what the phone is about to deliver could lose it or double it. */
const isImminent = (
  {id, at}: Pick<Ring, 'id' | 'at'>,
  {now, phone}: Situation,
): boolean =>
  at <= now + SCHEDULING_MARGIN &&
  now < at + DELIVERY_TIMEOUT &&
  phone.pendingIds.has(id);

const isShown = (ring: Ring, {phone}: Situation): boolean =>
  phone.shown.some(({id}) => id === ring.id);

const shouldRingNow = (
  dose: Dose,
  ring: Ring,
  situation: Situation,
): boolean => {
  const {memory, phone, now} = situation;
  // Android goes on listing a trigger whose alarm was lost or deferred.
  const isStillPending =
    phone.pendingIds.has(ring.id) && !isShown(ring, situation);
  const hasRung =
    !isStillPending && bookingOf(memory, ring.id, dose.id) !== undefined;
  // An undo makes an old dose pending again. Ringing it would invite a double dose.
  const isWithinGrace = now < dose.graceEndsAt;
  // The plan cancels an overdue trigger, so the app must ring in its place.
  const isDeferred = isStillPending && now < ring.at + MAX_ALARM_DELAY;
  switch (ring.kind) {
    case 'due':
      return (
        !hasRung &&
        (isWithinGrace || isDeferred) &&
        snoozedUntil(memory, dose) === undefined
      );
    case 'snooze':
      return !hasRung;
    case 'repeat':
      return isStillPending && isWithinGrace;
  }
};

/** Sorts rings into those to schedule, to leave alone and to sound at once. */
export const triageRings = (rings: Ring[], situation: Situation): Triage => {
  const {now, memory} = situation;
  const result: Triage = {ahead: [], imminentIds: [], overdue: []};
  const ringing = new Set<Dose>();

  for (const ring of rings) {
    if (
      isImminent(ring, situation) &&
      memory.bookings.some(
        ({id, doseIds}) =>
          id === ring.id &&
          doseIds.join() === ring.doses.map(dose => dose.id).join(),
      )
    ) {
      result.imminentIds.push(ring.id);
    } else if (
      ring.at > now + SCHEDULING_MARGIN ||
      (ring.at > now && !isShown(ring, situation))
    ) {
      result.ahead.push(ring);
    } else {
      const doses = ring.doses.filter(
        dose => !ringing.has(dose) && shouldRingNow(dose, ring, situation),
      );
      doses.forEach(dose => ringing.add(dose));
      if (doses.length > 0) {
        result.overdue.push({...ring, at: now, doses});
      }
    }
  }
  return result;
};

export const triageNotices = (
  notices: MorningNotice[],
  situation: Situation,
): {ahead: MorningNotice[]; imminentIds: string[]} => {
  const {now, memory} = situation;
  const imminentIds = notices
    .filter(notice => isImminent(notice, situation))
    .map(({id}) => id);
  // After travelling west, 09:00 comes twice on one date.
  const hasRung = (id: string): boolean =>
    memory.bookings.some(booking => booking.id === id && booking.at <= now);
  return {
    imminentIds,
    ahead: notices.filter(
      ({id, at}) => at > now && !imminentIds.includes(id) && !hasRung(id),
    ),
  };
};
