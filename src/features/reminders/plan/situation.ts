import type {Instant} from '@dosewren/domain';
import type {
  NotificationContent,
  Notifier,
  TimedNotification,
} from '../../../shared/ports/notifier';
import type {Localisation} from '../../localisation/createLocalisation';
import type {PatientView} from '../../view/patientView';
import type {ReminderMemory} from '../memory';
import type {ReminderData} from '../notificationData';

/** The phone refuses a time that passes while the request is on its way. */
export const SCHEDULING_MARGIN = 5_000;

type Shown = Pick<NotificationContent, 'id' | 'data'> & {
  reminder: ReminderData | undefined;
};

/** All that a plan depends on. */
export type Situation = {
  now: Instant;
  view: Pick<PatientView, 'patient' | 'medicines' | 'doses' | 'today'>;
  memory: ReminderMemory;
  hasPush: boolean;
  followedPatientIds: string[];
  localisation: Pick<Localisation, 't' | 'format' | 'language'>;
  phone: Pick<Notifier, 'capacity' | 'defersRepeats'> & {
    pendingIds: ReadonlySet<string>;
    shown: Shown[];
  };
};

export type Planned = {
  notification: TimedNotification;
  doseIds: string[];
  /** Whether it is the doses' first reminder, rather than a snooze or repeat. */
  isFirstCall: boolean;
};

export const soonestFirst = (a: {at: Instant}, b: {at: Instant}): number =>
  a.at - b.at;
