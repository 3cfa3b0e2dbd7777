import {
  limits,
  MINUTE,
  settingsSchema,
  typedNumberSchema,
} from '@dosewren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useUpdateSettings} from '../../features/changes/useChanges';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {ChoiceChip, ChoiceGroup} from '../../shared/ui/ChoiceChip';
import {FormTextField} from '../common/FormTextField';
import {RequestActions} from '../common/RequestActions';

const COMMON_MINUTES = [30, 60, 120];

const resolver = zodResolver(
  z.object({
    graceMinutes: typedNumberSchema(settingsSchema.shape.graceMinutes),
  }),
);

type GraceFormProps = {graceMinutes: number; onClose: () => void};

export const GraceForm = ({
  graceMinutes,
  onClose,
}: GraceFormProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const update = useUpdateSettings();
  const form = useForm({
    resolver,
    defaultValues: {graceMinutes: `${graceMinutes}`},
  });
  const typed = form.watch('graceMinutes');
  return (
    <>
      <AppText color="muted" centered>
        {t('settings.grace.message')}
      </AppText>
      <ChoiceGroup label={t('settings.grace.common')}>
        {COMMON_MINUTES.map(minutes => (
          <ChoiceChip
            key={minutes}
            label={format.duration(minutes * MINUTE)}
            selected={typed === `${minutes}`}
            onPress={() => form.reset({graceMinutes: `${minutes}`})}
          />
        ))}
      </ChoiceGroup>
      <FormTextField
        control={form.control}
        name="graceMinutes"
        label={t('settings.grace.label')}
        hint={t('settings.grace.hint', limits.graceMinutes)}
        bounds={limits.graceMinutes}
        inputMode="numeric"
      />
      <RequestActions
        request={update}
        confirmLabel={t('common.save')}
        onConfirm={form.handleSubmit(values =>
          update.mutate(values, {onSuccess: onClose}),
        )}
        onClose={onClose}
      />
    </>
  );
};
