import {limits} from '@dosewren/domain';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {
  useController,
  useFieldArray,
  useFormState,
  useWatch,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EditorKind} from '../../features/editor/editorValues';
import {nextTime, onOtherDays} from '../../features/editor/presets';
import {useEditorForm} from '../../features/editor/useEditor';
import {useFormat} from '../../features/localisation/useFormat';
import {ErrorBanner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {TimeField} from '../common/TimeField';
import {AmountField} from './EditorText';
import {FieldAnchor} from './FieldAnchor';
import {FieldPair} from './FieldPair';
import {ListEntry} from './ListEntry';
import {WeekdaysField} from './WeekdaysField';

type ClockFieldProps = {name: `schedule.times.${number}.timeOfDay`};

const ClockField = ({name}: ClockFieldProps): ReactElement => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: useEditorForm().control,
    name,
  });
  return (
    <FieldAnchor name={name}>
      <TimeField
        label={t('editor.times.time')}
        value={field.value}
        onChange={field.onChange}
        error={useFormat().problem(fieldState.error?.message)}
      />
    </FieldAnchor>
  );
};

type TimeListProps = {kind: EditorKind};

export const TimeList = ({kind}: TimeListProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const list = {
    control: useEditorForm().control,
    name: 'schedule.times',
  } as const;
  const {fields, append, remove} = useFieldArray(list);
  const times = useWatch(list);
  const listError = useFormState(list).errors.schedule?.times?.root;
  const hasWeekdays = kind === 'weekdays';
  const otherDays = hasWeekdays && onOtherDays(times);

  return (
    <>
      {fields.map(({id}, index) => (
        <ListEntry
          key={id}
          title={t('editor.times.row', {number: index + 1})}
          removeLabel={t('editor.times.remove', {number: index + 1})}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        >
          <FieldPair weights={[4, 5]}>
            <ClockField name={`schedule.times.${index}.timeOfDay`} />
            {kind !== 'taper' && (
              <AmountField name={`schedule.times.${index}.amount`} />
            )}
          </FieldPair>
          {hasWeekdays && (
            <WeekdaysField name={`schedule.times.${index}.weekdays`} />
          )}
        </ListEntry>
      ))}
      <FieldAnchor name="schedule.times.root">
        <ErrorBanner message={format.problem(listError?.message)} />
        {!listError && (hasWeekdays || fields.length < limits.timesPerDay) && (
          <Button
            variant="tinted"
            icon={Plus}
            label={t('editor.times.add')}
            onPress={() => append(nextTime(times), {shouldFocus: false})}
          />
        )}
      </FieldAnchor>
      {otherDays && (
        <Button
          variant="tinted"
          icon={Plus}
          label={t('editor.times.addOtherDays')}
          onPress={() =>
            append(otherDays, {
              focusName: `schedule.times.${fields.length}.amount`,
            })
          }
        />
      )}
    </>
  );
};
