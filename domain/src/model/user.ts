import {z} from 'zod';
import {limits} from '../limits';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  problem,
  textSchema,
  timeZoneSchema,
  wholeNumberSchema,
} from './primitives';

export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];
export const languageSchema = z.enum(languages);

export const emailSchema = z
  .string(problem('required'))
  .trim()
  .toLowerCase()
  .min(1, problem('required'))
  .max(254, problem('tooLong'))
  .regex(z.regexes.email, problem('invalidEmail'));

export const settingsSchema = z.object({
  displayName: textSchema(limits.displayNameLength),
  timeZone: timeZoneSchema,
  graceMinutes: wholeNumberSchema(
    limits.graceMinutes.min,
    limits.graceMinutes.max,
  ),
  notificationsEnabled: z.boolean(),
  repeatReminders: z.boolean(),
  hideMedicineNames: z.boolean(),
  // The phone reports these two, so that mail and push read as the app does.
  language: languageSchema,
  uses24HourClock: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** What a person's caretakers may know of them too. */
export const patientSchema = settingsSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
  /** The last local date whose doses are stored. Later ones are derived. */
  generatedThrough: localDateSchema,
});
export type Patient = z.infer<typeof patientSchema>;

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** False until the first-run name and time zone are saved. */
  hasProfile: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const personSchema = z.object({id: idSchema, name: z.string()});
export type Person = z.infer<typeof personSchema>;
