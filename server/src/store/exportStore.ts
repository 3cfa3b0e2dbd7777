import type {
  Dose,
  Instant,
  LocalDate,
  Period,
  StockChange,
} from '@dosewren/domain';
import type {StoredCareLink} from './careLinkStore';

export type DoseCount = Pick<Dose, 'kind' | 'state'> & {doseCount: number};
export type DateDoseCount = DoseCount & {localDate: LocalDate};
export type MedicineDoseCount = DoseCount & {
  medicineId: string;
  lateCount: number;
};

/** The taken as-needed doses of one medicine with one name, strength and unit. */
export type AsNeededUse = Pick<
  Dose,
  'medicineId' | 'name' | 'strength' | 'unit'
> & {
  doseCount: number;
  dayCount: number;
  totalAmount: number;
  maxDailyAmount: number;
  lastDate: LocalDate;
};

export type DoseLogEntry = Pick<
  Dose,
  | 'kind'
  | 'name'
  | 'strength'
  | 'unit'
  | 'amount'
  | 'localDate'
  | 'timeZone'
  | 'scheduledAt'
  | 'state'
  | 'recordedAt'
  | 'takenAt'
  | 'takenAmount'
> & {isLate: boolean; recorderName: string | null};

/** Each `state` is the state at `now`, so an overdue pending dose is `missed`. */
export type ExportStore = {
  /** Ordered by date. */
  countDosesByDate(
    patientId: string,
    period: Period,
    now: Instant,
  ): Promise<DateDoseCount[]>;
  countDosesByMedicine(
    patientId: string,
    period: Period,
    now: Instant,
  ): Promise<MedicineDoseCount[]>;
  /** Ordered by date, due time and id. */
  listDoseLogEntries(
    patientId: string,
    period: Period,
    now: Instant,
  ): Promise<DoseLogEntry[]>;
  listAsNeededUse(patientId: string, period: Period): Promise<AsNeededUse[]>;
  /** Ordered by date, due time and id, all descending. */
  listLatestMissedDoses(
    patientId: string,
    period: Period,
    now: Instant,
    limit: number,
  ): Promise<Dose[]>;
  /** Active and revoked links with this person on either side, oldest first. */
  listCareLinks(personId: string): Promise<StoredCareLink[]>;
  /** Keyset pagination. Ids are positive and ascend in insertion order. */
  listStockChanges(
    patientId: string,
    medicineId: string,
    afterId: number,
    limit: number,
  ): Promise<(StockChange & {id: number})[]>;
};
