import {
  addDays,
  DAYS_AHEAD,
  localDateOf,
  type Dose,
  type Instant,
  type Period,
  type Person,
} from '@dosewren/domain';
import {replaceEqualDeep, type QueryClient} from '@tanstack/react-query';
import type {Clock, Unsubscribe} from '../../shared/ports/clock';
import type {CachedHome} from '../cache/cachedData';
import {watchQueryData} from '../cache/createQueryClient';
import type {OutboxEntry} from '../outbox/outboxEntry';
import type {Accounts} from '../runtime/createAccounts';
import type {Store} from '../store/createStore';
import {applyOutbox, derivedDoses} from './applyOutbox';
import {haveSameItems, keepItems, keepSet} from './keepIdentity';
import {knownHistory, monthsOf} from './knownHistory';
import {memoised} from './memoised';
import type {PatientView} from './patientView';

/** Whatever has not changed keeps its identity from one read to the next. */
export type Views = {
  /** Null until that patient's snapshot has arrived, and once access has ended. */
  of(patientId: string): PatientView | null;
  /** Makes a reader of a period's doses, by due time, from whatever is cached. */
  historyReader(patientId: string, period: Period): () => Dose[];
  /** Tells of anything but the passing of time that may have changed a view. */
  subscribe(listener: () => void): Unsubscribe;
};

type ViewsOptions = {
  clock: Clock;
  store: Store;
  queryClient: QueryClient;
  accounts: Accounts;
};

/** Far enough back for Activity to show a monthly dose missed while offline. */
const DERIVED_DAYS_BACK = 31;

export const createViews = ({
  clock,
  store,
  queryClient,
  accounts,
}: ViewsOptions): Views => {
  const readers = new Map<string, () => PatientView | null>();

  const homeOf = (patientId: string): CachedHome | undefined =>
    accounts.current()?.cache.home(patientId);

  const entriesOf = (patientId: string): OutboxEntry[] =>
    store
      .getState()
      .outbox.entries.filter(entry => entry.patientId === patientId);

  const inputsOf = (patientId: string): unknown[] => [
    homeOf(patientId),
    store.getState().outbox.entries,
  ];

  const me = (): Person => {
    const {id} = accounts.require();
    return {id, name: homeOf(id)?.snapshot.patient.displayName ?? ''};
  };

  const computeView = (
    patientId: string,
    now: Instant,
    previous: PatientView | null | undefined,
  ): PatientView | null => {
    const snapshot = homeOf(patientId)?.snapshot;
    if (!snapshot) {
      return null;
    }
    const today = localDateOf(now, snapshot.patient.timeZone);
    const period = {
      from: addDays(today, -DERIVED_DAYS_BACK),
      to: addDays(today, DAYS_AHEAD),
    };
    const known = [...derivedDoses(snapshot, period, now), ...snapshot.doses];
    const entries = entriesOf(patientId);
    const applied = applyOutbox(
      {...snapshot, doses: known},
      entries,
      me(),
      now,
    );
    const view: PatientView = {
      patient: replaceEqualDeep(previous?.patient, snapshot.patient),
      access: snapshot.access,
      medicines: keepItems(previous?.medicines, applied.medicines),
      doses: keepItems(previous?.doses, applied.doses),
      today,
      waitingDoseIds: keepSet(
        previous?.waitingDoseIds,
        entries.flatMap(entry => (entry.kind === 'dose' ? entry.dose.id : [])),
      ),
      waitingMedicineIds: keepSet(
        previous?.waitingMedicineIds,
        entries.flatMap(entry =>
          entry.kind === 'refill' ? entry.action.medicineId : [],
        ),
      ),
    };
    return previous &&
      haveSameItems(Object.values(view), Object.values(previous))
      ? previous
      : view;
  };

  return {
    of: patientId => {
      const read =
        readers.get(patientId) ??
        memoised<PatientView | null>(
          clock,
          () => inputsOf(patientId),
          (now, previous) => computeView(patientId, now, previous),
        );
      readers.set(patientId, read);
      return read();
    },

    historyReader: (patientId, period) => {
      const {from, to, medicineId} = period;
      const months = monthsOf(period);
      const cachedMonths = () =>
        months.flatMap(
          month => accounts.current()?.cache.month(patientId, month) ?? [],
        );
      const isWanted = (dose: Dose): boolean =>
        dose.localDate >= from &&
        dose.localDate <= to &&
        (medicineId === undefined || dose.medicineId === medicineId);

      const dosesAt = (now: Instant): Dose[] => {
        const home = homeOf(patientId);
        if (!home) {
          return [];
        }
        const doses = [
          ...derivedDoses(home.snapshot, period, now),
          ...knownHistory(home, cachedMonths()),
        ];
        return applyOutbox(
          {...home.snapshot, doses},
          entriesOf(patientId),
          me(),
          now,
        ).doses.filter(isWanted);
      };

      const read = memoised<{doses: Dose[]}>(
        clock,
        () => [...inputsOf(patientId), ...cachedMonths()],
        (now, previous) => ({doses: keepItems(previous?.doses, dosesAt(now))}),
      );
      return () => read().doses;
    },

    subscribe: listener => {
      const stopStore = store.subscribe(listener);
      const stopCache = watchQueryData(queryClient, listener);
      return () => {
        stopStore();
        stopCache();
      };
    },
  };
};
