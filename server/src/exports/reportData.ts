import {
  countDose,
  createEmptyTally,
  type Dose,
  type Instant,
  type LocalDate,
  type Medicine,
  type Patient,
  type Period,
  type Tally,
} from '@dosewren/domain';
import type {Context} from '../services/context';
import type {AsNeededUse, DoseCount} from '../store/exportStore';
import {groupBy} from '../collections';
import {runQueryTask} from './taskQueue';

export const MISSED_DOSE_LIMIT = 200;

/** Aggregates only, so its size does not grow with the number of doses. */
export type ReportData = {
  patient: Patient;
  period: Period;
  now: Instant;
  medicines: Medicine[];
  total: Tally;
  lateCount: number;
  /** Has an entry for each medicine with a dose in the period. */
  talliesByMedicine: Map<string, Tally>;
  /** Has an entry for each date with a dose, in date order. */
  talliesByDate: Map<LocalDate, Tally>;
  asNeededUse: AsNeededUse[];
  /** The latest `MISSED_DOSE_LIMIT`, latest first. */
  missedDoses: Dose[];
};

export const sumTallies = (tallies: readonly Tally[]): Tally =>
  tallies.reduce(
    (sum, {pending, taken, skipped, missed}) => ({
      pending: sum.pending + pending,
      taken: sum.taken + taken,
      skipped: sum.skipped + skipped,
      missed: sum.missed + missed,
    }),
    createEmptyTally(),
  );

const convertToTally = (count: DoseCount): Tally => {
  const tally = countDose(createEmptyTally(), count);
  return {...tally, [count.state]: tally[count.state] * count.doseCount};
};

const groupTallies = <Count extends DoseCount>(
  counts: readonly Count[],
  getKey: (count: Count) => string,
): Map<string, Tally> =>
  new Map(
    Array.from(groupBy(counts, getKey), ([key, group]) => [
      key,
      sumTallies(group.map(convertToTally)),
    ]),
  );

export const readReportData = async (
  {store, now}: Context,
  patient: Patient,
  period: Period,
): Promise<ReportData> => {
  const {id} = patient;
  const [dateCounts, medicineCounts, asNeededUse, missedDoses, medicines] =
    await Promise.all([
      runQueryTask(() => store.exports.countDosesByDate(id, period, now)),
      runQueryTask(() => store.exports.countDosesByMedicine(id, period, now)),
      runQueryTask(() => store.exports.listAsNeededUse(id, period)),
      runQueryTask(() =>
        store.exports.listLatestMissedDoses(id, period, now, MISSED_DOSE_LIMIT),
      ),
      runQueryTask(() => store.medicines.listAll(id)),
    ]);
  return {
    patient,
    period,
    now,
    medicines: medicines.filter(
      medicine => !period.medicineId || medicine.id === period.medicineId,
    ),
    total: sumTallies(medicineCounts.map(convertToTally)),
    lateCount: medicineCounts.reduce((sum, {lateCount}) => sum + lateCount, 0),
    talliesByMedicine: groupTallies(medicineCounts, count => count.medicineId),
    talliesByDate: groupTallies(dateCounts, count => count.localDate),
    asNeededUse,
    missedDoses,
  };
};
