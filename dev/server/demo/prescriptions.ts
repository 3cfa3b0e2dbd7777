import {limits, type MedicineDetails, type Schedule} from '@dosewren/domain';

export type Prescription = Omit<MedicineDetails, 'startDate'> & {
  stockQty: number;
};

export const HISTORY_DAYS = 100;

const dailyAt = (times: string[]): Schedule => ({
  kind: 'weekly',
  times: times.map(timeOfDay => ({timeOfDay, amount: 1, weekdays: []})),
});

const tablets = {
  form: 'tablet',
  unit: 'tablet',
  instructions: null,
  endDate: null,
  refillThresholdDays: limits.refillThresholdDays.initial,
} as const;
const capsules = {...tablets, form: 'capsule', unit: 'capsule'} as const;

/** Its stock lasts until a few days from now, and nobody refills it. */
export const runningLow: Prescription = {
  ...capsules,
  name: 'Ramipril',
  strength: '5 mg',
  schedule: dailyAt(['08:00']),
  stockQty: HISTORY_DAYS + 2,
};

export const prescriptions: Prescription[] = [
  {
    ...tablets,
    name: 'Metformin',
    strength: '500 mg',
    instructions: 'With or just after a meal',
    schedule: dailyAt(['08:00', '20:00']),
    stockQty: 84,
  },
  runningLow,
  {
    ...tablets,
    name: 'Atorvastatin',
    strength: '20 mg',
    instructions: 'At bedtime',
    schedule: dailyAt(['21:30']),
    stockQty: 28,
  },
  {
    ...capsules,
    name: 'Vitamin D',
    strength: '800 IU',
    schedule: {
      kind: 'weekly',
      times: [{timeOfDay: '13:00', amount: 2, weekdays: [1, 3, 5]}],
    },
    stockQty: 60,
  },
];
