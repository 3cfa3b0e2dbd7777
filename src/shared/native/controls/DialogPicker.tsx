import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import type {DateTimePickerProps} from '../../ports/controls';
import {pickerOptions, wallClockOf} from './wallClock';

export const DialogPicker = (props: DateTimePickerProps): null => {
  // Fixed at opening, so that a render behind the dialog does not reset it.
  const [options] = useState(() => pickerOptions(props));

  const onAnswer = useEffectEvent((picked?: Date) => {
    if (picked) {
      props.onChange(wallClockOf(picked, options.mode));
    }
    props.onClose();
  });

  useEffect(() => {
    let isOpen = true;
    const close = (picked?: Date): void => {
      if (isOpen) {
        isOpen = false;
        onAnswer(picked);
      }
    };
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_, picked) => close(picked),
      onDismiss: () => close(),
      onError: error => {
        console.warn(error);
        close();
      },
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(options.mode).catch(console.warn);
      }
    };
  }, [options]);

  return null;
};
