import {z} from 'zod';
import {limits} from '../limits';
import {problem} from '../model/primitives';
import {
  accountSchema,
  emailSchema,
  languageSchema,
  settingsSchema,
} from '../model/user';
import {snapshotSchema} from './home';
import type {Routes} from './route';

export const signInCodeSchema = z
  .string(problem('required'))
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${limits.signInCodeLength}}$`),
    problem('invalidCode'),
  );

const tokenSchema = z.string().regex(/^[!-~]{1,4096}$/);

export const tokensSchema = z.object({
  sessionToken: tokenSchema,
  refreshToken: tokenSchema,
});
export type Tokens = z.infer<typeof tokensSchema>;

export const newProfileSchema = settingsSchema.pick({
  displayName: true,
  timeZone: true,
  language: true,
  uses24HourClock: true,
});
export type NewProfile = z.infer<typeof newProfileSchema>;

export const accountRoutes = {
  requestSignInCode: {
    method: 'POST',
    path: '/v1/sign-in-codes',
    summary: 'Mail a sign-in code',
    isPublic: true,
    body: z.object({email: emailSchema, language: languageSchema.optional()}),
  },
  signIn: {
    method: 'POST',
    path: '/v1/sessions',
    summary: 'Exchange a mailed code for tokens',
    isPublic: true,
    body: z.object({email: emailSchema, code: signInCodeSchema}),
    response: tokensSchema.extend({account: accountSchema}),
  },
  refreshSession: {
    method: 'POST',
    path: '/v1/sessions/refresh',
    summary: 'Exchange a refresh token for new tokens',
    isPublic: true,
    body: tokensSchema.pick({refreshToken: true}),
    response: tokensSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/v1/sessions/current',
    summary: 'End this session and forget its push token',
  },
  setPushToken: {
    method: 'PUT',
    path: '/v1/sessions/current/push-token',
    summary: "Set or clear this phone's push token",
    body: z.object({pushToken: tokenSchema.nullable()}),
  },
  createProfile: {
    method: 'POST',
    path: '/v1/me/profile',
    summary: 'Save the first-run profile. An existing one is left as it is',
    body: newProfileSchema,
    response: snapshotSchema,
  },
  updateSettings: {
    method: 'PATCH',
    path: '/v1/me/profile',
    summary: 'Change settings. Future doses follow a new zone or grace period',
    body: settingsSchema.partial(),
    response: snapshotSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/me',
    summary: 'Delete the account with all its records and links',
  },
} as const satisfies Routes;
