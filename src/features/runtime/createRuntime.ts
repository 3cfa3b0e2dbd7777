import type {QueryClient} from '@tanstack/react-query';
import type {AxiosAdapter} from 'axios';
import type {Services} from '../../shared/ports/services';
import {createApi, type Api} from '../api/createApi';
import {createHttp} from '../api/createHttp';
import {createTokenVault} from '../api/createTokenVault';
import {createQueryClient} from '../cache/createQueryClient';
import {createChanges, type Changes} from '../changes/createChanges';
import {
  createLocalisation,
  type Localisation,
} from '../localisation/createLocalisation';
import {createCommands, type PatientCommands} from '../outbox/createCommands';
import {createReminders, type Reminders} from '../reminders/createReminders';
import {createSession, type Session} from '../session/createSession';
import {endRetiredSessions} from '../session/endRetiredSessions';
import {coalesced} from '../storage/serialQueue';
import {createStore, type Store} from '../store/createStore';
import {warnIfUnexpected} from '../sync/createSync';
import {clockChecked} from '../sync/syncSlice';
import {createViews, type Views} from '../view/createViews';
import {patientSelected} from '../view/selectionSlice';
import {createAccounts, type Accounts} from './createAccounts';
import {createReminderHost} from './createReminderHost';

/** All of the app that needs no screen. */
export type Runtime = {
  services: Services;
  localisation: Localisation;
  store: Store;
  queryClient: QueryClient;
  api: Api;
  session: Session;
  views: Views;
  changes: Changes;
  reminders: Reminders;
  commandsFor: (patientId: string) => PatientCommands;
  dismissNotice: (id: string) => Promise<void>;
  selectPatient: (patientId: string) => void;
  /** Reads one patient's snapshot. Like the next two, it never rejects. */
  loadPatient: (patientId: string) => Promise<void>;
  /** Sends the outbox, then reads what has changed. */
  sync: () => Promise<void>;
  /** Syncs, and reads every query on screen anew. */
  refresh: () => Promise<void>;
  /** Lets go of the clock and of every port's events. */
  stop: () => void;
};

export type RuntimeOptions = {
  /** Carries requests in place of the network. */
  adapter?: AxiosAdapter;
};

export const createRuntime = (
  services: Services,
  {adapter}: RuntimeOptions = {},
): Runtime => {
  const {clock, network, lifecycle, backgroundSync} = services;
  const localisation = createLocalisation(services.locale);
  const store = createStore();
  const queryClient = createQueryClient();
  const vault = createTokenVault(services.secrets);
  const http = createHttp({
    services,
    adapter,
    onClockSample: sample => {
      store.dispatch(clockChecked(sample.phoneTime - sample.serverTime));
      accounts.current()?.clockSamples.addSample(sample);
    },
  });
  const api = createApi({
    http,
    vault,
    accountId: () => accounts.current()?.id ?? null,
    onSessionEnd: () => session.checkExpiry().catch(warnIfUnexpected),
    onNoAccess: patientId => accounts.current()?.cache.dropPatient(patientId),
  });
  const loadPatient = async (patientId: string): Promise<void> =>
    accounts.current()?.sync.readHome(patientId);
  const selectPatient = (patientId: string): void => {
    store.dispatch(patientSelected(patientId));
    void loadPatient(patientId);
  };
  const accounts: Accounts = createAccounts({
    services,
    api,
    store,
    queryClient,
    localisation,
    clearReminders: () => reminders.clear(),
    selectPatient,
  });
  const session: Session = createSession({
    services,
    store,
    api,
    vault,
    accounts,
    localisation,
    onChange: () => refresh(),
  });
  const views = createViews({clock, store, queryClient, accounts});
  const commandsFor = createCommands(clock, accounts, views);
  const sayGoodbyes = coalesced(() => endRetiredSessions(http, vault));

  const sync = (): Promise<void> =>
    session
      .ready()
      .then(() => accounts.current()?.sync.run())
      .then(sayGoodbyes)
      .catch(warnIfUnexpected);

  const refresh = async (): Promise<void> => {
    await Promise.all([sync(), queryClient.invalidateQueries()]);
  };

  const reminders: Reminders = createReminders({
    services,
    localisation,
    host: createReminderHost({
      session,
      accounts,
      store,
      views,
      commandsFor,
      sync,
    }),
  });

  const subscriptions = [
    network.onChange(isOnline => {
      if (isOnline) {
        void refresh();
      }
    }),
    lifecycle.onChange(isForeground => {
      if (isForeground) {
        localisation.refresh();
        void refresh();
      }
    }),
  ];
  backgroundSync.register(async () => {
    // The system may end the task before a slow network has answered.
    await reminders.reconcile();
    await sync();
    await reminders.reconcile();
  });
  session.ready().catch(warnIfUnexpected);

  return {
    services,
    localisation,
    store,
    queryClient,
    api,
    session,
    views,
    changes: createChanges(api, accounts),
    reminders,
    commandsFor,
    dismissNotice: async id => accounts.require().outbox.dismissNotice(id),
    selectPatient,
    loadPatient,
    sync,
    refresh,
    stop: () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      accounts.current()?.sync.stop();
      reminders.stop();
    },
  };
};
