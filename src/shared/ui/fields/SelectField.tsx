import {Picker} from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {sizes} from '../../theme/theme';
import {themedStyles, useTheme} from '../../theme/useTheme';
import {Button} from '../Button';
import type {ChoiceProps} from '../Segmented';
import {Sheet} from '../sheets/Sheet';
import {Field, usePillStyle, type FieldTexts} from './Field';
import {FieldButton} from './FieldButton';

type SelectFieldProps<Value> = FieldTexts & ChoiceProps<Value>;

export const SelectField = <Value extends string | number>({
  options,
  value,
  onChange,
  ...texts
}: SelectFieldProps<Value>): ReactElement => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const pill = usePillStyle(false, texts.error);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  const picker = (
    <Picker
      accessibilityLabel={texts.label}
      prompt={texts.label}
      selectedValue={value}
      onValueChange={(_, index) =>
        options[index] && onChange(options[index].value)
      }
      dropdownIconColor={colors.muted}
      style={styles.picker}
      itemStyle={{color: colors.ink}}
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  // On iOS the picker is a tall wheel, so it waits in a sheet.
  return (
    <Field {...texts}>
      {Platform.OS === 'ios' ? (
        <>
          <FieldButton
            {...texts}
            text={
              options.find(option => option.value === value)?.label ??
              t('common.notSet')
            }
            icon={ChevronDown}
            open={open}
            onPress={() => setOpen(true)}
          />
          <Sheet visible={open} title={texts.label} onClose={close}>
            {picker}
            <Button label={t('common.done')} onPress={close} />
          </Sheet>
        </>
      ) : (
        <View style={pill}>{picker}</View>
      )}
    </Field>
  );
};

const useStyles = themedStyles(({colors}) => ({
  picker: {minHeight: sizes.target, marginVertical: -2, color: colors.ink},
}));
