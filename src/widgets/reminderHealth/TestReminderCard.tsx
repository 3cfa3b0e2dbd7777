import {useMutation} from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TEST_REMINDER_SECONDS} from '../../features/reminders/health/createHealth';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {AppText} from '../../shared/ui/AppText';
import {ErrorBanner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {showToast} from '../../shared/ui/toasts/showToast';

const delay = {seconds: TEST_REMINDER_SECONDS};

type TestReminderCardProps = {canRing: boolean};

export const TestReminderCard = ({
  canRing,
}: TestReminderCardProps): ReactElement => {
  const {t} = useTranslation();
  const test = useMutation({
    mutationFn: useRuntime().reminders.health.sendTestReminder,
    onSuccess: () => showToast({message: t('reminderCheck.test.sent', delay)}),
  });

  return (
    <Card title={t('reminderCheck.test.title')}>
      <AppText color="muted">
        {canRing
          ? t('reminderCheck.test.how', delay)
          : t('reminderCheck.test.blocked')}
      </AppText>
      <ErrorBanner
        message={test.isError ? t('reminderCheck.test.failed') : undefined}
      />
      <Button
        icon={BellRing}
        label={t('reminderCheck.test.send')}
        onPress={test.mutate}
        busy={test.isPending}
        disabled={!canRing}
      />
    </Card>
  );
};
