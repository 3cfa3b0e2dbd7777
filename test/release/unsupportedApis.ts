/**
 * APIs that Node or Chromium has, and React Native 0.86 with Hermes
 * 250829098.0.17 lacks or implements in part. No other test would notice a use.
 */
const UNSUPPORTED_API_PATTERNS = [
  /\btoSorted\b/g,
  /\b(Object|Map)\.groupBy\b/g,
  /\b(Array\.fromAsync|Iterator\.from|RegExp\.escape)\b/g,
  // Iterator helpers
  /\b(keys|values|entries)\(\)\s*\.(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)\b/g,
  /\bIntl\.(DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter|supportedValuesOf)\b/g,
  /\b(formatToParts|formatRange)\b/g,
  /\b(structuredClone|TextDecoder|FinalizationRegistry|WebAssembly)\b/g,
  /\b(AbortSignal\.(abort|any|timeout)|throwIfAborted)\b/g,
  /\bcrypto\.(randomUUID|subtle)\b/g,
  /\b(new URL|URL\.(canParse|parse))\b/g,
];

const COMMENT_LINE = /^\s*(\/\/|\/?\*).*$/gm;
const PACKAGE_NAME = /(?<=node_modules\/)(@[^/]+\/)?[^/]+/g;

/** Uses that cannot fail on a phone, by package. Read the code before adding one. */
const SAFE_USES: Record<string, string[]> = {
  // Only in a browser, and in the fetch adapter. A phone uses XMLHttpRequest.
  axios: ['new URL'],
  // In `dir()` and in interpolation formats, which the app does not use.
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.RelativeTimeFormat'],
  // Behind a feature test.
  'react-hook-form': ['crypto.randomUUID'],
  // Their own implementations.
  'react-native': ['structuredClone'],
  'react-native-worklets': ['throwIfAborted'],
  // In the URL and IPv6 schemas, which the app does not use.
  zod: ['new URL', 'URL.canParse'],
};

/** Lists the unsupported APIs in `code`. `file` is relative to the project root. */
export const findUnsupportedApis = (file: string, code: string): string[] => {
  const packageName = file.match(PACKAGE_NAME)?.at(-1) ?? '';
  const safeUses = SAFE_USES[packageName] ?? [];
  const codeWithoutComments = code.replace(COMMENT_LINE, '');
  const uses = UNSUPPORTED_API_PATTERNS.flatMap(
    pattern => codeWithoutComments.match(pattern) ?? [],
  );
  return [...new Set(uses)].filter(use => !safeUses.includes(use));
};
