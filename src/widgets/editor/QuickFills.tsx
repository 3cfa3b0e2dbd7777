import {laterDate, type LocalDate} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  everyFewHours,
  hourlyFills,
  patternFor,
  presetOf,
  presets,
  type Preset,
} from '../../features/editor/presets';
import {useEditorForm} from '../../features/editor/useEditor';
import {ChoiceChip, ChoiceGroup} from '../../shared/ui/ChoiceChip';
import {Field} from '../../shared/ui/fields/Field';
import {Columns} from '../../shared/ui/layout';

const AS_TYPED = {shouldDirty: true};

type PresetChipsProps = {today: LocalDate};

export const PresetChips = ({today}: PresetChipsProps): ReactElement => {
  const {t} = useTranslation();
  const {control, getValues, setValue} = useEditorForm();
  const current = presetOf(useWatch({control, name: 'schedule'}));

  const choose = (preset: Preset): void => {
    if (preset !== current) {
      const {schedule, startDate} = getValues();
      const {kind, times} = patternFor(
        preset,
        schedule.times,
        laterDate(startDate, today),
      );
      setValue('schedule.kind', kind, AS_TYPED);
      setValue('schedule.times', times, AS_TYPED);
    }
  };

  return (
    <Columns role="radiogroup" aria-label={t('editor.presets.label')}>
      {presets.map(preset => (
        <ChoiceChip
          key={preset}
          label={t(`editor.presets.${preset}`)}
          selected={preset === current}
          onPress={() => choose(preset)}
        />
      ))}
    </Columns>
  );
};

export const HourlyChips = (): ReactElement => {
  const {t} = useTranslation();
  const {getValues, setValue} = useEditorForm();
  const label = t('editor.hours.label');
  return (
    <Field label={label}>
      <ChoiceGroup role="group" label={label}>
        {hourlyFills.map(hours => (
          <ChoiceChip
            key={hours}
            role="button"
            label={t('editor.hours.every', {hours})}
            title={t('editor.hours.short', {hours})}
            onPress={() =>
              setValue(
                'schedule.times',
                everyFewHours(hours, getValues('schedule.times')),
                AS_TYPED,
              )
            }
          />
        ))}
      </ChoiceGroup>
    </Field>
  );
};
