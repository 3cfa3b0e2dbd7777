import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReminderHealth} from '../../features/reminders/health/useReminderHealth';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {AppText} from '../../shared/ui/AppText';
import {IconDisc} from '../../shared/ui/IconDisc';
import {Gutter} from '../../shared/ui/layout';
import {ConfirmSheet} from '../../shared/ui/sheets/ConfirmSheet';

/** Gives the reason before the system asks, once. After that Home's banner does. */
export const PermissionPrompt = (): ReactElement => {
  const {t} = useTranslation();
  const {reminders} = useRuntime();
  const {shouldAskPermission} = useReminderHealth();

  return (
    <ConfirmSheet
      visible={shouldAskPermission}
      title={t('reminderCheck.prompt.title')}
      confirmLabel={t('reminderCheck.prompt.allow')}
      cancelLabel={t('reminderCheck.prompt.notNow')}
      onConfirm={() => reminders.requestPermission().catch(console.warn)}
      onClose={reminders.health.markAsked}
    >
      <IconDisc icon={BellRing} />
      <Gutter>
        <AppText color="muted" centered>
          {t('reminderCheck.prompt.reason')}
        </AppText>
      </Gutter>
    </ConfirmSheet>
  );
};
