import BellRing from 'lucide-react-native/icons/bell-ring';
import Download from 'lucide-react-native/icons/download';
import Headset from 'lucide-react-native/icons/headset';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../shared/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Row';
import {ExportDataForm} from './ExportDataForm';
import {SheetRow} from './SheetRow';

export const HelpCard = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card title={t('settings.help.title')}>
      <Row
        icon={BellRing}
        label={t('settings.help.reminderCheck')}
        hint={t('settings.help.reminderCheckHint')}
        onPress={() => navigation.navigate('ReminderCheck')}
      />
      <Row
        icon={Headset}
        label={t('support.title')}
        hint={t('settings.help.supportHint')}
        onPress={() => navigation.navigate('Support')}
      />
      <SheetRow
        icon={Download}
        label={t('report.account.label')}
        hint={t('report.account.hint')}
      >
        {close => <ExportDataForm onClose={close} />}
      </SheetRow>
    </Card>
  );
};
