import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../ports/ServicesContext';

/** A second tap within this interval is treated as accidental. */
export const DOUBLE_TAP_MS = 700;
/** Less than the distance between the centres of two adjacent targets. */
const SHIELD_RADIUS = 32;

type Point = {x: number; y: number};

export const ReportPressContext = createContext<(point: Point) => void>(
  () => {},
);

type DoubleTapShieldProps = {children: ReactNode};

/**
 * Covers the point of each press with an invisible view for `DOUBLE_TAP_MS`.
 * Otherwise the second tap of a double tap reaches whatever the first one put
 * there, such as the confirm button of a Delete sheet.
 */
export const DoubleTapShield = ({
  children,
}: DoubleTapShieldProps): ReactElement => {
  const {clock} = useServices();
  const [point, setPoint] = useState<Point | null>(null);
  useEffect(
    () =>
      point ? clock.after(DOUBLE_TAP_MS, () => setPoint(null)) : undefined,
    [clock, point],
  );

  return (
    <ReportPressContext value={setPoint}>
      {children}
      {point && (
        <View style={styles.overlay}>
          <View
            testID="double-tap-shield"
            style={[styles.shield, {left: point.x, top: point.y}]}
          />
        </View>
      )}
    </ReportPressContext>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  shield: {
    position: 'absolute',
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
    margin: -SHIELD_RADIUS,
    // On Android, gesture-handler passes touches through a view with no background.
    backgroundColor: '#00000001',
  },
});
