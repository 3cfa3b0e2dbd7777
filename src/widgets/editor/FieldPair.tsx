import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

const MIN_ROW_WIDTH = 340;

type FieldPairProps = {
  /** The relative widths of the two fields. */
  weights?: [number, number];
  children: ReactNode;
};

/** Two fields in a row, or stacked on a narrow screen or with large text. */
export const FieldPair = ({
  weights = [1, 1],
  children,
}: FieldPairProps): ReactElement => {
  const {width, fontScale} = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WIDTH;
  return (
    <View style={[styles.pair, isRow && styles.row]}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={isRow && {flex: weights[index]}}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {gap: 12},
  row: {flexDirection: 'row'},
});
