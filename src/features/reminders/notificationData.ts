import {shownDoseSchema, type Instant, type ShownDose} from '@dosewren/domain';
import {z} from 'zod';
import type {NotificationContent} from '../../shared/ports/notifier';

type Data = NotificationContent['data'];

/** What a reminder carries, so that it can be answered whatever changed since. */
export type ReminderData = {accountId: string; at: Instant; doses: ShownDose[]};

export type NotificationTarget =
  | {kind: 'reminder'; doseIds: string[]}
  | {kind: 'alert'; patientId: string | null}
  | {kind: 'home'};

/** Pending notifications outlast an update, so old versions must stay readable. */
const VERSION = '1';
const shownDoseFields = Object.keys(shownDoseSchema.shape);

const reminderDataSchema = z.object({
  version: z.literal(VERSION),
  accountId: z.string(),
  at: z.coerce.number(),
  doses: z.array(shownDoseSchema),
});

/** An unchanged dose keeps its object identity from one plan to the next. */
const encodedDoseCache = new WeakMap<ShownDose, string>();

const encodeDose = (dose: ShownDose): string => {
  const json =
    encodedDoseCache.get(dose) ?? JSON.stringify(dose, shownDoseFields);
  encodedDoseCache.set(dose, json);
  return json;
};

export const encodeDoses = (doses: readonly ShownDose[]): string =>
  `[${doses.map(encodeDose).join()}]`;

export const reminderData = (fields: {
  accountId: string;
  at: Instant;
  encodedDoses: string;
  /** The phone reports only the data of a shown notification, not its text. */
  body: string;
  /** Tells a notification from an earlier one with the same id. */
  plannedAt: Instant;
}): Data => ({
  version: VERSION,
  accountId: fields.accountId,
  at: String(fields.at),
  doses: fields.encodedDoses,
  body: fields.body,
  plannedAt: String(fields.plannedAt),
});

export const createNoticeData = (fields: {
  accountId: string;
  opens: Exclude<NotificationTarget, {kind: 'reminder'}>;
  namesMedicines: boolean;
  /** Whether the alert's patient was in the cached care circle when it was shown. */
  wasFollowed?: boolean;
}): Data => ({
  version: VERSION,
  accountId: fields.accountId,
  opens: fields.opens.kind,
  patientId: (fields.opens.kind === 'alert' && fields.opens.patientId) || '',
  namesMedicines: String(fields.namesMedicines),
  ...(fields.wasFollowed && {wasFollowed: 'true'}),
});

/** False for a link that this phone has not cached yet: that alert must stay. */
export const isAlertOfEndedLink = (
  {wasFollowed, patientId = ''}: Data,
  followedPatientIds: string[],
): boolean => wasFollowed === 'true' && !followedPatientIds.includes(patientId);

export const isNoticeWithNames = (data: Data): boolean =>
  data.namesMedicines === 'true';

export const isAboutDoses = (data: Data): boolean => 'doses' in data;

/** Undefined for a notification that is not about doses, or cannot be read. */
export const readReminder = (data: Data): ReminderData | undefined => {
  if (!isAboutDoses(data)) {
    return undefined;
  }
  try {
    return reminderDataSchema.parse({
      ...data,
      doses: JSON.parse(data.doses ?? ''),
    });
  } catch {
    return undefined;
  }
};

export const targetOf = (data: Data): NotificationTarget | undefined => {
  const reminder = readReminder(data);
  if (reminder) {
    return {kind: 'reminder', doseIds: reminder.doses.map(({id}) => id)};
  }
  if (data.opens === 'alert') {
    return {kind: 'alert', patientId: data.patientId || null};
  }
  return data.opens === 'home' ? {kind: 'home'} : undefined;
};
