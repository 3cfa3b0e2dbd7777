import {memoise} from '@dosewren/domain';
import {LineBreaker} from 'linebreak';
import {createFontFinders} from './fonts';
import type {TextStyle} from './styles';
import {
  replaceUnsupportedGraphemes,
  splitGraphemes,
  splitIntoRuns,
  type TextRun,
} from './textRuns';

/** Half of Noto Sans's cap height, as a fraction of the font size. */
const HALF_CAP_HEIGHT = 0.357;
const ALIGNMENT_OFFSETS = {left: 0, center: 0.5, right: 1};

export type Alignment = keyof typeof ALIGNMENT_OFFSETS;

export type TextLine = {
  runs: (TextRun & {width: number})[];
  width: number;
  style: TextStyle;
};

/** Adds font fallback and bidirectional text, which PDFKit's own layout lacks. */
export type Typesetter = {
  layoutLine(text: string, style: TextStyle): TextLine;
  wrapText(text: string, style: TextStyle, maxWidth: number): TextLine[];
  /** `x` is the line's left edge, centre or right edge, according to `alignment`. */
  drawLine(line: TextLine, x: number, top: number, alignment?: Alignment): void;
  drawText(
    text: string,
    style: TextStyle,
    x: number,
    top: number,
    alignment?: Alignment,
  ): void;
};

export const createTypesetter = (document: PDFKit.PDFDocument): Typesetter => {
  const fontFinders = createFontFinders();

  // PDFKit accepts a fontkit font, which its type definitions omit.
  const selectFont = ({font}: TextRun, {size}: TextStyle): PDFKit.PDFDocument =>
    document.font(font as unknown as Uint8Array, size);

  const normaliseText = (text: string, {weight}: TextStyle): string =>
    replaceUnsupportedGraphemes(
      // Intl writes thin and narrow no-break spaces, which the fonts lack.
      text.replace(/[^\S\u00a0\u202f]+/g, ' ').replaceAll('\u202f', '\u00a0'),
      fontFinders[weight],
    );

  const measureLine = (text: string, style: TextStyle): TextLine => {
    const runs = splitIntoRuns(
      normaliseText(text, style),
      fontFinders[style.weight],
    ).map(run => ({
      ...run,
      width: selectFont(run, style).widthOfString(run.text),
    }));
    return {runs, style, width: runs.reduce((sum, run) => sum + run.width, 0)};
  };

  const getMeasurer = memoise((style: TextStyle) =>
    memoise((text: string) => measureLine(text, style)),
  );
  const layoutLine: Typesetter['layoutLine'] = (text, style) =>
    getMeasurer(style)(text);

  const wrapText: Typesetter['wrapText'] = (text, style, maxWidth) => {
    const measureWidth = (part: string): number =>
      layoutLine(part, style).width;
    const words = Array.from(
      new LineBreaker(normaliseText(text, style)),
      ({substring}) => substring,
    );
    const parts = words.flatMap(word =>
      measureWidth(word.trimEnd()) > maxWidth
        ? splitGraphemes(word).map(({segment}) => segment)
        : word,
    );

    const lines: string[] = [];
    let line = '';
    let lineWidth = 0;
    for (const part of parts) {
      const visibleWidth = measureWidth(part.trimEnd());
      if (visibleWidth > 0 && lineWidth + visibleWidth > maxWidth) {
        lines.push(line);
        line = '';
        lineWidth = 0;
      }
      line += part;
      lineWidth += measureWidth(part);
    }
    return [...lines, line].map(each => layoutLine(each.trimEnd(), style));
  };

  const drawLine: Typesetter['drawLine'] = (
    {runs, width, style},
    x,
    top,
    alignment = 'left',
  ) => {
    const baseline = top + style.lineHeight / 2 + style.size * HALF_CAP_HEIGHT;
    let left = x - width * ALIGNMENT_OFFSETS[alignment];
    document.fillColor(style.color);
    for (const run of runs) {
      selectFont(run, style).text(run.text, left, baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      left += run.width;
    }
  };

  return {
    layoutLine,
    wrapText,
    drawLine,
    drawText: (text, style, x, top, alignment) =>
      drawLine(layoutLine(text, style), x, top, alignment),
  };
};
