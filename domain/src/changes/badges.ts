import type {Medicine} from '../model/medicine';

export const BADGE_HUES = 8;

/** The lowest unused badge, in a hue that the fewest active medicines have. */
export const freeBadge = (medicines: readonly Medicine[]): number => {
  const used = new Set(medicines.map(medicine => medicine.badge));
  const usesOfHue = Array.from(
    {length: BADGE_HUES},
    (_, hue) =>
      medicines.filter(
        ({status, badge}) => status === 'active' && badge % BADGE_HUES === hue,
      ).length,
  );
  const fewest = Math.min(...usesOfHue);
  let badge = 0;
  while (used.has(badge) || usesOfHue[badge % BADGE_HUES] !== fewest) {
    badge += 1;
  }
  return badge;
};
