import {Refusal} from '../contract/errors';
import {limits} from '../limits';
import type {
  Medicine,
  MedicineDetails,
  MedicineStatus,
  Pause,
} from '../model/medicine';
import type {Instant, LocalDate} from '../model/primitives';
import {assignSlots, forgetRemovedTimes} from '../schedule/slots';
import {recountStock} from '../stock/ledger';
import {localDateOf} from '../time/zones';
import {freeBadge} from './badges';
import {medicineIn, type Regimen, type RegimenChange} from './change';
import {reviseMedicines} from './reviseMedicines';

const dateIn = ({patient}: Regimen, instant: Instant): LocalDate =>
  localDateOf(instant, patient.timeZone);

const checkRoom = (
  {medicines}: Regimen,
  statuses: MedicineStatus[],
  limit: number,
): void => {
  if (
    medicines.filter(each => statuses.includes(each.status)).length >= limit
  ) {
    throw new Refusal(
      'limit_reached',
      `A patient can have ${limit} ${statuses.join(' and ')} medicines.`,
    );
  }
};

export const addMedicine = (
  regimen: Regimen,
  added: {id: string; details: MedicineDetails; stockQty: number},
  now: Instant,
): RegimenChange => {
  checkRoom(regimen, ['active'], limits.activeMedicines);
  checkRoom(regimen, ['active', 'archived'], limits.keptMedicines);
  const empty: Medicine = {
    ...added.details,
    id: added.id,
    status: 'active',
    pause: null,
    stockQty: 0,
    countedAt: now,
    recentRefills: [],
    badge: freeBadge(regimen.medicines),
    slots: assignSlots([], added.details.schedule),
    dayShift: 0,
    activeFrom: dateIn(regimen, now),
    updatedAt: now,
  };
  return reviseMedicines(
    regimen,
    [recountStock(empty, added.stockQty, now)],
    now,
  );
};

/** Pass `stockQty` only when the user changed it: it is taken as a new count. */
export const editMedicine = (
  regimen: Regimen,
  edit: {id: string; details: MedicineDetails; stockQty?: number},
  now: Instant,
): RegimenChange => {
  const before = medicineIn(regimen, edit.id);
  const wasSavedToday =
    dateIn(regimen, before.updatedAt) === dateIn(regimen, now);
  const medicine: Medicine = {
    ...before,
    ...edit.details,
    slots: assignSlots(
      wasSavedToday ? before.slots : forgetRemovedTimes(before),
      edit.details.schedule,
    ),
    // It always grows, because editors tell by it that they are out of date.
    updatedAt: Math.max(now, before.updatedAt + 1),
  };
  const revision =
    edit.stockQty === undefined
      ? {medicine}
      : recountStock(medicine, edit.stockQty, now);
  return reviseMedicines(regimen, [revision], now);
};

/** Archives, restores or deletes. Setting the status that it has does nothing. */
export const setMedicineStatus = (
  regimen: Regimen,
  {id, status}: {id: string; status: MedicineStatus},
  now: Instant,
): RegimenChange => {
  if (
    regimen.medicines.some(each => each.id === id && each.status === status)
  ) {
    return reviseMedicines(regimen, [], now);
  }
  const medicine: Medicine = {...medicineIn(regimen, id), status, pause: null};
  if (status === 'active') {
    checkRoom(regimen, ['active'], limits.activeMedicines);
    medicine.activeFrom = dateIn(regimen, now);
  }
  if (status === 'deleted') {
    medicine.instructions = null;
  }
  return reviseMedicines(regimen, [{medicine}], now);
};

/** Pauses from now, or resumes with a null `pause`. */
export const pauseMedicines = (
  regimen: Regimen,
  {
    medicineIds,
    pause,
  }: {medicineIds: string[]; pause: Pick<Pause, 'resumesOn'> | null},
  now: Instant,
): RegimenChange => {
  const from = dateIn(regimen, now);
  if (pause?.resumesOn && pause.resumesOn <= from) {
    throw new Refusal('invalid_input', 'outOfRange', 'pause.resumesOn');
  }
  const revisions = [...new Set(medicineIds)]
    .map(id => medicineIn(regimen, id))
    .filter(medicine => medicine.status === 'active')
    .map(medicine => ({
      medicine: {
        ...medicine,
        pause: pause && {startedAt: now, from, resumesOn: pause.resumesOn},
      },
    }));
  return reviseMedicines(regimen, revisions, now);
};
