import type {ExportFormatters} from '../formatters';
import type {Block} from './pagination';
import {colors, textStyles, type TextStyle} from './styles';
import type {Alignment, TextLine, Typesetter} from './typesetter';

const SECTION_GAP = 20;
const CELL_PADDING = 4;
const COLUMN_GAP = 10;
/** A taller row is split into several blocks, so that it can span pages. */
const MAX_LINES_PER_BLOCK = 12;

/** `left` and `width` are those of the page's content area. */
export type RenderContext = Typesetter & {
  document: PDFKit.PDFDocument;
  format: ExportFormatters;
  left: number;
  width: number;
};

export type Paragraph = {text: string; style: TextStyle};
/** A string is one paragraph of body text. */
export type Cell = string | Paragraph[];
/** `widthFraction` is the column's share of the table's width. */
export type Column = {
  title: string;
  widthFraction: number;
  alignment?: Exclude<Alignment, 'center'>;
};

export const drawRule = (
  {document, left, width}: RenderContext,
  y: number,
  color: string = colors.rule,
): void => {
  document.lineWidth(0.5).strokeColor(color);
  document
    .moveTo(left, y)
    .lineTo(left + width, y)
    .stroke();
};

export const createParagraph = (
  context: RenderContext,
  text: string,
  style: TextStyle,
): Block => {
  const lines = context.wrapText(text, style, context.width);
  return {
    height: lines.length * style.lineHeight,
    draw: top =>
      lines.forEach((line, index) =>
        context.drawLine(line, context.left, top + index * style.lineHeight),
      ),
  };
};

export const createHeading = (context: RenderContext, text: string): Block => ({
  ...createParagraph(context, text, textStyles.heading),
  marginTop: SECTION_GAP,
  keepWithNext: true,
});

type CellLayout = {lines: TextLine[]; x: number; alignment: Alignment};

const layoutCells = (
  context: RenderContext,
  columns: readonly Column[],
  cells: readonly Cell[],
): CellLayout[] => {
  let right = context.left;
  return columns.map(({widthFraction, alignment = 'left'}, index) => {
    const width = widthFraction * context.width;
    right += width;
    const cell = cells[index] ?? [];
    const paragraphs =
      typeof cell === 'string' ? [{text: cell, style: textStyles.body}] : cell;
    const isLeftAligned = alignment === 'left';
    const textWidth = isLeftAligned ? width - COLUMN_GAP : width;
    return {
      lines: paragraphs.flatMap(({text, style}) =>
        context.wrapText(text, style, textWidth),
      ),
      x: isLeftAligned ? right - width : right,
      alignment,
    };
  });
};

const createRow = (
  context: RenderContext,
  cells: readonly CellLayout[],
  ruleColor: string,
  paddingTop = CELL_PADDING,
): [Block, ...Block[]] => {
  const {lineHeight} = textStyles.body;
  const lineCount = Math.max(...cells.map(({lines}) => lines.length));
  const drawCells = (top: number): void => {
    for (const {lines, x, alignment} of cells) {
      lines
        .slice(0, MAX_LINES_PER_BLOCK)
        .forEach((line, index) =>
          context.drawLine(
            line,
            x,
            top + paddingTop + index * lineHeight,
            alignment,
          ),
        );
    }
  };

  if (lineCount > MAX_LINES_PER_BLOCK) {
    const remainingCells = cells.map(cell => ({
      ...cell,
      lines: cell.lines.slice(MAX_LINES_PER_BLOCK),
    }));
    return [
      {height: paddingTop + MAX_LINES_PER_BLOCK * lineHeight, draw: drawCells},
      ...createRow(context, remainingCells, ruleColor, 0),
    ];
  }
  const height = paddingTop + lineCount * lineHeight + CELL_PADDING;
  const draw = (top: number): void => {
    drawCells(top);
    drawRule(context, top + height, ruleColor);
  };
  return [{height, draw}];
};

/** Lays out each row only when it is consumed. */
export function* createTable(
  context: RenderContext,
  columns: readonly Column[],
  rows: readonly Cell[][],
): Generator<Block> {
  const titles = columns.map(({title}) => [
    {text: title, style: textStyles.columnTitle},
  ]);
  const [header] = createRow(
    context,
    layoutCells(context, columns, titles),
    colors.ink,
  );
  yield {...header, keepWithNext: true};
  for (const cells of rows) {
    const blocks = createRow(
      context,
      layoutCells(context, columns, cells),
      colors.rule,
    );
    yield* blocks.map(block => ({...block, continuationHeader: header}));
  }
}
