import {describeSpan, exportPeriodSchema, type Period} from '@dosewren/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {useScheduleWording} from '../../features/medicines/useScheduleWording';
import {
  getPresetPeriod,
  periodPresets,
  type PeriodPreset,
} from '../../features/report/reportPeriods';
import {
  reportFormats,
  shareReport,
  type ReportFormat,
} from '../../features/report/shareExports';
import {useExport} from '../../features/report/useExport';
import type {PatientView} from '../../features/view/patientView';
import {AppText} from '../../shared/ui/AppText';
import {ChoiceChip} from '../../shared/ui/ChoiceChip';
import {Columns} from '../../shared/ui/layout';
import {Segmented} from '../../shared/ui/Segmented';
import {DateField} from '../common/DateField';
import {ExportActions} from './ExportActions';

const DEFAULT_PRESET: PeriodPreset = 30;

type ReportFormProps = {view: PatientView; onClose: () => void};

export const ReportForm = ({view, onClose}: ReportFormProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useScheduleWording();
  const request = useExport(shareReport);
  const [preset, setPreset] = useState<PeriodPreset>(DEFAULT_PRESET);
  const [customPeriod, setCustomPeriod] = useState<Period | null>(null);
  const [reportFormat, setReportFormat] = useState<ReportFormat>('pdf');
  const period = customPeriod ?? getPresetPeriod(preset, view);
  const periodProblem =
    exportPeriodSchema.safeParse(period).error?.issues[0]?.message;

  const selectPreset = (value: PeriodPreset): void => {
    setPreset(value);
    setCustomPeriod(null);
  };

  return (
    <>
      <Columns role="radiogroup" aria-label={t('report.period.label')}>
        {periodPresets.map(value => (
          <ChoiceChip
            key={value}
            label={
              typeof value === 'number'
                ? t('report.period.lastDays', {dayCount: value})
                : t(`report.period.${value}`)
            }
            selected={!customPeriod && value === preset}
            onPress={() => selectPreset(value)}
          />
        ))}
        <ChoiceChip
          label={t('report.period.custom')}
          selected={customPeriod !== null}
          onPress={() => setCustomPeriod(period)}
        />
      </Columns>
      {customPeriod ? (
        <Columns>
          <DateField
            label={t('report.from')}
            value={period.from}
            maximumDate={view.today}
            onChange={from => setCustomPeriod({...period, from})}
          />
          <DateField
            label={t('report.to')}
            value={period.to}
            maximumDate={view.today}
            error={
              periodProblem === 'outOfRange'
                ? t('report.period.tooLong')
                : format.problem(periodProblem)
            }
            onChange={to => setCustomPeriod({...period, to})}
          />
        </Columns>
      ) : (
        <AppText color="muted" centered>
          {describeSpan(period, wording)}
        </AppText>
      )}
      <Segmented
        label={t('report.format.label')}
        options={reportFormats.map(value => ({
          value,
          label: t(`report.format.${value}`),
        }))}
        value={reportFormat}
        onChange={setReportFormat}
      />
      <AppText color="muted" centered>
        {t(`report.formatHint.${reportFormat}`)}
      </AppText>
      <ExportActions
        request={request}
        disabled={periodProblem !== undefined}
        onConfirm={() =>
          request.mutate(
            {patient: view.patient, period, format: reportFormat},
            {onSuccess: onClose},
          )
        }
        onClose={onClose}
      />
    </>
  );
};
