import {limits} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useEditorForm} from '../../features/editor/useEditor';
import {AppText} from '../../shared/ui/AppText';
import {SelectField} from '../../shared/ui/fields/SelectField';
import {
  AmountField,
  CountField,
  QuantityField,
  useUnitLabel,
} from './EditorText';
import {FieldPair} from './FieldPair';

const periods = ['days', 'weeks'] as const;

export const IntervalFields = (): ReactElement => {
  const {t} = useTranslation();
  const {field} = useController({
    control: useEditorForm().control,
    name: 'schedule.period',
  });
  return (
    <FieldPair>
      <CountField
        name="schedule.every"
        label={t('editor.interval.every')}
        bounds={{min: 1, max: limits.intervalCount}}
      />
      <SelectField
        label={t('editor.interval.period')}
        options={periods.map(value => ({
          value,
          label: t(`editor.interval.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldPair>
  );
};

export const CycleFields = (): ReactElement => {
  const {t} = useTranslation();
  const bounds = {min: 1, max: limits.cycleDays};
  return (
    <FieldPair>
      <CountField
        name="schedule.daysOn"
        label={t('editor.cycle.on')}
        bounds={bounds}
      />
      <CountField
        name="schedule.daysOff"
        label={t('editor.cycle.off')}
        bounds={bounds}
      />
    </FieldPair>
  );
};

export const MonthlyFields = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <CountField
      name="schedule.dayOfMonth"
      label={t('editor.monthly.day')}
      hint={t('editor.monthly.hint')}
      bounds={{min: 1, max: 31}}
    />
  );
};

export const AsNeededFields = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="caption" color="muted">
        {t('editor.asNeeded.note')}
      </AppText>
      <AmountField name="schedule.amount" />
      <QuantityField
        name="schedule.leastGapHours"
        label={t('editor.asNeeded.gap')}
        bounds={{min: 0.25, max: limits.leastGapHours}}
      />
      <QuantityField
        name="schedule.dailyMaximum"
        label={t('editor.asNeeded.maximum', {unit: useUnitLabel()})}
        bounds={{min: limits.amount.min, max: limits.dailyMaximum}}
      />
    </>
  );
};
