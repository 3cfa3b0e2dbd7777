import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../shared/theme/useTheme';
import {Gutter} from '../../shared/ui/layout';

const CURVE_HEIGHT = 24;

type HomeHeroProps = {onHeight: (height: number) => void; children?: ReactNode};

/** The part of the header that scrolls. The screen's gradient shows through it, down to its curve. */
export const HomeHero = ({onHeight, children}: HomeHeroProps): ReactElement => (
  <View onLayout={event => onHeight(event.nativeEvent.layout.height)}>
    <Gutter>{children}</Gutter>
    <View aria-hidden style={styles.curve}>
      <Svg
        width="100%"
        height={CURVE_HEIGHT}
        viewBox="0 0 100 24"
        preserveAspectRatio="none"
      >
        <Path d="M0 0Q50 22 100 0V24H0Z" fill={useTheme().colors.page} />
      </Svg>
    </View>
  </View>
);

const styles = StyleSheet.create({
  // The overlap leaves no seam of gradient under the curve.
  curve: {marginTop: 10, marginBottom: -1},
});
