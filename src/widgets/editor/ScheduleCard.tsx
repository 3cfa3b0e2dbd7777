import type {LocalDate} from '@dosewren/domain';
import type {ComponentType, ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {editorKinds, type EditorKind} from '../../features/editor/editorValues';
import {useEditorForm} from '../../features/editor/useEditor';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {SelectField} from '../../shared/ui/fields/SelectField';
import {Divider} from '../../shared/ui/layout';
import {DateFields} from './DateFields';
import {
  AsNeededFields,
  CycleFields,
  IntervalFields,
  MonthlyFields,
} from './KindFields';
import {HourlyChips, PresetChips} from './QuickFills';
import {TaperFields} from './TaperFields';
import {TimeList} from './TimeList';

type ScheduleCardProps = {today: LocalDate};

const fieldsOfKind: Record<EditorKind, ComponentType<ScheduleCardProps>> = {
  daily: PresetChips,
  weekdays: PresetChips,
  interval: IntervalFields,
  cycle: CycleFields,
  monthly: MonthlyFields,
  taper: TaperFields,
  asNeeded: AsNeededFields,
};

export const ScheduleCard = ({today}: ScheduleCardProps): ReactElement => {
  const {t} = useTranslation();
  const {
    field: {value: kind, onChange},
  } = useController({control: useEditorForm().control, name: 'schedule.kind'});
  const KindFields = fieldsOfKind[kind];
  return (
    <Card title={t('editor.schedule')}>
      <SelectField
        label={t('editor.kind')}
        options={editorKinds.map(value => ({
          value,
          label: t(`editor.kinds.${value}`),
        }))}
        value={kind}
        onChange={onChange}
      />
      <KindFields today={today} />
      {kind !== 'asNeeded' && <TimeList kind={kind} />}
      {kind === 'daily' && <HourlyChips />}
      {kind === 'taper' && (
        <AppText variant="caption" color="muted">
          {t('editor.taper.eachTime')}
        </AppText>
      )}
      <Divider />
      <DateFields today={today} />
    </Card>
  );
};
