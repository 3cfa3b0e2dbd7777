import {allWeekdays, weekFrom} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useEditorForm} from '../../features/editor/useEditor';
import {useLocalisation} from '../../features/localisation/useFormat';
import {ChoiceChip, ChoiceGroup} from '../../shared/ui/ChoiceChip';
import {Field} from '../../shared/ui/fields/Field';
import {FieldAnchor} from './FieldAnchor';

type WeekdaysFieldProps = {name: `schedule.times.${number}.weekdays`};

export const WeekdaysField = ({name}: WeekdaysFieldProps): ReactElement => {
  const {t} = useTranslation();
  const {format, settings} = useLocalisation();
  const {field, fieldState} = useController({
    control: useEditorForm().control,
    name,
  });
  const chosen = new Set(field.value);
  const label = t('editor.times.weekdays');
  const advice = chosen.size === 0 ? t('editor.times.noWeekday') : undefined;
  const toggle = (day: number): void =>
    field.onChange(
      allWeekdays.filter(each => chosen.has(each) !== (each === day)),
    );

  return (
    <FieldAnchor name={name}>
      <Field label={label} hint={advice} error={fieldState.error && advice}>
        <ChoiceGroup role="group" label={label}>
          {weekFrom(settings.firstWeekday).map(day => (
            <ChoiceChip
              key={day}
              role="checkbox"
              label={format.weekday(day, 'long')}
              title={format.weekday(day)}
              selected={chosen.has(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </ChoiceGroup>
      </Field>
    </FieldAnchor>
  );
};
