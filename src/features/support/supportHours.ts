import {
  addDays,
  datesBetween,
  instantOf,
  localDateOf,
  localTimeOf,
  weekdayOf,
  type Instant,
  type SupportDesk,
  type TimeOfDay,
} from '@dosewren/domain';

type Shift = {weekdays: number[]; opensAt: TimeOfDay; closesAt: TimeOfDay};

type SupportHours = {
  isOpen: boolean;
  /** The start of the present opening, or else of the next. */
  opensAt: Instant | undefined;
  shifts: Shift[];
};

/** The desk's coming week, on the clocks and weekdays of the user's zone. */
export const supportHoursIn = (
  timeZone: string,
  desk: SupportDesk,
  now: Instant,
): SupportHours => {
  const today = localDateOf(now, desk.timeZone);
  const overnight = desk.closesAt <= desk.opensAt ? 1 : 0;
  const openings = datesBetween(addDays(today, -1), addDays(today, 7))
    .filter(date => desk.weekdays.includes(weekdayOf(date)))
    .map(date => ({
      from: instantOf(date, desk.opensAt, desk.timeZone),
      to: instantOf(addDays(date, overnight), desk.closesAt, desk.timeZone),
    }))
    .filter(({to}) => to > now)
    .slice(0, desk.weekdays.length);

  const shifts = new Map<string, Shift>();
  for (const {from, to} of openings) {
    const opensAt = localTimeOf(from, timeZone);
    const closesAt = localTimeOf(to, timeZone);
    const shift = shifts.get(opensAt + closesAt) ?? {
      weekdays: [],
      opensAt,
      closesAt,
    };
    shift.weekdays.push(weekdayOf(localDateOf(from, timeZone)));
    shift.weekdays.sort();
    shifts.set(opensAt + closesAt, shift);
  }
  const opensAt = openings[0]?.from;
  return {
    isOpen: (opensAt ?? Infinity) <= now,
    opensAt,
    shifts: [...shifts.values()],
  };
};
