import {
  clockSampleSchema,
  doseActionSchema,
  doseSchema,
  idSchema,
  labelShape,
  refillSchema,
} from '@dosewren/domain';
import {z} from 'zod';

const commonShape = {
  patientId: idSchema,
  /** Null for the account's own. Stored here because a refusal may drop that patient's data. */
  patientName: z.string().nullable(),
  /** The last sample before the tap. */
  clockSample: clockSampleSchema.optional(),
};

const doseEntrySchema = z.object({
  ...commonShape,
  kind: z.literal('dose'),
  action: doseActionSchema,
  /** As it was shown at the tap. */
  dose: doseSchema,
});
export type DoseEntry = z.infer<typeof doseEntrySchema>;

const refillEntrySchema = z.object({
  ...commonShape,
  kind: z.literal('refill'),
  action: refillSchema,
  medicine: z.object(labelShape),
});

/** One tap that the server has not confirmed, identified by `action.clientId`. */
export const outboxEntrySchema = z.discriminatedUnion('kind', [
  doseEntrySchema,
  refillEntrySchema,
]);
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** Entries with the same key must reach the server in order. */
export const getOrderingKey = (entry: OutboxEntry): string =>
  entry.kind === 'dose' ? entry.dose.id : entry.action.clientId;
