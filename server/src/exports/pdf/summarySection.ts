import {adherencePercent, localDateOf, localTimeOf} from '@dosewren/domain';
import type {ReportData} from '../reportData';
import {createParagraph, type RenderContext} from './blocks';
import type {Block} from './pagination';
import {colors, textStyles} from './styles';
import {isolateUserText} from './textRuns';

const PANEL_PADDING = 9;
const PANEL_RADIUS = 10;

const createTotalsPanel = (
  {document, drawText, format, left, width}: RenderContext,
  {total, lateCount}: ReportData,
): Block => {
  const {t} = format;
  const takenLabel =
    lateCount > 0
      ? t('report.takenWithLate', {lateCount: format.count(lateCount)})
      : t('report.taken');
  const figures = [
    {
      label: t('report.adherence'),
      value: format.percent(adherencePercent(total)),
    },
    {label: takenLabel, value: format.count(total.taken)},
    {label: t('report.skipped'), value: format.count(total.skipped)},
    {label: t('report.missed'), value: format.count(total.missed)},
  ];
  const {title: valueStyle, muted: labelStyle} = textStyles;
  const height =
    labelStyle.lineHeight + valueStyle.lineHeight + 2 * PANEL_PADDING;
  return {
    height,
    marginTop: 12,
    draw: top => {
      document.lineWidth(0.5).strokeColor(colors.rule).fillColor(colors.panel);
      document
        .roundedRect(left, top, width, height, PANEL_RADIUS)
        .fillAndStroke();
      figures.forEach(({label, value}, index) => {
        const x = left + ((index + 0.5) * width) / figures.length;
        const labelTop = top + PANEL_PADDING;
        drawText(label, labelStyle, x, labelTop, 'center');
        drawText(
          value,
          valueStyle,
          x,
          labelTop + labelStyle.lineHeight,
          'center',
        );
      });
    },
  };
};

export function* createSummarySection(
  context: RenderContext,
  data: ReportData,
): Generator<Block> {
  const {format} = context;
  const {t} = format;
  const {patient, period, now} = data;
  const created = t('report.created', {
    date: format.date(localDateOf(now, patient.timeZone)),
    time: format.time(localTimeOf(now, patient.timeZone)),
    zone: patient.timeZone.replaceAll('_', ' '),
  });
  yield createParagraph(context, t('report.title'), textStyles.overline);
  yield createParagraph(
    context,
    isolateUserText(patient.displayName),
    textStyles.title,
  );
  yield createParagraph(
    context,
    format.dateRange(period.from, period.to),
    textStyles.subtitle,
  );
  yield createParagraph(context, created, textStyles.caption);
  if (period.medicineId) {
    yield createParagraph(context, t('report.oneMedicine'), textStyles.strong);
  }
  yield createTotalsPanel(context, data);
  yield {
    ...createParagraph(context, t('report.method'), textStyles.caption),
    marginTop: 6,
  };
}
