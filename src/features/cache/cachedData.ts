import type {Dose, LocalDate, Medicine, Snapshot} from '@dosewren/domain';

export type CachedHome = {
  /** Whole at its own revision, then patched by the replies to our actions. */
  snapshot: Snapshot;
  /** The revision of the last patch. An older snapshot would undo it. */
  newestRevision: number;
  /** The original `generatedThrough`, if later days were omitted on disk. */
  serverGeneratedThrough?: LocalDate;
};

export type CachedMonth = {revision: number; doses: Dose[]};

/** What the reply to one action says has become of its medicine and dose. */
export type Patch = {
  revision: number;
  medicine: Pick<Medicine, 'id'> & Partial<Medicine>;
  dose?: Pick<Dose, 'id' | 'localDate'> & {stored: Dose | null};
};

export const patchDoses = (doses: Dose[], {dose}: Patch): Dose[] =>
  dose
    ? doses.filter(({id}) => id !== dose.id).concat(dose.stored ?? [])
    : doses;

export const patchHome = (home: CachedHome, patch: Patch): CachedHome =>
  patch.revision < home.newestRevision
    ? home
    : {
        ...home,
        newestRevision: patch.revision,
        snapshot: {
          ...home.snapshot,
          doses: patchDoses(home.snapshot.doses, patch),
          medicines: home.snapshot.medicines.map(medicine =>
            medicine.id === patch.medicine.id
              ? {...medicine, ...patch.medicine}
              : medicine,
          ),
        },
      };
