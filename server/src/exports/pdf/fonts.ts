import {readFileSync} from 'node:fs';
import {memoise} from '@dosewren/domain';
import {create as parseFont, type Font} from 'fontkit';

export type FontWeight = 400 | 600;

/**
 * Tried in this order after Noto Sans, which has Latin, Greek, Cyrillic and
 * Devanagari. The variable builds are a tenth of the size of the static ones.
 */
const FALLBACK_FAMILIES = [
  'noto-sans-arabic',
  'noto-sans-hebrew',
  'noto-sans-thai',
  'noto-emoji',
  'noto-sans-sc',
  'noto-sans-kr',
];
const VARIABLE_SCOPE = '@fontsource-variable';
/** PDFKit embeds only one instance of a variable font, so this serves both weights. */
const FALLBACK_WEIGHT = 450;
/**
 * An open CJK subset takes about 2 MB, and there are over 200. Text that needs
 * more files than this in one document uses the last-resort font.
 */
export const MAX_FALLBACK_FILES = 24;
/** A pixel font with a glyph for almost every other script. */
const LAST_RESORT_FILE =
  '@fontsource/unifontex/files/unifontex-latin-400-normal.woff';

export const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

type CodePointRange = {first: number; last: number};

/** Fontsource splits a family into files by Unicode range. */
type Subset = {ranges: CodePointRange[]; getFile(weight: FontWeight): string};

const parseRanges = (unicodeRange: string): CodePointRange[] =>
  unicodeRange.split(',').map(range => {
    const [first = '', last = first] = range.replace('U+', '').split('-');
    return {first: parseInt(first, 16), last: parseInt(last, 16)};
  });

const listSubsets = (
  family: string,
  build: 'static' | 'variable',
): Subset[] => {
  const isVariable = build === 'variable';
  const packageName = `${isVariable ? VARIABLE_SCOPE : '@fontsource'}/${family}`;
  const unicodeRanges: Record<string, string> = JSON.parse(
    readFileSync(require.resolve(`${packageName}/unicode.json`), 'utf8'),
  );
  // As in CSS, the last subset wins where ranges overlap.
  return Object.entries(unicodeRanges)
    .reverse()
    .map(([key, unicodeRange]) => {
      const prefix = `${packageName}/files/${family}-${key.replace(/[[\]]/g, '')}`;
      return {
        ranges: parseRanges(unicodeRange),
        // fontkit embeds blank glyphs from a static WOFF2 file, so that is WOFF.
        getFile: weight =>
          isVariable
            ? `${prefix}-wght-normal.woff2`
            : `${prefix}-${weight}-normal.woff`,
      };
    });
};

const subsets = [
  ...listSubsets('noto-sans', 'static'),
  ...FALLBACK_FAMILIES.flatMap(family => listSubsets(family, 'variable')),
];

export const getCodePoints = (text: string): number[] =>
  Array.from(text, character => character.codePointAt(0) ?? 0);

const listCandidateFiles = (
  codePoint: number,
  weight: FontWeight,
): string[] => [
  ...subsets
    .filter(({ranges}) =>
      ranges.some(({first, last}) => first <= codePoint && codePoint <= last),
    )
    .map(subset => subset.getFile(weight)),
  LAST_RESORT_FILE,
];

const openFont = (file: string): Font =>
  parseFont(readFileSync(require.resolve(file))) as Font;

/** Shared by all documents. Opening the last-resort font is expensive. */
const getStaticFont = memoise(openFont);

/** Returns the first font that has every glyph of `grapheme`, if any does. */
export type FontFinder = (grapheme: string) => Font | undefined;

/** Call it once per document, so that its variable fonts are freed with it. */
export const createFontFinders = (): Record<FontWeight, FontFinder> => {
  const variableFonts = new Map<string, Font>();

  const getFont = (file: string): Font | undefined => {
    if (!file.startsWith(VARIABLE_SCOPE)) {
      return getStaticFont(file);
    }
    if (!variableFonts.has(file) && variableFonts.size < MAX_FALLBACK_FILES) {
      variableFonts.set(
        file,
        openFont(file).getVariation({wght: FALLBACK_WEIGHT}),
      );
    }
    return variableFonts.get(file);
  };

  const findFont = (grapheme: string, weight: FontWeight): Font | undefined => {
    const codePoints = getCodePoints(
      grapheme.replace(IGNORABLE_CHARACTERS, ''),
    );
    const match = listCandidateFiles(codePoints[0] ?? 0, weight).find(file =>
      codePoints.every(codePoint =>
        getFont(file)?.hasGlyphForCodePoint(codePoint),
      ),
    );
    return match ? getFont(match) : undefined;
  };

  return {
    400: memoise(grapheme => findFont(grapheme, 400)),
    600: memoise(grapheme => findFont(grapheme, 600)),
  };
};
