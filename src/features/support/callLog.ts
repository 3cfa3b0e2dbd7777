import type {SupportCall} from '@dosewren/domain';
import type {KeyValueStorage} from '../../shared/ports/storage';
import {isRefusal} from '../api/appError';
import type {Api} from '../api/createApi';
import {accountKey} from '../storage/keys';
import {storedFormat} from '../storage/storedFormat';

const format = storedFormat<SupportCall>();

export type CallLog = {
  record(call: SupportCall): Promise<void>;
  /** Sends the results that could not be sent before. */
  send(): Promise<void>;
};

/** A call often fails because the network did, so its result waits on disk. */
export const createCallLog = (
  storage: KeyValueStorage,
  api: Api,
  accountId: string,
): CallLog => {
  const prefix = accountKey(accountId, 'supportCalls/');

  const send = async (): Promise<void> => {
    for (const key of (await storage.keys()).filter(each =>
      each.startsWith(prefix),
    )) {
      const body = format.decode((await storage.get(key)) ?? '');
      if (body) {
        await api.call('recordSupportCall', {body}).catch(error => {
          if (!isRefusal(error)) {
            throw error;
          }
        });
      }
      await storage.remove([key]);
    }
  };

  return {
    send,
    record: call =>
      storage.set(prefix + call.clientId, format.encode(call)).then(send),
  };
};
