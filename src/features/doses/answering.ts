import {
  HOUR,
  isOpen,
  type Dose,
  type Instant,
  type LocalDate,
} from '@dosewren/domain';
import type {PatientView} from '../view/patientView';

const DUE_SOON = 2 * HOUR;

export const canRecord = ({access}: PatientView): boolean => access !== 'read';

/** Due within two hours, or already. */
export const isDueSoon = (dose: Dose, now: Instant): boolean =>
  dose.scheduledAt - now <= DUE_SOON;

/** A later day's dose cannot be answered until it is nearly due. */
export const isAnswerable = (
  dose: Dose,
  today: LocalDate,
  now: Instant,
): boolean => isOpen(dose) && (dose.localDate <= today || isDueSoon(dose, now));
