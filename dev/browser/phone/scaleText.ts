import type {ReactNode} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

type Renderer = {render: (props: TextProps, ref: unknown) => ReactNode};

const scaled = (props: TextProps, fontScale: number): TextProps => {
  if (props.allowFontScaling === false) {
    return props;
  }
  const factor = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      fontSize ? {fontSize: fontSize * factor} : null,
      lineHeight ? {lineHeight: lineHeight * factor} : null,
    ],
  };
};

/** Plays the phone's text size setting, which react-native-web lacks. */
export const scaleText = (fontScale: number): void => {
  const measure = Dimensions.get;
  Dimensions.get = area => Object.assign(measure(area), {fontScale});

  for (const component of [Text, TextInput] as unknown as Renderer[]) {
    const {render} = component;
    component.render = (props, ref) => render(scaled(props, fontScale), ref);
  }
};
