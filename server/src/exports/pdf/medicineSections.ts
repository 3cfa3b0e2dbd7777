import {
  adherencePercent,
  describeSchedule,
  describeSpan,
  createEmptyTally,
  hasEnded,
  isCurrent,
  isKnownUnit,
  isPaused,
  localDateOf,
  type LocalDate,
  type Medicine,
  type MedicineName,
  type Tally,
} from '@dosewren/domain';
import type {ExportFormatters} from '../formatters';
import type {ReportData} from '../reportData';
import {
  createHeading,
  createParagraph,
  createTable,
  type Cell,
  type Column,
  type Paragraph,
  type RenderContext,
} from './blocks';
import type {Block} from './pagination';
import {textStyles} from './styles';
import {isolateUserText} from './textRuns';

const {body, muted, strong} = textStyles;

const isolateUnit = (unit: string): string =>
  isKnownUnit(unit) ? unit : isolateUserText(unit);

const sortByName = <Item extends MedicineName>(
  medicines: readonly Item[],
  {languageTag}: ExportFormatters,
): Item[] => {
  const {compare} = new Intl.Collator(languageTag, {numeric: true});
  return medicines.toSorted((a, b) => compare(a.name, b.name));
};

const createNameCell = ({name, strength}: MedicineName): Cell => [
  {text: isolateUserText(name), style: strong},
  ...(strength ? [{text: isolateUserText(strength), style: body}] : []),
];

const describeStatus = (
  medicine: Medicine,
  today: LocalDate,
  {t, date}: ExportFormatters,
): string | null => {
  const {status, pause} = medicine;
  if (status !== 'active') {
    return t(`report.medicines.${status}`);
  }
  // The section's heading may be on the previous page.
  if (hasEnded(medicine, today)) {
    return t('report.medicines.ended');
  }
  if (!pause || !isPaused(medicine, today)) {
    return null;
  }
  const from = date(pause.from);
  return pause.resumesOn
    ? t('report.medicines.pausedUntil', {from, to: date(pause.resumesOn)})
    : t('report.medicines.paused', {from});
};

const createScheduleCell = (
  medicine: Medicine,
  today: LocalDate,
  format: ExportFormatters,
): Cell => {
  const {instructions, startDate, endDate} = medicine;
  const status = describeStatus(medicine, today, format);
  const paragraphs: Paragraph[] = describeSchedule(
    {...medicine, unit: isolateUnit(medicine.unit)},
    format,
  ).map(text => ({text, style: body}));
  if (status) {
    paragraphs.unshift({text: status, style: strong});
  }
  if (instructions) {
    paragraphs.push({text: isolateUserText(instructions), style: body});
  }
  const course = describeSpan({from: startDate, to: endDate}, format);
  return [...paragraphs, {text: course, style: textStyles.caption}];
};

const createTallyCells = (tally: Tally, format: ExportFormatters): Cell[] => {
  const percent = adherencePercent(tally);
  const counts = [tally.taken, tally.skipped, tally.missed];
  return [
    ...counts.map(count => (percent === null ? '' : format.count(count))),
    [{text: format.percent(percent), style: percent === null ? muted : strong}],
  ];
};

export function* createMedicineSections(
  context: RenderContext,
  {medicines, talliesByMedicine, patient, now}: ReportData,
): Generator<Block> {
  const {format} = context;
  const {t} = format;
  const today = localDateOf(now, patient.timeZone);
  const columns: Column[] = [
    {title: t('report.columns.medicine'), widthFraction: 0.22},
    {title: t('report.medicines.schedule'), widthFraction: 0.41},
    {title: t('report.taken'), widthFraction: 0.08, alignment: 'right'},
    {title: t('report.skipped'), widthFraction: 0.09, alignment: 'right'},
    {title: t('report.missed'), widthFraction: 0.093, alignment: 'right'},
    {title: t('report.adherence'), widthFraction: 0.107, alignment: 'right'},
  ];
  const createCells = (medicine: Medicine): Cell[] => [
    createNameCell(medicine),
    createScheduleCell(medicine, today, format),
    ...createTallyCells(
      talliesByMedicine.get(medicine.id) ?? createEmptyTally(),
      format,
    ),
  ];
  const sorted = sortByName(medicines, format);
  const current = sorted.filter(medicine => isCurrent(medicine, today));
  const stopped = sorted.filter(
    medicine =>
      !isCurrent(medicine, today) && talliesByMedicine.has(medicine.id),
  );

  yield createHeading(context, t('report.medicines.current'));
  if (current.length > 0) {
    yield* createTable(context, columns, current.map(createCells));
  } else {
    yield createParagraph(context, t('report.medicines.noCurrent'), muted);
  }
  if (stopped.length > 0) {
    yield createHeading(context, t('report.medicines.stopped'));
    yield* createTable(context, columns, stopped.map(createCells));
  }
}

export function* createAsNeededSection(
  context: RenderContext,
  {asNeededUse}: ReportData,
): Generator<Block> {
  const {format} = context;
  const {t} = format;
  const columns: Column[] = [
    {title: t('report.columns.medicine'), widthFraction: 0.22},
    {
      title: t('report.asNeeded.doseCount'),
      widthFraction: 0.11,
      alignment: 'right',
    },
    {
      title: t('report.asNeeded.dayCount'),
      widthFraction: 0.1,
      alignment: 'right',
    },
    {
      title: t('report.asNeeded.total'),
      widthFraction: 0.19,
      alignment: 'right',
    },
    {
      title: t('report.asNeeded.dailyMaximum'),
      widthFraction: 0.2,
      alignment: 'right',
    },
    {title: t('report.asNeeded.last'), widthFraction: 0.18, alignment: 'right'},
  ];
  const latestFirst = asNeededUse.toSorted((a, b) =>
    b.lastDate.localeCompare(a.lastDate),
  );
  const rows = sortByName(latestFirst, format).map(use => [
    createNameCell(use),
    format.count(use.doseCount),
    format.count(use.dayCount),
    format.amount(use.totalAmount, isolateUnit(use.unit)),
    format.amount(use.maxDailyAmount, isolateUnit(use.unit)),
    format.date(use.lastDate),
  ]);
  if (rows.length > 0) {
    yield createHeading(context, t('report.asNeeded.title'));
    yield* createTable(context, columns, rows);
  }
}
