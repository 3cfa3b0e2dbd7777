import {describeSchedule, describeSpan, nextDoses} from '@dosewren/domain';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useZoneLabel} from '../../features/doses/useDoseWording';
import {useFormat} from '../../features/localisation/useFormat';
import {useScheduleWording} from '../../features/medicines/useScheduleWording';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Row';
import type {MedicineProps} from './medicineProps';

export const PrescriptionCard = ({
  view,
  medicine,
}: MedicineProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useScheduleWording();
  const now = useNow();
  const {timeZone} = view.patient;
  const [next] = nextDoses(view, medicine, now, 1);
  return (
    <Card>
      <Row
        icon={Clock}
        label={t('medicines.detail.schedule')}
        value={describeSchedule(medicine, wording).join('\n')}
        hint={useZoneLabel(timeZone)}
      />
      {medicine.instructions !== null && (
        <Row
          icon={NotebookText}
          label={t('medicines.detail.instructions')}
          value={medicine.instructions}
        />
      )}
      {next && (
        <Row
          icon={Bell}
          label={t('medicines.detail.nextDose')}
          value={`${format.dayAndTime(next.scheduledAt, timeZone, now)} · ${format.amount(next.amount, next.unit)}`}
        />
      )}
      <Row
        icon={Calendar}
        label={t('medicines.detail.dates')}
        value={describeSpan(
          {from: medicine.startDate, to: medicine.endDate},
          wording,
        )}
      />
    </Card>
  );
};
