import {z} from 'zod';
import type {FieldProblem} from '../model/primitives';
import {hasTwoDecimalsAtMost} from './arithmetic';

export type ParsedQuantity =
  | {value: number; problem?: undefined}
  | {
      problem: FieldProblem;
      /** What an ambiguous `1,000` could mean: 1000 or 1. */
      readings?: [number, number];
    };

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;
const ONE_GROUP = /^([1-9]\d{0,2})[.,](\d{3})$/;
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

const toPlainCharacters = (typed: string): string =>
  typed
    .replace(VULGAR_FRACTION, fraction => ` ${fraction.normalize('NFKC')}`)
    .replace(FULL_WIDTH, character => character.normalize('NFKC'))
    .replace(ARABIC_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace('\u2044', '/')
    .replace('\u066b', '.')
    .replace(/\s+/g, ' ')
    .trim();

const exact = (value: number): ParsedQuantity =>
  hasTwoDecimalsAtMost(value) ? {value} : {problem: 'tooManyDecimals'};

/** Reads a quantity as people type it, the same in every locale. */
export const parseQuantity = (typed: string): ParsedQuantity => {
  const text = toPlainCharacters(typed);
  if (text === '') {
    return {problem: 'required'};
  }
  if (/^[-−–] ?[\d.,]/.test(text)) {
    return {problem: 'negative'};
  }

  const [, whole = '0', numerator, denominator] = FRACTION.exec(text) ?? [];
  // 11/2 is more often 1 1/2 with its space lost than 5.5, so it is not read.
  if (Number(numerator) < Number(denominator)) {
    const parts = Number(denominator);
    return exact((Number(whole) * parts + Number(numerator)) / parts);
  }

  const [, head, tail] = ONE_GROUP.exec(text) ?? [];
  if (head) {
    return {
      problem: 'ambiguousSeparator',
      readings: [Number(`${head}${tail}`), Number(`${head}.${tail}`)],
    };
  }

  const groupSeparator = GROUPED.exec(text)?.[1];
  const digits = groupSeparator ? text.split(groupSeparator).join('') : text;
  return DECIMAL.test(digits)
    ? exact(Number(digits.replace(',', '.')))
    : {problem: 'notANumber'};
};

/** A form's text field for a number that the server checks with `schema`. */
export const typedNumberSchema = (
  schema: z.ZodType<number, number>,
): z.ZodType<number, string> =>
  z
    .string()
    .transform((typed, context) => {
      const parsed = parseQuantity(typed);
      if (parsed.problem) {
        context.addIssue({code: 'custom', message: parsed.problem});
        return z.NEVER;
      }
      return parsed.value;
    })
    .pipe(schema);
