import {buffer} from 'node:stream/consumers';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import type {ExportFormatters} from '../formatters';
import type {ReportData} from '../reportData';
import {drawRule, type RenderContext} from './blocks';
import {createCalendarSection} from './calendarSection';
import {
  createAsNeededSection,
  createMedicineSections,
} from './medicineSections';
import {createMissedDoseSection} from './missedDoseSection';
import {paginateBlocks, type Block} from './pagination';
import {textStyles} from './styles';
import {createSummarySection} from './summarySection';
import {isolateUserText} from './textRuns';
import {createTypesetter} from './typesetter';

const PRODUCT_NAME = 'Dosewren';
const A4 = {width: 595.28, height: 841.89};
const LETTER = {width: 612, height: 792};
const LETTER_REGIONS = new Set(
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '),
);
const MARGIN = 44;
const FOOTER_HEIGHT = 20;
const FOOTER_NAME_WIDTH = 360;

const sections = [
  createSummarySection,
  createMedicineSections,
  createAsNeededSection,
  createCalendarSection,
  createMissedDoseSection,
];

/** Names the patient on every page, since printed pages get separated. */
const drawFooter = (
  context: RenderContext,
  patientName: string,
  pageLabel: string,
  top: number,
): void => {
  const {left, width} = context;
  const style = textStyles.caption;
  const textTop = top + 4;
  drawRule(context, top);
  context
    .wrapText(isolateUserText(patientName), style, FOOTER_NAME_WIDTH)
    .forEach((line, index) =>
      context.drawLine(line, left, textTop + index * style.lineHeight),
    );
  context.drawText(
    `${PRODUCT_NAME} | ${pageLabel}`,
    style,
    left + width,
    textTop,
    'right',
  );
};

/** Yields to the event loop after each block, so that other requests are served. */
export const renderReport = async (
  data: ReportData,
  format: ExportFormatters,
): Promise<Buffer> => {
  const {t, languageTag} = format;
  const {displayName} = data.patient;
  const paper = LETTER_REGIONS.has(new Intl.Locale(languageTag).region ?? '')
    ? LETTER
    : A4;
  const document = new PDFDocument({
    size: [paper.width, paper.height],
    autoFirstPage: false,
    pdfVersion: '1.7',
    lang: languageTag,
    displayTitle: true,
    info: {
      Title: `${t('report.title')}: ${displayName}`,
      Creator: PRODUCT_NAME,
      CreationDate: new Date(data.now),
    },
  });
  const context: RenderContext = {
    ...createTypesetter(document),
    document,
    format,
    left: MARGIN,
    width: paper.width - 2 * MARGIN,
  };

  const blocks: Block[] = [];
  for (const createSection of sections) {
    for (const block of createSection(context, data)) {
      blocks.push(block);
      await yieldToEventLoop();
    }
  }

  const pages = paginateBlocks(
    blocks,
    paper.height - 2 * MARGIN - FOOTER_HEIGHT,
  );
  for (const [pageIndex, page] of pages.entries()) {
    document.addPage();
    for (const {block, top} of page) {
      block.draw(MARGIN + top);
      await yieldToEventLoop();
    }
    const pageLabel = t('report.page', {
      page: pageIndex + 1,
      pageCount: pages.length,
    });
    drawFooter(context, displayName, pageLabel, paper.height - MARGIN);
  }
  document.end();
  return buffer(document);
};
