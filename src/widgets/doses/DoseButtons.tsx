import type {Dose, LocalDate} from '@dosewren/domain';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDoseWording} from '../../features/doses/useDoseWording';
import {sizes} from '../../shared/theme/theme';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Icon} from '../../shared/ui/Icon';
import {useIsCramped} from '../../shared/ui/useIsCramped';
import {useDoseActions} from './doseActions';
import {statusLooks} from './DoseChips';

type DoseButtonsProps = {
  dose: Dose;
  today: LocalDate;
  /** Makes Taken the primary button. */
  isUrgent?: boolean;
  onGradient?: boolean;
};

/**
 * An answered dose keeps the room of its buttons, with Undo on the side that
 * was not tapped. So a second tap on the same spot finds nothing to press.
 */
export const DoseButtons = ({
  dose,
  today,
  isUrgent,
  onGradient,
}: DoseButtonsProps): ReactElement => {
  const {t} = useTranslation();
  const actions = useDoseActions();
  const name = useDoseWording().name(dose, today);
  const isCramped = useIsCramped();

  const button = (
    title: string,
    onPress: () => void,
    variant: ComponentProps<typeof Button>['variant'] = onGradient
      ? 'onGradient'
      : 'plain',
  ): ReactElement => (
    <Button {...{title, onPress, variant}} label={`${title}: ${name}`} />
  );

  if (dose.state === 'missed' && !onGradient) {
    return button(
      t('doses.actions.takeLate'),
      () => actions.chooseIntake(dose),
      'tinted',
    );
  }

  const receipt = (state: 'taken' | 'skipped'): ReactElement => {
    const color = onGradient ? 'onGradient' : statusLooks[state].tone;
    return (
      <View style={styles.receipt}>
        <Icon icon={statusLooks[state].icon} color={color} size={20} />
        <AppText variant="bodyStrong" color={color}>
          {t(`doses.answered.${state}`)}
        </AppText>
      </View>
    );
  };

  const sides = (): [ReactElement, ReactElement] => {
    const undo = button(t('common.undo'), () => actions.undo(dose));
    const onCard = isUrgent ? 'primary' : 'tinted';
    switch (dose.state) {
      case 'taken':
        return [undo, receipt('taken')];
      case 'skipped':
        return [receipt('skipped'), undo];
      default:
        return [
          button(t('doses.actions.skip'), () => actions.skip([dose])),
          button(
            t('doses.actions.take'),
            () => actions.take([dose]),
            onGradient ? 'onGradientSolid' : onCard,
          ),
        ];
    }
  };

  const [narrow, wide] = sides();
  return (
    <View style={[styles.buttons, !isCramped && styles.inLine]}>
      <View style={!isCramped && styles.narrow}>{narrow}</View>
      <View style={!isCramped && styles.wide}>{wide}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {gap: 8},
  inLine: {flexDirection: 'row'},
  narrow: {flex: 1},
  wide: {flex: 2},
  receipt: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.target,
    paddingVertical: 10,
  },
});
