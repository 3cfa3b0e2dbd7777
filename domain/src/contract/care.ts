import {z} from 'zod';
import {limits} from '../limits';
import {
  idSchema,
  instantSchema,
  problem,
  timeZoneSchema,
} from '../model/primitives';
import {personSchema} from '../model/user';
import {DAY} from '../time/dates';
import type {Routes} from './route';

/** The age of `lastSyncedAt` at which a patient needs a caretaker's attention. */
export const STALE_SYNC_AGE_MS = DAY;

export const normaliseInviteCode = (typed: string): string =>
  typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

export const inviteCodeSchema = z
  .string(problem('required'))
  .overwrite(normaliseInviteCode)
  .regex(
    new RegExp(`^[A-Z0-9]{${limits.inviteCodeLength}}$`),
    problem('invalidCode'),
  );

const inviteSchema = z.object({code: z.string(), expiresAt: instantSchema});
export type Invite = z.infer<typeof inviteSchema>;

const careLinkSchema = z.object({
  id: idSchema,
  /** The other side of the link. */
  person: personSchema,
  /** That person's setting. While it is off they get no reminder or alert. */
  notificationsEnabled: z.boolean(),
  canRecord: z.boolean(),
  createdAt: instantSchema,
});
export type CareLink = z.infer<typeof careLinkSchema>;

const followedPatientSchema = careLinkSchema.extend({
  timeZone: timeZoneSchema,
  /** When one of the patient's own phones last read their snapshot. */
  lastSyncedAt: instantSchema.nullable(),
  /** True while none of those phones has read the latest revision. */
  phoneIsBehind: z.boolean(),
  today: z.object({total: z.int(), taken: z.int(), missed: z.int()}),
  lowMedicines: z.int(),
  pausedMedicines: z.int(),
});
export type FollowedPatient = z.infer<typeof followedPatientSchema>;

const careCircleSchema = z.object({
  caretakers: z.array(careLinkSchema),
  /** Those who need attention come first. */
  patients: z.array(followedPatientSchema),
  unreadAlerts: z.int(),
});
export type CareCircle = z.infer<typeof careCircleSchema>;

const linkParams = z.object({linkId: idSchema});

export const careRoutes = {
  getCareCircle: {
    method: 'GET',
    path: '/v1/care-links',
    summary: 'List my caretakers and the people I care for',
    response: careCircleSchema,
  },
  createInvite: {
    method: 'POST',
    path: '/v1/invites',
    summary: 'Make a single-use invite code, valid for 24 hours',
    response: inviteSchema,
  },
  redeemInvite: {
    method: 'POST',
    path: '/v1/care-links',
    summary: "Become a patient's caretaker with their invite code",
    body: z.object({code: inviteCodeSchema}),
    response: careLinkSchema,
  },
  setCanRecord: {
    method: 'PATCH',
    path: '/v1/care-links/:linkId',
    summary: 'Allow or forbid a caretaker to record doses',
    params: linkParams,
    body: z.object({canRecord: z.boolean()}),
  },
  endCareLink: {
    method: 'DELETE',
    path: '/v1/care-links/:linkId',
    summary: 'End a link, from either side',
    params: linkParams,
  },
} as const satisfies Routes;
