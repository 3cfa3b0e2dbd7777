import {
  isOpen,
  localDateOf,
  medicineIn,
  plannedDoseById,
  type Dose,
  type Instant,
  type Regimen,
} from '@dosewren/domain';

/** A difference between a dose of today and what the edited schedule says. */
export type EditWarning = {
  /**
   * `oldTime` and `oldAmount`: it was already due or recorded, so it is unchanged.
   * `dueNow`: its new time has already passed.
   */
  kind: 'oldTime' | 'oldAmount' | 'dueNow';
  dose: Dose;
  /** The same dose under the edited schedule. */
  planned: Dose;
};

export const listEditWarnings = (
  before: Regimen,
  after: Regimen,
  medicineId: string,
  now: Instant,
): EditWarning[] => {
  const today = localDateOf(now, after.patient.timeZone);
  const planDose = (dose: Dose, regimen: Regimen): Dose | undefined =>
    plannedDoseById(dose.id, medicineIn(regimen, medicineId), regimen.patient);

  const warnings: EditWarning[] = [];
  for (const dose of after.doses) {
    const planned = planDose(dose, after);
    if (planned?.localDate !== today) {
      continue;
    }
    const isEditedButNotApplied = (field: 'scheduledAt' | 'amount'): boolean =>
      planned[field] !== planDose(dose, before)?.[field] &&
      planned[field] !== dose[field];
    const hasMoved = before.doses.some(
      ({id, scheduledAt}) => id === dose.id && scheduledAt !== dose.scheduledAt,
    );

    if (isEditedButNotApplied('scheduledAt')) {
      if (planned.scheduledAt > now) {
        warnings.push({kind: 'oldTime', dose, planned});
      } else if (hasMoved && dose.kind === 'scheduled') {
        warnings.push({kind: 'dueNow', dose, planned});
      }
    }
    if (isOpen(dose) && isEditedButNotApplied('amount')) {
      warnings.push({kind: 'oldAmount', dose, planned});
    }
  }
  return warnings;
};
