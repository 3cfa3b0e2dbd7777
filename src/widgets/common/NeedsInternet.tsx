import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../features/sync/useSync';
import {Banner} from '../../shared/ui/Banner';

type NeedsInternetProps = {message?: string};

/** Says so before the user starts. It draws nothing while the phone is online. */
export const NeedsInternet = ({
  message,
}: NeedsInternetProps): ReactElement | null => {
  const {t} = useTranslation();
  return useIsOnline() ? null : (
    <Banner
      tone="neutral"
      icon={WifiOff}
      message={message ?? t('common.needsInternet')}
    />
  );
};
