import {AppState} from 'react-native';
import type {Lifecycle} from '../ports/device';

// iOS says `inactive` under a system dialog, where the app is still in view.
const isForeground = (): boolean => AppState.currentState !== 'background';

export const lifecycle: Lifecycle = {
  isForeground,
  onChange: listener => {
    let foreground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (foreground !== isForeground()) {
        foreground = !foreground;
        listener(foreground);
      }
    });
    return () => subscription.remove();
  },
};
