import {isKnownUnit} from '../model/medicine';
import type {LocalDate, TimeOfDay} from '../model/primitives';
import type {Language} from '../model/user';
import en from './en.json';
import es from './es.json';

/** i18next resources, which the app and the server each mount as `schedule`. */
export const scheduleTexts: Record<Language, typeof en> = {en, es};

/** The dotted keys of some i18next resources, without their plural endings. */
export type TextKeyOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? Key extends `${infer Counted}_${'one' | 'many' | 'other'}`
      ? Counted
      : Key
    : `${Key}.${TextKeyOf<Texts[Key]>}`;
}[keyof Texts & string];

type Translate = (
  key: TextKeyOf<{schedule: typeof en}>,
  values?: Record<string, string | number>,
) => string;

/** How one reader's language and clock put things. */
export type ScheduleWording = {
  t: Translate;
  time(time: TimeOfDay): string;
  date(date: LocalDate): string;
  /** 0 is Sunday, here and in `firstWeekday`. */
  weekday(weekday: number, width?: 'narrow' | 'short' | 'long'): string;
  firstWeekday: number;
  quantity(quantity: number): string;
  /** 2 tablets */
  amount(quantity: number, unit: string): string;
  /** A, B and C */
  list(items: readonly string[]): string;
};

export const unitName = (unit: string, count: number, t: Translate): string =>
  isKnownUnit(unit) ? t(`schedule.units.${unit}`, {count}) : unit;
