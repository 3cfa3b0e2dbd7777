import {
  adherencePercent,
  datesBetween,
  getDayAdherence,
  createEmptyTally,
  endOfMonth,
  startOfMonth,
  weekdayOf,
  weekFrom,
  type DayAdherence,
  type LocalDate,
  type Period,
  type Tally,
} from '@dosewren/domain';
import {groupBy} from '../../collections';
import {sumTallies, type ReportData} from '../reportData';
import {
  createHeading,
  createParagraph,
  drawRule,
  type RenderContext,
} from './blocks';
import {drawDayMarks, MARK_SIZE, type DayMark} from './dayMarks';
import type {Block} from './pagination';
import {colors, textStyles} from './styles';

const GRIDS_PER_ROW = 3;
/** With more months than this, each month is one row of a year table. */
const MAX_MONTH_GRIDS = 2 * GRIDS_PER_ROW;
const GRID_GAP = 20;
const GRID_HEADER_HEIGHT = 36;
const WEEK_HEIGHT = 26;
const DAYS_PER_WEEK = 7;
const MAX_DAYS_PER_MONTH = 31;
const YEAR_ROW_HEIGHT = 15;
const YEAR_LABEL_WIDTH = 34;
const CALENDAR_GAP = 10;
const LEGEND_GAP = 16;

const {body, caption, columnTitle, muted, strong} = textStyles;
const dayInPeriod = {...caption, color: colors.ink};
const dayOutsidePeriod = {...caption, color: colors.rule};
const dayOfYearTable = {...caption, lineHeight: YEAR_ROW_HEIGHT};

type CalendarDay = {isInPeriod: boolean; adherence: DayAdherence | null};
type CalendarMonth = {
  firstDate: LocalDate;
  days: CalendarDay[];
  percent: number | null;
};

/** The months that have at least one dose that counts towards adherence. */
const listMonths = (
  talliesByDate: Map<LocalDate, Tally>,
  {from, to}: Period,
): CalendarMonth[] => {
  const getTally = (date: LocalDate): Tally =>
    talliesByDate.get(date) ?? createEmptyTally();
  const firstDates = new Set(Array.from(talliesByDate.keys(), startOfMonth));
  return Array.from(firstDates, firstDate => {
    const dates = datesBetween(firstDate, endOfMonth(firstDate));
    return {
      firstDate,
      percent: adherencePercent(sumTallies(dates.map(getTally))),
      days: dates.map(date => ({
        isInPeriod: from <= date && date <= to,
        adherence: getDayAdherence(getTally(date)),
      })),
    };
  }).filter(({percent}) => percent !== null);
};

const createLegend = (context: RenderContext): Block => ({
  height: caption.lineHeight,
  marginTop: 2,
  keepWithNext: true,
  draw: top => {
    const {t} = context.format;
    let x = context.left;
    for (const adherence of ['all', 'partial', 'none'] as const) {
      const label = context.layoutLine(
        t(`report.calendar.${adherence}`),
        caption,
      );
      const labelLeft = x + MARK_SIZE * 1.4;
      drawDayMarks(context.document, [
        {adherence, x: x + MARK_SIZE / 2, y: top + caption.lineHeight / 2},
      ]);
      context.drawLine(label, labelLeft, top);
      x = labelLeft + label.width + LEGEND_GAP;
    }
    context.drawText(t('report.calendar.noMark'), caption, x, top);
  },
});

const getFirstColumn = (
  {firstDate}: CalendarMonth,
  firstWeekday: number,
): number => weekFrom(firstWeekday).indexOf(weekdayOf(firstDate));

const countWeeks = (month: CalendarMonth, firstWeekday: number): number =>
  Math.ceil(
    (getFirstColumn(month, firstWeekday) + month.days.length) / DAYS_PER_WEEK,
  );

/** `context.left` and `context.width` are those of this one grid. */
const drawMonthGrid = (
  context: RenderContext,
  month: CalendarMonth,
  top: number,
): void => {
  const {document, drawText, format, left, width} = context;
  const getCellCenter = (cellIndex: number): number =>
    left + (((cellIndex % DAYS_PER_WEEK) + 0.5) * width) / DAYS_PER_WEEK;
  const getWeekTop = (week: number): number =>
    top + GRID_HEADER_HEIGHT + week * WEEK_HEIGHT;
  const ruleY = top + GRID_HEADER_HEIGHT / 2;

  drawText(format.month(month.firstDate), strong, left, top);
  drawText(format.percent(month.percent), strong, left + width, top, 'right');
  drawRule(context, ruleY, colors.ink);
  weekFrom(format.firstWeekday).forEach((weekday, column) =>
    drawText(
      format.weekday(weekday, 'narrow'),
      columnTitle,
      getCellCenter(column),
      ruleY + 2,
      'center',
    ),
  );
  for (let week = 0; week < countWeeks(month, format.firstWeekday); week++) {
    drawRule(context, getWeekTop(week) - 2);
  }
  const marks: DayMark[] = [];
  month.days.forEach(({isInPeriod, adherence}, dayIndex) => {
    const cellIndex = getFirstColumn(month, format.firstWeekday) + dayIndex;
    const x = getCellCenter(cellIndex);
    const cellTop = getWeekTop(Math.floor(cellIndex / DAYS_PER_WEEK));
    const style = isInPeriod ? dayInPeriod : dayOutsidePeriod;
    drawText(String(dayIndex + 1), style, x, cellTop, 'center');
    if (adherence) {
      const y = cellTop + caption.lineHeight + MARK_SIZE / 2 - 1;
      marks.push({adherence, x, y});
    }
  });
  drawDayMarks(document, marks);
};

const createGridRow = (
  context: RenderContext,
  months: readonly CalendarMonth[],
): Block => {
  const width =
    (context.width - (GRIDS_PER_ROW - 1) * GRID_GAP) / GRIDS_PER_ROW;
  const weekCount = Math.max(
    ...months.map(month => countWeeks(month, context.format.firstWeekday)),
  );
  return {
    height: GRID_HEADER_HEIGHT + weekCount * WEEK_HEIGHT,
    draw: top =>
      months.forEach((month, index) => {
        const left = context.left + index * (width + GRID_GAP);
        drawMonthGrid({...context, left, width}, month, top);
      }),
  };
};

const createYearTable = (
  context: RenderContext,
  year: string,
  months: readonly CalendarMonth[],
): Block => {
  const {document, drawText, format, left, width} = context;
  const cellWidth = (width - 2 * YEAR_LABEL_WIDTH) / MAX_DAYS_PER_MONTH;
  const getCellCenter = (dayIndex: number): number =>
    left + YEAR_LABEL_WIDTH + (dayIndex + 0.5) * cellWidth;

  const drawHeader = (top: number): void => {
    drawText(year, strong, left, top);
    for (let dayIndex = 0; dayIndex < MAX_DAYS_PER_MONTH; dayIndex++) {
      drawText(
        String(dayIndex + 1),
        dayOfYearTable,
        getCellCenter(dayIndex),
        top,
        'center',
      );
    }
    drawRule(context, top + YEAR_ROW_HEIGHT, colors.ink);
  };

  const drawMonthRow = (month: CalendarMonth, top: number): void => {
    drawText(format.shortMonth(month.firstDate), body, left, top);
    const y = top + YEAR_ROW_HEIGHT / 2;
    drawDayMarks(
      document,
      month.days.flatMap(({adherence}, dayIndex) =>
        adherence ? {adherence, x: getCellCenter(dayIndex), y} : [],
      ),
    );
    drawText(format.percent(month.percent), strong, left + width, top, 'right');
    drawRule(context, top + YEAR_ROW_HEIGHT);
  };

  return {
    height: (months.length + 1) * YEAR_ROW_HEIGHT,
    draw: top => {
      drawHeader(top);
      months.forEach((month, index) =>
        drawMonthRow(month, top + (index + 1) * YEAR_ROW_HEIGHT),
      );
    },
  };
};

const createCalendars = (
  context: RenderContext,
  months: readonly CalendarMonth[],
): Block[] => {
  if (months.length > MAX_MONTH_GRIDS) {
    const years = groupBy(months, ({firstDate}) => firstDate.slice(0, 4));
    return Array.from(years, ([year, group]) =>
      createYearTable(context, year, group),
    );
  }
  return [months.slice(0, GRIDS_PER_ROW), months.slice(GRIDS_PER_ROW)]
    .filter(row => row.length > 0)
    .map(row => createGridRow(context, row));
};

export function* createCalendarSection(
  context: RenderContext,
  {talliesByDate, period}: ReportData,
): Generator<Block> {
  const {t} = context.format;
  const months = listMonths(talliesByDate, period);
  yield createHeading(context, t('report.calendar.title'));
  if (months.length === 0) {
    yield createParagraph(context, t('report.calendar.empty'), muted);
    return;
  }
  const legend = createLegend(context);
  yield legend;
  yield* createCalendars(context, months).map(block => ({
    ...block,
    marginTop: CALENDAR_GAP,
    continuationHeader: legend,
  }));
}
