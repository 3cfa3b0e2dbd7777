import type {AlertKind, NewProfile, PushMessage} from '@dosewren/domain';
import type {TestUser} from './client';
import {createTestPatient} from './patient';
import type {TestServer} from './testServer';

export const redeemCode = (caretaker: TestUser, code: string) =>
  caretaker.call('redeemInvite', {body: {code}});

/** Links two people through the real routes. Returns the link's route params. */
export const linkPeople = async (patient: TestUser, caretaker: TestUser) => {
  const {code} = await patient.call('createInvite');
  const link = await redeemCode(caretaker, code);
  return {linkId: link.id};
};

/** Signs up a new person and makes them a caretaker of `patient`. */
export const addCaretaker = async (
  server: TestServer,
  patient: TestUser,
  name = 'Ben',
  profile?: Partial<NewProfile>,
) => {
  const caretaker = await createTestPatient(server, name, profile);
  return {...caretaker, linkParams: await linkPeople(patient, caretaker)};
};

/** The first page of a user's alerts, optionally of one kind. */
export const listAlerts = async (user: TestUser, kind?: AlertKind) => {
  const {alerts} = await user.call('listAlerts', {query: {}});
  return alerts.filter(alert => !kind || alert.kind === kind);
};

/** The mail that a user has received, without sign-in codes. */
export const listAlertMails = ({mailbox}: TestServer, {email}: TestUser) =>
  mailbox.filter(({to, subject}) => to === email && !/^\d{6} /.test(subject));

/** Registers the user's id as their push token. */
export const registerPush = (user: TestUser) =>
  user.call('setPushToken', {body: {pushToken: user.id}});

export const createPushSenderMock = () => {
  const send = jest.fn(async (_pushToken: string, _message: PushMessage) => {});
  return {
    send,
    /** Every attempt for the token of `registerPush`, failed ones included. */
    listMessages: (user: TestUser) =>
      send.mock.calls
        .filter(([pushToken]) => pushToken === user.id)
        .map(([, message]) => message),
  };
};
