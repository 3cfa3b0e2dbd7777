import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {DateTimePickerProps} from '../../ports/controls';
import {pickerOptions, wallClockOf} from './wallClock';

export const InlinePicker = (props: DateTimePickerProps): ReactElement => (
  <DateTimePicker
    {...pickerOptions(props)}
    display={props.mode === 'date' ? 'inline' : 'spinner'}
    accessibilityLabel={props.label}
    onValueChange={(_, picked) =>
      props.onChange(wallClockOf(picked, props.mode))
    }
    style={styles.picker}
  />
);

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
