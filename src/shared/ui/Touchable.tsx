import {useContext, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {sizes} from '../theme/theme';
import {ReportPressContext} from './DoubleTapShield';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  /** Accepts rapid repeated taps, which `DoubleTapShield` otherwise absorbs. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A `Pressable` of at least `sizes.target`, which dims while it is pressed. */
export const Touchable = ({
  onPress,
  repeatable,
  style,
  ...props
}: TouchableProps): ReactElement => {
  const reportPress = useContext(ReportPressContext);
  const handlePress = (event?: GestureResponderEvent): void => {
    // A press from a keyboard or a screen reader has no coordinates.
    if (!repeatable && event?.nativeEvent.pageX !== undefined) {
      reportPress({x: event.nativeEvent.pageX, y: event.nativeEvent.pageY});
    }
    onPress?.();
  };
  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || props.disabled) && styles.dimmed,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  target: {minWidth: sizes.target, minHeight: sizes.target},
  dimmed: {opacity: 0.55},
});
