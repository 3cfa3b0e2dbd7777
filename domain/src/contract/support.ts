import {z} from 'zod';
import {
  idSchema,
  instantSchema,
  problem,
  timeOfDaySchema,
  timeZoneSchema,
} from '../model/primitives';
import type {Routes} from './route';

export const supportDeskSchema = z.object({
  phoneNumber: z.string(),
  timeZone: timeZoneSchema,
  /** The days on which it opens. 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)),
  opensAt: timeOfDaySchema,
  /** At or before `opensAt` means on the next day. */
  closesAt: timeOfDaySchema,
});
export type SupportDesk = z.infer<typeof supportDeskSchema>;

const supportCallSchema = z
  .object({
    clientId: idSchema,
    startedAt: instantSchema,
    endedAt: instantSchema.nullable(),
    result: z.enum(['completed', 'no_answer', 'failed']),
  })
  .refine(({startedAt, endedAt}) => (endedAt ?? startedAt) >= startedAt, {
    ...problem('endBeforeStart'),
    path: ['endedAt'],
  });
export type SupportCall = z.infer<typeof supportCallSchema>;
export type SupportCallResult = SupportCall['result'];

export const supportRoutes = {
  getSupportDesk: {
    method: 'GET',
    path: '/v1/support',
    summary: "Read the support desk's number and hours",
    response: supportDeskSchema,
  },
  recordSupportCall: {
    method: 'POST',
    path: '/v1/support/calls',
    summary: "Record a support call's result. A clientId counts once",
    body: supportCallSchema,
  },
} as const satisfies Routes;
