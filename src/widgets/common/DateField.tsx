import type {LocalDate} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import type {FieldTexts} from '../../shared/ui/fields/Field';
import {PickerField} from '../../shared/ui/fields/PickerField';

type DateFieldProps = FieldTexts & {
  onChange: (date: LocalDate) => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  /** Shown while there is no date. */
  placeholder?: string;
  onClear?: () => void;
} & (
    | {value: LocalDate; opensOn?: undefined}
    | {value: LocalDate | null; opensOn: LocalDate}
  );

export const DateField = ({
  value,
  opensOn,
  placeholder,
  onClear,
  ...field
}: DateFieldProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <PickerField
      {...field}
      mode="date"
      value={opensOn === undefined ? value : (value ?? opensOn)}
      text={value ? format.date(value) : (placeholder ?? t('common.notSet'))}
      onClear={value ? onClear : undefined}
    />
  );
};
