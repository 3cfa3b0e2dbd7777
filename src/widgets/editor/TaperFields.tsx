import {describeSpan, limits} from '@dosewren/domain';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {
  useController,
  useFieldArray,
  useFormState,
  useWatch,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  isOpenEnded,
  nextStep,
  stepDayBounds,
  stepSpans,
} from '../../features/editor/taperSteps';
import {useEditorForm} from '../../features/editor/useEditor';
import {useFormat} from '../../features/localisation/useFormat';
import {useScheduleWording} from '../../features/medicines/useScheduleWording';
import {Button} from '../../shared/ui/Button';
import {Field} from '../../shared/ui/fields/Field';
import {Segmented} from '../../shared/ui/Segmented';
import {AmountField, CountField} from './EditorText';
import {FieldPair} from './FieldPair';
import {ListEntry} from './ListEntry';

const endings = ['stop', 'stay'] as const;

export const TaperFields = (): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useScheduleWording('short');
  const {control} = useEditorForm();
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'schedule.steps',
  });
  const {field: ending} = useController({control, name: 'schedule.afterSteps'});
  const [schedule, startDate] = useWatch({
    control,
    name: ['schedule', 'startDate'],
  });
  const {errors} = useFormState({control, name: 'endDate'});
  const spans = stepSpans(schedule, startDate);
  const lastDay = spans[fields.length - 1]?.to;

  return (
    <>
      {fields.map(({id}, index) => (
        <ListEntry
          key={id}
          title={t('editor.taper.step', {number: index + 1})}
          detail={spans[index] && describeSpan(spans[index], wording)}
          removeLabel={t('editor.taper.remove', {number: index + 1})}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        >
          <FieldPair weights={[3, 2]}>
            <AmountField name={`schedule.steps.${index}.amount`} />
            {!isOpenEnded(schedule, index) && (
              <CountField
                name={`schedule.steps.${index}.days`}
                label={t('editor.taper.days')}
                bounds={stepDayBounds}
              />
            )}
          </FieldPair>
        </ListEntry>
      ))}
      {fields.length < limits.taperSteps && (
        <Button
          variant="tinted"
          icon={Plus}
          label={t('editor.taper.add')}
          onPress={() =>
            append(nextStep(schedule.steps, format.quantity), {
              shouldFocus: false,
            })
          }
        />
      )}
      <Field
        label={t('editor.taper.after')}
        error={
          ending.value === 'stop'
            ? format.problem(errors.endDate?.message)
            : undefined
        }
        hint={
          lastDay
            ? t('editor.taper.stopHintDated', {date: format.date(lastDay)})
            : t(`editor.taper.${ending.value}Hint`)
        }
      >
        <Segmented
          label={t('editor.taper.after')}
          options={endings.map(value => ({
            value,
            label: t(`editor.taper.${value}`),
          }))}
          value={ending.value}
          onChange={ending.onChange}
        />
      </Field>
    </>
  );
};
