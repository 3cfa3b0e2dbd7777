import {laterDate, type LocalDate} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  everyFewHours,
  findHourlyInterval,
  findPreset,
  hourlyFills,
  patternFor,
  presets,
  type Preset,
} from '../../features/editor/presets';
import {useEditorForm} from '../../features/editor/useEditor';
import {ChoiceChip} from '../../shared/ui/ChoiceChip';
import {Field} from '../../shared/ui/fields/Field';
import {Columns} from '../../shared/ui/layout';
import {ChipGrid} from './ChipGrid';

const MARK_DIRTY = {shouldDirty: true};

type PresetChipsProps = {today: LocalDate};

export const PresetChips = ({today}: PresetChipsProps): ReactElement => {
  const {t} = useTranslation();
  const {control, getValues, setValue} = useEditorForm();
  const selectedPreset = findPreset(useWatch({control, name: 'schedule'}));

  const selectPreset = (preset: Preset): void => {
    if (preset !== selectedPreset) {
      const {schedule, startDate} = getValues();
      const {kind, times} = patternFor(
        preset,
        schedule.times,
        laterDate(startDate, today),
      );
      setValue('schedule.kind', kind, MARK_DIRTY);
      setValue('schedule.times', times, MARK_DIRTY);
    }
  };

  return (
    <Columns role="radiogroup" aria-label={t('editor.presets.label')}>
      {presets.map(preset => (
        <ChoiceChip
          key={preset}
          label={t(`editor.presets.${preset}`)}
          selected={preset === selectedPreset}
          onPress={() => selectPreset(preset)}
        />
      ))}
    </Columns>
  );
};

export const HourlyChips = (): ReactElement => {
  const {t} = useTranslation();
  const {control, setValue} = useEditorForm();
  const times = useWatch({control, name: 'schedule.times'});
  const selectedHours = findHourlyInterval(times);
  const label = t('editor.hours.label');

  const selectHours = (hours: number): void => {
    if (hours !== selectedHours) {
      setValue('schedule.times', everyFewHours(hours, times), MARK_DIRTY);
    }
  };

  return (
    <Field label={label}>
      <ChipGrid label={label} columnCount={hourlyFills.length}>
        {hourlyFills.map(hours => (
          <ChoiceChip
            key={hours}
            label={t('editor.hours.every', {hours})}
            title={t('editor.hours.short', {hours})}
            selected={hours === selectedHours}
            onPress={() => selectHours(hours)}
          />
        ))}
      </ChipGrid>
    </Field>
  );
};
