import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {BrandHero} from '../../widgets/auth/BrandHero';
import {FailureScreen} from './FailureScreen';

type StartScreenProps = {failed: boolean};

/** Shown while the disk is read. It waits for no network. */
export const StartScreen = ({failed}: StartScreenProps): ReactElement => {
  const {t} = useTranslation();
  const start = useMutation({mutationFn: useRuntime().session.ready});
  return failed ? (
    <FailureScreen
      title={t('auth.startFailed')}
      message={t('common.errors.storage')}
      onRetry={start.mutate}
      busy={start.isPending}
    />
  ) : (
    <BrandHero />
  );
};
