import {z} from 'zod';
import {labelShape} from './medicine';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  timeZoneSchema,
} from './primitives';
import {amountSchema} from './schedule';
import {personSchema} from './user';

export const doseIdSchema = z
  .string()
  .regex(/^[\w-]+:\w{1,8}:[\w-]+$/)
  .max(96);

const tapShape = {
  clientId: idSchema,
  /** The time of the tap. */
  at: instantSchema,
};
const intakeShape = {takenAt: instantSchema, amount: amountSchema};
/** The clientIds of the Takens and Skips that the user had seen. */
const seenShape = {seen: z.array(idSchema).min(1).max(200)};

const taken = z.object({kind: z.literal('taken'), ...tapShape, ...intakeShape});
const skip = z.object({kind: z.literal('skip'), ...tapShape});
const undo = z.object({kind: z.literal('undo'), ...tapShape, ...seenShape});
const correct = z.object({
  kind: z.literal('correct'),
  ...tapShape,
  ...intakeShape,
  ...seenShape,
});

export const doseActionSchema = z.discriminatedUnion('kind', [
  taken,
  skip,
  undo,
  correct,
]);
export type DoseAction = z.infer<typeof doseActionSchema>;

/** `by` is null once that person has deleted their account. */
const byShape = {by: personSchema.nullable()};
const loggedActionSchema = z.discriminatedUnion('kind', [
  taken.extend(byShape),
  skip.extend(byShape),
  undo.extend(byShape),
  correct.extend(byShape),
]);
export type LoggedAction = z.infer<typeof loggedActionSchema>;

/** A dose as a phone showed it: enough to record one that is no longer stored. */
export const shownDoseSchema = z.object({
  id: doseIdSchema,
  medicineId: idSchema,
  /**
   * `quiet` never rings or alerts, and asks "Already taken?" while pending.
   * `withdrawn` was recorded after it had left the schedule.
   * `withdrawn` and `asNeeded` exist only for as long as they are recorded.
   */
  kind: z.enum(['scheduled', 'quiet', 'withdrawn', 'asNeeded']),
  ...labelShape,
  amount: amountSchema,
  localDate: localDateSchema,
  timeZone: timeZoneSchema,
  scheduledAt: instantSchema,
  /** A dose taken after this was taken late. */
  graceEndsAt: instantSchema,
});
export type ShownDose = z.infer<typeof shownDoseSchema>;

export const doseSchema = shownDoseSchema.extend({
  state: z.enum(['pending', 'taken', 'skipped', 'missed']),
  /** When it counts as missed: the end of grace, or later after an undo. */
  missedAt: instantSchema,
  /** The tap that decides the state, and whose it was. */
  recordedAt: instantSchema.nullable(),
  recordedBy: personSchema.nullable(),
  /** When and how much was really taken, after any correction. */
  takenAt: instantSchema.nullable(),
  takenAmount: z.number().nullable(),
  /** What it took from stock, which an undo gives back. */
  deducted: z.number(),
  /** Whether caretakers have been told that it was missed. */
  alerted: z.boolean(),
  actions: z.array(loggedActionSchema),
});
export type Dose = z.infer<typeof doseSchema>;
export type DoseState = Dose['state'];
