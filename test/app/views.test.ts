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

const homeKey = () => `account/${ann.id}/cache/patient/${ann.id}/home`;
const history = (from, to) =>
  phone.runtime.views.historyReader(ann.id, {from, to})();
const readMonth = async month => {
  const {queryClient, api} = phone.runtime;
  await queryClient.query(historyMonthQuery(api, ann.id, month));
  await phone.settled();
};
const reopenAt = async when => {
  phone.kill();
  await ann.waitUntil(when);
  await phone.launch();
};

test('a tap, its reply and the refetch replace only that dose and its medicine', async () => {
  await ann.add({id: 'aspirin', name: 'Aspirin', schedule: daily('09:00')});
  await phone.sync();
  const before = phone.view();
  await phone.sync();
  expect(phone.view()).toBe(before);

  await phone.take('08:00');
  const after = phone.view();
  expect(after.doses.filter(dose => !before.doses.includes(dose))).toEqual([
    phone.dose('08:00'),
  ]);
  expect(
    after.medicines.filter(each => !before.medicines.includes(each)),
  ).toMatchObject([{id: 'metformin'}]);
  expect(after.patient).toBe(before.patient);
});

test('an old dose is taken late from cached history, offline, and never flickers', async () => {
  await reopenAt('2027-01-20 07:00');
  await readMonth('2027-01-01');
  await phone.setOnline(false);
  await phone.launch();
  const firstDay = () => history('2027-01-04', '2027-01-04');
  expect(firstDay().map(({state}) => state)).toEqual(['missed', 'missed']);

  const seen = new Set();
  phone.runtime.views.subscribe(() =>
    seen.add(`${firstDay()[0].state} ${phone.stock()}`),
  );
  await phone.take(firstDay()[0]);
  await phone.setOnline(true);
  expect([...seen]).toEqual(['taken 29']);
  expect(firstDay()).toEqual(await ann.doses('2027-01-04'));
});

test('an old copy of a month never calls a dose missed that was taken since', async () => {
  await readMonth('2027-01-01');
  await ann.take('2027-01-05 08:00');
  await reopenAt('2027-01-20 07:00');
  await phone.take('08:00');
  expect(history('2027-01-05', '2027-01-05')).toEqual([]);

  await readMonth('2027-01-01');
  expect(history('2027-01-01', '2027-01-31')).toEqual(
    await ann.doses('2027-01-01', '2027-01-31'),
  );
});

test('a month that a tap overtook is read again', async () => {
  const release = phone.wire.hold('listDoses');
  const reading = readMonth('2027-01-01');
  await phone.settled();
  await phone.take('08:00');
  release();
  await reading;
  expect(phone.wire.sent.filter(name => name === 'listDoses')).toHaveLength(2);
});

test('history has every day of a long time offline, as the server will have it', async () => {
  await phone.setOnline(false);
  await reopenAt('2027-03-20 12:00');
  const essence = doses =>
    doses.map(({id, scheduledAt, state}) => [id, scheduledAt, state]);
  expect(essence(history('2027-02-01', '2027-03-20'))).toEqual(
    essence(await ann.doses('2027-02-01', '2027-03-20')),
  );
});

test('browsing years of history keeps three months on disk and twelve in memory', async () => {
  for (let back = 0; back < 30; back++) {
    await readMonth(addMonths('2027-01-01', -back));
  }
  const storedMonths = () =>
    [...phone.disk.values.keys()].flatMap(
      key => key.split('/history/')[1] ?? [],
    );
  expect(storedMonths()).toEqual(['2027-01-01', '2026-12-01', '2026-11-01']);
  expect(
    phone.runtime.queryClient.getQueriesData({
      queryKey: ['patient', ann.id, 'history'],
    }),
  ).toHaveLength(12);

  await reopenAt('2027-03-02 07:00');
  expect(storedMonths()).toEqual(['2027-01-01']);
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
  await phone.sync();
};

test('a very large snapshot is stored without its later days, and reads back the same', async () => {
  await syncLargeSnapshot();
  const {doses} = phone.view();
  expect(phone.disk.values.get(homeKey()).length).toBeLessThan(
    JSON.stringify(doses).length / 2,
  );

  await phone.setOnline(false);
  await phone.launch();
  expect(phone.view().doses).toEqual(doses);
});

test('a very large snapshot read from disk covers no day before yesterday', async () => {
  await reopenAt('2027-01-20 07:00');
  await syncLargeSnapshot();
  await phone.setOnline(false);
  await phone.launch();
  const home = phone.runtime.queryClient.getQueryData(queryKeys.home(ann.id));
  expect(isDateCached('2027-01-19', home, undefined)).toBe(true);
  expect(isDateCached('2027-01-18', home, undefined)).toBe(false);
});

test('the phone follows a server that was restored from a backup', async () => {
  const stored = JSON.parse(phone.disk.values.get(homeKey()));
  stored.data.newestRevision = stored.data.snapshot.revision = 1_000;
  stored.data.snapshot.medicines[0].stockQty = 3;
  phone.disk.values.set(homeKey(), JSON.stringify(stored));
  await phone.launch();
  expect(phone.stock()).toBe(30);
});
