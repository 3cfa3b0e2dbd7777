import type {MedicineDetails, MedicineStatus} from '@dosewren/domain';
import {getUtcOffset, HOUR, parseTimeOfDay} from './calendar';
import {DAYS_AHEAD, getToday, isDue, rescheduleDoses} from './doses';
import {
  findOccurrence,
  hasDosesOnMostDays,
  isPausedOn,
  listOccurrences,
} from './schedule';
import {
  incrementVersion,
  toHundredths,
  type Model,
  type ModelMedicine,
  type ModelSettings,
} from './state';

const listTimesOfDay = ({schedule}: MedicineDetails) =>
  schedule.kind === 'asNeeded'
    ? []
    : [...new Set(schedule.times.map(time => time.timeOfDay))].sort();

const findFreeSlot = (slots: Map<string, number>) => {
  const usedSlots = new Set(slots.values());
  let slot = 0;
  while (usedSlots.has(slot)) {
    slot += 1;
  }
  return slot;
};

/** A new time takes the slot of the nearest removed one. */
const assignSlots = (previous: Map<string, number>, times: string[]) => {
  const slots = new Map(previous);
  for (const newTime of times.filter(time => !previous.has(time))) {
    const getDistance = (time: string) =>
      Math.abs(parseTimeOfDay(time) - parseTimeOfDay(newTime));
    const [removedTime] = [...slots.keys()]
      .filter(time => !times.includes(time))
      .sort((a, b) => getDistance(a) - getDistance(b));
    slots.set(newTime, slots.get(removedTime) ?? findFreeSlot(slots));
    slots.delete(removedTime);
  }
  return slots;
};

const updateMedicine = (
  model: Model,
  medicine: ModelMedicine,
  fields: Partial<ModelMedicine>,
  now: number,
) => {
  const previous = {...medicine};
  Object.assign(medicine, fields, {version: incrementVersion(model)});
  const isRestored = previous.status === 'archived';
  rescheduleDoses(
    model,
    medicine,
    now,
    ({key, graceEndsAt}) =>
      !findOccurrence(model, previous, key) &&
      (isRestored || graceEndsAt > now),
  );

  const isPaused = isPausedOn(medicine, getToday(model, now));
  for (const dose of medicine.doses.values()) {
    if (isDue(model, dose, now)) {
      dose.isQuiet = isPaused || !findOccurrence(model, medicine, dose.key);
    }
  }
};

export const addMedicine = (
  model: Model,
  id: string,
  {details, stockQty}: {details: MedicineDetails; stockQty: number},
  now: number,
) => {
  const medicine: ModelMedicine = {
    id,
    details,
    status: 'active',
    firstActiveDay: getToday(model, now),
    pause: null,
    slots: assignSlots(new Map(), listTimesOfDay(details)),
    savedAt: now,
    dayShift: 0,
    doses: new Map(),
    stock: toHundredths(stockQty),
    countedAt: now,
    version: incrementVersion(model),
  };
  model.medicines.set(id, medicine);
  rescheduleDoses(model, medicine, now, () => true);
};

export const editMedicine = (
  model: Model,
  medicine: ModelMedicine,
  {details, stockQty}: {details: MedicineDetails; stockQty?: number},
  now: number,
) => {
  const wasSavedToday =
    getToday(model, medicine.savedAt) === getToday(model, now);
  const currentTimes = listTimesOfDay(medicine.details);
  const knownSlots = new Map(
    [...medicine.slots].filter(
      ([time]) => wasSavedToday || currentTimes.includes(time),
    ),
  );
  const slots = assignSlots(knownSlots, listTimesOfDay(details));
  updateMedicine(model, medicine, {details, slots, savedAt: now}, now);
  if (stockQty !== undefined) {
    medicine.stock = toHundredths(stockQty);
    medicine.countedAt = now;
  }
};

export const setStatus = (
  model: Model,
  medicine: ModelMedicine,
  status: MedicineStatus,
  now: number,
) => {
  const firstActiveDay = getToday(model, now);
  updateMedicine(model, medicine, {status, pause: null, firstActiveDay}, now);
};

/** A null `resumeDay` resumes now, and Infinity pauses until resumed. */
export const setPause = (
  model: Model,
  medicine: ModelMedicine,
  resumeDay: number | null,
  now: number,
) => {
  const firstDay = getToday(model, now);
  const pause = resumeDay === null ? null : {firstDay, resumeDay};
  updateMedicine(model, medicine, {pause}, now);
};

export const updateSettings = (
  model: Model,
  settings: Partial<ModelSettings>,
  now: number,
) => {
  const departureDay = getToday(model, now);
  const departureOffset = getUtcOffset(now, model.settings.timeZone);
  Object.assign(model.settings, settings);
  const arrivalDay = getToday(model, now);
  const offsetDecrease =
    departureOffset - getUtcOffset(now, model.settings.timeZone);
  model.lastGeneratedDay = arrivalDay + DAYS_AHEAD;

  for (const medicine of model.medicines.values()) {
    const isDaily =
      hasDosesOnMostDays(medicine.details, departureDay) &&
      [departureDay, departureDay + 1].every(
        day => listOccurrences(model, medicine, day).length > 0,
      );
    if (isDaily && Math.abs(offsetDecrease) > 12 * HOUR) {
      medicine.dayShift += Math.sign(offsetDecrease);
    }
    medicine.firstActiveDay = Math.min(medicine.firstActiveDay, arrivalDay);
    if (medicine.pause) {
      medicine.pause.firstDay = Math.min(medicine.pause.firstDay, arrivalDay);
    }
    medicine.version = incrementVersion(model);
    rescheduleDoses(model, medicine, now, () => false);
  }
};
