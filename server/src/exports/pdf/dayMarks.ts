import type {DayAdherence} from '@dosewren/domain';
import {colors} from './styles';

export const MARK_SIZE = 10;

/**
 * Draws a mark centred on (`x`, `y`). The marks differ in shape and in amount
 * of ink, so the worst days stand out in black and white too.
 */
export const drawDayMark = (
  document: PDFKit.PDFDocument,
  adherence: DayAdherence,
  x: number,
  y: number,
): void => {
  document.save().translate(x, y).lineCap('round');
  switch (adherence) {
    case 'all':
      document
        .path('M-3 0.2 L-1 2.4 L3.2 -2.4')
        .lineWidth(1.1)
        .stroke(colors.success);
      break;
    case 'partial':
      document.circle(0, 0, 4).lineWidth(1).stroke(colors.warning);
      document.path('M0 -4 A4 4 0 0 1 0 4 Z').fill(colors.warning);
      break;
    case 'none':
      document.roundedRect(-5, -5, MARK_SIZE, MARK_SIZE, 2).fill(colors.danger);
      document
        .path('M-2 -2 L2 2 M2 -2 L-2 2')
        .lineWidth(1.3)
        .stroke(colors.paper);
      break;
  }
  document.restore();
};
