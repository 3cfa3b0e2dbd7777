import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {lightTheme, type Theme} from './theme';

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Returns a hook whose style sheet is built once for each theme. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): (() => Styles) => {
  const sheets = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
};
