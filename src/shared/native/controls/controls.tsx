import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {AccessibilityInfo, Platform} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {Controls} from '../../ports/controls';
import {DialogPicker} from './DialogPicker';
import {InlinePicker} from './InlinePicker';

export const controls: Controls = {
  Gradient: ({colors, ...props}) => (
    <LinearGradient {...props} colors={[...colors]} />
  ),
  SheetInput: BottomSheetTextInput,
  moveScreenReaderFocus: target =>
    AccessibilityInfo.sendAccessibilityEvent(target, 'focus'),
  ...(Platform.OS === 'android'
    ? {DateTimePicker: DialogPicker, pickerPresentation: 'dialog'}
    : {DateTimePicker: InlinePicker, pickerPresentation: 'inline'}),
};
