import type {Medicine} from '../model/medicine';
import type {TimeOfDay} from '../model/primitives';
import {allWeekdays, weekdaysOf, type Schedule} from '../model/schedule';
import {minutesOf} from '../time/dates';

type Slots = Medicine['slots'];
type DaySlots = Slots[number];

const clockTimesOn = (schedule: Schedule, weekday: number): TimeOfDay[] =>
  schedule.kind === 'asNeeded'
    ? []
    : schedule.times
        .filter(time => weekdaysOf(time).includes(weekday))
        .map(time => time.timeOfDay)
        .sort();

const assignDay = (previous: DaySlots, times: TimeOfDay[]): DaySlots => {
  const slots = [...previous];
  const isUnplaced = (time: TimeOfDay): boolean => !slots.includes(time);

  const takeovers = previous
    .flatMap((removed, slot) =>
      removed === null || times.includes(removed)
        ? []
        : times.filter(isUnplaced).map(time => ({
            slot,
            time,
            distance: Math.abs(minutesOf(time) - minutesOf(removed)),
          })),
    )
    .sort((a, b) => a.distance - b.distance);
  for (const {slot, time} of takeovers) {
    if (slots[slot] === previous[slot] && isUnplaced(time)) {
      slots[slot] = time;
    }
  }

  for (const time of times.filter(isUnplaced)) {
    slots[slots.includes(null) ? slots.indexOf(null) : slots.length] = time;
  }
  return slots;
};

/**
 * An unchanged time keeps its identity, and a new one takes over that of the
 * nearest removed one, so moving a taken dose's time makes no second dose.
 * A removed time stays listed, since a later save may still replace it.
 */
export const assignSlots = (previous: Slots, schedule: Schedule): Slots =>
  allWeekdays.map(weekday =>
    assignDay(previous[weekday] ?? [], clockTimesOn(schedule, weekday)),
  );

export const forgetRemovedTimes = ({slots, schedule}: Medicine): Slots =>
  slots.map((daySlots, weekday) => {
    const times = clockTimesOn(schedule, weekday);
    return daySlots.map(time => (time && times.includes(time) ? time : null));
  });
