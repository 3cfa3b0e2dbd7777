import {
  limits,
  type Alert,
  type AlertDose,
  type Instant,
  type Patient,
  type Person,
} from '@dosewren/domain';
import {newId} from '../services/secrets';
import type {
  AlertContent,
  MissedDosesContent,
  StoredAlert,
} from '../store/alertStore';

/** The kinds that contain a patient's health data, and so need read access. */
export const PATIENT_ALERT_KINDS: readonly AlertContent['kind'][] = [
  'missedDoses',
  'refillDue',
  'pauseEnded',
];

/** Null for an alert about a link. */
export const getPatientId = (alert: StoredAlert): string | null =>
  PATIENT_ALERT_KINDS.includes(alert.content.kind) ? alert.personId : null;

export const toPerson = ({id, displayName}: Patient): Person => ({
  id,
  name: displayName,
});

/** An unread alert that is due for delivery at `now`. */
export const createAlert = (
  {
    recipientId,
    personId,
    content,
  }: Pick<StoredAlert, 'recipientId' | 'personId' | 'content'>,
  now: Instant,
): StoredAlert => ({
  id: newId(),
  recipientId,
  personId,
  content,
  createdAt: now,
  updatedAt: now,
  isRead: false,
  queuedAt: now,
  nextAttemptAt: now,
  attemptCount: 0,
  wasSent: false,
});

const compareDoses = (a: AlertDose, b: AlertDose): number =>
  a.scheduledAt - b.scheduledAt || a.name.localeCompare(b.name);

const summariseMissedDoses = (content: MissedDosesContent) => {
  const doses = [...content.doses].sort(compareDoses);
  const counts = {missed: 0, taken: 0, skipped: 0};
  for (const {state} of doses) {
    counts[state] += 1;
  }
  return {
    kind: content.kind,
    timeZone: content.timeZone,
    firstDueAt: doses[0]?.scheduledAt ?? 0,
    lastDueAt: doses.at(-1)?.scheduledAt ?? 0,
    counts,
    doses: doses.slice(-limits.dosesPerAlert),
    isResolved: counts.missed === 0,
  };
};

/** `profiles` must include the profile of `stored.personId`. */
export const toApiAlert = (
  stored: StoredAlert,
  profiles: ReadonlyMap<string, Patient>,
): Alert => {
  const {id, createdAt, updatedAt, isRead, personId, content} = stored;
  const profile = personId === null ? undefined : profiles.get(personId);
  return {
    id,
    createdAt,
    updatedAt,
    isRead,
    person: profile ? toPerson(profile) : null,
    patientId: getPatientId(stored),
    ...(content.kind === 'missedDoses'
      ? summariseMissedDoses(content)
      : content),
  };
};
