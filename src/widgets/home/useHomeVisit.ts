import {seenAnswerIds, type Dose, type Instant} from '@dosewren/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {HomeVisit} from '../../features/home/collapsedDoses';
import {useServices} from '../../shared/ports/ServicesContext';

type VisitStart = {startedAt: Instant; answerIds: Set<string>};

/** Starts a new visit when Home loses focus or the app's foreground state changes. */
export const useHomeVisit = (doses: readonly Dose[]): HomeVisit => {
  const {clock, lifecycle} = useServices();
  const navigation = useNavigation();
  const captureStart = (): VisitStart => ({
    startedAt: clock.now(),
    answerIds: new Set(doses.flatMap(seenAnswerIds)),
  });
  const [{startedAt, answerIds}, setStart] = useState(captureStart);
  const restartVisit = useEffectEvent(() => setStart(captureStart()));

  useEffect(() => lifecycle.onChange(() => restartVisit()), [lifecycle]);
  useEffect(
    () => navigation.addListener('blur', () => restartVisit()),
    [navigation],
  );

  return {
    startedAt,
    isAnsweredDuringVisit: dose =>
      seenAnswerIds(dose).some(id => !answerIds.has(id)),
  };
};
