import {call, send} from '../server/client';
import type {TestServer} from '../server/testServer';
import type {Phone} from './phone';

/** Ends the session of `phone` on the server only. Resolves to false if it had none. */
export const revokeSession = async (server: TestServer, {keychain}: Phone) => {
  const tokens = keychain.secret && JSON.parse(keychain.secret).data.active;
  if (!tokens) {
    return false;
  }
  const reply = await send(server, 'refreshSession', {body: tokens});
  if (reply.statusCode === 401) {
    return false;
  }
  await call(server, 'signOut', undefined, reply.json().sessionToken);
  return true;
};
