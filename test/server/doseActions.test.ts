import {
  asNeededDose,
  DAY,
  HOUR,
  isTakenLate,
  MINUTE,
  otherTaken,
  plannedDoses,
} from '@dosewren/domain';
import {outcomeOf, signUp} from './client';
import {describeEachStore} from './eachStore';
import {daily, createTestPatient, setLink, tapOn} from './patient';

describeEachStore(start => {
  let server, ann;
  beforeEach(async () => {
    server = start();
    ann = await createTestPatient(server);
    await ann.add();
    await ann.waitUntil('08:00');
  });

  const sync = (action, dose, sentAt = server.clock.now()) =>
    ann.call('recordDose', {params: ann.params, body: {action, dose, sentAt}});

  test('a repeated clientId is answered with the stored dose, and does nothing', async () => {
    const shown = await ann.dose('08:00');
    const tap = tapOn(shown, 'taken', server.clock.now());
    const first = await sync(tap, shown);
    server.clock.advance(HOUR);
    expect(first).toMatchObject({
      stockQty: 29,
      dose: {state: 'taken', recordedBy: {id: ann.id, name: 'Ann'}},
    });
    expect(await sync(tap, shown)).toEqual(first);
  });

  test.each([
    ['take', 'taken'],
    ['skip', 'skipped'],
  ])(
    'an offline %s wins over missed, at the time of the tap',
    async (tap, state) => {
      await ann.waitUntil('11:00');
      const {dose} = await ann[tap]('08:00', {at: '08:05'});
      expect(dose).toMatchObject({state, recordedAt: ann.time('08:05')});
      expect(isTakenLate(dose)).toBe(false);
    },
  );

  test('a missed dose can be taken late', async () => {
    await ann.waitUntil('11:00');
    expect(isTakenLate((await ann.take('08:00')).dose)).toBe(true);
  });

  test.each([-400 * DAY, 3 * HOUR])(
    'a phone clock that is out by %i ms is corrected',
    async error => {
      server.clock.advance(30 * MINUTE);
      const shown = await ann.dose('08:00');
      const tap = tapOn(shown, 'taken', ann.time('08:05') + error);
      const {dose} = await sync(tap, shown, server.clock.now() + error);
      expect(dose.takenAt).toBe(ann.time('08:05'));
    },
  );

  test("yesterday's 23:30 dose is still on Home at 00:10, apart from tonight's", async () => {
    await ann.edit({schedule: daily('23:30')});
    await ann.waitUntil('2027-01-05 00:10');
    const shown = await ann.dose('2027-01-04 23:30');
    expect((await ann.home()).doses).toContainEqual({
      ...shown,
      state: 'pending',
    });
    await ann.take(shown);
    expect(await ann.day()).toEqual(['23:30 pending']);
  });

  test('a dose undone after its grace is pending for five more minutes', async () => {
    await ann.take('08:00');
    await ann.waitUntil('12:00');
    await ann.undo('08:00');
    await ann.waitUntil('12:04');
    expect((await ann.dose('08:00')).state).toBe('pending');
    await ann.waitUntil('12:05');
    expect(await ann.dose('08:00')).toMatchObject({
      state: 'missed',
      actions: [{kind: 'taken'}, {kind: 'undo'}],
    });
  });

  test('the 24 hours of an undo are judged by the tap', async () => {
    const {dose} = await ann.take('08:00');
    await ann.waitUntil('2027-01-08 12:00');
    expect(await outcomeOf(ann.undo(dose))).toBe('undo_expired');
    expect((await ann.undo(dose, {at: '2027-01-05 07:59'})).stockQty).toBe(30);
  });

  test('a correction changes the time and amount, but not the time of the tap', async () => {
    const {dose} = await ann.take('08:00');
    server.clock.advance(HOUR);
    const intake = {takenAt: ann.time('07:30'), amount: 1.5};
    expect(
      await sync(
        {...tapOn(dose, 'correct', server.clock.now()), ...intake},
        dose,
      ),
    ).toMatchObject({
      stockQty: 28.5,
      dose: {
        takenAt: intake.takenAt,
        takenAmount: 1.5,
        recordedAt: ann.time('08:00'),
      },
    });
  });

  test('when patient and caretaker both take it, it deducts once and the second is told', async () => {
    const ben = await signUp(server, 'Ben');
    await setLink(server, ann, ben, 'record');
    const shown = await ann.dose('08:00');
    await ann.take(shown, {by: ben});
    await ann.waitUntil('08:31');
    const {dose, stockQty} = await ann.take(shown);

    expect(stockQty).toBe(29);
    expect(otherTaken(dose, dose.actions[1].clientId)).toMatchObject({
      action: {by: {name: 'Ben'}, at: ann.time('08:00')},
      possibleDoubleDose: true,
    });
  });

  test.each([
    ['take', 'skip'],
    ['skip', 'take'],
  ])('a %s and then an unaware %s leave it taken', async (first, second) => {
    const shown = await ann.dose('08:00');
    await ann[first](shown);
    expect(await ann[second](shown)).toMatchObject({
      stockQty: 29,
      dose: {state: 'taken'},
    });
  });

  test('an undo cancels only what its user had seen', async () => {
    const {dose: skipped} = await ann.skip('08:00');
    await ann.take('08:00');
    expect((await ann.undo(skipped)).dose.state).toBe('taken');
  });

  test.each([
    ['edited away', () => ann.edit({schedule: daily('08:00')})],
    ['archived', () => ann.setStatus('archived')],
    ['deleted', () => ann.remove()],
  ])(
    'a queued Taken reaches History though its dose was %s',
    async (_, change) => {
      const shown = await ann.dose('20:00');
      await change();
      expect(await ann.day()).toEqual(['08:00 pending']);
      await ann.take(shown);
      expect(await ann.day()).toEqual(['08:00 pending', '20:00 taken']);
    },
  );

  test('a dose that the phone derived while the jobs were down is stored once', async () => {
    const {medicines, patient} = await ann.home();
    const [derived] = plannedDoses(
      medicines[0],
      patient,
      '2027-01-20',
      '2027-01-20',
    );
    server.clock.moveTo(derived.scheduledAt);
    expect((await ann.take(derived)).dose.kind).toBe('scheduled');
    await server.runJobs();
    expect(await ann.day()).toEqual(['08:00 taken', '20:00 pending']);
  });

  test('an undone as-needed dose is gone, and its Taken sent again does not bring it back', async () => {
    await ann.add({
      id: 'relief',
      schedule: {
        kind: 'asNeeded',
        amount: 2,
        leastGapHours: null,
        dailyMaximum: null,
      },
    });
    const intake = {clientId: 'tap', takenAt: server.clock.now(), amount: 2};
    const shown = asNeededDose(
      await ann.medicine('relief'),
      (await ann.home()).patient,
      intake,
    );
    const take = () =>
      sync({kind: 'taken', at: intake.takenAt, ...intake}, shown);
    const history = () =>
      ann.call('listDoses', {
        params: ann.params,
        query: {from: '2027-01-04', to: '2027-01-04', medicineId: 'relief'},
      });

    const {dose, stockQty} = await take();
    expect([stockQty, (await history()).doses]).toEqual([28, [dose]]);
    await ann.undo(dose);
    expect(await take()).toMatchObject({dose: null, stockQty: 30});
    expect((await history()).doses).toEqual([]);
  });

  test.each([
    [{id: 'other:0:2027-01-04'}, 'invalid_input'],
    [{id: 'other:0:2027-01-04', medicineId: 'other'}, 'not_found'],
  ])('a dose shown as %j is %s', async (shown, outcome) => {
    expect(
      await outcomeOf(ann.take({...(await ann.dose('08:00')), ...shown})),
    ).toBe(outcome);
  });
});
