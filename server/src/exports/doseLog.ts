import {
  DAY,
  knownUnits,
  MINUTE,
  memoise,
  timeOfDayAt,
  unitName,
  utcDateOf,
  utcOffsetOf,
  type Instant,
} from '@dosewren/domain';
import {stringify, type Options} from 'csv-stringify/sync';
import type {DoseLogEntry} from '../store/exportStore';
import type {ExportFormatters} from './formatters';
import {escapeSpreadsheetText} from './spreadsheetText';

const columns = [
  'date',
  'time',
  'medicine',
  'amount',
  'unit',
  'type',
  'state',
  'late',
  'takenAt',
  'takenAmount',
  'recordedAt',
  'recordedBy',
  'timeZone',
] as const;
type Row = Record<(typeof columns)[number], string>;

/** Memoised, since formatting each cell through `Date` takes a fifth of the export. */
const createTimeFormatters = () => {
  const formatDay = memoise((day: number) => utcDateOf(day * DAY));
  const formatMinute = memoise(timeOfDayAt);
  const getWallClock = (instant: Instant, timeZone: string): number =>
    instant + utcOffsetOf(instant, timeZone) * MINUTE;
  const formatWallTime = (wallClock: number): string =>
    formatMinute(Math.floor((wallClock % DAY) / MINUTE));

  return {
    formatTime: (instant: Instant, timeZone: string): string =>
      formatWallTime(getWallClock(instant, timeZone)),
    /** `YYYY-MM-DD HH:mm`, which spreadsheets parse in every locale. */
    formatDateTime: (instant: Instant | null, timeZone: string): string => {
      if (instant === null) {
        return '';
      }
      const wallClock = getWallClock(instant, timeZone);
      return `${formatDay(Math.floor(wallClock / DAY))} ${formatWallTime(wallClock)}`;
    },
  };
};

const createRowFormatter = (
  {t}: ExportFormatters,
  decimalSeparator: string,
): ((dose: DoseLogEntry) => Row) => {
  // Translated once, since i18next is too slow to call for every cell.
  const labels = {
    pending: t('report.states.pending'),
    taken: t('report.states.taken'),
    skipped: t('report.states.skipped'),
    missed: t('report.states.missed'),
    scheduled: t('report.types.scheduled'),
    asNeeded: t('report.types.asNeeded'),
    yes: t('report.yes'),
    formerCaretaker: t('report.formerCaretaker'),
  };
  const unitLabels = new Map<string, string>(
    knownUnits.map(unit => [unit, unitName(unit, 1, t)]),
  );
  const {formatTime, formatDateTime} = createTimeFormatters();
  const formatAmount = (amount: number | null): string =>
    String(amount ?? '').replace('.', decimalSeparator);

  return dose => ({
    date: dose.localDate,
    time: formatTime(dose.scheduledAt, dose.timeZone),
    // One cell, since a strength such as 10/20 alone would be read as a date.
    medicine: escapeSpreadsheetText(
      dose.strength ? `${dose.name} ${dose.strength}` : dose.name,
    ),
    amount: formatAmount(dose.amount),
    unit: unitLabels.get(dose.unit) ?? escapeSpreadsheetText(dose.unit),
    type: dose.kind === 'asNeeded' ? labels.asNeeded : labels.scheduled,
    state: labels[dose.state],
    late: dose.isLate ? labels.yes : '',
    takenAt: formatDateTime(dose.takenAt, dose.timeZone),
    takenAmount: formatAmount(dose.takenAmount),
    recordedAt: formatDateTime(dose.recordedAt, dose.timeZone),
    recordedBy:
      dose.recordedAt === null
        ? ''
        : escapeSpreadsheetText(dose.recorderName ?? labels.formerCaretaker),
    timeZone: dose.timeZone,
  });
};

export async function* generateDoseLog(
  doseBatches: AsyncIterable<DoseLogEntry[]>,
  format: ExportFormatters,
): AsyncGenerator<string> {
  const decimalSeparator = format.quantity(0.5).charAt(1);
  const formatRow = createRowFormatter(format, decimalSeparator);
  const options: Options = {
    columns: columns.map(key => ({
      key,
      header: format.t(`report.columns.${key}`),
    })),
    // Excel splits on semicolons where the decimal separator is a comma.
    delimiter: decimalSeparator === ',' ? ';' : ',',
    record_delimiter: 'windows',
    // Import dialogs may split on any of these.
    quoted_match: /[,;\t\r\n]/,
  };

  // Without the byte order mark, Excel does not decode the file as UTF-8.
  yield stringify([], {...options, header: true, bom: true});
  for await (const doses of doseBatches) {
    yield stringify(doses.map(formatRow), options);
  }
}
