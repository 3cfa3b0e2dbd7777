import type {
  Access,
  Dose,
  LocalDate,
  Medicine,
  Patient,
} from '@dosewren/domain';

/** What the server last said of a patient, with the outbox and the clock applied. */
export type PatientView = {
  patient: Patient;
  access: Access;
  /** Active and archived ones. */
  medicines: Medicine[];
  /** By due time: yesterday to a week ahead, and a few earlier recorded ones. */
  doses: Dose[];
  /** In the patient's zone. */
  today: LocalDate;
  /** Doses with an action that the server has not confirmed. */
  waitingDoseIds: ReadonlySet<string>;
  /** Medicines with a refill that the server has not confirmed. */
  waitingMedicineIds: ReadonlySet<string>;
};
