import {
  HOUR,
  instantOf,
  localDateOf,
  openDose,
  type Dose,
} from '@dosewren/domain';

export const TODAY = '2027-02-10';
export const TIME_ZONE = 'Europe/London';

/** Parses `HH:mm` on `TODAY`, or `YYYY-MM-DD HH:mm`. */
export const parseTime = (text: string) =>
  instantOf(text.slice(0, -6) || TODAY, text.slice(-5), TIME_ZONE);

/** A pending dose of one Metformin tablet, with a grace period of one hour. */
export const createDose = (
  dueTime: string,
  overrides?: Partial<Dose>,
): Dose => {
  const scheduledAt = parseTime(dueTime);
  return {
    ...openDose({
      id: dueTime,
      medicineId: 'medicine',
      kind: 'scheduled',
      name: 'Metformin',
      strength: '500 mg',
      unit: 'tablet',
      amount: 1,
      localDate: localDateOf(scheduledAt, TIME_ZONE),
      timeZone: TIME_ZONE,
      scheduledAt,
      graceEndsAt: scheduledAt + HOUR,
    }),
    ...overrides,
  };
};

export const createTakenDose = (
  dueTime: string,
  takenTime = dueTime,
  overrides?: Partial<Dose>,
) =>
  createDose(dueTime, {
    state: 'taken',
    takenAt: parseTime(takenTime),
    takenAmount: 1,
    recordedAt: parseTime(takenTime),
    recordedBy: {id: 'patient', name: 'Ann'},
    ...overrides,
  });
