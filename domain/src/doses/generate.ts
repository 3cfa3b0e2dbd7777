import type {Dose, ShownDose} from '../model/dose';
import type {Medicine} from '../model/medicine';
import {
  localDateSchema,
  type Instant,
  type LocalDate,
} from '../model/primitives';
import type {Patient} from '../model/user';
import {dayPlanOf} from '../schedule/pattern';
import {
  DAY,
  MINUTE,
  addDays,
  dayNumberOf,
  laterDate,
  utcDateOf,
} from '../time/dates';
import {instantOf, localDateOf} from '../time/zones';
import {asNeededDoseId, identityOf, scheduledDoseId} from './identity';

export const DAYS_AHEAD = 7;

export type DoseSettings = Pick<Patient, 'timeZone' | 'graceMinutes'>;

/** A dose that nobody has acted on. */
export const openDose = (dose: ShownDose): Dose => ({
  id: dose.id,
  medicineId: dose.medicineId,
  kind: dose.kind,
  name: dose.name,
  strength: dose.strength,
  unit: dose.unit,
  amount: dose.amount,
  localDate: dose.localDate,
  timeZone: dose.timeZone,
  scheduledAt: dose.scheduledAt,
  graceEndsAt: dose.graceEndsAt,
  state: 'pending',
  missedAt: dose.graceEndsAt,
  recordedAt: null,
  recordedBy: null,
  takenAt: null,
  takenAmount: null,
  deducted: 0,
  alerted: false,
  actions: [],
});

const doseOf = (
  {id: medicineId, name, strength, unit}: Medicine,
  {timeZone, graceMinutes}: DoseSettings,
  own: Pick<Dose, 'id' | 'kind' | 'amount' | 'localDate' | 'scheduledAt'>,
): Dose =>
  openDose({
    id: own.id,
    medicineId,
    kind: own.kind,
    name,
    strength,
    unit,
    amount: own.amount,
    localDate: own.localDate,
    timeZone,
    scheduledAt: own.scheduledAt,
    graceEndsAt: own.scheduledAt + graceMinutes * MINUTE,
  });

/** The doses that a medicine's schedule gives. Both dates are included. */
export const plannedDoses = (
  medicine: Medicine,
  settings: DoseSettings,
  from: LocalDate,
  to: LocalDate,
): Dose[] => {
  const plan = dayPlanOf(medicine);
  const doses: Dose[] = [];
  for (
    let day = dayNumberOf(from), last = dayNumberOf(to);
    day <= last;
    day++
  ) {
    const times = plan(day);
    if (times.length === 0) {
      continue;
    }
    const localDate = utcDateOf(day * DAY);
    const identityDay = addDays(localDate, medicine.dayShift);
    const slots = medicine.slots[new Date(day * DAY).getUTCDay()] ?? [];
    for (const {timeOfDay, amount} of times) {
      doses.push(
        doseOf(medicine, settings, {
          id: scheduledDoseId(
            medicine.id,
            slots.indexOf(timeOfDay),
            identityDay,
          ),
          kind: 'scheduled',
          amount,
          localDate,
          scheduledAt: instantOf(localDate, timeOfDay, settings.timeZone),
        }),
      );
    }
  }
  return doses;
};

/** The dose with this identity under the present schedule, if it has one. */
export const plannedDoseById = (
  doseId: string,
  medicine: Medicine,
  settings: DoseSettings,
): Dose | undefined => {
  const day = localDateSchema.safeParse(identityOf(doseId).day);
  if (!day.success) {
    return undefined;
  }
  const date = addDays(day.data, -medicine.dayShift);
  return plannedDoses(medicine, settings, date, date).find(
    dose => dose.id === doseId,
  );
};

export const lastDateToGenerate = (timeZone: string, now: Instant): LocalDate =>
  addDays(localDateOf(now, timeZone), DAYS_AHEAD);

/** The local midnight at which another day of doses is wanted. */
export const nextGenerationAt = ({
  generatedThrough,
  timeZone,
}: Pick<Patient, 'generatedThrough' | 'timeZone'>): Instant =>
  instantOf(addDays(generatedThrough, 1 - DAYS_AHEAD), '00:00', timeZone);

/** The doses after `generatedThrough` up to a week from today, however long ago that was. */
export const ungeneratedDoses = (
  patient: DoseSettings & Pick<Patient, 'generatedThrough'>,
  medicines: readonly Medicine[],
  now: Instant,
): {doses: Dose[]; generatedThrough: LocalDate} => {
  const from = addDays(patient.generatedThrough, 1);
  const to = lastDateToGenerate(patient.timeZone, now);
  return {
    doses:
      from > to
        ? []
        : medicines.flatMap(medicine =>
            plannedDoses(medicine, patient, from, to),
          ),
    generatedThrough: laterDate(patient.generatedThrough, to),
  };
};

/** The dose to record when an as-needed medicine is taken. */
export const asNeededDose = (
  medicine: Medicine,
  settings: DoseSettings,
  intake: {clientId: string; takenAt: Instant; amount: number},
): Dose =>
  doseOf(medicine, settings, {
    id: asNeededDoseId(medicine.id, intake.clientId),
    kind: 'asNeeded',
    amount: intake.amount,
    localDate: localDateOf(intake.takenAt, settings.timeZone),
    scheduledAt: intake.takenAt,
  });

/** What an action applies to when its dose is not among the generated ones. */
export const unstoredDose = (shown: ShownDose): Dose =>
  openDose({
    ...shown,
    kind: shown.kind === 'asNeeded' ? 'asNeeded' : 'withdrawn',
  });
