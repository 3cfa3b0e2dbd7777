import type {MedicineName} from '../contract/alerts';

/** Metformin 500 mg */
export const formatMedicineName = ({name, strength}: MedicineName): string =>
  strength ? `${name} ${strength}` : name;

/** New York */
export const formatTimeZoneName = (timeZone: string): string =>
  timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
