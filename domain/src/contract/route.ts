import {z} from 'zod';
import {idSchema, instantSchema} from '../model/primitives';

export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/v1/${string}`;
  summary: string;
  /** True for the few routes that need no bearer token. */
  isPublic?: boolean;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A route with neither `response` nor `fileType` answers 204. */
  response?: z.ZodType;
  /** The media type of a reply that is streamed as a file. */
  fileType?: string;
};

export type Routes = Record<string, Route>;

export const patientParams = z.object({patientId: idSchema});

/** The readings of the phone's clock and the server's at one instant. */
export const clockSampleSchema = z.object({
  phoneTime: instantSchema,
  serverTime: instantSchema,
});
export type ClockSample = z.infer<typeof clockSampleSchema>;

/** The server converts a tap's time to its own clock with these values. */
export const sentAtShape = {
  /** The phone's clock at sending. */
  sentAt: instantSchema,
  /** The phone's last sample before the tap. */
  clockSample: clockSampleSchema.optional(),
};

/** Every reply carries the server's clock, in milliseconds since the epoch. */
export const SERVER_TIME_HEADER = 'x-server-time';
