import {limits, settingsSchema} from '@dosewren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useUpdateSettings} from '../../features/changes/useChanges';
import {FormTextField} from '../common/FormTextField';
import {RequestActions} from '../common/RequestActions';

const resolver = zodResolver(settingsSchema.pick({displayName: true}));

type NameFormProps = {displayName: string; onClose: () => void};

export const NameForm = ({
  displayName,
  onClose,
}: NameFormProps): ReactElement => {
  const {t} = useTranslation();
  const update = useUpdateSettings();
  const {control, handleSubmit} = useForm({
    resolver,
    defaultValues: {displayName},
  });
  const save = handleSubmit(values =>
    update.mutate(values, {onSuccess: onClose}),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.profile.name')}
        hint={t('auth.profile.nameHint')}
        requiredMessage={t('auth.profile.nameRequired')}
        bounds={{max: limits.displayNameLength}}
        autoCapitalize="words"
        onSubmitEditing={() => save()}
      />
      <RequestActions
        request={update}
        confirmLabel={t('common.save')}
        onConfirm={save}
        onClose={onClose}
      />
    </>
  );
};
