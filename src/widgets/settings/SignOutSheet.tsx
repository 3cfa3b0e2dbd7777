import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {useUnsyncedCount} from '../../features/outbox/useOutbox';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {Banner} from '../../shared/ui/Banner';
import {ConfirmSheet} from '../../shared/ui/sheets/ConfirmSheet';

type SignOutSheetProps = {onClose: () => void};

/** Open while mounted. */
export const SignOutSheet = ({onClose}: SignOutSheetProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const count = useUnsyncedCount();
  const signOut = useMutation({mutationFn: useRuntime().session.signOut});
  return (
    <ConfirmSheet
      visible
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      danger={count > 0}
      confirmLabel={t(
        count > 0 ? 'settings.signOut.anyway' : 'settings.signOut.label',
      )}
      onConfirm={signOut.mutate}
      onClose={onClose}
      busy={signOut.isPending}
      error={signOut.error ? format.error(signOut.error) : undefined}
    >
      {count > 0 && (
        <Banner
          tone="warning"
          message={t('settings.signOut.unsynced', {count})}
        />
      )}
    </ConfirmSheet>
  );
};
