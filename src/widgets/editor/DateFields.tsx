import {laterDate, type LocalDate} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {endsWithSteps} from '../../features/editor/taperSteps';
import {useEditorForm} from '../../features/editor/useEditor';
import {useFormat} from '../../features/localisation/useFormat';
import {DateField} from '../common/DateField';
import {FieldAnchor} from './FieldAnchor';

type DateFieldsProps = {today: LocalDate};

export const DateFields = ({today}: DateFieldsProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {control} = useEditorForm();
  const start = useController({control, name: 'startDate'});
  const end = useController({control, name: 'endDate'});
  const [kind, afterSteps] = useWatch({
    control,
    name: ['schedule.kind', 'schedule.afterSteps'],
  });
  return (
    <>
      <FieldAnchor name="startDate">
        <DateField
          label={t('editor.dates.start')}
          hint={
            kind === 'interval' || kind === 'cycle'
              ? t(`editor.dates.${kind}`)
              : undefined
          }
          value={start.field.value}
          onChange={start.field.onChange}
          error={format.problem(start.fieldState.error?.message)}
        />
      </FieldAnchor>
      {!endsWithSteps({kind, afterSteps}) && (
        <FieldAnchor name="endDate">
          <DateField
            label={t('editor.dates.end')}
            placeholder={t('editor.dates.noEnd')}
            value={end.field.value}
            opensOn={laterDate(start.field.value, today)}
            onChange={end.field.onChange}
            onClear={() => end.field.onChange(null)}
            error={format.problem(end.fieldState.error?.message)}
          />
        </FieldAnchor>
      )}
    </>
  );
};
