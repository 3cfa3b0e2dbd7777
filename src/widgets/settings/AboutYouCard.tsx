import type {Settings} from '@dosewren/domain';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {useSession} from '../../features/session/useSession';
import {useAppNavigation} from '../../shared/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Row';
import {NameForm} from './NameForm';
import {SheetRow} from './SheetRow';

type AboutYouCardProps = {settings: Settings};

export const AboutYouCard = ({
  settings: {displayName, timeZone},
}: AboutYouCardProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const navigation = useAppNavigation();
  const {account} = useSession();
  return (
    <Card title={t('settings.profile.title')}>
      <SheetRow
        icon={UserRound}
        label={t('settings.profile.name')}
        value={displayName}
      >
        {close => <NameForm displayName={displayName} onClose={close} />}
      </SheetRow>
      <Row
        icon={Globe}
        label={t('common.zones.title')}
        value={`${format.zone(timeZone)} (${format.zoneOffset(timeZone, now)})`}
        onPress={() => navigation.navigate('TimeZone')}
      />
      <Row icon={Mail} label={t('auth.email.label')} value={account?.email} />
    </Card>
  );
};
