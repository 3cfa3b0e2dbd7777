import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {BareInput, type BareInputProps} from './BareInput';
import {Field, usePillStyle, type FieldTexts} from './Field';

export type TextFieldProps = FieldTexts & Omit<BareInputProps, 'style'>;

export const TextField = ({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement => {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <BareInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...input}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          usePillStyle(focused, error),
          styles.input,
          input.multiline && styles.multiline,
        ]}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {paddingVertical: 11},
  multiline: {minHeight: 88, textAlignVertical: 'top'},
});
