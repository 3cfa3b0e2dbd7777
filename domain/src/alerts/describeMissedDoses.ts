import type {AlertDose, MissedDosesAlert} from '../contract/alerts';
import type {Instant} from '../model/primitives';
import {zonesDiffer} from '../changes/settingsChange';
import {localDateOf, localTimeOf} from '../time/zones';
import {formatMedicineName, formatTimeZoneName} from '../wording/labels';
import type {AlertRecipient, AlertText, AlertWording} from './alertWording';

const RECORDED_STATES = ['taken', 'skipped'] as const;
const STATES = ['missed', ...RECORDED_STATES] as const;

const countDoses = ({counts}: MissedDosesAlert): number =>
  counts.missed + counts.taken + counts.skipped;

/** Undefined if the doses are in different states. */
const findCommonState = (
  alert: MissedDosesAlert,
): AlertDose['state'] | undefined =>
  STATES.find(state => alert.counts[state] === countDoses(alert));

const formatDateTime = (
  instant: Instant,
  timeZone: string,
  {t, date, time}: AlertWording,
): string =>
  t('alert.dateTime', {
    date: date(localDateOf(instant, timeZone)),
    time: time(localTimeOf(instant, timeZone)),
  });

const describeDueTime = (
  alert: MissedDosesAlert,
  recipient: AlertRecipient,
  wording: AlertWording,
): string => {
  const {t} = wording;
  const {firstDueAt, lastDueAt, timeZone} = alert;
  const from = formatDateTime(firstDueAt, timeZone, wording);
  const to = formatDateTime(lastDueAt, timeZone, wording);
  const text =
    from === to
      ? t('alert.missedDoses.due', {at: from, count: countDoses(alert)})
      : t('alert.missedDoses.dueBetween', {from, to});
  return zonesDiffer(timeZone, recipient.timeZone, lastDueAt)
    ? t('alert.inZone', {text, zone: formatTimeZoneName(timeZone)})
    : text;
};

/** What was recorded, where the title does not already say it. */
const describeRecordedDoses = (
  alert: MissedDosesAlert,
  wording: AlertWording,
): string[] => {
  const {t} = wording;
  const {counts, doses, timeZone} = alert;
  if (!findCommonState(alert)) {
    return RECORDED_STATES.filter(state => counts[state] > 0).map(state =>
      t(`alert.missedDoses.count.${state}`, {count: counts[state]}),
    );
  }
  const takenAt = doses.length === 1 && doses[0]?.takenAt;
  if (!takenAt) {
    return [];
  }
  const at = formatDateTime(takenAt, timeZone, wording);
  return [t('alert.missedDoses.takenAt', {at})];
};

export const describeMissedDoses = (
  alert: MissedDosesAlert,
  recipient: AlertRecipient,
  wording: AlertWording,
): AlertText => {
  const {t} = wording;
  const commonState = findCommonState(alert);
  const titleKey =
    commonState ?? (alert.isResolved ? 'recorded' : 'partlyRecorded');
  const sentences = [
    describeDueTime(alert, recipient, wording),
    ...describeRecordedDoses(alert, wording),
  ];
  if (alert.doses.some(dose => dose.wasUndone)) {
    sentences.push(t('alert.missedDoses.undone'));
  }
  const medicineLines = alert.doses.map(dose => {
    const medicine = formatMedicineName(dose);
    return commonState
      ? medicine
      : t(`alert.missedDoses.medicine.${dose.state}`, {medicine});
  });
  return {
    title: t(`alert.missedDoses.title.${titleKey}`, {
      name: alert.person?.name ?? '',
      count: countDoses(alert),
      missed: alert.counts.missed,
    }),
    // A Spanish 12-hour time already ends in a full stop: "8:00 a. m."
    summary: sentences.map(text => text.replace(/\.?$/, '.')).join(' '),
    medicineLines: [...new Set(medicineLines)],
  };
};
