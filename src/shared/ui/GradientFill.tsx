import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useServices} from '../ports/ServicesContext';

const directions = {
  across: {start: {x: 0, y: 0.5}, end: {x: 1, y: 0.5}},
  rising: {start: {x: 0, y: 1}, end: {x: 1, y: 0}},
  falling: {start: {x: 0, y: 0}, end: {x: 1, y: 1}},
};

type GradientFillProps = {
  colors: readonly string[];
  direction: keyof typeof directions;
};

/** Paints its parent's background. */
export const GradientFill = ({
  colors,
  direction,
}: GradientFillProps): ReactElement => {
  const {Gradient} = useServices().controls;
  return (
    <Gradient
      colors={colors}
      {...directions[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
};
