import type {ReactElement, Ref} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {typography, type Theme, type Tone} from '../theme/theme';
import {useTheme} from '../theme/useTheme';

export type TextColor =
  'ink' | 'muted' | 'card' | 'onGradient' | 'onSolid' | Tone;

export const textColorOf = (
  {colors, tones}: Theme,
  color: TextColor,
): string =>
  color in tones
    ? tones[color as Tone].text
    : colors[color as Exclude<TextColor, Tone>];

type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  color?: TextColor;
  centered?: boolean;
  ref?: Ref<Text>;
};

export const AppText = ({
  variant = 'body',
  color = 'ink',
  centered,
  style,
  ...props
}: AppTextProps): ReactElement => (
  <Text
    {...props}
    style={[
      styles.text,
      styles[variant],
      {color: textColorOf(useTheme(), color)},
      centered && styles.centered,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  ...typography,
  text: {flexShrink: 1, maxWidth: '100%'},
  centered: {textAlign: 'center'},
});
