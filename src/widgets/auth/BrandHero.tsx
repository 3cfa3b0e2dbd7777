import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {GradientFill} from '../../shared/ui/GradientFill';
import {WrenMark} from '../../shared/ui/WrenMark';

const PEBBLES =
  'M0 0H138C190 35 216 105 209 185C201 280 115 346 0 339Z' +
  'M390 60C310 62 260 112 260 188C260 278 310 346 390 338Z' +
  'M90 600C80 490 190 410 290 410C335 410 370 422 390 440V600Z';

/** The mark and the name on their gradient. It fills the room that it is given. */
export const BrandHero = (): ReactElement => {
  const {t} = useTranslation();
  const {colors, gradients} = useTheme();
  return (
    <View style={styles.hero}>
      <GradientFill colors={gradients.hero} direction="rising" />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 390 600"
          preserveAspectRatio="none"
        >
          <Path d={PEBBLES} fill={colors.onGradient} opacity={0.14} />
        </Svg>
      </View>
      <WrenMark size={88} />
      <AppText
        role="heading"
        variant="display"
        color="onGradient"
        allowFontScaling={false}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 64,
  },
});
