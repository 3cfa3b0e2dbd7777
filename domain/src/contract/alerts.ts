import {z} from 'zod';
import {limits} from '../limits';
import {idSchema, instantSchema, timeZoneSchema} from '../model/primitives';
import {personSchema} from '../model/user';
import type {Routes} from './route';

/** What the server hands to a push channel, worded for its recipient. */
export type PushMessage = {
  /** An updated alert is sent again with the same id, to replace its notification. */
  alertId: string;
  recipientId: string;
  /** The patient whom a tap opens, while the recipient may still see them. */
  patientId: string | null;
  title: string;
  body: string;
};

const medicineNameSchema = z.object({
  name: z.string(),
  strength: z.string().nullable(),
});
export type MedicineName = z.infer<typeof medicineNameSchema>;

const alertDoseSchema = medicineNameSchema.extend({
  id: z.string(),
  scheduledAt: instantSchema,
  state: z.enum(['missed', 'taken', 'skipped']),
  takenAt: instantSchema.nullable(),
  /** True if it is missed again because its Taken or Skip was undone. */
  wasUndone: z.boolean().optional(),
});
export type AlertDose = z.infer<typeof alertDoseSchema>;

const alertMedicineSchema = medicineNameSchema.extend({
  daysLeft: z.int(),
  isOutOfStock: z.boolean(),
});
export type AlertMedicine = z.infer<typeof alertMedicineSchema>;

/** Identifies one version of an alert: `updatedAt` increases with each change. */
const alertVersionSchema = z.object({id: idSchema, updatedAt: instantSchema});
export type AlertVersion = z.infer<typeof alertVersionSchema>;

const baseAlertSchema = alertVersionSchema.extend({
  createdAt: instantSchema,
  isRead: z.boolean(),
  /** The subject, who may be the recipient. Null if their account was deleted. */
  person: personSchema.nullable(),
  /** The patient whom a tap opens. Null for the three kinds about links. */
  patientId: idSchema.nullable(),
});

const missedDosesAlertSchema = baseAlertSchema.extend({
  kind: z.literal('missedDoses'),
  /** The patient's zone, in which the times are shown. */
  timeZone: timeZoneSchema,
  firstDueAt: instantSchema,
  lastDueAt: instantSchema,
  /** The current states of all its doses. */
  counts: z.object({missed: z.int(), taken: z.int(), skipped: z.int()}),
  /** The last `limits.dosesPerAlert` of them, by due time. */
  doses: z.array(alertDoseSchema).max(limits.dosesPerAlert),
  /** True once every dose is taken or skipped. */
  isResolved: z.boolean(),
});
export type MissedDosesAlert = z.infer<typeof missedDosesAlertSchema>;

export const alertSchema = z.discriminatedUnion('kind', [
  missedDosesAlertSchema,
  baseAlertSchema.extend({
    kind: z.literal('refillDue'),
    medicines: z.array(alertMedicineSchema),
  }),
  baseAlertSchema.extend({
    kind: z.literal('pauseEnded'),
    medicines: z.array(medicineNameSchema),
  }),
  baseAlertSchema.extend({
    /** The first two go to the patient, and `accessEnded` to the caretaker. */
    kind: z.enum(['caretakerLinked', 'caretakerLeft', 'accessEnded']),
  }),
]);
export type Alert = z.infer<typeof alertSchema>;
export type AlertKind = Alert['kind'];

const alertPageSchema = z.object({
  /** By `updatedAt`, newest first. */
  alerts: z.array(alertSchema).max(limits.alertsPerPage),
  /** The `cursor` of the next page, or null on the last one. */
  nextCursor: z.string().nullable(),
});
export type AlertPage = z.infer<typeof alertPageSchema>;

export const alertRoutes = {
  listAlerts: {
    method: 'GET',
    path: '/v1/alerts',
    summary: 'List a page of my alerts, newest first',
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}\.[\w-]{1,40}$/)
        .optional(),
    }),
    response: alertPageSchema,
  },
  markAlertsRead: {
    method: 'PUT',
    path: '/v1/alerts/read',
    summary: 'Mark alerts as read. One that has changed since stays unread',
    body: z.object({
      alerts: z.array(alertVersionSchema).min(1).max(limits.alertsPerPage),
    }),
    response: z.object({unreadAlerts: z.int()}),
  },
} as const satisfies Routes;
