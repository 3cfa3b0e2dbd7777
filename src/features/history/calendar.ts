import {
  addDays,
  addMonths,
  countDose,
  datesBetween,
  getDayAdherence,
  createEmptyTally,
  endOfMonth,
  weekdayOf,
  type DayAdherence,
  type Dose,
  type LocalDate,
  type Period,
  type Tally,
} from '@dosewren/domain';

const WEEK = 7;

/** A month's days in rows of seven, with null where a row reaches past it. */
export const weeksOf = (
  month: LocalDate,
  firstWeekday: number,
): (LocalDate | null)[][] => {
  const days = datesBetween(month, endOfMonth(month));
  const lead = (weekdayOf(month) - firstWeekday + WEEK) % WEEK;
  return Array.from(
    {length: Math.ceil((lead + days.length) / WEEK)},
    (_, week) =>
      Array.from(
        {length: WEEK},
        (__, column) => days[week * WEEK + column - lead] ?? null,
      ),
  );
};

export const adherenceByDay = (
  doses: readonly Dose[],
): Map<LocalDate, DayAdherence | null> => {
  const tallies = new Map<LocalDate, Tally>();
  for (const dose of doses) {
    const tally = tallies.get(dose.localDate) ?? createEmptyTally();
    tallies.set(dose.localDate, countDose(tally, dose));
  }
  return new Map(
    [...tallies].map(([date, tally]) => [date, getDayAdherence(tally)]),
  );
};

/** Today is one of them. */
export const lastDays = (count: number, today: LocalDate): Period => ({
  from: addDays(today, 1 - count),
  to: today,
});

export const yearOf = (date: LocalDate): number => Number(date.slice(0, 4));

/** The latest first. */
export const yearsBetween = (from: LocalDate, to: LocalDate): number[] =>
  Array.from(
    {length: yearOf(to) - yearOf(from) + 1},
    (_, back) => yearOf(to) - back,
  );

export const monthsOfYear = (year: number): LocalDate[] =>
  Array.from({length: 12}, (_, month) => addMonths(`${year}-01-01`, month));
