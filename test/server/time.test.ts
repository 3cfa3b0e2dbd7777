import {HOUR} from '@dosewren/domain';
import {describeEachStore} from './eachStore';
import {daily, createTestPatient} from './patient';

const inUtc = ({scheduledAt}) =>
  new Date(scheduledAt).toISOString().slice(11, 16);

describeEachStore(start => {
  test.each([
    ['2027-03-13', ['08:00'], ['13:00']],
    ['2027-03-14', ['08:00'], ['12:00']],
    ['2027-03-14', ['02:30'], ['07:30']],
    ['2027-03-14', ['02:30', '03:30'], ['07:30', '07:30']],
    ['2027-11-07', ['01:30'], ['05:30']],
  ])('on %s in New York, %j is %j in UTC', async (date, times, utc) => {
    const ann = await createTestPatient(start());
    await ann.add({schedule: daily(...times), startDate: date});
    await ann.waitUntil(`${date} 00:00`);
    expect((await ann.doses()).map(inUtc)).toEqual(utc);
  });

  test('a new zone moves future doses, and leaves recorded ones', async () => {
    const ann = await createTestPatient(start());
    await ann.add();
    await ann.waitUntil('08:00');
    const {dose} = await ann.take('08:00');
    const {doses} = await ann.changeSettings({timeZone: 'America/Los_Angeles'});

    expect(doses).toHaveLength(16);
    expect(doses).toContainEqual(dose);
    expect((await ann.doses()).map(inUtc)).toEqual(['13:00', '04:00']);
  });

  test('from Auckland to Honolulu the date repeats, with its doses, and none is doubled later', async () => {
    const server = start();
    const ann = await createTestPatient(server, 'Ann', {
      timeZone: 'Pacific/Auckland',
    });
    await ann.add();
    await ann.waitUntil('2027-01-05 20:00');
    await ann.take('20:00');
    server.clock.advance(9 * HOUR);
    await ann.changeSettings({timeZone: 'Pacific/Honolulu'});
    expect(await ann.day('2027-01-05')).toEqual([
      '08:00 missed',
      '20:00 taken',
      '08:00 pending',
      '20:00 pending',
    ]);

    await ann.waitUntil('2027-01-20 07:00');
    expect(await ann.doses('2027-01-06', '2027-01-25')).toHaveLength(40);
  });
});
