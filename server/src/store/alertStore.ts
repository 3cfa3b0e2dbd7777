import type {
  AlertDose,
  AlertMedicine,
  AlertVersion,
  Instant,
  MedicineName,
} from '@dosewren/domain';

export type MissedDosesContent = {
  kind: 'missedDoses';
  timeZone: string;
  doses: AlertDose[];
  /** While an update is queued, the states of `doses` in the last message sent. */
  sentStates?: AlertDose['state'][];
};

export type AlertContent =
  | MissedDosesContent
  | {kind: 'refillDue'; medicines: AlertMedicine[]}
  | {kind: 'pauseEnded'; medicines: MedicineName[]}
  | {kind: 'caretakerLinked' | 'caretakerLeft' | 'accessEnded'};

export type DeliveryState = {
  /** When the current delivery was queued. */
  queuedAt: Instant;
  /** Null if there is nothing to send. During an attempt, the end of its lease. */
  nextAttemptAt: Instant | null;
  /** Attempts started since `queuedAt`. */
  attemptCount: number;
  /** Whether any version of the alert has been sent. */
  wasSent: boolean;
};

export type StoredAlert<Content = AlertContent> = AlertVersion &
  DeliveryState & {
    recipientId: string;
    /** The subject. Null in the alert that reports their account's deletion. */
    personId: string | null;
    content: Content;
    createdAt: Instant;
    isRead: boolean;
  };

export type AttemptResult = Pick<DeliveryState, 'nextAttemptAt' | 'wasSent'>;

/** The version of an alert that was claimed, with the result of sending it. */
export type FinishedAttempt = AlertVersion & AttemptResult;

export type AlertStore = {
  add(alerts: StoredAlert[]): Promise<void>;
  /** Replaces alerts locked by `lockByDose`. */
  save(alerts: StoredAlert[]): Promise<void>;
  /** By `updatedAt` and then `id`, descending, starting after `cursor`. */
  list(
    recipientId: string,
    cursor: AlertVersion | null,
    limit: number,
  ): Promise<StoredAlert[]>;
  countUnread(recipientId: string): Promise<number>;
  /** Ignores a version that is not the current one. */
  markRead(recipientId: string, versions: AlertVersion[]): Promise<void>;
  /** Locks the alerts that contain this dose, until the transaction ends. */
  lockByDose(
    patientId: string,
    doseId: string,
  ): Promise<StoredAlert<MissedDosesContent>[]>;
  /**
   * Leases up to `limit` due alerts, missed doses first, and increments their
   * `attemptCount`. Skips rows that another transaction has locked.
   */
  claimDue(
    now: Instant,
    leaseEndsAt: Instant,
    limit: number,
  ): Promise<StoredAlert[]>;
  /** Ends the leases. An alert that changed since its claim is due at `now`. */
  finishAttempts(attempts: FinishedAttempt[], now: Instant): Promise<void>;
  /** Removes the recipient's alerts of these kinds about one person. */
  removeByPerson(
    recipientId: string,
    personId: string,
    kinds: readonly AlertContent['kind'][],
  ): Promise<void>;
  removeUpdatedBefore(instant: Instant): Promise<void>;
};
