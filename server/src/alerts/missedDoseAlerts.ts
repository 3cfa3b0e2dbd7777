import {
  MINUTE,
  type AlertDose,
  type Dose,
  type Instant,
} from '@dosewren/domain';
import {groupBy} from '../collections';
import type {MissedDosesContent, StoredAlert} from '../store/alertStore';
import type {StoredCareLink} from '../store/careLinkStore';
import type {MarkedDose} from '../store/doseStore';
import type {Tables} from '../store/store';
import {createAlert} from './alertRecords';

type MissedDosesAlert = StoredAlert<MissedDosesContent>;
type DoseOutcome = Pick<AlertDose, 'id' | 'state' | 'takenAt'>;

// Lets a patient record the other doses of the alert before anything is sent.
const PARTIAL_UPDATE_DELAY = MINUTE;

const toAlertDose = (dose: MarkedDose): AlertDose => ({
  id: dose.id,
  name: dose.name,
  strength: dose.strength,
  scheduledAt: dose.scheduledAt,
  state: 'missed',
  takenAt: null,
});

/** One alert per link, with all of that patient's newly alerted doses. */
export const createMissedDoseAlerts = (
  markedDoses: MarkedDose[],
  links: StoredCareLink[],
  now: Instant,
): StoredAlert[] => {
  const dosesByPatient = groupBy(
    markedDoses.filter(dose => dose.isNewlyAlerted),
    dose => dose.patientId,
  );
  return links.flatMap(({patientId, caretakerId}) => {
    const doses = dosesByPatient.get(patientId);
    if (!doses) {
      return [];
    }
    const content: MissedDosesContent = {
      kind: 'missedDoses',
      timeZone: doses[0].timeZone,
      doses: doses.map(toAlertDose),
    };
    return createAlert(
      {recipientId: caretakerId, personId: patientId, content},
      now,
    );
  });
};

const queueUpdate = (
  alert: MissedDosesAlert,
  now: Instant,
): MissedDosesAlert => {
  // Keeping the lease or back-off stops the update overtaking an earlier send.
  const isDeliveryInProgress =
    alert.nextAttemptAt !== null && alert.attemptCount > 0;
  if (isDeliveryInProgress) {
    return alert;
  }
  const isResolved = alert.content.doses.every(({state}) => state !== 'missed');
  const dueAt = isResolved ? now : now + PARTIAL_UPDATE_DELAY;
  return {
    ...alert,
    queuedAt: now,
    nextAttemptAt: Math.min(alert.nextAttemptAt ?? dueAt, dueAt),
    attemptCount: 0,
  };
};

const applyDoseOutcome = (
  alert: MissedDosesAlert,
  outcome: DoseOutcome,
  now: Instant,
): MissedDosesAlert => {
  const previous = alert.content.doses.find(({id}) => id === outcome.id);
  const content = {
    ...alert.content,
    doses: alert.content.doses.map(dose =>
      dose === previous ? {...dose, ...outcome} : dose,
    ),
  };
  if (previous?.state === outcome.state) {
    return {...alert, content};
  }
  const updatedAt = Math.max(now, alert.updatedAt + 1);
  const updated = {...alert, content, updatedAt, isRead: false};
  // A dose alerts at most once, so an undo changes the alert but sends nothing.
  return outcome.state === 'missed' ? updated : queueUpdate(updated, now);
};

/**
 * Copies a dose's new state into the alerts that report it. `dose` is null if
 * an undo removed it. Call it under the patient's lock.
 */
export const updateMissedDoseAlerts = async (
  tx: Tables,
  {patientId, doseId}: {patientId: string; doseId: string},
  dose: Dose | null,
  now: Instant,
): Promise<void> => {
  const outcome: DoseOutcome = {
    id: doseId,
    state: dose && dose.state !== 'pending' ? dose.state : 'missed',
    takenAt: dose?.takenAt ?? null,
  };
  const alerts = await tx.alerts.lockByDose(patientId, doseId);
  await tx.alerts.save(
    alerts.map(alert => applyDoseOutcome(alert, outcome, now)),
  );
};
