import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DateTimePickerProps} from '../../ports/controls';
import {useServices} from '../../ports/ServicesContext';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Sheet} from '../sheets/Sheet';
import {Field, type FieldTexts} from './Field';
import {FieldButton} from './FieldButton';

/** A wheel passes many values on its way, so only Done changes the form. */
const InlinePicker = ({
  onChange,
  ...picker
}: DateTimePickerProps): ReactElement => {
  const {t} = useTranslation();
  const {DateTimePicker} = useServices().controls;
  const [draft, setDraft] = useState(picker.value);
  return (
    <>
      <View style={styles.inline}>
        <DateTimePicker {...picker} value={draft} onChange={setDraft} />
      </View>
      <Button
        label={t('common.done')}
        onPress={() => {
          onChange(draft);
          picker.onClose();
        }}
      />
    </>
  );
};

type PickerFieldProps = FieldTexts &
  Omit<DateTimePickerProps, 'onClose'> & {
    /** The value in words. */
    text: string;
    onClear?: () => void;
  };

export const PickerField = ({
  hint,
  error,
  text,
  onClear,
  ...picker
}: PickerFieldProps): ReactElement => {
  const {t} = useTranslation();
  const {DateTimePicker, pickerPresentation} = useServices().controls;
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const {label, mode} = picker;
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.line}>
        <FieldButton
          label={label}
          text={text}
          icon={mode === 'date' ? Calendar : Clock}
          open={open}
          error={error}
          onPress={() => setOpen(true)}
        />
        {onClear && (
          <IconButton
            label={t('common.clear', {label})}
            icon={X}
            color="muted"
            onPress={onClear}
          />
        )}
      </View>
      {pickerPresentation === 'inline' ? (
        <Sheet visible={open} title={label} onClose={close}>
          <InlinePicker {...picker} onClose={close} />
        </Sheet>
      ) : (
        open && <DateTimePicker {...picker} onClose={close} />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  inline: {alignItems: 'center'},
});
