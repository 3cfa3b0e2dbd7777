import {
  stopsReminders,
  type ReminderProblem,
} from '../../features/reminders/health/reminderProblems';

export const toneOf = (
  problem: ReminderProblem | undefined,
): 'success' | 'warning' | 'danger' => {
  if (!problem) {
    return 'success';
  }
  return stopsReminders(problem) ? 'danger' : 'warning';
};
