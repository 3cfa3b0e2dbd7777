import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCareCircle} from '../../features/cache/useServerData';
import {useAppNavigation} from '../../shared/navigation/routes';
import {IconButton} from '../../shared/ui/IconButton';

export const AlertsButton = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useCareCircle().data?.unreadAlerts ?? 0;
  const hasUnread = unreadCount > 0;
  return (
    <IconButton
      label={hasUnread ? t('alerts.unread', {unreadCount}) : t('alerts.title')}
      icon={Bell}
      color="onGradient"
      marked={hasUnread}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
};
