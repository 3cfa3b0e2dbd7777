import * as domain from '@dosewren/domain';
import {daily} from '../domain/patientStory';
import {createReminderHarness} from './reminderHarness';

describe.each(['android', 'ios'])('on %s', platform => {
  const withMetformin = async (time = '07:00', options) => {
    const rig = createReminderHarness(`2027-01-07 ${time}`, {
      platform,
      ...options,
    });
    rig.story.prescribe('Metformin', daily('08:00', '20:00'), {
      strength: '500 mg',
    });
    await rig.run();
    return rig;
  };
  const FIRST = '1 dose due · 08:00';
  const AGAIN = '1 dose still due · 08:00';

  test('doses of one minute share a reminder that counts and names them', async () => {
    const rig = await withMetformin();
    rig.story.prescribe('Aspirin', {
      kind: 'weekly',
      times: [{timeOfDay: '08:00', amount: 0.5, weekdays: []}],
    });
    await rig.run();
    rig.kill();
    await rig.until('08:00');
    expect(rig.tray()).toEqual([
      [
        '2 doses due · 08:00',
        'Aspirin, 0.5 tablets\nMetformin 500 mg, 1 tablet',
      ],
    ]);

    rig.story.record(rig.story.dose('08:00'));
    await rig.run();
    expect(rig.tray()).toEqual([[FIRST, 'Aspirin, 0.5 tablets']]);
    expect(rig.rings).toHaveLength(1);
  });

  test('a reminder speaks the language of the phone', async () => {
    const rig = await withMetformin('07:00', {languageTag: 'es-ES'});
    await rig.until('08:00');
    expect(rig.heard()).toEqual(['08:00 Toca 1 dosis · 08:00']);
    expect(rig.notifier.state().labels.snooze).toBe('Posponer 10 min');
  });

  test.each([
    [15, '08:07'],
    [60, '08:30'],
    [240, '10:00'],
  ])(
    'with %d minutes of grace it repeats once, at %s',
    async (graceMinutes, at) => {
      const rig = await withMetformin();
      rig.story.settings({graceMinutes});
      await rig.run();
      rig.kill();
      await rig.until('19:00');
      expect(rig.heard()).toEqual([`08:00 ${FIRST}`, `${at} ${AGAIN}`]);
    },
  );

  test('the repeat can be switched off', async () => {
    const rig = await withMetformin();
    rig.story.settings({repeatReminders: false});
    await rig.run();
    await rig.until('19:00');
    expect(rig.heard()).toEqual([`08:00 ${FIRST}`]);
  });

  test('the tray never holds two reminders for one medicine', async () => {
    const rig = await withMetformin();
    await rig.until('19:59');
    expect(rig.tray().map(([title]) => title)).toEqual([AGAIN]);
    await rig.until('20:00');
    expect(rig.tray().map(([title]) => title)).toEqual(['1 dose due · 20:00']);
  });

  test('a swipe records nothing, and only the repeat follows', async () => {
    const rig = await withMetformin();
    await rig.until('08:01');
    await rig.press('dismissed');
    await rig.until('08:45');
    expect(rig.story.dose('08:00').state).toBe('pending');
    expect(rig.heard()).toEqual([`08:00 ${FIRST}`, `08:30 ${AGAIN}`]);
  });

  test('16:00 moved to 17:50 rings once, at 17:50', async () => {
    const rig = createReminderHarness('2027-01-07 12:00', {platform});
    rig.story.prescribe('Aspirin', daily('16:00'));
    await rig.run();
    rig.story.revise('Aspirin', {schedule: daily('17:50')});
    await rig.run();
    await rig.until('18:00');
    expect(rig.heard()).toEqual(['17:50 1 dose due · 17:50']);
  });

  test('a dose added after its grace never rings', async () => {
    const rig = await withMetformin('14:00');
    await rig.until('19:59');
    expect(rig.heard()).toEqual([]);
  });

  test('a dose added at 08:30 rings at once, and not again on a relaunch', async () => {
    const rig = await withMetformin('08:30');
    await rig.press('dismissed');
    rig.kill();
    await rig.run();
    await rig.until('19:00');
    expect(rig.heard()).toEqual([`08:30 ${FIRST}`, `08:45 ${AGAIN}`]);
  });

  test('a dose moved into the past rings at once', async () => {
    const rig = await withMetformin('07:30');
    rig.story.revise('Metformin', {schedule: daily('05:00', '20:00')});
    await rig.run();
    await rig.run();
    expect(rig.heard()).toEqual(['07:30 1 dose due · 07:30']);
  });

  test('a dose learnt of late joins the shown reminder, with a sound', async () => {
    const rig = await withMetformin();
    await rig.until('08:10');
    rig.story.prescribe('Aspirin', daily('08:00'));
    await rig.run();
    expect(rig.heard()).toEqual([
      `08:00 ${FIRST}`,
      '08:10 2 doses due · 08:00',
    ]);
    expect(rig.tray()).toHaveLength(1);
  });

  test.each([1, 1_000, 5_000, 5_001])(
    'a dose learnt of %d ms ahead rings once, though the app is killed',
    async lead => {
      const rig = createReminderHarness('2027-01-07 07:00', {platform});
      await rig.until(rig.story.instant('08:00') - lead);
      rig.story.prescribe('Aspirin', daily('08:00'));
      for (let launch = 0; launch < 2; launch++) {
        await rig.run();
        rig.kill();
        await rig.until(rig.clock.now() + 1_500);
      }
      await rig.until('08:20');
      expect(rig.heard()).toEqual([`08:00 ${FIRST}`]);
    },
  );

  test('a dose that fell due without permission rings once it is given', async () => {
    const rig = createReminderHarness('2027-01-07 07:00', {platform});
    rig.notifier.setStatus({permission: 'undetermined'});
    rig.story.prescribe('Aspirin', daily('08:00'));
    await rig.run();
    await rig.until('08:10');
    await rig.reminders.requestPermission();
    expect(rig.heard()).toEqual([`08:10 ${FIRST}`]);
  });

  describe('a trigger that is still listed after its time', () => {
    const createRigWithOverdueTrigger = async () => {
      const rig = await withMetformin();
      rig.kill();
      const {notifier} = rig;
      const {pendingIds, cancelPending} = notifier;
      let overdueIds = [rig.pending('due')[0].id];
      await cancelPending(overdueIds);
      notifier.pendingIds = async () => [
        ...overdueIds,
        ...(await pendingIds()),
      ];
      notifier.cancelPending = ids => {
        overdueIds = overdueIds.filter(id => !ids.includes(id));
        return cancelPending(ids);
      };
      return rig;
    };
    const listFirstRings = rig =>
      rig.heard().filter(ring => ring.endsWith(FIRST));

    test.each([
      ['within the grace period', '08:10'],
      ['after the grace period', '09:05'],
    ])('is rung once by an app that runs %s', async (_, time) => {
      const rig = await createRigWithOverdueTrigger();
      await rig.until(time);
      await rig.run();
      await rig.run();
      expect(listFirstRings(rig)).toEqual([`${time} ${FIRST}`]);
    });

    test('is not rung two hours late', async () => {
      const rig = await createRigWithOverdueTrigger();
      await rig.until('10:00');
      await rig.run();
      expect(listFirstRings(rig)).toEqual([]);
    });
  });

  test('an undo does not ring the dose a second time', async () => {
    const rig = await withMetformin();
    await rig.until('08:00');
    await rig.press('taken');
    await rig.until('08:40');
    rig.story.record(rig.story.dose('08:00'), 'undo');
    await rig.run();
    expect(rig.heard()).toEqual([`08:00 ${FIRST}`]);
  });

  test('an undo after the grace period does not ring a dose that never rang', async () => {
    const rig = await withMetformin();
    rig.story.record(rig.story.dose('08:00'));
    await rig.run();
    await rig.until('19:50');
    rig.story.record(rig.story.dose('08:00'), 'undo');
    await rig.run();
    expect(rig.heard()).toEqual([]);
  });

  test('a snooze survives a relaunch and rescheduling', async () => {
    const rig = await withMetformin();
    await rig.until('08:02');
    await rig.press('snoozed');
    rig.kill();
    rig.story.prescribe('Aspirin', daily('12:00'));
    await rig.run();
    rig.kill();
    await rig.until('11:00');
    expect(rig.heard()).toEqual([
      `08:00 ${FIRST}`,
      `08:12 ${AGAIN}`,
      `08:30 ${AGAIN}`,
    ]);
  });

  test('the repeat does not cut a snooze short', async () => {
    const rig = await withMetformin();
    await rig.until('08:25');
    await rig.reminders.snooze([rig.story.dose('08:00')]);
    expect(rig.tray()).toEqual([]);
    await rig.until('11:00');
    expect(rig.heard()).toEqual([`08:00 ${FIRST}`, `08:35 ${AGAIN}`]);
  });

  test('a snooze past the end of grace still rings, for a dose that is missed', async () => {
    const rig = await withMetformin();
    await rig.until('08:55');
    await rig.press('snoozed');
    await rig.until('09:05');
    expect(rig.story.day()[0]).toBe('08:00 missed');
    expect(rig.heard().at(-1)).toBe(`09:05 ${AGAIN}`);
    await rig.press('taken');
    expect(domain.isTakenLate(rig.story.dose('08:00'))).toBe(true);
  });

  test('a Snooze that is reported twice counts once', async () => {
    const rig = await withMetformin();
    await rig.until('08:00');
    await rig.press('snoozed');
    await rig.until('08:04');
    await rig.notifier.emit({...rig.rings[0], type: 'snoozed'});
    await rig.until('08:20');
    expect(rig.heard()).toEqual([`08:00 ${FIRST}`, `08:10 ${AGAIN}`]);
  });

  test('a reminder says when and by whom another dose was taken too recently', async () => {
    const rig = await withMetformin();
    await rig.until('15:10');
    rig.story.record(rig.story.dose('08:00'), 'taken', {
      id: 'ben',
      name: 'Ben',
    });
    await rig.run();
    const [tonight, tomorrow] = rig.pending('due');
    expect(tonight.body).toBe(
      'Another dose of Metformin 500 mg was taken at 15:10. Recorded by Ben.\nMetformin 500 mg, 1 tablet',
    );
    expect(tomorrow.body).toBe('Metformin 500 mg, 1 tablet');
  });

  test('hiding names rewrites every kind of notification, shown ones too', async () => {
    const rig = await withMetformin();
    const {story} = rig;
    story.revise('Metformin', {stockQty: 4, instructions: 'For diabetes'});
    story.prescribe('Aspirin', daily('12:00')).run(domain.pauseMedicines, {
      medicineIds: ['Aspirin'],
      pause: {resumesOn: '2027-01-09'},
    });
    await rig.run();
    await rig.until('19:00');
    story.record(story.dose('08:00'));
    await rig.until('20:01');
    const texts = () =>
      [...rig.pending(), ...rig.notifier.state().tray]
        .map(({title, body}) => `${title} ${body}`)
        .join('\n');
    expect(texts()).toMatch(/Metformin 500 mg, 4 tablets left/);

    story.settings({hideMedicineNames: true});
    await rig.run();
    expect(texts()).not.toMatch(/Metformin|Aspirin|500 mg|diabetes/);
    expect(texts()).toMatch(/needs a refill.*starts again today/s);
    expect(rig.tray()).toEqual([
      [
        '1 dose due · 20:00',
        'Another dose of the same medicine was taken at 19:00. You recorded it.\nOpen Dosewren to see the details.',
      ],
    ]);
  });

  test('switching notifications off empties the phone', async () => {
    const rig = await withMetformin('08:30');
    rig.story.settings({notificationsEnabled: false});
    await rig.run();
    expect([...rig.pending(), ...rig.tray()]).toEqual([]);
  });

  test('archiving a medicine takes away its shown and pending reminders', async () => {
    const rig = await withMetformin('08:10');
    rig.story.run(domain.setMedicineStatus, {
      id: 'Metformin',
      status: 'archived',
    });
    await rig.run();
    expect([...rig.pending(), ...rig.tray()]).toEqual([]);
  });
});
