import {isKnownZone, zoneNames} from '@dosewren/domain';
import {foldForSearch} from '../localisation/foldForSearch';

const cityOf = (zone: string): string => zone.slice(zone.lastIndexOf('/') + 1);

// `Etc/GMT+5` is five hours behind, and `EST` has no summer time: both mislead.
const isPlace = (zone: string): boolean =>
  zone === 'UTC' || (/[a-z]/.test(cityOf(zone)) && !zone.startsWith('Etc/'));

/** The zones whose names hold every typed word: `first` ones, then by city. */
export const searchZones = (
  query: string,
  first: readonly string[],
): string[] => {
  const words = foldForSearch(query).split(/[\s,./_-]+/);
  const places = zoneNames()
    .filter(isPlace)
    .sort((a, b) => (`${cityOf(a)} ${a}` < `${cityOf(b)} ${b}` ? -1 : 1));
  // A city can have several names for one zone.
  const byCity = new Map<string, string>();
  for (const zone of [...first.filter(isKnownZone), ...places]) {
    const name = zone.toLowerCase();
    if (!byCity.has(cityOf(zone)) && words.every(word => name.includes(word))) {
      byCity.set(cityOf(zone), zone);
    }
  }
  return [...byCity.values()];
};
