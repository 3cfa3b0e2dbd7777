import {isKnownZone, limits, newProfileSchema} from '@dosewren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLocalisation} from '../../features/localisation/useFormat';
import {useNow, useRuntime} from '../../features/runtime/RuntimeProvider';
import {useIsOnline} from '../../features/sync/useSync';
import type {EntryScreenProps} from '../../shared/navigation/routes';
import {ErrorBanner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {Field} from '../../shared/ui/fields/Field';
import {FieldButton} from '../../shared/ui/fields/FieldButton';
import {FormScreen} from '../../shared/ui/FormScreen';
import {TaskCard} from '../../widgets/common/TaskCard';
import {FormTextField} from '../../widgets/common/FormTextField';

const resolver = zodResolver(newProfileSchema.pick({displayName: true}));

export const FirstRunScreen = ({
  navigation,
  route,
}: EntryScreenProps<'FirstRun'>): ReactElement => {
  const {t} = useTranslation();
  const {format, settings} = useLocalisation();
  const {session} = useRuntime();
  const isOnline = useIsOnline();
  const now = useNow();
  const timeZone = route.params?.timeZone ?? settings.timeZone;
  const hasZone = isKnownZone(timeZone);

  const {control, handleSubmit} = useForm({
    resolver,
    defaultValues: {displayName: ''},
  });
  const create = useMutation({mutationFn: session.createProfile});
  const signOut = useMutation({mutationFn: session.signOut});
  const save = handleSubmit(({displayName}) =>
    create.mutate({displayName, timeZone}),
  );
  const error = create.error ?? signOut.error;

  return (
    <FormScreen
      title={t('auth.profile.title')}
      footer={
        <Button
          label={t('common.continue')}
          onPress={save}
          busy={create.isPending}
          disabled={!isOnline || !hasZone}
        />
      }
    >
      <TaskCard
        icon={UserRound}
        heading={t('auth.profile.heading')}
        message={t('auth.profile.message')}
      >
        <FormTextField
          control={control}
          name="displayName"
          label={t('auth.profile.name')}
          hint={t('auth.profile.nameHint')}
          requiredMessage={t('auth.profile.nameRequired')}
          bounds={{max: limits.displayNameLength}}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <Field
          label={t('common.zones.title')}
          hint={t('auth.profile.zoneHint')}
          error={hasZone ? undefined : format.problem('unknownZone')}
        >
          <FieldButton
            label={t('common.zones.title')}
            text={
              hasZone
                ? `${format.zone(timeZone)} · ${format.timeAt(now, timeZone)}`
                : t('common.notSet')
            }
            icon={ChevronRight}
            open={false}
            onPress={() => navigation.navigate('FirstRunZone', {timeZone})}
          />
        </Field>
        {error && <ErrorBanner message={format.error(error)} />}
      </TaskCard>
      <Button
        variant="link"
        label={t('auth.profile.otherAccount')}
        onPress={signOut.mutate}
      />
    </FormScreen>
  );
};
