import {
  localDateOf,
  type Dose,
  type Instant,
  type TakenDose,
} from '@dosewren/domain';
import {memoiseBounded} from '../../localisation/memoiseBounded';
import {encodeDoses, reminderData} from '../notificationData';
import {translateFixedText} from './fixedTexts';
import type {Ring} from './rings';
import type {Planned, Situation} from './situation';
import {createTooSoonCheck} from './tooSoon';

export type ReminderWording = (ring: Ring) => Planned;

/** Days repeat themselves, so each distinct phrase is made only once. */
export const createReminderWording = (
  situation: Situation,
): ReminderWording => {
  const {view, now, localisation} = situation;
  const {t, format} = localisation;
  const {id: accountId, timeZone, hideMedicineNames} = view.patient;
  const tooSoon = createTooSoonCheck(situation);

  const formatDoseList = (doses: Dose[]): string => {
    const lines = doses.map(
      dose =>
        `${format.medicine(dose)}, ${format.amount(dose.amount, dose.unit)}`,
    );
    const instructions =
      doses.length === 1 &&
      view.medicines.find(({id}) => id === doses[0]?.medicineId)?.instructions;
    return (instructions ? [...lines, instructions] : lines).join('\n');
  };
  const hiddenList = hideMedicineNames
    ? translateFixedText(localisation, 'reminders.namesHidden')
    : null;

  const describe = memoiseBounded((doses: Dose[]) => ({
    time: format.timeAt(doses[0]?.scheduledAt ?? now, timeZone),
    list: hiddenList ?? formatDoseList(doses),
    doseIds: doses.map(({id}) => id),
    encodedDoses: encodeDoses(doses),
  }));

  const formatWarning = (other: TakenDose, at: Instant): string => {
    const date = localDateOf(other.takenAt, timeZone);
    const day = date === localDateOf(at, timeZone) ? 'sameDay' : 'otherDay';
    const taken = t(`reminders.tooSoon.${day}`, {
      medicine: hideMedicineNames
        ? t('reminders.tooSoon.unnamedMedicine')
        : format.medicine(other),
      date: format.date(date, 'weekdayShort'),
      time: format.timeAt(other.takenAt, timeZone),
    });
    const recorder =
      other.recordedBy?.id === accountId
        ? t('reminders.tooSoon.byYou')
        : t('reminders.tooSoon.by', {
            name:
              other.recordedBy?.name ?? t('reminders.tooSoon.formerCaretaker'),
          });
    return `${taken} ${recorder}`;
  };

  return ({id, kind, at, doses}) => {
    const {time, list, doseIds, encodedDoses} = describe(doses);
    // Warnings lead, since a collapsed notification shows only its first line.
    const warnings = doses.reduce((text, dose) => {
      const other = tooSoon(dose, at);
      return other ? `${text}${formatWarning(other, at)}\n` : text;
    }, '');
    const body = warnings + list;
    const isFirstCall = kind === 'due';
    const title = translateFixedText(
      localisation,
      `reminders.title.${isFirstCall ? 'due' : 'stillDue'}`,
      doses.length,
    );
    return {
      doseIds,
      isFirstCall,
      notification: {
        id,
        at,
        category: 'reminder',
        title: `${title} · ${time}`,
        body,
        data: reminderData({accountId, at, encodedDoses, body, plannedAt: now}),
      },
    };
  };
};
