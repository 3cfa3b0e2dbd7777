import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAlerts} from '../../features/care/useAlerts';
import {useConnection} from '../../features/sync/useSync';
import {Screen} from '../../shared/ui/Screen';
import {AlertList} from '../../widgets/care/AlertList';

export const AlertsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const query = useAlerts();
  const isOnline = useConnection() === 'online';
  return (
    <Screen title={t('alerts.title')} isOffline={!isOnline} scrolls={false}>
      <AlertList query={query} />
    </Screen>
  );
};
