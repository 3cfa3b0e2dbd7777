import type {Dose, Instant, LocalDate, Period} from '@dosewren/domain';

export type PatientDose = Dose & {patientId: string};

export type DoseSummary = Pick<
  PatientDose,
  | 'patientId'
  | 'medicineId'
  | 'kind'
  | 'localDate'
  | 'amount'
  | 'state'
  | 'missedAt'
>;

export type MarkedDose = Pick<
  PatientDose,
  'patientId' | 'id' | 'name' | 'strength' | 'scheduledAt' | 'timeZone'
> & {
  /** The value of `alertsWhenMissed` before the dose was marked. */
  isNewlyAlerted: boolean;
};

export type DoseStore = {
  find(patientId: string, id: string): Promise<Dose | undefined>;
  findAll(patientId: string, ids: string[]): Promise<Dose[]>;
  /** By due time, then id. */
  list(patientId: string, period: Period): Promise<Dose[]>;
  /** The doses of a snapshot whose first date is `from`, in no order. */
  listCurrent(patientId: string, from: LocalDate): Promise<Dose[]>;
  /** The doses of one date for each patient, in no order. */
  listSummaries(
    days: {patientId: string; localDate: LocalDate}[],
  ): Promise<DoseSummary[]>;
  /** Leaves a dose that is already stored as it is. */
  addNew(doses: PatientDose[]): Promise<void>;
  /** Adds or replaces. */
  save(patientId: string, doses: Dose[]): Promise<void>;
  remove(patientId: string, ids: string[]): Promise<void>;
  /** The patients of the first `limit` pending doses that are past `missedAt`. */
  listOverduePatients(
    now: Instant,
    limit: number,
    excludedIds: string[],
  ): Promise<string[]>;
  /** Marks every such dose of these patients, and sets `alerted` where it alerts. */
  markMissed(patientIds: string[], now: Instant): Promise<MarkedDose[]>;
};
