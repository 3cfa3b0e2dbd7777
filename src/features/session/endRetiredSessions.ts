import {hasCode} from '../api/appError';
import type {Http} from '../api/createHttp';
import type {TokenVault} from '../api/createTokenVault';

/** Tells the server of each sign-out, so that it drops that push token too. */
export const endRetiredSessions = async (
  http: Http,
  vault: TokenVault,
): Promise<void> => {
  for (const refreshToken of await vault.retired()) {
    try {
      const tokens = await http.send('refreshSession', {body: {refreshToken}});
      await http.send('signOut', undefined, tokens.sessionToken);
    } catch (error) {
      if (!hasCode(error, 'unauthenticated')) {
        throw error;
      }
    }
    await vault.forgetRetired(refreshToken);
  }
};
