import type {Language} from '../model/user';
import type {ScheduleWording, TextKeyOf} from '../wording/wording';
import en from './en.json';
import es from './es.json';

/** i18next resources, which the app and the server each mount as `alert`. */
export const alertTexts: Record<Language, typeof en> = {en, es};

/** The recipient's translator and formatters. */
export type AlertWording = Pick<ScheduleWording, 'time' | 'date'> & {
  t(
    key: TextKeyOf<{alert: typeof en}>,
    values?: Record<string, string | number>,
  ): string;
};

export type AlertRecipient = {id: string; timeZone: string};

export type AlertText = {
  title: string;
  summary: string;
  /** The only field that contains medicine names. */
  medicineLines: string[];
};
