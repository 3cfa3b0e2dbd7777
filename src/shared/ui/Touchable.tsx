import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {sizes} from '../theme/theme';

type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A target large enough for a thumb, which dims while it is pressed. */
export const Touchable = ({style, ...props}: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    {...props}
    style={({pressed}) => [
      styles.target,
      style,
      (pressed || props.disabled) && styles.dimmed,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: sizes.target, minHeight: sizes.target},
  dimmed: {opacity: 0.55},
});
