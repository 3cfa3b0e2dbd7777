import {AppError} from '../api/appError';
import type {PatientCommands} from '../outbox/createCommands';
import type {Session} from '../session/createSession';
import type {Store} from '../store/createStore';
import type {Views} from '../view/createViews';
import {haveSameItems} from '../view/keepIdentity';
import type {Accounts} from './createAccounts';
import type {ReminderHost} from './reminderHost';

type ReminderHostOptions = {
  session: Session;
  accounts: Accounts;
  store: Store;
  views: Views;
  commandsFor: (patientId: string) => PatientCommands;
  sync: () => Promise<void>;
};

export const createReminderHost = ({
  session,
  accounts,
  store,
  views,
  commandsFor,
  sync,
}: ReminderHostOptions): ReminderHost => {
  const host: ReminderHost = {
    ready: session.ready,
    sync,
    accountId: () => session.state().account?.id ?? null,
    hasPush: () =>
      session.state().status === 'signedIn' && store.getState().sync.hasPush,

    ownView: () => {
      const accountId = host.accountId();
      return accountId === null ? null : views.of(accountId);
    },

    getFollowedPatientIds: () =>
      accounts
        .current()
        ?.cache.careCircle()
        ?.patients.map(({person}) => person.id) ?? [],

    onChange: listener => {
      const readPlanInputs = (): unknown[] => {
        const {patient, medicines, doses, today} = host.ownView() ?? {};
        return [
          host.accountId(),
          host.hasPush(),
          host.getFollowedPatientIds().join(),
          patient,
          medicines,
          doses,
          today,
        ];
      };
      let last = readPlanInputs();
      return views.subscribe(() => {
        const latest = readPlanInputs();
        if (!haveSameItems(latest, last)) {
          last = latest;
          listener();
        }
      });
    },

    recordTaken: async doses => {
      await session.ready();
      const accountId = host.accountId();
      if (accountId === null) {
        throw new AppError('unauthenticated');
      }
      await commandsFor(accountId).takeAll(doses);
    },
  };
  return host;
};
