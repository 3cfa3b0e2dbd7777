// i18next fills placeholders one at a time, searching the half-filled text, so
// a value containing `{{time}}` would be substituted too. Its syntax characters
// are replaced by two that no stored text may contain until it has finished.
const BRACE = '\u0001';
const DOLLAR = '\u0002';

/** For i18next's `interpolation.escape` option. */
export const maskSyntax = (value: string): string =>
  value.replaceAll('{', BRACE).replaceAll('$', DOLLAR);

/** The i18next post-processor that reverses `maskSyntax`. */
export const unmaskSyntax = {
  type: 'postProcessor',
  name: 'unmaskSyntax',
  process: (text: string): string =>
    text.replaceAll(BRACE, '{').replaceAll(DOLLAR, '$'),
} as const;
