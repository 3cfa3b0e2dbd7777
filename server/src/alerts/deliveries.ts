import {indexById} from '@dosewren/domain';
import {groupBy} from '../collections';
import {canReadPatient} from '../services/access';
import type {Contact} from '../store/accountStore';
import type {StoredAlert} from '../store/alertStore';
import type {Tables} from '../store/store';
import {getPatientId} from './alertRecords';
import {composeMessages, type AlertMessages} from './messages';

export type Envelope = AlertMessages & {contact: Contact};

/** One message to one recipient. */
export type Delivery = {
  /** The claimed alerts that the message covers. */
  claimed: StoredAlert[];
  /** Those alerts merged into one. */
  alert: StoredAlert;
  /** Returns null if nothing is to be sent. */
  createEnvelope(): Envelope | null;
};

/**
 * A recipient's missed-dose alerts about one patient share a message, so that a
 * mail outage, or a phone that syncs after days offline, sends one summary. A
 * correction is sent alone, because it must replace its own notification.
 */
const getGroupKey = ({
  id,
  recipientId,
  personId,
  content,
}: StoredAlert): string => {
  if (
    content.kind !== 'missedDoses' ||
    content.doses.some(dose => dose.wasUndone)
  ) {
    return id;
  }
  const hasRecordedDose = content.doses.some(({state}) => state !== 'missed');
  return `${recipientId} ${personId} ${hasRecordedDose}`;
};

const mergeAlerts = (a: StoredAlert, b: StoredAlert): StoredAlert => {
  if (a.content.kind !== 'missedDoses' || b.content.kind !== 'missedDoses') {
    throw new TypeError('Only alerts of kind missedDoses can be merged.');
  }
  return {
    ...(a.createdAt > b.createdAt ? a : b),
    content: {...a.content, doses: [...a.content.doses, ...b.content.doses]},
    queuedAt: Math.min(a.queuedAt, b.queuedAt),
  };
};

/** Reads the current access, settings and addresses in three statements. */
export const prepareDeliveries = async (
  tables: Tables,
  claimedAlerts: StoredAlert[],
): Promise<Delivery[]> => {
  const recipientIds = claimedAlerts.map(({recipientId}) => recipientId);
  const personIds = claimedAlerts.flatMap(({personId}) => personId ?? []);
  const [profiles, contacts, links] = await Promise.all([
    tables.patients.findAll([...recipientIds, ...personIds]).then(indexById),
    tables.accounts.listContacts(recipientIds).then(indexById),
    tables.careLinks.listByPatients(personIds),
  ]);

  const createEnvelope = (alert: StoredAlert): Envelope | null => {
    const recipient = profiles.get(alert.recipientId);
    const contact = contacts.get(alert.recipientId);
    const patientId = getPatientId(alert);
    const hasAccess =
      patientId === null || canReadPatient(alert.recipientId, patientId, links);
    return contact && recipient?.notificationsEnabled && hasAccess
      ? {...composeMessages(alert, recipient, profiles), contact}
      : null;
  };

  return [...groupBy(claimedAlerts, getGroupKey).values()].map(claimed => {
    const alert = claimed.reduce(mergeAlerts);
    return {claimed, alert, createEnvelope: () => createEnvelope(alert)};
  });
};
