import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../../theme/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {FrontSheetContext} from './SheetHost';

export const InSheetContext = createContext(false);

export type SheetContent = {
  title: string;
  /** Must hide the sheet: a swipe has already taken it off the screen. */
  onClose: () => void;
  children?: ReactNode;
};

type SheetBodyProps = SheetContent & {id: string};

export const SheetBody = ({
  id,
  title,
  onClose,
  children,
}: SheetBodyProps): ReactElement => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  // A sheet that is sliding away takes no taps, or a double tap would save twice.
  const isInert = useContext(FrontSheetContext) !== id;
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        aria-hidden={isInert}
        onAccessibilityEscape={onClose}
        style={[
          styles.body,
          {
            marginLeft: insets.left,
            marginRight: insets.right,
            paddingBottom: insets.bottom + sizes.cardGap,
          },
          isInert && styles.inert,
        ]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            centered
            maxFontSizeMultiplier={1.6}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            label={t('common.close')}
            icon={X}
            color="muted"
            onPress={onClose}
          />
        </View>
        <InSheetContext value>{children}</InSheetContext>
      </View>
    </BottomSheetScrollView>
  );
};

const styles = StyleSheet.create({
  body: {gap: 12, paddingHorizontal: sizes.gutter},
  inert: {pointerEvents: 'none'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -4,
    paddingLeft: sizes.target,
  },
  title: {flex: 1, minWidth: 0},
});
