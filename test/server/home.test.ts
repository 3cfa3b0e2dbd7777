import {daysLeft, MINUTE, recentActivity} from '@dosewren/domain';
import {send, signUp} from './client';
import {describeEachStore} from './eachStore';
import {daily, createTestPatient, setLink} from './patient';

describeEachStore(start => {
  let server, ann;
  beforeEach(async () => {
    server = start();
    ann = await createTestPatient(server);
    await ann.add();
  });

  test('a first medicine has two doses today, a week more, and 15 days left', async () => {
    const {doses, medicines, patient} = await ann.home();
    expect(await ann.day()).toEqual(['08:00 pending', '20:00 pending']);
    expect(doses).toHaveLength(16);
    expect(patient.generatedThrough).toBe('2027-01-11');
    expect(daysLeft(medicines[0], doses, '2027-01-04')).toBe(15);
  });

  test('answers 204 until something changes', async () => {
    const {revision} = await ann.home();
    const input = {params: ann.params, query: {revision}};
    const unchanged = await send(
      server,
      'getHome',
      input,
      ann.tokens.sessionToken,
    );
    expect([unchanged.statusCode, unchanged.body]).toEqual([204, '']);

    const reply = await ann.take('08:00');
    expect(reply.revision).toBe(revision + 1);
    expect(await ann.call('getHome', input)).toMatchObject({
      revision: reply.revision,
      medicines: [{stockQty: 29}],
    });
  });

  test('stock and doses agree when a Taken lands between their reads', async () => {
    const {listKept} = server.store.medicines;
    jest
      .spyOn(server.store.medicines, 'listKept')
      .mockImplementationOnce(async patientId => {
        const stale = await listKept(patientId);
        await ann.take('08:00');
        return stale;
      });
    const raced = await ann.home();
    expect(raced.medicines).toMatchObject([{stockQty: 29}]);
    expect(raced).toEqual(await ann.home());
  });

  test('stays small after months, but keeps the last taken dose of each medicine', async () => {
    await ann.take('08:00');
    await ann.waitUntil('20:00');
    const {dose} = await ann.take('20:00');
    await ann.waitUntil('2027-06-01 07:00');

    const {doses} = await ann.home();
    // Nine days, three older ones of the last five events, and the taken one.
    expect(doses).toHaveLength(9 * 2 + 3 + 1);
    expect(doses.filter(({state}) => state === 'taken')).toEqual([dose]);
  });

  test('keeps the last five events, however old', async () => {
    await ann.edit({schedule: daily('08:00'), endDate: '2027-01-10'});
    await ann.waitUntil('2027-03-01 07:00');

    const {doses} = await ann.home();
    expect(doses).toHaveLength(5);
    expect(
      recentActivity(doses).map(({localDate}) => localDate.slice(-2)),
    ).toEqual(['10', '09', '08', '07', '06']);
  });

  test("only the patient's own reads count as a sync", async () => {
    const ben = await signUp(server, 'Ben');
    await setLink(server, ann, ben, 'record');
    await ann.waitUntil('08:00');
    const {revision} = await ann.take('08:00', {by: ben});
    await ann.home(ben);
    expect(await server.store.patients.find(ann.id)).toMatchObject({
      syncedAt: ann.time('07:00'),
      syncedRevision: revision - 1,
    });

    await ann.home();
    expect(await server.store.patients.find(ann.id)).toMatchObject({
      syncedAt: ann.time('08:00'),
      syncedRevision: revision,
    });
  });

  test('a phone that keeps up causes a write only every five minutes', async () => {
    const noteSynced = jest.spyOn(server.store.patients, 'noteSynced');
    await ann.take('08:00');
    for (let minute = 1; minute <= 10; minute++) {
      server.clock.advance(MINUTE);
      await ann.home();
    }
    expect(noteSynced).toHaveBeenCalledTimes(2);
  });
});
