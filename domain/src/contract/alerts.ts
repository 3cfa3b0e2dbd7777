import type {Routes} from './route';

/** What the server hands to a push channel, worded for its recipient. */
export type PushMessage = {
  alertId: string;
  recipientId: string;
  /** The patient whom a tap opens, while the recipient may still see them. */
  patientId: string | null;
  title: string;
  body: string;
};

export const alertRoutes = {} as const satisfies Routes;
