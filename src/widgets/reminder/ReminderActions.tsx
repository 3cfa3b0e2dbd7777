import {MINUTE, startOfMinute, type Dose} from '@dosewren/domain';
import {useMutation} from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {SNOOZE_MINUTES} from '../../features/reminders/memory';
import {useNow, useRuntime} from '../../features/runtime/RuntimeProvider';
import {Button} from '../../shared/ui/Button';
import {Columns} from '../../shared/ui/layout';
import {showToast} from '../../shared/ui/toasts/showToast';
import {useDoseActions} from '../doses/doseActions';
import {useTapGuard} from '../doses/tapGuard';

const labelKeys = {
  one: {take: 'doses.actions.take', skip: 'doses.actions.skip'},
  all: {take: 'home.reminder.takeAll', skip: 'home.reminder.skipAll'},
  rest: {take: 'home.reminder.takeRest', skip: 'home.reminder.skipRest'},
} as const;

type ReminderActionsProps = {
  /** Those still to be answered, of the `total` shown. */
  doses: Dose[];
  total: number;
  onLeave: () => void;
};

export const ReminderActions = ({
  doses,
  total,
  onLeave,
}: ReminderActionsProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {reminders, services} = useRuntime();
  const actions = useDoseActions();
  const now = useNow();
  const guard = useTapGuard();
  const snoozing = useMutation({
    // The screen closes after the tap guard, so a double tap cannot reach Home's buttons.
    mutationFn: () => Promise.all([reminders.snooze(doses), guard.raise()]),
    onMutate: () => services.haptics.play('selection'),
    onSuccess: () =>
      showToast({
        message: t('home.reminder.snoozed', {
          duration: format.duration(SNOOZE_MINUTES * MINUTE),
        }),
      }),
    onError: error => showToast({message: format.error(error), tone: 'danger'}),
  });

  if (doses.length === 0) {
    return (
      <Button
        variant="onGradientSolid"
        label={t('common.done')}
        onPress={onLeave}
        style={styles.tall}
      />
    );
  }
  const group = doses.length === total ? labelKeys.all : labelKeys.rest;
  const keys = total === 1 ? labelKeys.one : group;
  const canSnooze = doses.some(
    dose => dose.state === 'pending' && startOfMinute(dose.scheduledAt) <= now,
  );
  return (
    <>
      <Button
        variant="onGradientSolid"
        icon={Check}
        label={t(keys.take)}
        onPress={() => actions.take(doses)}
        style={styles.tall}
      />
      <Columns>
        <Button
          variant="onGradient"
          label={t(keys.skip)}
          onPress={() => actions.skip(doses)}
          style={styles.tall}
        />
        {canSnooze && (
          <Button
            variant="onGradient"
            label={t('reminders.actions.snooze', {minutes: SNOOZE_MINUTES})}
            busy={snoozing.isPending}
            onPress={() => snoozing.mutate(undefined, {onSuccess: onLeave})}
            style={styles.tall}
          />
        )}
      </Columns>
    </>
  );
};

const styles = StyleSheet.create({tall: {minHeight: 62, borderRadius: 31}});
