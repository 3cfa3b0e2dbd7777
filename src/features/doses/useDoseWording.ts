import {zonesDiffer} from '@dosewren/domain';
import {useLocalisation} from '../localisation/useFormat';
import {useNow} from '../runtime/RuntimeProvider';
import {useAccountId} from '../session/useSession';
import {createDoseWording, type DoseWording} from './doseWording';

export const useDoseWording = (): DoseWording =>
  createDoseWording(useLocalisation(), useAccountId());

/** Names a zone whose clocks differ from this phone's. */
export const useZoneLabel = (timeZone: string): string | undefined => {
  const wording = useDoseWording();
  return zonesDiffer(timeZone, useLocalisation().settings.timeZone, useNow())
    ? wording.zone(timeZone)
    : undefined;
};
