import {isDeepStrictEqual} from 'node:util';
import {
  isOpen,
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
type UpdateTimes = {now: Instant; unresolvedDueAt: Instant};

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

const listDoseStates = ({content}: MissedDosesAlert): AlertDose['state'][] =>
  content.doses.map(({state}) => state);

/**
 * Queues `updated` for `now` if it is resolved, else for `unresolvedDueAt`.
 * Queues nothing if the recipient's last message already shows its states.
 */
const queueUpdate = (
  previous: MissedDosesAlert,
  updated: MissedDosesAlert,
  {now, unresolvedDueAt}: UpdateTimes,
): MissedDosesAlert => {
  const {nextAttemptAt, attemptCount, wasSent} = previous;
  const isQueued = nextAttemptAt !== null;
  // The first send is not postponed, and an update does not overtake an attempt.
  if (isQueued && (!wasSent || attemptCount > 0)) {
    return updated;
  }
  const states = listDoseStates(updated);
  const sentStates = isQueued
    ? previous.content.sentStates
    : listDoseStates(previous);
  if (wasSent && isDeepStrictEqual(states, sentStates)) {
    return {...updated, nextAttemptAt: null};
  }
  const dueAt = states.includes('missed')
    ? Math.max(nextAttemptAt ?? now, unresolvedDueAt)
    : now;
  return {
    ...updated,
    content: {...updated.content, sentStates},
    queuedAt: dueAt,
    nextAttemptAt: dueAt,
    attemptCount: 0,
  };
};

const applyDoseOutcome = (
  alert: MissedDosesAlert,
  outcome: DoseOutcome,
  times: UpdateTimes,
): MissedDosesAlert => {
  const previous = alert.content.doses.find(({id}) => id === outcome.id);
  const updateDose = (changes: Partial<AlertDose>): MissedDosesContent => ({
    ...alert.content,
    doses: alert.content.doses.map(dose =>
      dose === previous ? {...dose, ...changes} : dose,
    ),
  });
  if (previous?.state === outcome.state) {
    return {...alert, content: updateDose(outcome)};
  }
  const updated = {
    ...alert,
    content: updateDose({...outcome, wasUndone: outcome.state === 'missed'}),
    updatedAt: Math.max(times.now, alert.updatedAt + 1),
    isRead: false,
  };
  return queueUpdate(alert, updated, times);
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
  // An undone dose is pending until `missedAt`, so its correction waits too.
  const missedAt = dose && isOpen(dose) ? dose.missedAt : now;
  const unresolvedDueAt = Math.max(missedAt, now + PARTIAL_UPDATE_DELAY);
  const alerts = await tx.alerts.lockByDose(patientId, doseId);
  await tx.alerts.save(
    alerts.map(alert =>
      applyDoseOutcome(alert, outcome, {now, unresolvedDueAt}),
    ),
  );
};
