import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../theme/theme';
import {useTheme} from '../theme/useTheme';
import {ScreenHeader} from './ScreenHeader';
import {useRefreshControl} from './useRefreshControl';

export type ScreenProps = {
  title: string;
  subtitle?: string;
  /** Shows the Offline label beside the title. */
  isOffline?: boolean;
  /** At the right of the header. */
  actions?: ReactNode;
  /** Fixed between the header and the content. */
  subheader?: ReactNode;
  /** Turn it off for a screen that brings its own list. */
  scrolls?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
};

/** A page with its header. One that was pushed has a back button. */
export const Screen = ({
  subheader,
  scrolls = true,
  onRefresh,
  children,
  ...header
}: ScreenProps): ReactElement => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const frame = {
    backgroundColor: colors.page,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, frame]}>
      <ScreenHeader
        {...header}
        onBack={
          !isTab && navigation.canGoBack() ? navigation.goBack : undefined
        }
      />
      {subheader}
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, gap: sizes.cardGap, paddingBottom: sizes.cardGap},
});
