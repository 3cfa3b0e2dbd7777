import {emailSchema} from '@dosewren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useFormat} from '../../features/localisation/useFormat';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {useIsOnline} from '../../features/sync/useSync';
import type {EntryScreenProps} from '../../shared/navigation/routes';
import {ErrorBanner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {FormScreen} from '../../shared/ui/FormScreen';
import {TaskCard} from '../../widgets/common/TaskCard';
import {FormTextField} from '../../widgets/common/FormTextField';

const resolver = zodResolver(z.object({email: emailSchema}));

export const EmailScreen = ({
  navigation,
}: EntryScreenProps<'Email'>): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {session} = useRuntime();
  const isOnline = useIsOnline();
  const {control, handleSubmit} = useForm({
    resolver,
    defaultValues: {email: session.state().account?.email ?? ''},
  });
  const request = useMutation({mutationFn: session.requestCode});
  const send = handleSubmit(({email}) => {
    if (!request.isPending) {
      request.mutate(email, {
        onSuccess: () => navigation.navigate('Code', {email}),
      });
    }
  });

  return (
    <FormScreen
      title={t('auth.email.title')}
      footer={
        <Button
          label={t('auth.email.send')}
          onPress={send}
          busy={request.isPending}
          disabled={!isOnline}
        />
      }
    >
      <TaskCard
        icon={Mail}
        heading={t('auth.email.heading')}
        message={t('auth.email.message')}
      >
        <FormTextField
          control={control}
          name="email"
          label={t('auth.email.label')}
          requiredMessage={t('auth.email.required')}
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => send()}
        />
        {request.error && <ErrorBanner message={format.error(request.error)} />}
      </TaskCard>
    </FormScreen>
  );
};
