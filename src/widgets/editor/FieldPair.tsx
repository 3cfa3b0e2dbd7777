import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

const ROOM_FOR_TWO = 340;

type FieldPairProps = {children: ReactNode};

/** Two fields of equal width, whatever their messages, or stacked when text is large. */
export const FieldPair = ({children}: FieldPairProps): ReactElement => {
  const {width, fontScale} = useWindowDimensions();
  const fits = width / fontScale >= ROOM_FOR_TWO;
  return (
    <View style={[styles.pair, fits && styles.across]}>
      {Children.map(
        children,
        child => child && <View style={fits && styles.half}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {gap: 12},
  across: {flexDirection: 'row'},
  half: {flex: 1},
});
