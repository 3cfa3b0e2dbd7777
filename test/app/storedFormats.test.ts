import {queryKeys} from '../../src/features/cache/queryKeys';
import version1 from './fixtures/storedVersion1.json';
import {createHousehold} from './household';

// The fixture is what a phone holds. Never edit it: add a migration instead.
test('a phone that stored version 1 opens offline, and then sends what waited', async () => {
  const {ann, phone} = await createHousehold();
  phone.kill();
  const textOf = value =>
    JSON.stringify(value)
      .replaceAll('ANN', ann.id)
      .replace('refresh-token', ann.tokens.refreshToken);
  phone.keychain.secret = textOf(version1.keychain);
  phone.disk.values = new Map(
    Object.entries(version1.disk).map(([key, value]) => [
      key.replaceAll('ANN', ann.id),
      textOf(value),
    ]),
  );
  await ann.waitUntil('2027-01-05 08:30');

  await phone.setOnline(false);
  await phone.launch();
  expect(phone.status()).toBe('signedIn');
  expect([phone.day(), phone.stock(), phone.unsynced()]).toEqual([
    ['08:00 taken'],
    38,
    2,
  ]);
  expect(phone.notices()).toMatchObject([{title: 'Already recorded'}]);
  const cached = key => phone.runtime.queryClient.getQueryData(key);
  expect(
    cached(queryKeys.historyMonth(ann.id, '2027-01-01')).doses,
  ).toHaveLength(3);
  expect(cached(queryKeys.labels(ann.id))).toMatchObject([{name: 'Metformin'}]);
  expect(cached(queryKeys.supportDesk).opensAt).toBe('09:00');

  await phone.setOnline(true);
  expect(phone.unsynced()).toBe(0);
  expect(phone.dose('08:00').takenAt).toBe(ann.time('07:30'));
});
