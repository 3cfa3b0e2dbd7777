import type {LocalDate, TimeOfDay} from '../model/primitives';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// A local date has no zone, so counting days is exact in UTC. Generation does
// it thousands of times, which moment objects make slow on a phone's engine.

export const utcMidnightOf = (date: LocalDate): number => Date.parse(date);

export const utcDateOf = (time: number): LocalDate =>
  new Date(time).toISOString().slice(0, 10);

/** Days since the epoch. */
export const dayNumberOf = (date: LocalDate): number =>
  utcMidnightOf(date) / DAY;

export const addDays = (date: LocalDate, days: number): LocalDate =>
  days === 0 ? date : utcDateOf(utcMidnightOf(date) + days * DAY);

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  dayNumberOf(to) - dayNumberOf(from);

/** Both ends are included. */
export const datesBetween = (from: LocalDate, to: LocalDate): LocalDate[] =>
  Array.from({length: daysBetween(from, to) + 1}, (_, day) =>
    addDays(from, day),
  );

/** 0 is Sunday. */
export const weekdayOf = (date: LocalDate): number =>
  new Date(date).getUTCDay();

export const earlierDate = (a: LocalDate, b: LocalDate): LocalDate =>
  a < b ? a : b;

export const laterDate = (a: LocalDate, b: LocalDate): LocalDate =>
  a > b ? a : b;

export const minutesOf = (time: TimeOfDay): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Wraps around midnight. */
export const timeOfDayAt = (minutes: number): TimeOfDay =>
  new Date(minutes * MINUTE).toISOString().slice(11, 16);

export const startOfMinute = (instant: number): number =>
  Math.floor(instant / MINUTE) * MINUTE;
