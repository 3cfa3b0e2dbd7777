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
import {useRefreshControl} from './useRefreshControl';

/** Keeps a focused field's hint or error in view as well. */
const FIELD_BOTTOM_MARGIN = 56;

type FormScreenProps = Omit<ScreenProps, 'scrolls'> & {
  /** Fixed at the bottom, above the keyboard when it is open. */
  footer?: ReactNode;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
};

export const FormScreen = ({
  footer,
  scrollRef,
  onRefresh,
  children,
  ...screen
}: FormScreenProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screen} scrolls={false}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_BOTTOM_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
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
