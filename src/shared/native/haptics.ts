import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../ports/device';

const effects = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  selection: 'selection',
} as const;

export const haptics: Haptics = {
  play: feedback => trigger(effects[feedback]),
};
