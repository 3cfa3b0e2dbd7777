// The model reads time zones from Intl. The app reads them from moment-timezone.
// A `day` is a local date, counted in days since the epoch.

export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const formatters = new Map<string, Intl.DateTimeFormat>();
const midnightOffsets = new Map<string, number>();

const readOffset = (instant: number, timeZone: string) => {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en', {timeZone, timeZoneName: 'longOffset'});
  formatters.set(timeZone, formatter);
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(instant)) ?? [];
  const offset = Number(hours) * HOUR + Number(minutes) * MINUTE;
  return sign === '-' ? -offset : offset;
};

const getMidnightOffset = (utcDay: number, timeZone: string) => {
  const key = `${timeZone} ${utcDay}`;
  const offset = midnightOffsets.get(key) ?? readOffset(utcDay * DAY, timeZone);
  midnightOffsets.set(key, offset);
  return offset;
};

/** Milliseconds ahead of UTC. Intl is slow, so a day without a transition is cached. */
export const getUtcOffset = (instant: number, timeZone: string) => {
  const utcDay = Math.floor(instant / DAY);
  const offset = getMidnightOffset(utcDay, timeZone);
  return offset === getMidnightOffset(utcDay + 1, timeZone)
    ? offset
    : readOffset(instant, timeZone);
};

export const getLocalDay = (instant: number, timeZone: string) =>
  Math.floor((instant + getUtcOffset(instant, timeZone)) / DAY);

export const parseDay = (date: string) => Date.parse(date) / DAY;

export const formatInstant = (instant: number) =>
  new Date(instant).toISOString();

export const formatDay = (day: number) => formatInstant(day * DAY).slice(0, 10);

/** Milliseconds since midnight. */
export const parseTimeOfDay = (timeOfDay: string) =>
  Date.parse(`1970-01-01T${timeOfDay}Z`);

/** A skipped or repeated local time uses the offset from before the transition. */
export const getInstant = (
  day: number,
  timeOfDay: string,
  timeZone: string,
) => {
  const wallTime = day * DAY + parseTimeOfDay(timeOfDay);
  const offsetBefore = getUtcOffset(wallTime - DAY, timeZone);
  const offsetAfter = getUtcOffset(wallTime + DAY, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    offset => getUtcOffset(wallTime - offset, timeZone) === offset,
  );
  return wallTime - (validOffset ?? offsetBefore);
};
