import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Gutter} from '../../shared/ui/layout';
import {SwitchRow} from '../../shared/ui/SwitchRow';
import {showToast} from '../../shared/ui/toasts/showToast';
import {RequestActions} from '../common/RequestActions';

type DeleteAccountFormProps = {onClose: () => void};

export const DeleteAccountForm = ({
  onClose,
}: DeleteAccountFormProps): ReactElement => {
  const {t} = useTranslation();
  // The button slides in under the finger, and a double tap must not erase years.
  const [isUnderstood, setIsUnderstood] = useState(false);
  const deletion = useMutation({
    mutationFn: useRuntime().session.deleteAccount,
    onSuccess: () => showToast({message: t('settings.delete.done')}),
  });
  return (
    <>
      <Gutter>
        <AppText color="muted" centered>
          {t('settings.delete.message')}
        </AppText>
        <SwitchRow
          label={t('settings.delete.understand')}
          value={isUnderstood}
          onChange={setIsUnderstood}
        />
      </Gutter>
      <RequestActions
        request={deletion}
        danger
        disabled={!isUnderstood}
        confirmLabel={t('settings.delete.confirm')}
        onConfirm={deletion.mutate}
        onClose={onClose}
      />
    </>
  );
};
