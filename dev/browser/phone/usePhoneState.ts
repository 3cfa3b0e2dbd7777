import {useEffect, useState} from 'react';
import type {DevPhone, PhoneState} from './devPhone';

export const usePhoneState = (phone: DevPhone): PhoneState => {
  const [state, setState] = useState(phone.state);

  useEffect(() => {
    const refresh = (): void => setState(phone.state());
    const ticker = setInterval(refresh, 1000);
    const unsubscribe = phone.subscribe(refresh);
    refresh();
    return () => {
      clearInterval(ticker);
      unsubscribe();
    };
  }, [phone]);

  return state;
};
