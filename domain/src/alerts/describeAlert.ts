import type {Alert, AlertMedicine} from '../contract/alerts';
import {formatMedicineName} from '../wording/labels';
import type {AlertRecipient, AlertText, AlertWording} from './alertWording';
import {describeMissedDoses} from './describeMissedDoses';

// Keeps a push message under the 4 KiB that APNs and FCM accept.
const MAX_MEDICINE_LINES = 5;

const describeSupply = (supply: AlertMedicine, {t}: AlertWording): string => {
  const medicine = formatMedicineName(supply);
  if (supply.isOutOfStock) {
    return t('alert.refillDue.medicine.out', {medicine});
  }
  return supply.daysLeft === 0
    ? t('alert.refillDue.medicine.underOneDay', {medicine})
    : t('alert.refillDue.medicine.daysLeft', {
        medicine,
        count: supply.daysLeft,
      });
};

const describeByKind = (
  alert: Alert,
  recipient: AlertRecipient,
  wording: AlertWording,
): AlertText => {
  const {t} = wording;
  const name = alert.person?.name ?? '';
  const titleKey = alert.person?.id === recipient.id ? 'ownTitle' : 'title';

  switch (alert.kind) {
    case 'missedDoses':
      return describeMissedDoses(alert, recipient, wording);
    case 'refillDue': {
      const {medicines} = alert;
      const outOfStock = medicines.filter(medicine => medicine.isOutOfStock);
      return {
        title: t(`alert.refillDue.${titleKey}`, {
          name,
          count: medicines.length,
        }),
        summary:
          outOfStock.length > 0
            ? t('alert.refillDue.out', {count: outOfStock.length})
            : t('alert.refillDue.low'),
        medicineLines: medicines.map(supply => describeSupply(supply, wording)),
      };
    }
    case 'pauseEnded':
      return {
        title: t(`alert.pauseEnded.${titleKey}`, {name}),
        summary: t('alert.pauseEnded.summary', {count: alert.medicines.length}),
        medicineLines: alert.medicines.map(formatMedicineName),
      };
    case 'caretakerLinked':
    case 'caretakerLeft':
    case 'accessEnded':
      return {
        title:
          alert.person || alert.kind === 'caretakerLinked'
            ? t(`alert.${alert.kind}.title`, {name})
            : t(`alert.${alert.kind}.deletedTitle`),
        summary: t(`alert.${alert.kind}.summary`),
        medicineLines: [],
      };
  }
};

const truncateLines = (lines: string[], {t}: AlertWording): string[] => {
  if (lines.length <= MAX_MEDICINE_LINES) {
    return lines;
  }
  const shown = lines.slice(0, MAX_MEDICINE_LINES - 1);
  return [
    ...shown,
    t('alert.moreMedicines', {count: lines.length - shown.length}),
  ];
};

/** The text of an alert, shared by the Alerts screen, push and mail. */
export const describeAlert = (
  alert: Alert,
  recipient: AlertRecipient,
  wording: AlertWording,
): AlertText => {
  const text = describeByKind(alert, recipient, wording);
  return {...text, medicineLines: truncateLines(text.medicineLines, wording)};
};
