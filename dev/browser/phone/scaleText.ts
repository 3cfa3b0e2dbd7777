import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import {transformProps} from './transformProps';

const scaleTextProps = (props: TextProps, fontScale: number): TextProps => {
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

  for (const component of [Text, TextInput]) {
    transformProps<TextProps>(component, props =>
      scaleTextProps(props, fontScale),
    );
  }
};
