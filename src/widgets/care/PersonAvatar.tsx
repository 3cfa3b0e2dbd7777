import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {GradientFill} from '../../shared/ui/GradientFill';

const AVATAR_SIZE = 44;

// One letter, because two can spell "ME", which labels the user's own account.
const getInitial = (name: string): string =>
  (Array.from(name)[0] ?? '').toUpperCase();

type PersonAvatarProps = {name: string};

/** Decorative: hidden from screen readers and exempt from font scaling. */
export const PersonAvatar = ({name}: PersonAvatarProps): ReactElement => (
  <View aria-hidden style={styles.avatar}>
    <GradientFill colors={useTheme().gradients.button} direction="falling" />
    <AppText variant="bodyStrong" color="onGradient" allowFontScaling={false}>
      {getInitial(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    overflow: 'hidden',
  },
});
