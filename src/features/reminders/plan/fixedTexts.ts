import type {Situation} from './situation';

type FixedTextKey =
  | `reminders.title.${'due' | 'stillDue'}`
  | `reminders.${'refill' | 'pauseEnded'}.title`
  | `reminders.openApp.${'title' | 'body'}`
  | 'reminders.namesHidden';

/** Bounded, because `count` is at most the number of medicines. */
const textCache = new Map<string, string>();

/** Translates a text that holds no user data. Every plan needs these, and i18next is slow. */
export const translateFixedText = (
  {language, t}: Situation['localisation'],
  key: FixedTextKey,
  count = 1,
): string => {
  const cacheKey = `${language} ${key} ${count}`;
  const text = textCache.get(cacheKey) ?? t(key, {count});
  textCache.set(cacheKey, text);
  return text;
};
