import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {badgeLookOf, initialsOf} from './badgeLook';
import {GradientFill} from './GradientFill';

type MedicineBadgeProps = {name: string; badge: number; size?: number};

/** A picture beside the medicine's name, so it neither scales nor is read out. */
export const MedicineBadge = ({
  name,
  badge,
  size = 40,
}: MedicineBadgeProps): ReactElement => {
  const {hue, corners} = badgeLookOf(badge, useTheme().badges, size);
  const shape = {
    width: size,
    height: size,
    borderTopLeftRadius: corners[0],
    borderTopRightRadius: corners[1],
    borderBottomRightRadius: corners[2],
    borderBottomLeftRadius: corners[3],
  };
  return (
    <View aria-hidden style={[styles.badge, shape]}>
      <GradientFill colors={[hue.shade, hue.tint]} direction="rising" />
      <Text
        allowFontScaling={false}
        style={[styles.initials, {color: hue.text, fontSize: size * 0.34}]}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  initials: {fontWeight: '700'},
});
