import type {Person} from '@dosewren/domain';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useCareCircle} from '../cache/useServerData';
import {useSelectedPatient} from '../view/useSelectedPatient';

/** Calls `listener` when the selected patient leaves the care circle. */
export const useOnAccessEnded = (listener: (patient: Person) => void): void => {
  const patients = useCareCircle().data?.patients;
  const selectedPatient = useSelectedPatient().followed?.person;
  const previousPatientRef = useRef(selectedPatient);
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const previousPatient = previousPatientRef.current;
    previousPatientRef.current = selectedPatient;
    if (
      previousPatient &&
      patients?.every(({person}) => person.id !== previousPatient.id)
    ) {
      notifyListener(previousPatient);
    }
  }, [patients, selectedPatient]);
};
