import {formatMedicineName, unitName} from '@dosewren/domain';
import type {TFunction} from 'i18next';
import type {LocaleSettings} from '../../shared/ports/device';
import common from './en/common.json';
import {memoiseBounded} from './memoiseBounded';

export type TextFormatters = {
  /** Never grouped, so it can be typed back into a field. */
  quantity(quantity: number): string;
  /** Takes 0 to 100. */
  percent(percent: number): string;
  /** tablets */
  unit(unit: string, quantity: number): string;
  /** 2 tablets */
  amount(quantity: number, unit: string): string;
  /** Metformin 500 mg */
  medicine(label: {name: string; strength: string | null}): string;
  /** A, B and C */
  list(items: readonly string[]): string;
  /** Words a schema's `FieldProblem`. With `bounds` it names the limit passed. */
  problem(
    problem: string | undefined,
    bounds?: {min?: number; max: number},
  ): string | undefined;
  /** Words an `ErrorCode`, or anything thrown by its `code`. */
  error(error: unknown): string;
};

/** Spanish says "Metformina e Ibuprofeno", but "Calcio y Hierro". */
const SOUND_OF_I = /^h?[ií](?![aeo])/i;

const keyOf = <Texts extends {unknown: string}>(
  texts: Texts,
  key: unknown,
): keyof Texts =>
  typeof key === 'string' && Object.hasOwn(texts, key)
    ? (key as keyof Texts)
    : 'unknown';

export const createTextFormatters = (
  {languageTag}: LocaleSettings,
  t: TFunction,
): TextFormatters => {
  const numbers = new Intl.NumberFormat(languageTag, {
    useGrouping: false,
    maximumFractionDigits: 2,
    numberingSystem: 'latn',
  });
  const unitNames = memoiseBounded((unit: string) =>
    memoiseBounded((count: number) => unitName(unit, count, t)),
  );

  const format: TextFormatters = {
    quantity: memoiseBounded(quantity => numbers.format(quantity)),
    percent: percent => `${format.quantity(percent)}%`,
    unit: (unit, quantity) => unitNames(unit)(quantity),
    amount: (quantity, unit) =>
      `${format.quantity(quantity)} ${format.unit(unit, quantity)}`,
    medicine: formatMedicineName,
    list: items => {
      const last = items.at(-1) ?? '';
      const others = items.slice(0, -1).join(', ');
      return items.length < 2
        ? last
        : t(SOUND_OF_I.test(last) ? 'common.listBeforeI' : 'common.list', {
            others,
            last,
          });
    },
    problem: (problem, bounds) => {
      if (problem === undefined) {
        return undefined;
      }
      if (bounds && problem === 'outOfRange') {
        return t('common.bounds.range', {
          min: format.quantity(bounds.min ?? 0),
          max: format.quantity(bounds.max),
        });
      }
      if (bounds && problem === 'tooLong') {
        return t('common.bounds.length', {max: bounds.max});
      }
      return t(`common.problems.${keyOf(common.problems, problem)}`);
    },
    error: error => {
      const code =
        error instanceof Object && 'code' in error ? error.code : error;
      return t(`common.errors.${keyOf(common.errors, code)}`);
    },
  };
  return format;
};
