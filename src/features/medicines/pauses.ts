import {
  isCurrent,
  isPaused,
  type LocalDate,
  type Medicine,
  type Pause,
} from '@dosewren/domain';

export type PauseGroup = Pause & {medicines: Medicine[]};

/**
 * Groups the medicines that were paused together, so that resuming after
 * a hospital stay does not restart a medicine that was paused before it.
 */
export const groupByPause = (
  medicines: readonly Medicine[],
  today: LocalDate,
): PauseGroup[] => {
  const groups = new Map<string, PauseGroup>();
  for (const medicine of medicines) {
    if (medicine.pause && isPaused(medicine, today)) {
      const key = `${medicine.pause.startedAt}/${medicine.pause.resumesOn}`;
      const group = groups.get(key) ?? {...medicine.pause, medicines: []};
      group.medicines.push(medicine);
      groups.set(key, group);
    }
  }
  return [...groups.values()];
};

export const canPause = (medicine: Medicine, today: LocalDate): boolean =>
  isCurrent(medicine, today) && !isPaused(medicine, today);
