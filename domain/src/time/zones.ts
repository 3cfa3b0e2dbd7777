import moment from 'moment-timezone';
import type {Instant, LocalDate, TimeOfDay} from '../model/primitives';
import {
  MINUTE,
  minutesOf,
  timeOfDayAt,
  utcDateOf,
  utcMidnightOf,
} from './dates';

export const zoneNames = (): string[] => moment.tz.names();

let knownZones: Set<string> | undefined;

export const isKnownZone = (name: string): boolean =>
  (knownZones ??= new Set(zoneNames())).has(name);

const zoneNamed = (name: string): moment.MomentZone => {
  const zone = moment.tz.zone(name);
  if (!zone) {
    // moment would go on in UTC, and every reminder would be hours out.
    throw new RangeError(`Unknown time zone: ${name}`);
  }
  return zone;
};

/** Minutes ahead of UTC. */
export const utcOffsetOf = (instant: Instant, timeZone: string): number =>
  0 - zoneNamed(timeZone).utcOffset(instant);

const wallClockOf = (instant: Instant, timeZone: string): number =>
  instant + utcOffsetOf(instant, timeZone) * MINUTE;

export const localDateOf = (instant: Instant, timeZone: string): LocalDate =>
  utcDateOf(wallClockOf(instant, timeZone));

export const localTimeOf = (instant: Instant, timeZone: string): TimeOfDay =>
  timeOfDayAt(Math.floor(wallClockOf(instant, timeZone) / MINUTE));

/** A time that the clocks skip moves forward; one they repeat is the first. */
export const instantOf = (
  date: LocalDate,
  time: TimeOfDay,
  timeZone: string,
): Instant => {
  const wallClock = utcMidnightOf(date) + minutesOf(time) * MINUTE;
  return wallClock + zoneNamed(timeZone).parse(wallClock) * MINUTE;
};
