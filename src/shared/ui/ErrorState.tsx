import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {useAnnouncement} from './useAnnouncement';

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  busy?: boolean;
};

export const ErrorState = ({
  title,
  message,
  onRetry,
  busy,
}: ErrorStateProps): ReactElement => {
  const {t} = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={title ?? t('common.loadFailed')}
      message={message}
      action={{label: t('common.retry'), onPress: onRetry, busy}}
    />
  );
};
