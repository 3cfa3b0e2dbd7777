import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, type Tone} from '../theme/theme';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Button, type ButtonAction} from './Button';
import {Icon} from './Icon';
import {toneIcons} from './toneIcons';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

type BannerProps = {
  tone: Tone;
  title?: string;
  /** Text, which may hold nested `AppText`. */
  message?: ReactNode;
  icon?: LucideIcon;
  /** A button at its right. */
  action?: ButtonAction;
  /** Makes the whole banner a button, in place of `action`. */
  onPress?: () => void;
};

export const Banner = ({
  tone,
  title,
  message,
  icon = toneIcons[tone],
  action,
  onPress,
}: BannerProps): ReactElement => {
  const style = [styles.banner, {backgroundColor: useTheme().tones[tone].tint}];
  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <View style={styles.body}>
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="bodyStrong">{title}</AppText>
          )}
          {message !== undefined && (
            <AppText variant={title ? 'caption' : 'body'}>{message}</AppText>
          )}
        </View>
        {action && <Button {...action} variant="link" style={styles.action} />}
      </View>
      {onPress && <Icon icon={ChevronRight} color={tone} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
};

type ErrorBannerProps = {message: string | undefined};

/** Why something just failed, announced. It draws nothing without a message. */
export const ErrorBanner = ({
  message,
}: ErrorBannerProps): ReactElement | null => {
  useAnnouncement(message);
  return message ? (
    <View role="alert">
      <Banner tone="danger" message={message} />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: sizes.radius,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  texts: {flexGrow: 1, flexBasis: '55%', paddingVertical: 13},
  action: {maxWidth: '100%'},
});
