import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {canRing} from '../../features/reminders/health/reminderProblems';
import {useReminderHealth} from '../../features/reminders/health/useReminderHealth';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {ErrorState} from '../../shared/ui/ErrorState';
import {Screen} from '../../shared/ui/Screen';
import {ChecksCard} from '../../widgets/reminderHealth/ChecksCard';
import {CoverageCard} from '../../widgets/reminderHealth/CoverageCard';
import {TestReminderCard} from '../../widgets/reminderHealth/TestReminderCard';
import {Verdict} from '../../widgets/reminderHealth/Verdict';

export const ReminderCheckScreen = (): ReactElement => {
  const {t} = useTranslation();
  const {reconcile} = useRuntime().reminders;
  const {status, problems, coverage} = useReminderHealth();
  useEffect(() => {
    void reconcile();
  }, [reconcile]);

  return (
    <Screen title={t('reminderCheck.title')} onRefresh={reconcile}>
      {status ? (
        <>
          <Verdict worst={problems[0]} />
          <ChecksCard problems={problems} />
          <CoverageCard coverage={coverage} />
          <TestReminderCard canRing={canRing(status)} />
        </>
      ) : (
        <ErrorState
          message={t('reminderCheck.unreadable')}
          onRetry={reconcile}
        />
      )}
    </Screen>
  );
};
