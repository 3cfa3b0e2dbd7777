import type {PushMessage} from '@dosewren/domain';
import type {PushSender} from '../../server/src/dependencies';

export type LocalPushSender = PushSender & {
  collect(token: string): PushMessage[];
};

/** Holds each message until its phone is online to collect it. */
export const createLocalPushSender = (): LocalPushSender => {
  const waiting = new Map<string, PushMessage[]>();

  return {
    send: async (token, message) => {
      waiting.set(token, [...(waiting.get(token) ?? []), message]);
    },
    collect: token => {
      const messages = waiting.get(token) ?? [];
      waiting.delete(token);
      return messages;
    },
  };
};
