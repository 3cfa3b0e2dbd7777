import type {Settings} from '@dosewren/domain';
import type {Services} from '../../shared/ports/services';
import {throwStorageError} from '../api/appError';
import type {Api} from '../api/createApi';
import type {Cache} from '../cache/createCache';
import type {Localisation} from '../localisation/createLocalisation';
import {accountKey} from '../storage/keys';
import {coalesced} from '../storage/serialQueue';
import {storedFormat} from '../storage/storedFormat';
import type {Store} from '../store/createStore';
import {pushRegistered} from './syncSlice';

/** Tells the server how to reach this phone, and how to word what it sends. */
export type DeviceReport = {
  restore(): Promise<void>;
  sendLocale(): Promise<void>;
  /**
   * Registers the token once per launch and session. Clears it while this phone
   * cannot show a push, so that the server mails the alerts instead.
   */
  sendPushToken(): Promise<void>;
};

type Reported = Partial<Pick<Settings, 'language' | 'uses24HourClock'>> & {
  hasPush?: boolean;
};

type DeviceReportOptions = {
  services: Pick<Services, 'storage' | 'push' | 'notifier'>;
  api: Api;
  store: Store;
  localisation: Localisation;
  cache: Cache;
  accountId: string;
};

const format = storedFormat<Reported>();

export const createDeviceReport = ({
  services: {storage, push, notifier},
  api,
  store,
  localisation,
  cache,
  accountId,
}: DeviceReportOptions): DeviceReport => {
  const key = accountKey(accountId, 'device');
  let reported: Reported = {};
  let registeredSession: unknown;

  const remember = (change: Reported): Promise<void> => {
    reported = {...reported, ...change};
    return storage.set(key, format.encode(reported)).catch(throwStorageError);
  };

  return {
    restore: async () => {
      reported = format.decode((await storage.get(key)) ?? '') ?? {};
      if (push && reported.hasPush) {
        store.dispatch(pushRegistered());
      }
    },

    sendLocale: async () => {
      const profile = cache.home(accountId)?.snapshot.patient;
      const locale = {
        language: localisation.language,
        uses24HourClock: localisation.settings.uses24HourClock,
      };
      const matches = ({language, uses24HourClock}: Reported): boolean =>
        language === locale.language &&
        uses24HourClock === locale.uses24HourClock;
      // Only a change on this phone is sent, or two phones would fight for ever.
      if (!profile || matches(reported)) {
        return;
      }
      if (!matches(profile)) {
        cache.putSnapshot(await api.call('updateSettings', {body: locale}));
      }
      await remember(locale);
    },

    sendPushToken: coalesced(async () => {
      const canShowPush =
        push && (await notifier.status()).permission === 'granted';
      const {session} = store.getState();
      if (session.account?.id !== accountId) {
        return;
      }
      if (canShowPush && session !== registeredSession) {
        const pushToken = await push.register();
        await api.call('setPushToken', {body: {pushToken}});
        registeredSession = session;
        store.dispatch(pushRegistered());
        await remember({hasPush: true});
      } else if (!canShowPush && reported.hasPush) {
        registeredSession = undefined;
        await api.call('setPushToken', {body: {pushToken: null}});
        await remember({hasPush: false});
      }
    }),
  };
};
