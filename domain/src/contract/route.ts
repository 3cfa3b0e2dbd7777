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

/** The phone's clock as it sends, by which the server corrects a tap's time. */
export const sentAtShape = {sentAt: instantSchema};

/** Every reply carries the server's clock, in milliseconds since the epoch. */
export const SERVER_TIME_HEADER = 'x-server-time';
