import {describeSchedule, type Medicine} from '@dosewren/domain';
import Pill from 'lucide-react-native/icons/pill';
import type {ReactElement} from 'react';
import {useFormat} from '../../features/localisation/useFormat';
import {useScheduleWording} from '../../features/medicines/useScheduleWording';
import {Banner} from '../../shared/ui/Banner';

type MedicineSummaryProps = {medicine: Medicine};

/** The name, schedule and instructions of the medicine that a sheet refers to. */
export const MedicineSummary = ({
  medicine,
}: MedicineSummaryProps): ReactElement => {
  const format = useFormat();
  const lines = describeSchedule(medicine, useScheduleWording());
  return (
    <Banner
      tone="neutral"
      icon={Pill}
      title={format.medicine(medicine)}
      message={lines.concat(medicine.instructions ?? []).join('\n')}
    />
  );
};
