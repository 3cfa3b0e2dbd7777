import {useContext, type ReactElement, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useServices} from '../../ports/ServicesContext';
import {typography} from '../../theme/theme';
import {useTheme} from '../../theme/useTheme';
import {InSheetContext} from '../sheets/SheetBody';

export type BareInputProps = TextInputProps & {ref?: Ref<TextInput>};

/** A themed input with no frame. In a sheet it keeps the sheet above the keyboard. */
export const BareInput = ({style, ...props}: BareInputProps): ReactElement => {
  const {colors} = useTheme();
  const {SheetInput} = useServices().controls;
  const Input = useContext(InSheetContext) ? SheetInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.muted}
      {...props}
      style={[styles.input, {color: colors.ink}, style]}
    />
  );
};

const styles = StyleSheet.create({
  input: {fontSize: typography.body.fontSize},
});
