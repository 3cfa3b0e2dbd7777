import {
  byDueTime,
  changeSettings,
  nextDoses,
  previewChange,
  regimenAfter,
  type ChangePreview,
  type Dose,
  type Instant,
  type Regimen,
} from '@dosewren/domain';

const DOSES_SHOWN = 3;

export const previewZone = (
  regimen: Regimen,
  timeZone: string,
  now: Instant,
): ChangePreview =>
  previewChange(regimen, changeSettings(regimen, {timeZone}, now), now);

/** The next few doses if the patient lived by this zone. */
export const nextDosesIn = (
  regimen: Regimen,
  timeZone: string,
  now: Instant,
): Dose[] => {
  const after = regimenAfter(regimen, changeSettings(regimen, {timeZone}, now));
  return after.medicines
    .flatMap(medicine => nextDoses(after, medicine, now, DOSES_SHOWN))
    .sort(byDueTime)
    .slice(0, DOSES_SHOWN);
};
