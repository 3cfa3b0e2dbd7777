import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {sizes} from '../theme/theme';
import {themedStyles} from '../theme/useTheme';
import type {TextColor} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type IconButtonProps = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** `onGradient` also puts it on a dark disc. */
  color?: TextColor;
  /** A dot for something new. Say so in the label too. */
  marked?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
};

export const IconButton = ({
  label,
  icon,
  onPress,
  color = 'ink',
  marked,
  disabled,
  repeatable,
}: IconButtonProps): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={onPress}
      style={[styles.button, color === 'onGradient' && styles.disc]}
    >
      <Icon icon={icon} color={color} />
      {marked && <View style={styles.mark} />}
    </Touchable>
  );
};

const useStyles = themedStyles(({colors, tones}) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  disc: {backgroundColor: colors.panel},
  mark: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.onGradient,
    backgroundColor: tones.danger.fill,
  },
}));
