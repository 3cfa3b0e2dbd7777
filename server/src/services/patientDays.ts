import {
  localDateOf,
  stateAt,
  type Instant,
  type LocalDate,
  type Medicine,
} from '@dosewren/domain';
import {groupBy} from '../collections';
import type {DoseSummary} from '../store/doseStore';
import type {StoredPatient} from '../store/patientStore';
import type {Tables} from '../store/store';

export type PatientDay = {
  patient: StoredPatient;
  /** In the patient's own zone. */
  today: LocalDate;
  /** Active ones only. */
  medicines: Medicine[];
  /** Today's doses, in their state at `now`. */
  doses: DoseSummary[];
};

/** Reads the current day of any number of patients in two statements, by id. */
export const readPatientDays = async (
  tables: Tables,
  patients: StoredPatient[],
  now: Instant,
): Promise<Map<string, PatientDay>> => {
  if (patients.length === 0) {
    return new Map();
  }
  const [medicines, doses] = await Promise.all([
    tables.medicines.listActive(patients.map(({id}) => id)),
    tables.doses.listSummaries(
      patients.map(({id, timeZone}) => ({
        patientId: id,
        localDate: localDateOf(now, timeZone),
      })),
    ),
  ]);
  const medicinesByPatient = groupBy(medicines, ({patientId}) => patientId);
  const dosesByPatient = groupBy(
    doses.map(dose => ({...dose, state: stateAt(dose, now)})),
    ({patientId}) => patientId,
  );
  return new Map(
    patients.map(patient => [
      patient.id,
      {
        patient,
        today: localDateOf(now, patient.timeZone),
        medicines: medicinesByPatient.get(patient.id) ?? [],
        doses: dosesByPatient.get(patient.id) ?? [],
      },
    ]),
  );
};
