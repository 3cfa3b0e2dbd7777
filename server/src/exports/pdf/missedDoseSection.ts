import {
  formatMedicineName,
  localTimeOf,
  weekdayOf,
  type Dose,
} from '@dosewren/domain';
import {groupBy} from '../../collections';
import type {ReportData} from '../reportData';
import {
  createHeading,
  createParagraph,
  createTable,
  type Column,
  type RenderContext,
} from './blocks';
import type {Block} from './pagination';
import {textStyles} from './styles';
import {isolateUserText} from './textRuns';

const formatDoseLabel = ({name, strength}: Dose): string =>
  formatMedicineName({
    name: isolateUserText(name),
    strength: strength && isolateUserText(strength),
  });

export function* createMissedDoseSection(
  context: RenderContext,
  {missedDoses, total}: ReportData,
): Generator<Block> {
  const {format} = context;
  const {t} = format;
  yield createHeading(context, t('report.missedDoses.title'));
  if (missedDoses.length === 0) {
    yield createParagraph(
      context,
      t('report.missedDoses.empty'),
      textStyles.muted,
    );
    return;
  }
  if (total.missed > missedDoses.length) {
    const note = t('report.missedDoses.truncated', {
      shownCount: format.count(missedDoses.length),
      totalCount: format.count(total.missed),
    });
    yield {
      ...createParagraph(context, note, textStyles.muted),
      keepWithNext: true,
    };
  }

  const columns: Column[] = [
    {title: t('report.columns.date'), widthFraction: 0.2},
    {title: t('report.columns.time'), widthFraction: 0.13},
    {title: t('report.columns.medicine'), widthFraction: 0.67},
  ];
  const {compare} = new Intl.Collator(format.languageTag, {numeric: true});
  const dosesByTime = groupBy(missedDoses, dose => String(dose.scheduledAt));
  const rows = Array.from(dosesByTime.values(), doses => {
    const [{localDate, scheduledAt, timeZone}] = doses;
    return [
      `${format.weekday(weekdayOf(localDate))}, ${format.date(localDate)}`,
      format.time(localTimeOf(scheduledAt, timeZone)),
      doses.map(formatDoseLabel).sort(compare).join('; '),
    ];
  });
  yield* createTable(context, columns, rows);
}
