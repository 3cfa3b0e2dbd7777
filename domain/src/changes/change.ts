import {indexById} from '../collections';
import {Refusal} from '../contract/errors';
import {ungeneratedDoses} from '../doses/generate';
import type {Dose} from '../model/dose';
import type {Medicine, StockChange} from '../model/medicine';
import type {Instant} from '../model/primitives';
import type {Patient} from '../model/user';
import type {DoseChanges} from './replan';

/** What a change is worked out from. A snapshot is one. */
export type Regimen = {
  patient: Patient;
  medicines: readonly Medicine[];
  /** At least every stored dose dated yesterday or later. */
  doses: readonly Dose[];
};

/** What the server stores, and what the app previews, for one edit. */
export type RegimenChange = DoseChanges & {
  patient: Patient;
  /** The new and changed ones. */
  medicines: Medicine[];
  stockChanges: StockChange[];
};

export const medicineIn = ({medicines}: Regimen, id: string): Medicine => {
  const medicine = medicines.find(each => each.id === id);
  if (!medicine || medicine.status === 'deleted') {
    throw new Refusal('not_found', 'There is no such medicine.');
  }
  return medicine;
};

const upsertById = <Item extends {id: string}>(
  items: readonly Item[],
  saved: readonly Item[],
): Item[] => [...indexById([...items, ...saved]).values()];

const dosesAfter = (doses: readonly Dose[], change: DoseChanges): Dose[] => {
  const removed = new Set(change.removedDoseIds);
  return upsertById(doses, [
    ...change.addedDoses,
    ...change.changedDoses,
  ]).filter(dose => !removed.has(dose.id));
};

export const regimenAfter = (
  regimen: Regimen,
  change: RegimenChange,
): Regimen => ({
  patient: change.patient,
  medicines: upsertById(regimen.medicines, change.medicines),
  doses: dosesAfter(regimen.doses, change),
});

export const joinDoseChanges = (changes: DoseChanges[]): DoseChanges => ({
  addedDoses: changes.flatMap(change => change.addedDoses),
  changedDoses: changes.flatMap(change => change.changedDoses),
  removedDoseIds: changes.flatMap(change => change.removedDoseIds),
});

/**
 * Runs an edit once any days that are not yet generated have been, under the
 * old schedule. Otherwise the job would later fill the past from the new one.
 */
export const afterCatchingUp = (
  regimen: Regimen,
  now: Instant,
  edit: (current: Regimen) => RegimenChange,
): RegimenChange => {
  const {patient, medicines} = regimen;
  const storedIds = new Set(regimen.doses.map(dose => dose.id));
  const isStored = ({id}: Dose): boolean => storedIds.has(id);
  const {doses, generatedThrough} = ungeneratedDoses(patient, medicines, now);
  const generated = doses.filter(dose => !isStored(dose));

  const change = edit({
    patient: {...patient, generatedThrough},
    medicines,
    doses: [...regimen.doses, ...generated],
  });
  return {
    ...change,
    addedDoses: dosesAfter(generated, change).filter(dose => !isStored(dose)),
    changedDoses: change.changedDoses.filter(isStored),
    removedDoseIds: change.removedDoseIds.filter(id => storedIds.has(id)),
  };
};
