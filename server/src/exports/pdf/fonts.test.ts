import {createFontFinders, MAX_FALLBACK_FILES} from './fonts';

const FIRST_HANGUL_SYLLABLE = 0xac00;

test('text past the file limit of one document uses the last-resort font', () => {
  const findFont = createFontFinders()[400];
  const syllables = Array.from({length: 100}, (_, index) =>
    String.fromCodePoint(FIRST_HANGUL_SYLLABLE + index * 100),
  );

  const fonts = [...new Set(syllables.map(findFont))];

  expect(fonts.pop().postscriptName).toBe('UnifontExMono');
  expect(fonts.length).toBeLessThanOrEqual(MAX_FALLBACK_FILES);
});
