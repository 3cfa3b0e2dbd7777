import {addMonths} from '@dosewren/domain';
import {historyMonthQuery} from '../../src/features/cache/queries';
import {queryKeys} from '../../src/features/cache/queryKeys';
import {isDateCached} from '../../src/features/history/cacheCoverage';
import {daily} from '../server/patient';
import {createHousehold} from './household';

let ann, phone;
beforeEach(async () => {
  ({ann, phone} = await createHousehold());
});

const getHomeKey = () => `account/${ann.id}/cache/patient/${ann.id}/home`;
const readHistory = (from, to) =>
  phone.runtime.views.historyReader(ann.id, {from, to})();
const fetchMonth = async month => {
  const {queryClient, api} = phone.runtime;
  await queryClient.query(historyMonthQuery(api, ann.id, month));
  await phone.waitUntilIdle();
};
const relaunchAppAt = async time => {
  phone.kill();
  await ann.waitUntil(time);
  await phone.launch();
};

test('a tap, its reply and the refetch replace only that dose and its medicine', async () => {
  await ann.add({id: 'aspirin', name: 'Aspirin', schedule: daily('09:00')});
  await phone.runSync();
  const before = phone.getView();
  await phone.runSync();
  expect(phone.getView()).toBe(before);

  await phone.takeDose('08:00');
  const after = phone.getView();
  expect(after.doses.filter(dose => !before.doses.includes(dose))).toEqual([
    phone.getDose('08:00'),
  ]);
  expect(
    after.medicines.filter(medicine => !before.medicines.includes(medicine)),
  ).toMatchObject([{id: 'metformin'}]);
  expect(after.patient).toBe(before.patient);
});

test('a dose taken offline from cached history has no intermediate state', async () => {
  await relaunchAppAt('2027-01-20 07:00');
  await fetchMonth('2027-01-01');
  await phone.setOnline(false);
  await phone.launch();
  const readFirstDay = () => readHistory('2027-01-04', '2027-01-04');
  expect(readFirstDay().map(({state}) => state)).toEqual(['missed', 'missed']);

  const observedStates = new Set();
  phone.runtime.views.subscribe(() =>
    observedStates.add(`${readFirstDay()[0].state} ${phone.getStock()}`),
  );
  await phone.takeDose(readFirstDay()[0]);
  await phone.setOnline(true);
  expect([...observedStates]).toEqual(['taken 29']);
  expect(readFirstDay()).toEqual(await ann.doses('2027-01-04'));
});

test('a stale cached month does not show a taken dose as missed', async () => {
  await fetchMonth('2027-01-01');
  await ann.take('2027-01-05 08:00');
  await relaunchAppAt('2027-01-20 07:00');
  await phone.takeDose('08:00');
  expect(readHistory('2027-01-05', '2027-01-05')).toEqual([]);

  await fetchMonth('2027-01-01');
  expect(readHistory('2027-01-01', '2027-01-31')).toEqual(
    await ann.doses('2027-01-01', '2027-01-31'),
  );
});

test('a month is refetched if a tap was recorded during its request', async () => {
  const releaseReply = phone.transport.delayNextReply('listDoses');
  const pendingFetch = fetchMonth('2027-01-01');
  await phone.waitUntilIdle();
  await phone.takeDose('08:00');
  releaseReply();
  await pendingFetch;
  expect(
    phone.transport.sentRoutes.filter(name => name === 'listDoses'),
  ).toHaveLength(2);
});

test("history derived during a long offline period equals the server's", async () => {
  await phone.setOnline(false);
  await relaunchAppAt('2027-03-20 12:00');
  const summariseDoses = doses =>
    doses.map(({id, scheduledAt, state}) => [id, scheduledAt, state]);
  expect(summariseDoses(readHistory('2027-02-01', '2027-03-20'))).toEqual(
    summariseDoses(await ann.doses('2027-02-01', '2027-03-20')),
  );
});

test('browsing years of history keeps three months on disk and twelve in memory', async () => {
  for (let monthsAgo = 0; monthsAgo < 30; monthsAgo++) {
    await fetchMonth(addMonths('2027-01-01', -monthsAgo));
  }
  const listStoredMonths = () =>
    [...phone.disk.values.keys()].flatMap(
      key => key.split('/history/')[1] ?? [],
    );
  expect(listStoredMonths()).toEqual([
    '2027-01-01',
    '2026-12-01',
    '2026-11-01',
  ]);
  expect(
    phone.runtime.queryClient.getQueriesData({
      queryKey: ['patient', ann.id, 'history'],
    }),
  ).toHaveLength(12);

  await relaunchAppAt('2027-03-02 07:00');
  expect(listStoredMonths()).toEqual(['2027-01-01']);
});

const syncLargeSnapshot = async () => {
  await ann.changeSettings({notificationsEnabled: false});
  const schedule = daily(
    ...[8, 10, 12, 14, 16, 18, 20, 22].map(hour =>
      `${hour}:00`.padStart(5, '0'),
    ),
  );
  for (let count = 0; count < 40; count++) {
    await ann.add({id: `medicine${count}`, schedule});
  }
  await phone.runSync();
};

test('a very large snapshot is stored without its later days, and reads back the same', async () => {
  await syncLargeSnapshot();
  const {doses} = phone.getView();
  expect(phone.disk.values.get(getHomeKey()).length).toBeLessThan(
    JSON.stringify(doses).length / 2,
  );

  await phone.setOnline(false);
  await phone.launch();
  expect(phone.getView().doses).toEqual(doses);
});

test('a very large snapshot read from disk covers no day before yesterday', async () => {
  await relaunchAppAt('2027-01-20 07:00');
  await syncLargeSnapshot();
  await phone.setOnline(false);
  await phone.launch();
  const home = phone.runtime.queryClient.getQueryData(queryKeys.home(ann.id));
  expect(isDateCached('2027-01-19', home, undefined)).toBe(true);
  expect(isDateCached('2027-01-18', home, undefined)).toBe(false);
});

test('the phone accepts the lower revision of a server restored from a backup', async () => {
  const stored = JSON.parse(phone.disk.values.get(getHomeKey()));
  stored.data.newestRevision = stored.data.snapshot.revision = 1_000;
  stored.data.snapshot.medicines[0].stockQty = 3;
  phone.disk.values.set(getHomeKey(), JSON.stringify(stored));
  await phone.launch();
  expect(phone.getStock()).toBe(30);
});
