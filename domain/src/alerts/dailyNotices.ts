import type {TimeOfDay} from '../model/primitives';

/** The local time of refill and pause notices, on the server and the phone. */
export const DAILY_NOTICE_TIME: TimeOfDay = '09:00';
