import {
  indexById,
  zonesDiffer,
  type Dose,
  type MedicineLabel,
} from '@dosewren/domain';
import {useConnection} from '../../features/sync/useSync';
import type {PatientView} from '../../features/view/patientView';
import type {DoseRowProps} from './DoseRow';

/** `labels` give deleted medicines their badges. */
export const useDoseRowProps = (
  {patient, medicines, today, waitingDoseIds}: PatientView,
  labels: readonly MedicineLabel[] = [],
): ((dose: Dose) => DoseRowProps) => {
  // Online, every tap waits for an instant, and saying so would only flicker.
  const isStalled = useConnection() !== 'online';
  const medicineById = indexById(medicines);
  const labelById = indexById(labels);
  return dose => {
    const medicine = medicineById.get(dose.medicineId);
    return {
      dose,
      today,
      patientId: patient.id,
      badge: (medicine ?? labelById.get(dose.medicineId))?.badge,
      instructions: dose.state === 'pending' ? medicine?.instructions : null,
      isWaiting: isStalled && waitingDoseIds.has(dose.id),
      namesZone: zonesDiffer(dose.timeZone, patient.timeZone, dose.scheduledAt),
    };
  };
};
