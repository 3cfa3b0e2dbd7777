import {
  nextGenerationAt,
  ungeneratedDoses,
  type Instant,
  type Medicine,
} from '@dosewren/domain';
import type {StoredPatient} from '../store/patientStore';
import type {Tables} from '../store/store';

/** Stores locked patients' doses up to a week ahead. Gives those who were behind, updated. */
export const generateDoses = async (
  tx: Tables,
  patients: StoredPatient[],
  now: Instant,
): Promise<StoredPatient[]> => {
  const due = patients.filter(({generateAt}) => generateAt <= now);
  if (due.length === 0) {
    return [];
  }
  const medicines = new Map(due.map(({id}) => [id, [] as Medicine[]]));
  for (const medicine of await tx.medicines.listActive([...medicines.keys()])) {
    medicines.get(medicine.patientId)?.push(medicine);
  }

  const generated = due.map(patient => {
    const {id: patientId, timeZone, revision} = patient;
    const {doses, generatedThrough} = ungeneratedDoses(
      patient,
      medicines.get(patientId) ?? [],
      now,
    );
    return {
      doses: doses.map(dose => ({...dose, patientId})),
      patient: {
        ...patient,
        generatedThrough,
        generateAt: nextGenerationAt({generatedThrough, timeZone}),
        revision: revision + 1,
      },
    };
  });
  const updated = generated.map(({patient}) => patient);
  await Promise.all([
    tx.doses.addNew(generated.flatMap(({doses}) => doses)),
    tx.patients.save(updated),
  ]);
  return updated;
};
