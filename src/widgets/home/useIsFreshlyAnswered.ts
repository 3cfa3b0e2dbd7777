import {seenAnswerIds, type Dose} from '@dosewren/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../../shared/ports/ServicesContext';

/**
 * Tells which doses were answered while the user was looking. Their rows keep
 * their height until the user has left, so the list never closes up under a finger.
 */
export const useIsFreshlyAnswered = (
  doses: readonly Dose[],
): ((dose: Dose) => boolean) => {
  const {lifecycle} = useServices();
  const navigation = useNavigation();
  const answersNow = (): Set<string> => new Set(doses.flatMap(seenAnswerIds));
  const [earlier, setEarlier] = useState(answersNow);
  const closeUp = useEffectEvent(() => setEarlier(answersNow()));

  useEffect(() => lifecycle.onChange(() => closeUp()), [lifecycle]);
  useEffect(
    () => navigation.addListener('blur', () => closeUp()),
    [navigation],
  );

  return dose => seenAnswerIds(dose).some(id => !earlier.has(id));
};
