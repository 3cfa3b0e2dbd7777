import type {Cache} from '../cache/createCache';

/**
 * Keeps `selectedPatientId` unless access to it was revoked, and then returns
 * `accountId`. With no selection, returns `accountId` if it has an active
 * medicine, or else the first linked patient, if one is cached.
 */
export const resolveSelectedPatient = (
  selectedPatientId: string | null,
  cache: Cache,
  accountId: string,
): string | undefined => {
  const linkedPatientIds = cache
    .careCircle()
    ?.patients.map(({person}) => person.id);
  if (selectedPatientId !== null) {
    const isAccessRevoked =
      linkedPatientIds?.includes(selectedPatientId) === false &&
      !cache.home(selectedPatientId);
    return isAccessRevoked ? accountId : selectedPatientId;
  }
  const medicines = cache.home(accountId)?.snapshot.medicines;
  return medicines?.some(({status}) => status === 'active')
    ? accountId
    : medicines && linkedPatientIds?.[0];
};
