import type {ComponentType, ReactNode} from 'react';
import type {
  HostInstance,
  StyleProp,
  TextInputProps,
  ViewStyle,
} from 'react-native';

export type GradientProps = {
  colors: readonly string[];
  /** Fractions of the width and height. */
  start: {x: number; y: number};
  end: {x: number; y: number};
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/**
 * Open for as long as it is mounted. Values are wall-clock text with no zone:
 * `YYYY-MM-DD` for a date and `HH:mm` for a time.
 */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  /** A dialog calls this when it closes, after `onChange` if it was confirmed. */
  onClose: () => void;
};

/** The UI components and calls that differ by platform. */
export interface Controls {
  Gradient: ComponentType<GradientProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetInput: ComponentType<TextInputProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** An inline picker draws in place; a dialog opens above the app. */
  pickerPresentation: 'inline' | 'dialog';
  moveScreenReaderFocus(target: HostInstance): void;
}
