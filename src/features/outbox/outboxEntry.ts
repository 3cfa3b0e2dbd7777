import type {Dose, DoseAction, Medicine, Refill} from '@dosewren/domain';

export type MedicineName = Pick<Medicine, 'name' | 'strength' | 'unit'>;

type ForPatient = {
  patientId: string;
  /** Null for one's own. Kept here, since a refusal may drop that patient's data. */
  patientName: string | null;
};

export type DoseEntry = ForPatient & {
  kind: 'dose';
  action: DoseAction;
  /** As it was shown at the tap. */
  dose: Dose;
};

export type RefillEntry = ForPatient & {
  kind: 'refill';
  action: Refill;
  medicine: MedicineName;
};

/** One tap that the server has not confirmed. Its action's clientId names it. */
export type OutboxEntry = DoseEntry | RefillEntry;
