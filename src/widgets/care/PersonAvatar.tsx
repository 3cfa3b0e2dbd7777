import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {initialsOf} from '../../shared/ui/badgeLook';
import {GradientFill} from '../../shared/ui/GradientFill';

const AVATAR_SIZE = 44;

const getWordInitials = (name: string): string =>
  initialsOf(
    name
      .split(/\s+/)
      .map(word => Array.from(word)[0])
      .join(''),
  );

type PersonAvatarProps = {name: string};

/** Decorative: hidden from screen readers and exempt from font scaling. */
export const PersonAvatar = ({name}: PersonAvatarProps): ReactElement => (
  <View aria-hidden style={styles.avatar}>
    <GradientFill colors={useTheme().gradients.button} direction="falling" />
    <AppText variant="bodyStrong" color="onGradient" allowFontScaling={false}>
      {getWordInitials(name)}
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
