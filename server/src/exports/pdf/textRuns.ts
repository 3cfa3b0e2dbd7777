import bidiFactory from 'bidi-js';
import type {Font} from 'fontkit';
import {getCodePoints, IGNORABLE_CHARACTERS, type FontFinder} from './fonts';

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter();

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const LEFT_TO_RIGHT_MARK = '\u200e';
/** Marks, joiners, Hangul jamo, the Thai vowel AM and surrogate pairs. */
const GRAPHEME_CLUSTER_PART =
  /\p{Mark}|\p{Join_Control}|[\u1100-\u11ff\u0e33\u{10000}-\u{10ffff}]/u;
/** U+2800 is the blank Braille pattern. */
const BLANK_TEXT = /^[\s\u2800\p{Default_Ignorable_Code_Point}]*$/u;
/** fontkit reverses a run in these scripts, whatever its bidi level. */
const RIGHT_TO_LEFT_SCRIPT = /^[\u0640\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** Text in one font and one direction. */
export type TextRun = {text: string; font: Font};

/** Avoids `Intl.Segmenter` where possible, since each call allocates native memory. */
export const splitGraphemes = (
  text: string,
): {segment: string; index: number}[] =>
  GRAPHEME_CLUSTER_PART.test(text)
    ? Array.from(segmenter.segment(text))
    : Array.from(text, (segment, index) => ({segment, index}));

const formatCodePoints = (text: string): string =>
  getCodePoints(text)
    .map(code => `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`)
    .join('');

/**
 * Makes user input safe to embed in a line: it is never blank,
 * and cannot change the direction of the text around it.
 */
export const isolateUserText = (text: string): string => {
  const visibleText = BLANK_TEXT.test(text)
    ? formatCodePoints(text)
    : text.replace(/\p{Bidi_Control}/gu, '').normalize();
  return `${FIRST_STRONG_ISOLATE}${visibleText}${POP_DIRECTIONAL_ISOLATE}${LEFT_TO_RIGHT_MARK}`;
};

const isIgnorable = (grapheme: string): boolean =>
  grapheme.replace(IGNORABLE_CHARACTERS, '') === '';

/** Replaces each grapheme that no font has with its code points. */
export const replaceUnsupportedGraphemes = (
  text: string,
  findFont: FontFinder,
): string =>
  splitGraphemes(text)
    .map(({segment}) =>
      isIgnorable(segment) || findFont(segment)
        ? segment
        : formatCodePoints(segment),
    )
    .join('');

/** Splits one line into runs, ordered from left to right. */
export const splitIntoRuns = (
  line: string,
  findFont: FontFinder,
): TextRun[] => {
  const embedding = bidi.getEmbeddingLevels(line, 'ltr');
  const runs: (TextRun & {index: number; level: number; canMerge: boolean})[] =
    [];

  for (const {segment, index} of splitGraphemes(line)) {
    const font = isIgnorable(segment) ? undefined : findFont(segment);
    if (!font) {
      continue;
    }
    const level = embedding.levels[index] ?? 0;
    const isRightToLeft = level % 2 === 1;
    const text =
      (isRightToLeft && bidi.getMirroredCharacter(segment)) || segment;
    // Where fontkit would choose the wrong direction, as for Arabic digits,
    // each grapheme stays a run of its own.
    const canMerge = RIGHT_TO_LEFT_SCRIPT.test(segment) === isRightToLeft;
    const previous = runs.at(-1);
    if (
      canMerge &&
      previous?.canMerge &&
      previous.font === font &&
      previous.level === level
    ) {
      previous.text += text;
    } else {
      runs.push({text, font, index, level, canMerge});
    }
  }

  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return runs.sort(
    (a, b) => visualOrder.indexOf(a.index) - visualOrder.indexOf(b.index),
  );
};
