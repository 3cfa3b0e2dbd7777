import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {themedStyles} from '../theme/useTheme';
import {Row, type RowProps} from './Row';
import {useIsCramped} from './useIsCramped';

const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<
  RowProps,
  'label' | 'hint' | 'icon' | 'disabled' | 'aria-label'
> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch. */
export const SwitchRow = ({
  value,
  onChange,
  icon,
  ...row
}: SwitchRowProps): ReactElement => {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <Row
      role="switch"
      aria-checked={value}
      aria-label={row.label}
      accessibilityHint={row.hint}
      {...row}
      icon={isCramped ? undefined : icon}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
};

const useStyles = themedStyles(({colors, tones}) => ({
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 3,
    borderRadius: 15,
    backgroundColor: tones.neutral.fill,
  },
  on: {backgroundColor: tones.accent.fill},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.onGradient,
  },
}));
