import {allWeekdays, weekFrom} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useEditorForm} from '../../features/editor/useEditor';
import {useLocalisation} from '../../features/localisation/useFormat';
import {ChoiceChip} from '../../shared/ui/ChoiceChip';
import {Field} from '../../shared/ui/fields/Field';
import {ChipGrid} from './ChipGrid';
import {FieldAnchor} from './FieldAnchor';

type WeekdaysFieldProps = {name: `schedule.times.${number}.weekdays`};

export const WeekdaysField = ({name}: WeekdaysFieldProps): ReactElement => {
  const {t} = useTranslation();
  const {format, settings} = useLocalisation();
  const {field, fieldState} = useController({
    control: useEditorForm().control,
    name,
  });
  const selectedDays = new Set(field.value);
  const label = t('editor.times.weekdays');
  const hint =
    selectedDays.size === 0 ? t('editor.times.noWeekday') : undefined;
  const toggleDay = (day: number): void =>
    field.onChange(
      allWeekdays.filter(each => selectedDays.has(each) !== (each === day)),
    );

  return (
    <FieldAnchor name={name}>
      <Field label={label} hint={hint} error={fieldState.error && hint}>
        <ChipGrid role="group" label={label} columnCount={4}>
          {weekFrom(settings.firstWeekday).map(day => (
            <ChoiceChip
              key={day}
              role="checkbox"
              label={format.weekday(day, 'long')}
              title={format.weekday(day)}
              selected={selectedDays.has(day)}
              onPress={() => toggleDay(day)}
            />
          ))}
        </ChipGrid>
      </Field>
    </FieldAnchor>
  );
};
