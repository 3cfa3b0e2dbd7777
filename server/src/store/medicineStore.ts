import type {Medicine, MedicineLabel} from '@dosewren/domain';

export type PatientMedicine = Medicine & {patientId: string};

export type MedicineStore = {
  /** Finds a deleted one too. */
  find(patientId: string, id: string): Promise<Medicine | undefined>;
  /** Active and archived ones, by badge. */
  listKept(patientId: string): Promise<Medicine[]>;
  listActive(patientIds: string[]): Promise<PatientMedicine[]>;
  /** These two give deleted ones too, by badge. */
  listAll(patientId: string): Promise<Medicine[]>;
  listLabels(patientId: string): Promise<MedicineLabel[]>;
  /** Adds or replaces. */
  save(patientId: string, medicines: Medicine[]): Promise<void>;
};
