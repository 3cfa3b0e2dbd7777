import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type Text} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../ports/ServicesContext';
import {sizes} from '../../theme/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {useIsCramped} from '../useIsCramped';
import {FrontSheetContext} from './SheetHost';

export const InSheetContext = createContext(false);

export type SheetContent = {
  title: string;
  /** Must hide the sheet: a swipe has already taken it off the screen. */
  onClose: () => void;
  children?: ReactNode;
};

type SheetBodyProps = SheetContent & {
  id: string;
  /** True once the opening animation has finished. */
  isPresented: boolean;
};

export const SheetBody = ({
  id,
  isPresented,
  title,
  onClose,
  children,
}: SheetBodyProps): ReactElement => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  // A sheet that is sliding away takes no taps, or a double tap would save twice.
  const isInert = useContext(FrontSheetContext) !== id;
  const isCramped = useIsCramped();
  const {controls} = useServices();
  const heading = useRef<Text>(null);

  useEffect(() => {
    if (isPresented && !isInert && heading.current) {
      controls.moveScreenReaderFocus(heading.current);
    }
  }, [controls, isPresented, isInert, title]);

  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      onAccessibilityEscape={onClose}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        aria-hidden={isInert}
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
        <View style={[styles.header, !isCramped && styles.centeredHeader]}>
          <AppText
            ref={heading}
            role="heading"
            variant="heading"
            centered
            maxFontSizeMultiplier={1.8}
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
  },
  centeredHeader: {paddingLeft: sizes.target},
  title: {flex: 1},
});
