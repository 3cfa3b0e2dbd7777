import type {Cache} from '../cache/createCache';

/**
 * Chooses whom the app opens on, and returns to one's own Home when access to
 * the selected patient ends. Otherwise the patient never changes by itself.
 */
export const patientToShow = (
  selected: string | null,
  cache: Cache,
  accountId: string,
): string | undefined => {
  const followed = cache.careCircle()?.patients.map(({person}) => person.id);
  if (selected !== null) {
    const isGone =
      followed?.includes(selected) === false && !cache.home(selected);
    return isGone ? accountId : selected;
  }
  const medicines = cache.home(accountId)?.snapshot.medicines;
  return medicines?.some(({status}) => status === 'active')
    ? accountId
    : medicines && followed?.[0];
};
