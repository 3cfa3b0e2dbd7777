import {limits} from '@dosewren/domain';
import {useMutation} from '@tanstack/react-query';
import MailOpen from 'lucide-react-native/icons/mail-open';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasCode, isRefusal} from '../../features/api/appError';
import {useFormat} from '../../features/localisation/useFormat';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {useIsOnline} from '../../features/sync/useSync';
import type {EntryScreenProps} from '../../shared/navigation/routes';
import {ErrorBanner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {CodeCells} from '../../shared/ui/fields/CodeCells';
import {FormScreen} from '../../shared/ui/FormScreen';
import {showToast} from '../../shared/ui/toasts/showToast';
import {TaskCard} from '../../widgets/common/TaskCard';

const isWhole = (code: string): boolean =>
  code.length === limits.signInCodeLength;

export const CodeScreen = ({route}: EntryScreenProps<'Code'>): ReactElement => {
  const {email} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const {session} = useRuntime();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');

  const signIn = useMutation({
    mutationFn: (entered: string) => session.signIn(email, entered),
    // A code that only failed to arrive is kept for another try.
    onError: error => isRefusal(error) && setCode(''),
  });
  const resend = useMutation({
    mutationFn: () => session.requestCode(email),
    onSuccess: () => {
      setCode('');
      signIn.reset();
      showToast({message: t('auth.code.resent')});
    },
  });

  const type = (typed: string): void => {
    if (typed !== code && !signIn.isPending) {
      setCode(typed);
      signIn.reset();
      if (isWhole(typed)) {
        signIn.mutate(typed);
      }
    }
  };

  const error = hasCode(signIn.error, 'code_expired')
    ? t('auth.code.expired')
    : format.error(signIn.error);

  return (
    <FormScreen
      title={t('auth.email.title')}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => signIn.mutate(code)}
          busy={signIn.isPending}
          disabled={!isOnline || !isWhole(code)}
        />
      }
    >
      <TaskCard
        icon={MailOpen}
        heading={t('auth.code.heading')}
        message={t('auth.code.message', {email})}
      >
        <CodeCells
          kind="digits"
          length={limits.signInCodeLength}
          label={t('auth.code.label')}
          hint={t('auth.code.hint')}
          error={signIn.isError ? error : undefined}
          value={code}
          onChangeText={type}
          autoFocus
        />
        <Button
          variant="link"
          label={t('auth.code.resend')}
          onPress={resend.mutate}
          busy={resend.isPending}
          disabled={!isOnline}
        />
        {resend.error && <ErrorBanner message={format.error(resend.error)} />}
      </TaskCard>
    </FormScreen>
  );
};
