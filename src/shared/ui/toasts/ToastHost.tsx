import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {sizes} from '../../theme/theme';
import {themedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {toneIcons} from '../toneIcons';
import {hideToast, type ToastContent} from './showToast';

/** Clears the tab bar, and a form's Save button. */
const BOTTOM_OFFSET = 80;
/** A toast cannot scroll, and a longer message overflows a small phone at 200% text. */
const MAX_FULL_SCALE_LENGTH = 80;

const ToastCard = ({
  message,
  tone = 'success',
  action,
}: ToastContent): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {left, right} = useSafeAreaInsets();
  const margins = {
    marginLeft: left + sizes.gutter,
    marginRight: right + sizes.gutter,
  };
  return (
    <View role="alert" style={[styles.card, margins]}>
      <Icon icon={toneIcons[tone]} color="card" />
      <AppText
        color="card"
        maxFontSizeMultiplier={message.length > MAX_FULL_SCALE_LENGTH ? 1.4 : 2}
        style={styles.message}
      >
        {message}
      </AppText>
      {action ? (
        <Button
          variant="tinted"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      ) : (
        <IconButton
          label={t('common.dismiss')}
          icon={X}
          color="card"
          onPress={hideToast}
        />
      )}
    </View>
  );
};

// The library only slides a toast away, where a screen reader would still find it.
const config: ToastConfig = {
  card: ({isVisible, props}) => isVisible && <ToastCard {...props} />,
};

export const ToastHost = (): ReactElement => (
  <Toast
    type="card"
    config={config}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    animationConfig={{type: 'timing', duration: useReducedMotion() ? 0 : 180}}
  />
);

const useStyles = themedStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    alignSelf: 'stretch',
    columnGap: 10,
    padding: 4,
    paddingLeft: 16,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.ink,
  },
  message: {flexGrow: 1, flexBasis: '45%', paddingVertical: 8},
}));
