import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../../theme/theme';
import {themedStyles} from '../../theme/useTheme';
import {hideToast} from '../toasts/showToast';
import {SheetBody, type SheetContent} from './SheetBody';
import {SetOpenSheetsContext} from './SheetHost';

const SLIDE = {duration: 220};

// The library's own three parts announce themselves, in English, as controls.
const Backdrop = ({
  style,
  ...props
}: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={useTranslation().t('common.close')}
    style={[style, useStyles().backdrop]}
  />
);

const Background = ({style}: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, useStyles().background]} />
);

const Handle = (): ReactElement => <View style={useStyles().handle} />;

const OpenSheet = (content: SheetContent): ReactElement => {
  const id = useId();
  const insets = useSafeAreaInsets();
  const setOpenSheets = useContext(SetOpenSheetsContext);
  const modal = useRef<BottomSheetModal>(null);
  const [isPresented, setIsPresented] = useState(false);
  const closeOnBack = useEffectEvent(() => {
    content.onClose();
    return true;
  });

  useEffect(() => {
    const sheet = modal.current;
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => closeOnBack())
        : undefined;
    Keyboard.dismiss();
    hideToast();
    setOpenSheets(ids => [...ids, id]);
    sheet?.present();
    return () => {
      back?.remove();
      Keyboard.dismiss();
      setOpenSheets(ids => ids.filter(other => other !== id));
      sheet?.dismiss();
    };
  }, [id, setOpenSheets]);

  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      topInset={insets.top + sizes.gutter}
      animationConfigs={SLIDE}
      keyboardBlurBehavior="restore"
      // Dragging inside must turn a picker's wheel, not move the sheet.
      enableContentPanningGesture={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={index => setIsPresented(index >= 0)}
      // `modal.current` is null if the parent closed the sheet by unmounting it.
      onDismiss={() => modal.current && content.onClose()}
    >
      <SheetBody id={id} isPresented={isPresented} {...content} />
    </BottomSheetModal>
  );
};

export type SheetProps = SheetContent & {visible: boolean};

/**
 * Its children mount afresh at each opening, under `SheetHost`. They see the
 * app's contexts but not their screen's, so keep a form's state in a child.
 */
export const Sheet = ({
  visible,
  ...content
}: SheetProps): ReactElement | null =>
  visible ? <OpenSheet {...content} /> : null;

const useStyles = themedStyles(({colors}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  background: {
    borderTopLeftRadius: sizes.radius,
    borderTopRightRadius: sizes.radius,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: 4,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
}));
