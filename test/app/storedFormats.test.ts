import {queryKeys} from '../../src/features/cache/queryKeys';
import version1 from './fixtures/storedVersion1.json';
import {createHousehold} from './household';

// The fixture is a dump of a phone's storage. Never edit it: add a migration instead.
test('storage in format version 1 is still usable', async () => {
  const {ann, phone} = await createHousehold();
  phone.kill();
  const serialiseFixture = value =>
    JSON.stringify(value)
      .replaceAll('ANN', ann.id)
      .replace('refresh-token', ann.tokens.refreshToken);
  phone.keychain.secret = serialiseFixture(version1.keychain);
  phone.disk.values = new Map(
    Object.entries(version1.disk).map(([key, value]) => [
      key.replaceAll('ANN', ann.id),
      serialiseFixture(value),
    ]),
  );
  await ann.waitUntil('2027-01-05 08:30');

  await phone.setOnline(false);
  await phone.launch();
  expect(phone.getSessionStatus()).toBe('signedIn');
  expect([
    phone.describeToday(),
    phone.getStock(),
    phone.countUnsynced(),
  ]).toEqual([['08:00 taken'], 38, 2]);
  expect(phone.describeNotices()).toMatchObject([{title: 'Already recorded'}]);
  const getCachedData = key => phone.runtime.queryClient.getQueryData(key);
  expect(
    getCachedData(queryKeys.historyMonth(ann.id, '2027-01-01')).doses,
  ).toHaveLength(3);
  expect(getCachedData(queryKeys.labels(ann.id))).toMatchObject([
    {name: 'Metformin'},
  ]);
  expect(getCachedData(queryKeys.supportDesk).opensAt).toBe('09:00');

  await phone.setOnline(true);
  expect(phone.countUnsynced()).toBe(0);
  expect(phone.getDose('08:00').takenAt).toBe(ann.time('07:30'));
});
