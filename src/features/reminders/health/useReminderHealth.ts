import {isCurrent} from '@dosewren/domain';
import {useSyncExternalStore} from 'react';
import {useCareCircle} from '../../cache/useServerData';
import {useRuntime} from '../../runtime/RuntimeProvider';
import {useAccountId} from '../../session/useSession';
import {useViewValue} from '../../view/usePatientView';
import type {HealthState} from './createHealth';
import {
  isPressing,
  reminderProblems,
  type ReminderProblem,
} from './reminderProblems';

type ReminderHealth = HealthState & {
  /** The worst comes first. */
  problems: ReminderProblem[];
  /** The one that Home shows. */
  pressing: ReminderProblem | undefined;
  shouldAskPermission: boolean;
};

export const useReminderHealth = (): ReminderHealth => {
  const {health} = useRuntime().reminders;
  const state = useSyncExternalStore(health.subscribe, health.get);
  const accountId = useAccountId();
  const isEnabled = useViewValue(
    accountId,
    view => view?.patient.notificationsEnabled ?? true,
  );
  const hasMedicines = useViewValue(
    accountId,
    view => view?.medicines.some(each => isCurrent(each, view.today)) ?? false,
  );
  const hasPatients = Boolean(useCareCircle().data?.patients.length);
  const problems = reminderProblems(state, isEnabled);

  return {
    ...state,
    problems,
    pressing: problems.find(each =>
      isPressing(each, {hasMedicines, hasPatients}),
    ),
    shouldAskPermission:
      state.hasAsked === false &&
      (hasMedicines || hasPatients) &&
      (problems[0] === 'denied' || problems[0] === 'notAsked'),
  };
};
