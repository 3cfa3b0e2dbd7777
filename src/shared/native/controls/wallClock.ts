import {MINUTE, timeOfDayAt, utcDateOf} from '@dosewren/domain';
import type {DateTimePickerProps} from '../../ports/controls';

// The system pickers work in instants. In UTC every wall-clock value exists
// exactly once, whatever the phone's own zone and its clock changes.

type Mode = DateTimePickerProps['mode'];

type PickerOptions = {
  mode: Mode;
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  timeZoneName: 'UTC';
};

const ANY_DATE = '2000-01-01';

const inUtc = (date: string, time: string): Date =>
  new Date(`${date}T${time}:00Z`);

export const pickerOptions = ({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): PickerOptions => {
  // A half-edited form can cross its bounds, which makes the picker throw.
  const crossed = minimumDate && maximumDate && minimumDate > maximumDate;
  return {
    mode,
    value: mode === 'date' ? inUtc(value, '12:00') : inUtc(ANY_DATE, value),
    minimumDate: minimumDate ? inUtc(minimumDate, '00:00') : undefined,
    maximumDate:
      maximumDate && !crossed ? inUtc(maximumDate, '23:59') : undefined,
    timeZoneName: 'UTC',
  };
};

export const wallClockOf = (picked: Date, mode: Mode): string =>
  mode === 'date'
    ? utcDateOf(picked.getTime())
    : timeOfDayAt(picked.getTime() / MINUTE);
