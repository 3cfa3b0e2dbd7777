import {useTranslation} from 'react-i18next';
import type {ReminderProblem} from '../../features/reminders/health/reminderProblems';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {useAppNavigation} from '../../shared/navigation/routes';
import {useServices} from '../../shared/ports/ServicesContext';
import {showToast} from '../../shared/ui/toasts/showToast';

/** Takes the user to the place where a problem is mended. */
export const useRemedy = (): ((problem: ReminderProblem) => void) => {
  const {t} = useTranslation();
  const {reminders} = useRuntime();
  const {systemSettings} = useServices();
  const navigation = useAppNavigation();

  const remedies: Record<ReminderProblem, () => Promise<void>> = {
    switchedOff: async () =>
      navigation.navigate('Settings', undefined, {pop: true}),
    denied: () => systemSettings.open('notifications'),
    notAsked: reminders.requestPermission,
    channelBlocked: () => systemSettings.open('reminderChannel'),
    notSet: reminders.reconcile,
    inexact: () => systemSettings.open('exactAlarms'),
    battery: () => systemSettings.open('battery'),
  };
  return problem =>
    remedies[problem]().catch(() =>
      showToast({tone: 'danger', message: t('reminderCheck.openFailed')}),
    );
};
