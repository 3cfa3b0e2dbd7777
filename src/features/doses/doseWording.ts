import {
  isTakenLate,
  localDateOf,
  startOfMinute,
  type Dose,
  type DosingWarning,
  type Instant,
  type LocalDate,
} from '@dosewren/domain';
import type {Localisation} from '../localisation/createLocalisation';
import type {IntakeWarning} from './getIntakeWarnings';

export type DoseStatus = Dose['state'] | 'late' | 'unasked';

export const statusOf = (dose: Dose): DoseStatus => {
  if (dose.state === 'pending' && dose.kind === 'quiet') {
    return 'unasked';
  }
  return isTakenLate(dose) ? 'late' : dose.state;
};

export type DoseWording = {
  status(dose: Dose): string;
  /** Metformin 500 mg, 08:00. It names the day unless that is `onDay`. */
  name(dose: Dose, onDay: LocalDate): string;
  /** 1 tablet · with food; or, once recorded: 1 tablet, at 08:04 */
  summary(dose: Dose, instructions?: string | null): string;
  recorder(dose: Dose): string;
  /** The recorder, followed by `recordedAt` if its minute differs from `takenAt`. Null for an open dose. */
  describeRecord(dose: Dose): string | null;
  /** The recorder, when it was someone on the patient's behalf. */
  proxy(dose: Dose, patientId: string): string | null;
  warning(warning: IntakeWarning, now: Instant): string;
  zone(timeZone: string): string;
};

export const createDoseWording = (
  {t, format}: Localisation,
  accountId: string,
): DoseWording => {
  const limitOf = (warning: DosingWarning): string => {
    switch (warning.kind) {
      case 'tooSoon':
        return t('doses.warning.tooSoon', {
          gap: format.duration(warning.usualGap),
        });
      case 'leastGap':
        return t('doses.warning.leastGap', {
          gap: format.duration(warning.leastGap),
        });
      case 'dailyMaximum':
        return t('doses.warning.dailyMaximum', {
          total: format.amount(warning.total, warning.other.unit),
          maximum: format.amount(warning.maximum, warning.other.unit),
        });
    }
  };

  const recorder = ({recordedBy}: Dose): string => {
    if (!recordedBy) {
      return t('doses.recordedBy.formerCaretaker');
    }
    return recordedBy.id === accountId
      ? t('doses.recordedBy.you')
      : t('doses.recordedBy.named', {name: recordedBy.name});
  };

  return {
    recorder,
    status: dose => t(`doses.status.${statusOf(dose)}`),
    name: (dose, onDay) =>
      [
        format.medicine(dose),
        ...(dose.localDate === onDay
          ? []
          : [format.relativeDay(dose.localDate, onDay)]),
        format.timeAt(dose.scheduledAt, dose.timeZone),
      ].join(', '),
    summary: (dose, instructions) => {
      const amount = format.amount(dose.takenAmount ?? dose.amount, dose.unit);
      const at = dose.takenAt ?? dose.recordedAt;
      if (at === null) {
        return instructions ? `${amount} · ${instructions}` : amount;
      }
      if (dose.kind === 'asNeeded') {
        return t('doses.summary.asNeeded', {amount});
      }
      const day = localDateOf(at, dose.timeZone);
      const time = format.timeAt(at, dose.timeZone);
      return day === dose.localDate
        ? t('doses.summary.sameDay', {amount, time})
        : t('doses.summary.otherDay', {
            amount,
            time,
            date: format.date(day, 'short'),
          });
    },
    describeRecord: dose => {
      const {recordedAt, takenAt, timeZone} = dose;
      if (recordedAt === null) {
        return null;
      }
      if (startOfMinute(takenAt ?? recordedAt) === startOfMinute(recordedAt)) {
        return recorder(dose);
      }
      const date = format.date(localDateOf(recordedAt, timeZone), 'short');
      const time = format.timeAt(recordedAt, timeZone);
      return `${recorder(dose)} (${date}, ${time})`;
    },
    proxy: (dose, patientId) =>
      dose.recordedAt === null || dose.recordedBy?.id === patientId
        ? null
        : recorder(dose),
    warning: (warning, now) => {
      if (warning.kind === 'nearerMissedDose') {
        const formatDueTime = ({scheduledAt, timeZone}: Dose): string =>
          format.dayAndTime(scheduledAt, timeZone, now);
        return t('doses.warning.nearerMissedDose', {
          medicine: format.medicine(warning.dose),
          due: formatDueTime(warning.dose),
          missed: formatDueTime(warning.other),
          button: t('doses.actions.takeLate'),
        });
      }
      const {other} = warning;
      return t('doses.warning.message', {
        medicine: format.medicine(other),
        when: format.dayAndTime(other.takenAt, other.timeZone, now),
        recorder: recorder(other),
        limit: limitOf(warning),
      });
    },
    zone: timeZone => t('doses.zone', {zone: format.zone(timeZone)}),
  };
};
