import {identityOf} from '../doses/identity';
import type {ShownDose} from '../model/dose';
import type {Medicine} from '../model/medicine';
import {DAY, MINUTE, dayNumberOf, minutesOf, weekdayOf} from '../time/dates';
import {localTimeOf} from '../time/zones';
import {rhythmOf} from './pattern';

/**
 * How long the schedule leaves between a dose like this one and the next, in
 * milliseconds. An as-needed medicine has no usual gap.
 */
export const usualGapAfter = (
  dose: ShownDose,
  medicine: Medicine,
): number | null => {
  if (medicine.schedule.kind === 'asNeeded') {
    return null;
  }
  const time =
    medicine.slots[weekdayOf(dose.localDate)]?.[identityOf(dose.id).slot] ??
    localTimeOf(dose.scheduledAt, dose.timeZone);
  const firstDay = dayNumberOf(dose.localDate);
  const from = firstDay * DAY + minutesOf(time) * MINUTE;

  const rhythm = rhythmOf(medicine);
  let first: number | undefined;
  for (let day = firstDay; ; day += 1) {
    for (const {timeOfDay} of rhythm(day)) {
      const wallClock = day * DAY + minutesOf(timeOfDay) * MINUTE;
      if (first !== undefined) {
        return wallClock - first;
      }
      if (wallClock >= from) {
        first = wallClock;
      }
    }
  }
};
