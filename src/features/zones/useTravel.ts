import {isKnownZone, zonesDiffer} from '@dosewren/domain';
import {useQuery} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {useLocalisation} from '../localisation/useFormat';
import {useNow, useRuntime} from '../runtime/RuntimeProvider';
import {useAccountId} from '../session/useSession';
import {accountKey} from '../storage/keys';
import {storedFormat} from '../storage/storedFormat';
import {useViewValue} from '../view/usePatientView';

/** The zone that the phone was in when its user last chose which time to follow. */
const answerFormat = storedFormat<string | null>();

const useAnswerKey = (): string => accountKey(useAccountId(), 'travel');

/** Stops Home asking while the phone is in that zone. Null makes it ask again. */
export const useAnswerTravel = (): ((phoneZone: string | null) => void) => {
  const {services, queryClient} = useRuntime();
  const key = useAnswerKey();
  return useCallback(
    phoneZone => {
      queryClient.setQueryData([key], phoneZone);
      services.storage
        .set(key, answerFormat.encode(phoneZone))
        .catch(console.warn);
    },
    [services, queryClient, key],
  );
};

/** The phone's zone, when its clock differs from the profile's and nobody has chosen. */
export const useUnansweredZone = (): string | null => {
  const {storage} = useRuntime().services;
  const phoneZone = useLocalisation().settings.timeZone;
  const homeZone = useViewValue(useAccountId(), view => view?.patient.timeZone);
  const now = useNow();
  const key = useAnswerKey();
  const answer = useAnswerTravel();
  const {data: answeredIn, isPending} = useQuery({
    queryKey: [key],
    queryFn: async () =>
      answerFormat.decode((await storage.get(key)) ?? '') ?? null,
    staleTime: 'static',
  });

  const isKnown = isKnownZone(phoneZone);
  const matchesPhone = (zone: string | null | undefined): boolean =>
    Boolean(isKnown && zone && !zonesDiffer(zone, phoneZone, now));
  const isHome = matchesPhone(homeZone);

  useEffect(() => {
    // The trip is over, so the next one is asked about anew.
    if (isHome && answeredIn) {
      answer(null);
    }
  }, [isHome, answeredIn, answer]);

  return isKnown &&
    homeZone &&
    !isHome &&
    !isPending &&
    !matchesPhone(answeredIn)
    ? phoneZone
    : null;
};
