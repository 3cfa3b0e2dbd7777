import {
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../theme/theme';
import {themedStyles} from '../theme/useTheme';
import {Screen, type ScreenProps} from './Screen';

/** Keeps a focused field's hint or error in view as well. */
const ROOM_UNDER_FIELD = 56;

type FormScreenProps = Omit<ScreenProps, 'scrolls' | 'onRefresh'> & {
  /** Stays at the foot, and rides above the keyboard. */
  footer?: ReactNode;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
};

export const FormScreen = ({
  footer,
  scrollRef,
  children,
  ...screen
}: FormScreenProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screen} scrolls={false}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{opened: insets.bottom}}>
          <View
            style={styles.footer}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
};

const useStyles = themedStyles(({colors}) => ({
  content: {gap: sizes.cardGap, paddingBottom: sizes.cardGap},
  footer: {gap: 8, padding: sizes.gutter, backgroundColor: colors.page},
}));
