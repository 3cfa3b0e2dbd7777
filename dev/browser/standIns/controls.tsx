import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  TextInput,
  View,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import type {
  Controls,
  DateTimePickerProps,
  GradientProps,
} from '../../../src/shared/ports/controls';

const Gradient = ({
  colors,
  start,
  end,
  style,
  children,
}: GradientProps): ReactElement => {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const fill = {
    backgroundImage: `linear-gradient(${angle}rad, ${colors.join()})`,
  } as ViewStyle;
  return <View style={[style, fill]}>{children}</View>;
};

const DateTimePicker = ({
  mode,
  label,
  value,
  // Without bounds, each digit of a year that is being typed makes a date.
  minimumDate = '1900-01-01',
  maximumDate = '2199-12-31',
  onChange,
}: DateTimePickerProps): ReactElement => {
  const [typed, setTyped] = useState(value);
  useEffect(() => setTyped(value), [value]);

  return (
    <input
      className="date-time-picker"
      type={mode}
      aria-label={label}
      required
      value={typed}
      {...(mode === 'date' && {min: minimumDate, max: maximumDate})}
      onChange={({target}) => {
        setTyped(target.value);
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
};

type SheetInputProps = TextInputProps & {ref?: Ref<TextInput | null>};

/** The browser's own `autoFocus` scrolls a sheet that is still off screen. */
const SheetInput = ({
  autoFocus,
  ref,
  ...props
}: SheetInputProps): ReactElement => {
  const input = useRef<TextInput & HTMLElement>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => input.current,
  );
  useEffect(() => {
    if (autoFocus) {
      input.current?.focus({preventScroll: true});
    }
  }, [autoFocus]);
  return <TextInput {...props} ref={input} />;
};

/** A browser has one focus, so a text input that holds it keeps it. */
const moveScreenReaderFocus = (target: unknown): void => {
  if (
    target instanceof HTMLElement &&
    !document.activeElement?.matches('input, textarea')
  ) {
    target.tabIndex = -1;
    target.style.outline = 'none';
    target.focus({preventScroll: true});
  }
};

export const controls: Controls = {
  Gradient,
  SheetInput,
  DateTimePicker,
  pickerPresentation: 'inline',
  moveScreenReaderFocus,
};
