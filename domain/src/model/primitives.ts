import {z} from 'zod';
import {hasTwoDecimalsAtMost} from '../quantity/arithmetic';
import {isKnownZone} from '../time/zones';

/** Milliseconds since the epoch. */
export type Instant = number;
/** `YYYY-MM-DD`. Dates in this form sort as text. */
export type LocalDate = string;
/** `HH:mm`, on the 24-hour clock. */
export type TimeOfDay = string;

/**
 * Why a value was refused. Schemas carry these as their messages, so the
 * server reports them as they are and the app words them in its language.
 */
export const fieldProblems = [
  'required',
  'tooLong',
  'controlCharacters',
  'outOfRange',
  'notWholeNumber',
  'tooManyDecimals',
  'notANumber',
  'negative',
  'ambiguousSeparator',
  'invalidEmail',
  'invalidCode',
  'invalidDate',
  'invalidTime',
  'unknownZone',
  'endBeforeStart',
  'tooManyTimes',
  'overlappingTimes',
  'stepsOutOfOrder',
  'maximumBelowDose',
] as const;
export type FieldProblem = (typeof fieldProblems)[number];

export const problem = (error: FieldProblem): {error: FieldProblem} => ({
  error,
});

const LAST_INSTANT = Date.UTC(2200, 0, 1);
// PostgreSQL refuses NUL and half a surrogate pair; the rest cannot be shown.
const UNPRINTABLE = /[^\t\n\r -~\u0080-\ud7ff\ue000-\u{10ffff}]/u;

export const idSchema = z.string().regex(/^[\w-]{1,40}$/);
export const instantSchema = z.int().min(0).max(LAST_INSTANT);

export const localDateSchema = z.iso
  .date(problem('invalidDate'))
  .refine(date => date >= '1900' && date < '2200', problem('invalidDate'));

export const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('invalidTime'));

export const timeZoneSchema = z
  .string()
  .max(64, problem('unknownZone'))
  .refine(isKnownZone, problem('unknownZone'));

export const textSchema = (maxLength: number): z.ZodString =>
  z
    .string(problem('required'))
    .trim()
    .min(1, problem('required'))
    // Counted in code points, so an emoji is not two characters.
    .refine(text => [...text].length <= maxLength, problem('tooLong'))
    .refine(text => !UNPRINTABLE.test(text), problem('controlCharacters'));

export const wholeNumberSchema = (min: number, max: number): z.ZodNumber =>
  z
    .number(problem('required'))
    .int(problem('notWholeNumber'))
    .min(min, problem('outOfRange'))
    .max(max, problem('outOfRange'));

export const quantitySchema = (min: number, max: number): z.ZodNumber =>
  z
    .number(problem('required'))
    .min(min, problem('outOfRange'))
    .max(max, problem('outOfRange'))
    .refine(hasTwoDecimalsAtMost, problem('tooManyDecimals'));
