import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import type {Tone} from '../../theme/theme';

const BRIEF_MS = 3_500;
const LONG_MS = 8_000;

export type ToastContent = {
  message: string;
  tone?: Tone;
  action?: {label: string; onPress: () => void};
};

/** Replaces the toast that is showing. A problem or an action stays longer. */
export const showToast = ({
  message,
  tone = 'success',
  action,
}: ToastContent): void => {
  Toast.show({
    props: {message, tone, action},
    visibilityTime: action || tone !== 'success' ? LONG_MS : BRIEF_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
};

export const hideToast = (): void => Toast.hide();
