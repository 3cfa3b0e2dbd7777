import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../shared/theme/useTheme';

/** For a screen that draws a gradient under the status bar. */
export const gradientScreenOptions: NativeStackNavigationOptions = {
  statusBarStyle: 'light',
};

export const useStackOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  animation: useReducedMotion() ? 'none' : 'default',
  statusBarStyle: useTheme().isDark ? 'light' : 'dark',
});
