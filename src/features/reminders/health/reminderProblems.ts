import type {NotifierStatus} from '../../../shared/ports/notifier';
import type {HealthState} from './createHealth';

export type ReminderProblem =
  | 'denied'
  | 'notAsked'
  | 'switchedOff'
  | 'channelBlocked'
  | 'notSet'
  | 'inexact'
  | 'battery';

/** What this phone has to notify of. */
type Duties = {hasMedicines: boolean; hasPatients: boolean};

/** A status that could not be read is no reason to stay silent. */
export const canRing = (status: NotifierStatus | null): boolean =>
  !status || (status.permission === 'granted' && !status.channelBlocked);

/** The worst comes first. */
export const reminderProblems = (
  {status, coverage}: HealthState,
  notificationsEnabled: boolean,
): ReminderProblem[] => {
  const checks: [ReminderProblem, boolean][] = [
    ['switchedOff', !notificationsEnabled],
    ['denied', status?.permission === 'denied'],
    ['notAsked', status?.permission === 'undetermined'],
    ['channelBlocked', status?.channelBlocked === true],
    ['notSet', canRing(status) && coverage?.isComplete === false],
    ['inexact', status?.exactAlarms === false],
    ['battery', status?.batteryRestricted === true],
  ];
  return checks.filter(([, isFound]) => isFound).map(([problem]) => problem);
};

/** The others only make reminders late. */
export const stopsReminders = (problem: ReminderProblem): boolean =>
  problem !== 'inexact' && problem !== 'battery';

/** Whether a problem is worth a place on Home. */
export const isPressing = (
  problem: ReminderProblem,
  {hasMedicines, hasPatients}: Duties,
): boolean => {
  switch (problem) {
    case 'switchedOff':
    case 'denied':
      return true;
    case 'notAsked':
      return hasMedicines || hasPatients;
    case 'channelBlocked':
    case 'notSet':
    case 'inexact':
      return hasMedicines;
    // Android restricts nearly every app, and exact alarms mostly get through.
    case 'battery':
      return false;
  }
};
