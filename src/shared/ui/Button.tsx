import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {sizes} from '../theme/theme';
import {themedStyles, useTheme} from '../theme/useTheme';
import {AppText, textColorOf, type TextColor} from './AppText';
import {GradientFill} from './GradientFill';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const textColors = {
  primary: 'onGradient',
  tinted: 'accent',
  plain: 'muted',
  link: 'accent',
  danger: 'card',
  dangerTinted: 'danger',
  onGradient: 'onGradient',
  onGradientSolid: 'onSolid',
} as const satisfies Record<string, TextColor>;

type ButtonProps = {
  /** What a screen reader says. It is also the visible text, unless `title` is given. */
  label: string;
  title?: string;
  onPress: () => void;
  variant?: keyof typeof textColors;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export type ButtonAction = Pick<
  ButtonProps,
  'label' | 'title' | 'onPress' | 'busy' | 'disabled'
>;

export const Button = ({
  label,
  title = label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  style,
}: ButtonProps): ReactElement => {
  const theme = useTheme();
  const styles = useStyles();
  const color = textColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'primary' && (
        <GradientFill colors={theme.gradients.button} direction="across" />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={textColorOf(theme, color)} />
      ) : (
        icon && <Icon icon={icon} color={color} size={20} />
      )}
      <AppText variant="bodyStrong" color={color} centered>
        {title}
      </AppText>
    </Touchable>
  );
};

const useStyles = themedStyles(({colors, tones, gradients}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: sizes.radius,
    overflow: 'hidden',
  },
  primary: {backgroundColor: gradients.button[0]},
  tinted: {backgroundColor: tones.accent.tint},
  plain: {backgroundColor: colors.track},
  link: {paddingHorizontal: 12},
  danger: {backgroundColor: tones.danger.text},
  dangerTinted: {backgroundColor: tones.danger.tint},
  onGradient: {backgroundColor: colors.panel},
  onGradientSolid: {backgroundColor: colors.onGradient},
}));
