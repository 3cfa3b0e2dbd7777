import {FIRST_PHONE} from './standIns/disk';

/** `?phone=2` is another phone in the same browser. */
export const phoneName =
  new URLSearchParams(window.location.search).get('phone') ?? FIRST_PHONE;
