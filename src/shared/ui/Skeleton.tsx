import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {themedStyles} from '../theme/useTheme';
import {Card} from './Card';

type SkeletonProps = {rows?: number};

/** A card of grey rows. Reanimated holds it still under reduced motion. */
export const Skeleton = ({rows = 3}: SkeletonProps): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0.45);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: rows}, (_, row) => (
        <Animated.View key={row} style={[styles.row, pulse]}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </Animated.View>
      ))}
    </Card>
  );
};

const useStyles = themedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
  },
  disc: {
    width: 48,
    height: 48,
    borderRadius: 18,
    backgroundColor: colors.track,
  },
  lines: {flex: 1, gap: 8},
  line: {
    width: '75%',
    height: 14,
    borderRadius: 7,
    backgroundColor: colors.track,
  },
  short: {width: '45%'},
}));
