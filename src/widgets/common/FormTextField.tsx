import {parseQuantity} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useLocalisation} from '../../features/localisation/useFormat';
import {TextField, type TextFieldProps} from '../../shared/ui/fields/TextField';

type FormTextFieldProps<Values extends FieldValues, Parsed> = Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur'
> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  /** The range or length that its error names. */
  bounds?: {min?: number; max: number};
  /** Replaces the generic error for an empty value. */
  requiredMessage?: string;
};

/** A react-hook-form text field that shows its validation error, localised. */
export const FormTextField = <Values extends FieldValues, Parsed>({
  control,
  name,
  bounds,
  requiredMessage,
  ...props
}: FormTextFieldProps<Values, Parsed>): ReactElement => {
  const {field, fieldState} = useController({control, name});
  const {t, format} = useLocalisation();

  const getErrorMessage = (): string | undefined => {
    const problem = fieldState.error?.message;
    if (problem === 'required' && requiredMessage) {
      return requiredMessage;
    }
    const parsed =
      problem === 'ambiguousSeparator' ? parseQuantity(field.value) : null;
    if (parsed?.problem && parsed.readings) {
      const [thousands, decimal] = parsed.readings;
      return t('editor.ambiguousNumber', {
        thousands: format.quantity(thousands),
        decimal: format.quantity(decimal),
      });
    }
    return format.problem(problem, bounds);
  };

  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={getErrorMessage()}
    />
  );
};
