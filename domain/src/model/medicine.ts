import {z} from 'zod';
import {limits} from '../limits';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  problem,
  quantitySchema,
  textSchema,
  wholeNumberSchema,
} from './primitives';
import {scheduleSchema} from './schedule';

export const medicineForms = [
  'tablet',
  'capsule',
  'liquid',
  'injection',
  'inhaler',
  'drops',
  'other',
] as const;
export type MedicineForm = (typeof medicineForms)[number];

/** These are translated and counted. Any other unit shows as it was typed. */
export const knownUnits = [
  'tablet',
  'capsule',
  'ml',
  'mg',
  'unit',
  'injection',
  'puff',
  'drop',
  'dose',
  'patch',
  'sachet',
  'spray',
] as const;
export type KnownUnit = (typeof knownUnits)[number];

export const isKnownUnit = (unit: string): unit is KnownUnit =>
  (knownUnits as readonly string[]).includes(unit);

/** The first unit of each form is its default. */
export const unitsByForm: Record<MedicineForm, [KnownUnit, ...KnownUnit[]]> = {
  tablet: ['tablet', 'mg'],
  capsule: ['capsule', 'mg'],
  liquid: ['ml', 'mg', 'dose'],
  injection: ['injection', 'unit', 'ml', 'mg'],
  inhaler: ['puff', 'dose'],
  drops: ['drop', 'ml'],
  other: ['dose', 'patch', 'sachet', 'spray', 'unit', 'mg', 'ml'],
};

export const stockSchema = quantitySchema(0, limits.stock);
export const refillQuantitySchema = quantitySchema(0.01, limits.refillQuantity);

/** What a dose copies from its medicine, so that history never changes. */
export const labelShape = {
  name: textSchema(limits.nameLength),
  strength: textSchema(limits.strengthLength).nullable(),
  unit: textSchema(limits.unitLength),
};

const detailsShape = {
  ...labelShape,
  form: z.enum(medicineForms),
  instructions: textSchema(limits.instructionsLength).nullable(),
  schedule: scheduleSchema,
  startDate: localDateSchema,
  endDate: localDateSchema.nullable(),
  refillThresholdDays: wholeNumberSchema(
    limits.refillThresholdDays.min,
    limits.refillThresholdDays.max,
  ),
};

/** What the editor saves, but for the stock. */
export const medicineDetailsSchema = z
  .object(detailsShape)
  .refine(({startDate, endDate}) => (endDate ?? startDate) >= startDate, {
    ...problem('endBeforeStart'),
    path: ['endDate'],
  });
export type MedicineDetails = z.infer<typeof medicineDetailsSchema>;

const pauseSchema = z.object({
  /** Shared by the medicines that were paused together. */
  startedAt: instantSchema,
  from: localDateSchema,
  /** The first day with doses again. Null means until it is resumed. */
  resumesOn: localDateSchema.nullable(),
});
export type Pause = z.infer<typeof pauseSchema>;

export const medicineSchema = z.object({
  ...detailsShape,
  id: idSchema,
  /** A deleted medicine is kept only to label its history. */
  status: z.enum(['active', 'archived', 'deleted']),
  pause: pauseSchema.nullable(),
  stockQty: z.number(),
  /** When stock was last counted. Nothing that happened earlier changes it. */
  countedAt: instantSchema,
  /** The last few, newest first, so a phone knows which of its own arrived. */
  recentRefills: z.array(z.object({clientId: idSchema, quantity: z.number()})),
  /** Picks the badge's hue and shape. Unique among a patient's medicines. */
  badge: z.int(),
  /** For each weekday, its clock times. A time's index is its identity. */
  slots: z.array(z.array(z.string().nullable())),
  /** Days between a dose's local date and the date in its identity. */
  dayShift: z.int(),
  /** The day it was added or restored. No dose precedes it. */
  activeFrom: localDateSchema,
  /** When its details were last saved. */
  updatedAt: instantSchema,
});
export type Medicine = z.infer<typeof medicineSchema>;
export type MedicineStatus = Medicine['status'];

export const refillSchema = z.object({
  clientId: idSchema,
  medicineId: idSchema,
  quantity: refillQuantitySchema,
  /** The time of the tap. */
  at: instantSchema,
});
export type Refill = z.infer<typeof refillSchema>;

export type StockChange = {
  medicineId: string;
  delta: number;
  reason: 'dose' | 'refill' | 'correction';
  at: number;
};
