import type {PushMessage} from '@dosewren/domain';

export type ReceivedMail = {
  id: number;
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
};

/** What the dev server answers at `POST /dev/<name>`, beside the real API. */
export type DevRoutes = {
  'clock/read': () => {offsetMs: number};
  /** Runs the jobs too. The clock never goes back. */
  'clock/advance': (body: {to: number}) => {offsetMs: number};
  /** Newest first. */
  'mailbox/read': () => ReceivedMail[];
  'pushes/collect': (body: {token: string}) => PushMessage[];
  /** Makes the test logins' accounts, unless they exist. */
  'demo/prepare': (body: {timeZone: string}) => null;
};

/** On every reply, so a phone learns of a jump before the app can notice it. */
export const CLOCK_OFFSET_HEADER = 'x-dev-clock-offset';

export const testLogins = {
  patient: {name: 'Margaret Ellis', email: 'margaret@example.com'},
  caretaker: {name: 'Daniel Ellis', email: 'daniel@example.com'},
};

export const signInCodeIn = (mail: ReceivedMail): string | undefined =>
  /\b\d{6}\b/.exec(mail.text)?.[0];

export const lastSignInCode = (mailbox: ReceivedMail[], to: string): string => {
  const code = mailbox
    .filter(mail => mail.to === to)
    .map(signInCodeIn)
    .find(Boolean);
  if (!code) {
    throw new Error(`No sign-in code was mailed to ${to}.`);
  }
  return code;
};
