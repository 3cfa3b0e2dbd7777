import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useFormat} from '../../features/localisation/useFormat';
import {TextField, type TextFieldProps} from '../../shared/ui/fields/TextField';

type FormTextFieldProps<Values extends FieldValues, Parsed> = Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur'
> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  /** The range or length that its error names. */
  bounds?: {min?: number; max: number};
};

/** A text field of a react-hook-form form, which words its schema's problem. */
export const FormTextField = <Values extends FieldValues, Parsed>({
  control,
  name,
  bounds,
  ...props
}: FormTextFieldProps<Values, Parsed>): ReactElement => {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={useFormat().problem(fieldState.error?.message, bounds)}
    />
  );
};
