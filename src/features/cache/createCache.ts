import {
  startOfMonth,
  type CareCircle,
  type LocalDate,
  type Snapshot,
} from '@dosewren/domain';
import {hashKey, type QueryClient} from '@tanstack/react-query';
import type {Services} from '../../shared/ports/services';
import {memoiseBounded} from '../localisation/memoiseBounded';
import {
  patchDoses,
  patchHome,
  type CachedHome,
  type CachedMonth,
  type Patch,
} from './cachedData';
import {createCacheDisk} from './createCacheDisk';
import {watchQueryData} from './createQueryClient';
import {queryKeys} from './queryKeys';

/** What the server last said to one account. Every change is mirrored to disk. */
export type Cache = {
  restore(): Promise<void>;
  home(patientId: string): CachedHome | undefined;
  month(patientId: string, month: LocalDate): CachedMonth | undefined;
  careCircle(): CareCircle | undefined;
  /**
   * Ignores an older revision, unless `heldWhenAsked` is still what we hold:
   * then nothing overtook this reply, and the server was restored from a backup.
   */
  putSnapshot(snapshot: Snapshot, heldWhenAsked?: CachedHome): void;
  /** Resolves once the action's effect is on disk. */
  applyPatch(patientId: string, patch: Patch): Promise<void>;
  dropPatient(patientId: string): void;
  /** Resolves once nothing more will be written. */
  close(): Promise<void>;
};

const MONTHS_IN_MEMORY = 12;
const CARE_CIRCLE_HASH = hashKey(queryKeys.careCircle);

const getHomeHash = memoiseBounded((patientId: string) =>
  hashKey(queryKeys.home(patientId)),
);

export const createCache = (
  services: Pick<Services, 'storage' | 'clock'>,
  queryClient: QueryClient,
  accountId: string,
): Cache => {
  const disk = createCacheDisk(services, queryClient, accountId);
  const queries = queryClient.getQueryCache();
  let stopMirroring: (() => void) | undefined;

  // These run on every store change. `getQueryData` would rebuild the hash each time.
  const home: Cache['home'] = patientId =>
    queries.get<CachedHome>(getHomeHash(patientId))?.state.data;
  const careCircle: Cache['careCircle'] = () =>
    queries.get<CareCircle>(CARE_CIRCLE_HASH)?.state.data;

  const dropPatients = (isGone: (patientId: unknown) => boolean): void =>
    queryClient.removeQueries({
      queryKey: queryKeys.patients,
      predicate: ({queryKey: [, id]}) => id !== accountId && isGone(id),
    });

  const pruneMonths = (): void =>
    queries
      .findAll({queryKey: queryKeys.patients, type: 'inactive'})
      .filter(({queryKey}) => queryKey[2] === 'history')
      .sort((a, b) =>
        String(b.queryKey[3]).localeCompare(String(a.queryKey[3])),
      )
      .slice(MONTHS_IN_MEMORY)
      .forEach(query => queries.remove(query));

  return {
    home,
    careCircle,
    month: (patientId, month) =>
      queryClient.getQueryData(queryKeys.historyMonth(patientId, month)),

    restore: async () => {
      await disk.restore();
      stopMirroring = watchQueryData(queryClient, queryKey => {
        disk.save(queryKey).catch(console.warn);
        const followed = careCircle()?.patients;
        if (followed && queryKey[0] === queryKeys.careCircle[0]) {
          dropPatients(id => !followed.some(({person}) => person.id === id));
        } else if (queryKey[2] === 'history') {
          pruneMonths();
        }
      });
    },

    putSnapshot: (snapshot, heldWhenAsked) => {
      const patientId = snapshot.patient.id;
      const held = home(patientId);
      const isOvertaken =
        held &&
        held !== heldWhenAsked &&
        snapshot.revision < held.newestRevision;
      if (!stopMirroring || isOvertaken) {
        return;
      }
      queryClient.setQueryData<CachedHome>(queryKeys.home(patientId), {
        snapshot,
        newestRevision: snapshot.revision,
      });
      void queryClient.invalidateQueries({
        queryKey: queryKeys.patient(patientId),
      });
    },

    applyPatch: async (patientId, patch) => {
      const homeKey = queryKeys.home(patientId);
      queryClient.setQueryData<CachedHome>(
        homeKey,
        held => held && patchHome(held, patch),
      );
      if (patch.dose) {
        queryClient.setQueryData<CachedMonth>(
          queryKeys.historyMonth(patientId, startOfMonth(patch.dose.localDate)),
          held =>
            held && held.revision < patch.revision
              ? {...held, doses: patchDoses(held.doses, patch)}
              : undefined,
        );
      }
      await disk.save(homeKey);
    },

    dropPatient: patientId => {
      dropPatients(id => id === patientId);
      queryClient.setQueryData<CareCircle>(
        queryKeys.careCircle,
        circle =>
          circle && {
            ...circle,
            patients: circle.patients.filter(
              ({person}) => person.id !== patientId,
            ),
          },
      );
    },

    close: () => {
      stopMirroring?.();
      stopMirroring = undefined;
      const closing = disk.close();
      queryClient.clear();
      return closing;
    },
  };
};
