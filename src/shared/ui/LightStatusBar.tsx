import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';

/** For a screen with a gradient under the status bar, while it is in front. */
export const LightStatusBar = (): ReactElement | null =>
  useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
