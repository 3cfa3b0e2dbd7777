import {limits, routes} from '@dosewren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {hasCode, isRefusal} from '../../features/api/appError';
import {useRedeemInvite} from '../../features/care/useCareMutations';
import {useFormat} from '../../features/localisation/useFormat';
import {useIsOnline} from '../../features/sync/useSync';
import {Button} from '../../shared/ui/Button';
import {CodeCells} from '../../shared/ui/fields/CodeCells';
import {showToast} from '../../shared/ui/toasts/showToast';

const resolver = zodResolver(routes.redeemInvite.body);

/** Submits automatically on the last character. The button retries a failed request. */
export const RedeemInviteForm = (): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const redeemInvite = useRedeemInvite();
  const {control, handleSubmit, reset, clearErrors} = useForm({
    resolver,
    defaultValues: {code: ''},
    reValidateMode: 'onSubmit',
  });
  const {field, fieldState} = useController({control, name: 'code'});
  const isRejected = isRefusal(redeemInvite.error);

  const submitCode = handleSubmit(values => {
    if (redeemInvite.isPending) {
      return;
    }
    redeemInvite.mutate(values, {
      onSuccess: ({person}) => {
        reset();
        Keyboard.dismiss();
        showToast({message: t('care.redeem.linked', {name: person.name})});
      },
    });
  });

  const handleChangeText = (code: string): void => {
    if (code === field.value || redeemInvite.isPending) {
      return;
    }
    field.onChange(code);
    clearErrors();
    redeemInvite.reset();
    if (code.length === limits.inviteCodeLength) {
      void submitCode();
    }
  };

  const getErrorMessage = (): string | undefined => {
    if (!redeemInvite.isError) {
      return format.problem(fieldState.error?.message);
    }
    // An unknown code (404) and a used or expired one (410) share one message.
    const {error} = redeemInvite;
    return format.error(hasCode(error, 'not_found') ? 'code_expired' : error);
  };

  return (
    <>
      <CodeCells
        kind="alphanumeric"
        length={limits.inviteCodeLength}
        label={t('care.redeem.label')}
        hint={t(isOnline ? 'care.redeem.hint' : 'common.needsInternet')}
        error={getErrorMessage()}
        value={field.value}
        editable={isOnline}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitCode()}
      />
      {isRejected && (
        <Button
          variant="plain"
          label={t('care.redeem.clear')}
          onPress={() => handleChangeText('')}
        />
      )}
      {field.value !== '' && !isRejected && (
        <Button
          label={t('care.redeem.submit')}
          onPress={submitCode}
          busy={redeemInvite.isPending}
          disabled={!isOnline}
        />
      )}
    </>
  );
};
