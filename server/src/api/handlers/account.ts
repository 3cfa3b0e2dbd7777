import {changeSettings, type accountRoutes} from '@dosewren/domain';
import {createProfile, deleteAccount} from '../../services/accounts';
import {changeRegimen} from '../../services/regimens';
import {refreshSession, setPushToken} from '../../services/sessions';
import {mailSignInCode, signInWithCode} from '../../services/signInCodes';
import type {Handlers} from '../handler';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  requestSignInCode: (context, {body}) =>
    mailSignInCode(context, body.email, body.language),
  signIn: (context, {body}) => signInWithCode(context, body.email, body.code),
  refreshSession: (context, {body}) =>
    refreshSession(context, body.refreshToken),
  signOut: ({store, caller}) => store.sessions.remove(caller.sessionId),
  setPushToken: (context, {body}) => setPushToken(context, body.pushToken),
  createProfile: (context, {body}) => createProfile(context, body),
  updateSettings: (context, {body}) =>
    changeRegimen(context, context.caller.accountId, regimen =>
      changeSettings(regimen, body, context.now),
    ),
  deleteAccount,
};
