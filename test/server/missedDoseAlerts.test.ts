import {limits} from '@dosewren/domain';
import {runJobs} from '../../server/src/jobs/runJobs';
import {
  addCaretaker,
  createPushSenderMock,
  listAlerts,
  registerPush,
} from './care';
import {describeEachStore} from './eachStore';
import {daily, createTestPatient, tapOn} from './patient';

describeEachStore(start => {
  let server, pushSender, ann, ben;
  beforeEach(async () => {
    pushSender = createPushSenderMock();
    server = start({pushSender});
    ann = await createTestPatient(server);
    await ann.add({stockQty: 1_000});
    ben = await addCaretaker(server, ann);
    await registerPush(ben);
  });

  const listPushTitles = () =>
    pushSender.listMessages(ben).map(({title}) => title);
  const addAspirin = () =>
    ann.add({id: 'aspirin', name: 'Aspirin', strength: null});

  describe('a missed dose', () => {
    test('alerts the caretaker when its grace period ends', async () => {
      await ann.waitUntil('08:59');
      expect(await listAlerts(ben)).toEqual([]);
      await ann.waitUntil('09:00');
      expect(await listAlerts(ben)).toMatchObject([
        {
          kind: 'missedDoses',
          person: {id: ann.id, name: 'Ann'},
          patientId: ann.id,
          firstDueAt: ann.time('08:00'),
          doses: [{name: 'Metformin', state: 'missed'}],
          isResolved: false,
          isRead: false,
        },
      ]);
      expect(listPushTitles()).toEqual(['Ann missed a dose']);
    });

    test('alerts every caretaker, and not the patient', async () => {
      const cy = await addCaretaker(server, ann, 'Cy');
      await ann.waitUntil('09:00');
      expect(await listAlerts(ben, 'missedDoses')).toHaveLength(1);
      expect(await listAlerts(cy, 'missedDoses')).toHaveLength(1);
      expect(await listAlerts(ann, 'missedDoses')).toEqual([]);
    });

    test('shares one alert with the doses missed at the same time', async () => {
      await addAspirin();
      await ann.waitUntil('09:00');
      expect(await listAlerts(ben)).toMatchObject([
        {doses: [{name: 'Aspirin'}, {name: 'Metformin'}]},
      ]);
      expect(listPushTitles()).toEqual(['Ann missed 2 doses']);
    });

    test('is not reported again by later runs', async () => {
      await ann.waitUntil('09:00');
      await ann.waitUntil('09:00');
      await ann.waitUntil('12:00');
      expect(listPushTitles()).toHaveLength(1);
    });

    test.each([
      ['2027-01-06', 6],
      ['2027-03-04', 120],
    ])(
      'after downtime until %s is in one summary of %i',
      async (date, count) => {
        await ann.waitUntil(`${date} 23:00`);
        const alerts = await listAlerts(ben);
        expect(alerts).toMatchObject([
          {
            counts: {missed: count},
            firstDueAt: ann.time('2027-01-04 08:00'),
            lastDueAt: ann.time('20:00'),
          },
        ]);
        expect(alerts[0].doses).toHaveLength(
          Math.min(count, limits.dosesPerAlert),
        );
        expect(listPushTitles()).toEqual([`Ann missed ${count} doses`]);
      },
    );

    test('that an edit moved into the past alerts one grace period later', async () => {
      await ann.take('08:00');
      await ann.waitUntil('14:00');
      await ann.edit({schedule: daily('08:00', '12:00')});
      await ann.waitUntil('14:59');
      expect(await listAlerts(ben)).toEqual([]);
      await ann.waitUntil('15:00');
      expect(await listAlerts(ben)).toMatchObject([
        {firstDueAt: ann.time('14:00')},
      ]);
    });

    test('that a zone change moved into the past alerts one grace period later', async () => {
      await ann.changeSettings({timeZone: 'Europe/London'});
      await ann.waitUntil('12:59');
      expect(await listAlerts(ben)).toEqual([]);
      await ann.waitUntil('13:00');
      expect(await listAlerts(ben)).toMatchObject([
        {timeZone: 'Europe/London'},
      ]);
    });

    test('undone after its grace period alerts five minutes later', async () => {
      await ann.take('08:00');
      await ann.waitUntil('10:00');
      await ann.undo('08:00');
      await ann.waitUntil('10:04');
      expect(listPushTitles()).toEqual([]);
      await ann.waitUntil('10:05');
      expect(listPushTitles()).toEqual(['Ann missed a dose']);
    });
  });

  describe('no alert is raised', () => {
    test.each(['take', 'skip'])(
      'after a %s within the grace period',
      async action => {
        await ann.waitUntil('08:59');
        await ann[action]('08:00');
        await ann.waitUntil('09:30');
        expect(await listAlerts(ben)).toEqual([]);
      },
    );

    test.each([
      ['added', addAspirin],
      ['restored', () => ann.setStatus('active')],
    ])(
      'for the 08:00 dose of a medicine %s at 14:00',
      async (_, activateMedicine) => {
        await ann.setStatus('archived');
        await ann.waitUntil('14:00');
        await activateMedicine();
        await ann.waitUntil('15:00');
        expect(await ann.dose('08:00')).toMatchObject({
          state: 'missed',
          alerted: false,
        });
        expect(await listAlerts(ben)).toEqual([]);
      },
    );

    test.each([
      ['archived', () => ann.setStatus('archived')],
      ['deleted', () => ann.remove()],
      ['paused', () => ann.pause(null)],
    ])('for a medicine %s while its dose is due', async (_, stopMedicine) => {
      await ann.waitUntil('08:30');
      await stopMedicine();
      await ann.waitUntil('2027-01-11 12:00');
      expect(await listAlerts(ben)).toEqual([]);
    });
  });

  describe('an alert', () => {
    test.each([
      ['take', 'Ann took the dose after all'],
      ['skip', "Ann's dose was marked as skipped"],
    ])(
      'is resolved by an offline %s, and the caretaker is told',
      async (action, title) => {
        await ann.waitUntil('09:00');
        await ann.waitUntil('11:00');
        await ann[action]('08:00', {at: '08:05'});
        await server.runJobs();

        const alerts = await listAlerts(ben);
        expect(alerts).toMatchObject([
          {isResolved: true, updatedAt: ann.time('11:00')},
        ]);
        expect(pushSender.listMessages(ben)).toMatchObject([
          {alertId: alerts[0].id, title: 'Ann missed a dose'},
          {alertId: alerts[0].id, title},
        ]);
      },
    );

    test('is resolved for a medicine that has since been deleted', async () => {
      await ann.waitUntil('09:00');
      await ann.remove();
      await ann.take('08:00');
      expect(await listAlerts(ben)).toMatchObject([{isResolved: true}]);
    });

    test('is not resolved by a different dose', async () => {
      await ann.waitUntil('09:00');
      await ann.waitUntil('21:00');
      await ann.take('20:00');
      expect(await listAlerts(ben)).toMatchObject([
        {firstDueAt: ann.time('20:00'), isResolved: true},
        {firstDueAt: ann.time('08:00'), isResolved: false},
      ]);
    });

    test('sends one update for doses recorded one after the other', async () => {
      await addAspirin();
      await ann.waitUntil('09:00');
      for (const dose of (await ann.doses()).slice(0, 2)) {
        await ann.take(dose);
        await server.runJobs();
      }
      expect(listPushTitles()).toEqual([
        'Ann missed 2 doses',
        'Ann took 2 doses after all',
      ]);
    });

    test('stays unresolved, and says so, while one of its doses is missed', async () => {
      await addAspirin();
      await ann.waitUntil('09:00');
      await ann.take('08:00');
      await ann.waitUntil('09:01');
      expect(await listAlerts(ben)).toMatchObject([
        {isResolved: false, counts: {missed: 1, taken: 1}},
      ]);
      expect(listPushTitles()).toEqual([
        'Ann missed 2 doses',
        'Ann missed 1 of 2 doses',
      ]);
    });

    test('is first sent at once even if one of its doses is recorded meanwhile', async () => {
      await addAspirin();
      server.clock.moveTo(ann.time('09:00'));
      await runJobs(server.dependencies, server.clock.now());
      await ann.take('08:00');
      await server.runJobs();
      expect(listPushTitles()).toEqual(['Ann missed 1 of 2 doses']);
    });

    test('sends no update for a Taken that was undone before delivery', async () => {
      await ann.waitUntil('09:00');
      await ann.take('08:00');
      await ann.undo('08:00');
      await ann.waitUntil('09:30');
      expect(listPushTitles()).toEqual(['Ann missed a dose']);
    });

    test('shows a corrected time without another notification', async () => {
      await ann.waitUntil('09:00');
      const {dose} = await ann.take('08:00');
      await ann.waitUntil('09:10');
      const sentAt = server.clock.now();
      const takenAt = ann.time('08:10');
      const action = {...tapOn(dose, 'correct', sentAt), takenAt};
      await ann.call('recordDose', {
        params: ann.params,
        body: {action, dose, sentAt},
      });
      await ann.waitUntil('09:30');
      expect(await listAlerts(ben)).toMatchObject([{doses: [{takenAt}]}]);
      expect(listPushTitles()).toHaveLength(2);
    });

    test('shares one update with the others that the same sync resolved', async () => {
      for (const time of ['09:00', '21:00', '2027-01-05 09:00']) {
        await ann.waitUntil(time);
      }
      for (const time of ['2027-01-04 08:00', '2027-01-04 20:00', '08:00']) {
        await ann.take(time, {at: time});
      }
      await ann.waitUntil('09:05');
      expect(await listAlerts(ben)).toMatchObject(
        Array(3).fill({isResolved: true}),
      );
      expect(listPushTitles().slice(3)).toEqual(['Ann took 3 doses after all']);
    });
  });

  describe('undoing a Taken that the caretaker was told of', () => {
    beforeEach(async () => {
      await ann.waitUntil('09:00');
      await ann.take('08:00');
      await ann.waitUntil('09:10');
      pushSender.send.mockClear();
      await ann.undo('08:00');
    });

    test('reopens the alert at once', async () => {
      expect(await listAlerts(ben)).toMatchObject([{isResolved: false}]);
    });

    test('sends nothing while the dose is pending', async () => {
      await ann.waitUntil('09:14');
      expect(listPushTitles()).toEqual([]);
    });

    test('sends a correction of the same alert when the dose is missed again', async () => {
      await ann.waitUntil('09:15');
      const alerts = await listAlerts(ben);
      expect(alerts).toHaveLength(1);
      expect(pushSender.listMessages(ben)).toMatchObject([
        {
          alertId: alerts[0].id,
          title: 'Ann missed a dose',
          body: expect.stringContaining('was undone'),
        },
      ]);
    });

    test('sends one correction however often it is repeated', async () => {
      for (const action of ['take', 'undo', 'take', 'undo']) {
        await ann[action]('08:00');
        await server.runJobs();
      }
      await ann.waitUntil('09:15');
      await ann.waitUntil('10:00');
      expect(listPushTitles()).toEqual(['Ann missed a dose']);
    });

    test('sends nothing if the dose is taken again in time', async () => {
      await ann.waitUntil('09:14');
      await ann.take('08:00');
      await ann.waitUntil('09:30');
      expect(listPushTitles()).toEqual([]);
    });

    test('sends an update at once if the dose is then skipped', async () => {
      await ann.skip('08:00');
      await server.runJobs();
      expect(listPushTitles()).toEqual(["Ann's dose was marked as skipped"]);
    });

    test('sends the resolution again if the dose is taken after the correction', async () => {
      await ann.waitUntil('09:15');
      await ann.take('08:00');
      await server.runJobs();
      expect(pushSender.listMessages(ben).at(-1)).toMatchObject({
        title: 'Ann took the dose after all',
        body: expect.not.stringContaining('was undone'),
      });
    });
  });
});
