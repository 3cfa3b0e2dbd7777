import type {DayAdherence} from '@dosewren/domain';
import {groupBy} from '../../collections';
import {colors} from './styles';

export const MARK_SIZE = 10;
const DISC_RADIUS = 4;

/** `x` and `y` are the centre of the mark. */
export type DayMark = {adherence: DayAdherence; x: number; y: number};

type MarkPainter = (
  document: PDFKit.PDFDocument,
  marks: readonly DayMark[],
) => void;

const drawTicks: MarkPainter = (document, marks) => {
  document.lineWidth(1.1).strokeColor(colors.success);
  for (const {x, y} of marks) {
    document
      .moveTo(x - 3, y)
      .lineTo(x - 1, y + 2.4)
      .lineTo(x + 3, y - 2.4);
  }
  document.stroke();
};

const drawHalfDiscs: MarkPainter = (document, marks) => {
  document.lineWidth(1).strokeColor(colors.warning).fillColor(colors.warning);
  for (const {x, y} of marks) {
    document.circle(x, y, DISC_RADIUS).stroke();
    document
      .path(
        `M${x} ${y - DISC_RADIUS} A${DISC_RADIUS} ${DISC_RADIUS} 0 0 1 ${x} ${y + DISC_RADIUS} Z`,
      )
      .fill();
  }
};

const drawCrossedSquares: MarkPainter = (document, marks) => {
  document.lineWidth(1.3).strokeColor(colors.paper).fillColor(colors.danger);
  for (const {x, y} of marks) {
    document
      .roundedRect(
        x - MARK_SIZE / 2,
        y - MARK_SIZE / 2,
        MARK_SIZE,
        MARK_SIZE,
        2,
      )
      .fill();
    document.moveTo(x - 2, y - 2).lineTo(x + 2, y + 2);
    document.moveTo(x + 2, y - 2).lineTo(x - 2, y + 2);
    document.stroke();
  }
};

/** The marks differ in shape and in amount of ink, so they need no colour. */
const painters: Record<DayAdherence, MarkPainter> = {
  all: drawTicks,
  partial: drawHalfDiscs,
  none: drawCrossedSquares,
};

/** Grouped by kind, so the graphics state is set once for each. */
export const drawDayMarks: MarkPainter = (document, marks) => {
  document.save().lineCap('round');
  for (const group of groupBy(marks, mark => mark.adherence).values()) {
    painters[group[0].adherence](document, group);
  }
  document.restore();
};
