import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, type Tone} from '../theme/theme';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {GradientFill} from './GradientFill';

type MeterProps = {
  label: string;
  value: string;
  /** How full the pill is, from 0 to 1. */
  fraction: number;
  tone?: Tone;
};

export const Meter = ({
  label,
  value,
  fraction,
  tone = 'accent',
}: MeterProps): ReactElement => {
  const {tint, shade} = useTheme().tones[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.pill}
    >
      {/* Unpadded, because Yoga excludes a parent's padding from a percentage width. */}
      <View style={StyleSheet.absoluteFill}>
        <View style={[styles.ground, {backgroundColor: tint}]} />
        <View
          style={[styles.level, {width: `${Math.min(fraction, 1) * 100}%`}]}
        >
          <GradientFill colors={[tint, shade]} direction="across" />
        </View>
      </View>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText color={tone} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: sizes.radius,
    overflow: 'hidden',
  },
  ground: {...StyleSheet.absoluteFill, opacity: 0.5},
  level: {position: 'absolute', top: 0, bottom: 0, left: 0},
  value: {fontWeight: '700'},
});
