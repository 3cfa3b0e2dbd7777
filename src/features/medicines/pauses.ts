import {
  isCurrent,
  isPaused,
  type LocalDate,
  type Medicine,
} from '@dosewren/domain';

export type SharedPause = {resumesOn: LocalDate | null; medicines: Medicine[]};

/** The paused medicines, gathered by the day that they resume. */
export const pausesOf = (
  medicines: readonly Medicine[],
  today: LocalDate,
): SharedPause[] => {
  const paused = medicines.filter(medicine => isPaused(medicine, today));
  const endOf = ({pause}: Medicine): LocalDate | null =>
    pause?.resumesOn ?? null;
  return [...new Set(paused.map(endOf))].map(resumesOn => ({
    resumesOn,
    medicines: paused.filter(medicine => endOf(medicine) === resumesOn),
  }));
};

export const canPause = (medicine: Medicine, today: LocalDate): boolean =>
  isCurrent(medicine, today) && !isPaused(medicine, today);
