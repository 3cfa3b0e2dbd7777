import type {TimeOfDay} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useFormat} from '../../features/localisation/useFormat';
import type {FieldTexts} from '../../shared/ui/fields/Field';
import {PickerField} from '../../shared/ui/fields/PickerField';

type TimeFieldProps = FieldTexts & {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
};

export const TimeField = (field: TimeFieldProps): ReactElement => (
  <PickerField {...field} mode="time" text={useFormat().time(field.value)} />
);
