import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {AppText} from '../AppText';
import {BareInput, type BareInputProps} from './BareInput';
import {Field, usePillStyle, type FieldTexts} from './Field';

const kinds = {
  digits: {stray: /\D/g, inputMode: 'numeric', autoComplete: 'one-time-code'},
  alphanumeric: {stray: /[^A-Z\d]/g, inputMode: 'text', autoComplete: 'off'},
} as const;

type CellProps = {symbol: string; isFocused: boolean; error?: string};

const Cell = ({symbol, isFocused, error}: CellProps): ReactElement => (
  <View aria-hidden style={[usePillStyle(isFocused, error), styles.cell]}>
    <AppText variant="title" maxFontSizeMultiplier={1.5}>
      {symbol}
    </AppText>
  </View>
);

type CodeCellsProps = FieldTexts &
  Pick<BareInputProps, 'ref' | 'autoFocus' | 'editable' | 'onSubmitEditing'> & {
    kind: keyof typeof kinds;
    length: number;
    value: string;
    /** Gets the code in capitals, without the spaces or dashes it was pasted with. */
    onChangeText: (code: string) => void;
  };

export const CodeCells = ({
  label,
  hint,
  error,
  kind,
  length,
  onChangeText,
  ...input
}: CodeCellsProps): ReactElement => {
  const {stray, ...keyboard} = kinds[kind];
  return (
    <Field label={label} hint={hint} error={error}>
      <CodeField
        {...input}
        {...keyboard}
        InputComponent={BareInput}
        aria-label={label}
        cellCount={length}
        // The default would cut a pasted `123 456` before its space is removed.
        maxLength={undefined}
        onChangeText={text =>
          onChangeText(text.toUpperCase().replace(stray, '').slice(0, length))
        }
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({index, ...cell}) => (
          <Cell key={index} {...cell} error={error} />
        )}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  cells: {gap: 6},
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderRadius: 16,
  },
  input: {color: 'transparent'},
});
