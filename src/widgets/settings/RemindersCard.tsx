import {MINUTE, type Settings} from '@dosewren/domain';
import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {Card} from '../../shared/ui/Card';
import {PermissionRow} from '../reminderHealth/PermissionRow';
import {GraceForm} from './GraceForm';
import {SettingSwitch} from './SettingSwitch';
import {SheetRow} from './SheetRow';

type RemindersCardProps = {settings: Settings};

export const RemindersCard = ({settings}: RemindersCardProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('settings.reminders.title')}>
      <SettingSwitch
        settings={settings}
        name="notificationsEnabled"
        icon={Bell}
        label={t('settings.reminders.notifications')}
        hint={t(
          settings.notificationsEnabled
            ? 'settings.reminders.notificationsOn'
            : 'settings.reminders.notificationsOff',
        )}
      />
      <PermissionRow />
      <SettingSwitch
        settings={settings}
        name="repeatReminders"
        icon={Repeat}
        label={t('settings.reminders.repeat')}
        hint={t('settings.reminders.repeatHint')}
      />
      <SettingSwitch
        settings={settings}
        name="hideMedicineNames"
        icon={EyeOff}
        label={t('settings.reminders.hideNames')}
        hint={t('settings.reminders.hideNamesHint')}
      />
      <SheetRow
        icon={Hourglass}
        label={t('settings.grace.title')}
        value={format.duration(settings.graceMinutes * MINUTE)}
      >
        {close => (
          <GraceForm graceMinutes={settings.graceMinutes} onClose={close} />
        )}
      </SheetRow>
    </Card>
  );
};
