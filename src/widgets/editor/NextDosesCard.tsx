import type {Medicine} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useZoneLabel} from '../../features/doses/useDoseWording';
import {detailsSoFar, previewDraft} from '../../features/editor/previewDraft';
import {useEditorForm} from '../../features/editor/useEditor';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {AppText} from '../../shared/ui/AppText';
import {DayCard} from '../../shared/ui/DayCard';
import {Divider, Gutter} from '../../shared/ui/layout';
import {EditSummary} from './EditSummary';

type NextDosesCardProps = {view: PatientView; medicine?: Medicine};

export const NextDosesCard = ({
  view,
  medicine,
}: NextDosesCardProps): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const zoneLabel = useZoneLabel(view.patient.timeZone);
  const [schedule, startDate, endDate, unitChoice, unit] = useWatch({
    control: useEditorForm().control,
    name: ['schedule', 'startDate', 'endDate', 'unitChoice', 'unit'],
  });
  if (schedule.kind === 'asNeeded') {
    return null;
  }
  const details = detailsSoFar(
    {schedule, startDate, endDate, unitChoice, unit},
    medicine ?? {name: t('editor.titleNew'), strength: null},
  );
  const preview =
    details && previewDraft(view, {id: medicine?.id, details}, now);

  return (
    <DayCard
      role="group"
      aria-label={t('editor.next.title')}
      title={t('editor.next.title')}
      details={zoneLabel ? [zoneLabel] : []}
    >
      {preview?.next.map(dose => (
        <Gutter key={dose.id} accessible style={styles.dose}>
          <AppText>
            {format.dayAndTime(dose.scheduledAt, dose.timeZone, now)}
          </AppText>
          <AppText color="muted">
            {format.amount(dose.amount, dose.unit)}
          </AppText>
        </Gutter>
      ))}
      {!preview?.next.length && (
        <AppText color="muted" centered>
          {t(preview ? 'editor.next.none' : 'editor.next.incomplete')}
        </AppText>
      )}
      {preview?.change && (
        <>
          <Divider />
          <EditSummary preview={preview.change} />
        </>
      )}
    </DayCard>
  );
};

const styles = StyleSheet.create({
  dose: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 0,
  },
});
