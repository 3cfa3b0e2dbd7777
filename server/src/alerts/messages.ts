import {describeAlert, type Patient, type PushMessage} from '@dosewren/domain';
import type {Mail} from '../dependencies';
import {createFormatters} from '../localisation/formatters';
import {translatorFor} from '../localisation/translator';
import type {StoredAlert} from '../store/alertStore';
import {toApiAlert} from './alertRecords';

export type AlertMessages = {push: PushMessage; mail: Omit<Mail, 'to'>};

/**
 * Mail never names a medicine. Push names them unless the recipient or the
 * patient has set `hideMedicineNames`.
 */
export const composeMessages = (
  stored: StoredAlert,
  recipient: Patient,
  profiles: ReadonlyMap<string, Patient>,
): AlertMessages => {
  const alert = toApiAlert(stored, profiles);
  const t = translatorFor(recipient.language);
  const {title, summary, medicineLines} = describeAlert(alert, recipient, {
    t,
    ...createFormatters(recipient),
  });
  const {id: alertId, patientId} = alert;
  const patient = patientId === null ? undefined : profiles.get(patientId);
  const hidesNames = recipient.hideMedicineNames || patient?.hideMedicineNames;
  const body = hidesNames ? summary : [summary, ...medicineLines].join('\n');
  return {
    push: {alertId, recipientId: recipient.id, patientId, title, body},
    mail: {subject: title, text: t('alertMail.text', {title, summary})},
  };
};
