import type {LocalDate} from '@dosewren/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  editorKinds,
  type EditorKind,
  type EditorValues,
} from '../../features/editor/editorValues';
import {useEditorForm} from '../../features/editor/useEditor';
import {useSuggestedStartDate} from '../../features/editor/useSuggestedStartDate';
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

type ScheduleCardProps = {initialValues: EditorValues; today: LocalDate};

export const ScheduleCard = ({
  initialValues,
  today,
}: ScheduleCardProps): ReactElement => {
  const {t} = useTranslation();
  const {control} = useEditorForm();
  const {field} = useController({control, name: 'schedule.kind'});
  const kind = field.value;
  // Under a weekday schedule, "Twice a day" would read as twice on those days
  // but make it daily. It stays visible only after the "Once a week" preset.
  const [showsPresets, setShowsPresets] = useState(kind === 'daily');
  useSuggestedStartDate(initialValues, today);

  const selectKind = (nextKind: EditorKind): void => {
    field.onChange(nextKind);
    setShowsPresets(nextKind === 'daily');
  };

  return (
    <Card title={t('editor.schedule')}>
      <SelectField
        label={t('editor.kind')}
        options={editorKinds.map(value => ({
          value,
          label: t(`editor.kinds.${value}`),
        }))}
        value={kind}
        onChange={selectKind}
      />
      {showsPresets && <PresetChips today={today} />}
      {kind === 'daily' && <HourlyChips />}
      {kind === 'interval' && <IntervalFields />}
      {kind === 'cycle' && <CycleFields />}
      {kind === 'monthly' && <MonthlyFields />}
      {kind === 'taper' && <TaperFields />}
      {kind === 'asNeeded' ? <AsNeededFields /> : <TimeList kind={kind} />}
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
