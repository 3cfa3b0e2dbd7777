import * as domain from '@dosewren/domain';
import {daily, timesAt} from '../domain/patientStory';
import {createReminderHarness} from './reminderHarness';

const START = '2027-01-07 05:00';
const stampsOf = (rig, prefix) =>
  rig.rings
    .filter(({id}) => id.startsWith(prefix))
    .map(({shownAt}) => rig.stamp(shownAt));

const leaveUntil = async (rig, time) => {
  await rig.run();
  rig.kill();
  await rig.until(time);
};

describe.each(['android', 'ios'])(
  'with the app left closed on %s',
  platform => {
    test('a week of doses rings, then a daily notice asks to open the app', async () => {
      const rig = createReminderHarness(START, {platform});
      rig.story.prescribe('Metformin', daily('08:00', '20:00'));
      await leaveUntil(rig, '2027-01-17 12:00');
      expect(stampsOf(rig, 'due')).toHaveLength(16);
      expect(stampsOf(rig, 'repeat')).toHaveLength(16);
      expect(stampsOf(rig, 'openApp')).toEqual([
        '2027-01-15 08:00',
        '2027-01-16 08:00',
        '2027-01-17 08:00',
      ]);
    });

    test('ten medicines twice a day ring soonest first, up to the notice', async () => {
      const rig = createReminderHarness(START, {platform});
      for (let minute = 0; minute < 10; minute++) {
        rig.story.prescribe(
          `M${minute}`,
          daily(`08:0${minute}`, `20:0${minute}`),
          {stockQty: 3},
        );
      }
      const all = rig.story
        .view()
        .doses.map(dose => rig.stamp(dose.scheduledAt));
      await leaveUntil(rig, '2027-01-12 00:00');
      const rung = stampsOf(rig, 'due');
      expect(rung.length).toBeGreaterThan(30);
      expect([...rung, stampsOf(rig, 'openApp')[0]]).toEqual(
        all.slice(0, rung.length + 1),
      );
      expect(stampsOf(rig, 'repeat')[0]).toBe('2027-01-07 08:30');
      expect(stampsOf(rig, 'refill')).toEqual([
        '2027-01-07 09:00',
        '2027-01-08 09:00',
      ]);
    });

    test('a dose weeks away brings the notice on its day, and nothing sooner', async () => {
      const rig = createReminderHarness(START, {platform});
      rig.story.prescribe('B12', {
        kind: 'monthly',
        dayOfMonth: 3,
        times: timesAt('10:00'),
      });
      await leaveUntil(rig, '2027-02-03 12:00');
      expect(stampsOf(rig, '')).toEqual(['2027-02-03 10:00']);
    });

    test('when the notice wakes the app, the reminder takes its place', async () => {
      const rig = createReminderHarness(START, {platform});
      rig.story.prescribe('Aspirin', daily('08:00'));
      await leaveUntil(rig, '2027-01-15 08:00');
      await rig.run();
      expect(rig.tray()).toEqual([['1 dose due · 08:00', 'Aspirin, 1 tablet']]);
    });

    test('no notice follows the end of a course or an open-ended pause', async () => {
      const rig = createReminderHarness(START, {platform});
      rig.story
        .prescribe('Amoxicillin', daily('08:00'), {endDate: '2027-01-09'})
        .prescribe('Aspirin', daily('12:00'))
        .run(domain.pauseMedicines, {
          medicineIds: ['Aspirin'],
          pause: {resumesOn: null},
        });
      await leaveUntil(rig, '2027-03-01 00:00');
      expect(stampsOf(rig, '').at(-1)).toBe('2027-01-09 08:30');
    });

    test('reminders keep their local time when the clocks change', async () => {
      const rig = createReminderHarness('2027-03-13 07:00', {
        platform,
        timeZone: 'America/New_York',
      });
      rig.story
        .prescribe('Aspirin', daily('08:00'))
        .settings({repeatReminders: false});
      await leaveUntil(rig, '2027-03-14 12:00');
      expect(rig.rings.map(({shownAt}) => shownAt)).toEqual([
        Date.parse('2027-03-13T13:00Z'),
        Date.parse('2027-03-14T12:00Z'),
      ]);
    });
  },
);

describe('the 09:00 notices', () => {
  const lowAndPaused = options => {
    const rig = createReminderHarness(START, options);
    rig.story
      .prescribe('Metformin', daily('20:00'), {stockQty: 4})
      .prescribe('Amoxicillin', daily('20:00'), {
        stockQty: 0,
        endDate: '2027-01-07',
      })
      .prescribe('Aspirin', daily('20:00'))
      .run(domain.pauseMedicines, {
        medicineIds: ['Aspirin'],
        pause: {resumesOn: '2027-01-08'},
      });
    return rig;
  };
  const noticesOf = rig =>
    rig.rings
      .filter(({category}) => category === 'notice')
      .map(({shownAt, title, body}) => [rig.stamp(shownAt), title, body]);

  test('come once a day without push, and leave out ended medicines', async () => {
    const rig = lowAndPaused();
    await leaveUntil(rig, '2027-01-08 12:00');
    expect(noticesOf(rig)).toEqual([
      [
        '2027-01-07 09:00',
        '2 medicines need a refill',
        'Amoxicillin, out of stock\nMetformin, 4 tablets left',
      ],
      ['2027-01-08 09:00', '1 paused medicine starts again today', 'Aspirin'],
      [
        '2027-01-08 09:00',
        '1 medicine needs a refill',
        'Metformin, 4 tablets left',
      ],
    ]);
  });

  test('leave the tray once a refill makes them untrue', async () => {
    const rig = createReminderHarness(START);
    rig.story.prescribe('Metformin', daily('20:00'), {stockQty: 4});
    await leaveUntil(rig, '10:00');
    await rig.run();
    expect(rig.tray()).toHaveLength(1);
    rig.story.revise('Metformin', {stockQty: 34});
    await rig.run();
    expect([...rig.tray(), ...rig.pending('refill')]).toEqual([]);
  });

  test('are left to the server when there is push', async () => {
    const rig = lowAndPaused({hasPush: true});
    await leaveUntil(rig, '2027-01-08 12:00');
    expect(noticesOf(rig)).toEqual([]);
  });

  test('do not come twice when travel repeats 09:00', async () => {
    const rig = lowAndPaused();
    await leaveUntil(rig, '10:00');
    rig.story.settings({timeZone: 'America/New_York'});
    await leaveUntil(rig, '12:00');
    expect(noticesOf(rig)).toHaveLength(1);
  });
});

describe('when the phone fails', () => {
  let rig;
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    rig = createReminderHarness(START);
    rig.story.prescribe('Aspirin', daily('08:00'));
  });
  afterEach(() => jest.restoreAllMocks());

  const refuse = isRefused => {
    rig.beforeCall = (...call) => {
      if (isRefused(...call)) {
        throw new Error('Refused');
      }
    };
  };

  test('one refused reminder spares the rest, is covered, and is tried again', async () => {
    const refused = rig.story.instant('2027-01-09 08:00');
    refuse((_, {at, category}) => at === refused && category === 'reminder');
    await rig.run();
    expect(rig.pending('due')).toHaveLength(7);
    expect(rig.pending('openApp')[0].at).toBe(refused);
    expect(rig.reminders.health.get().coverage.isComplete).toBe(false);

    rig.beforeCall = null;
    await rig.until('05:01');
    expect(rig.pending('due')).toHaveLength(8);
    expect(rig.stamp(rig.pending('openApp')[0].at)).toBe('2027-01-15 08:00');
  });

  test.each([
    [
      'an unreadable cache',
      () => (rig.host.ready = () => Promise.reject(new Error('Locked'))),
    ],
    ['a missing cache', () => (rig.host.ownView = () => null)],
    ['unreadable snoozes', () => refuse(name => name === 'get')],
  ])('%s cancels nothing', async (_, breakIt) => {
    await rig.run();
    const before = rig.pending();
    rig.kill();
    breakIt();
    await rig.run();
    expect(rig.pending()).toEqual(before);
  });

  test('a full disk stops neither reminders nor a snooze', async () => {
    refuse(name => name === 'set');
    await rig.run();
    await rig.until('08:00');
    await rig.press('snoozed');
    await rig.until('08:20');
    expect(stampsOf(rig, '')).toEqual(['2027-01-07 08:00', '2027-01-07 08:10']);
  });

  test('a Taken that cannot be saved says so', async () => {
    await leaveUntil(rig, '08:00');
    rig.host.recordTaken = () => Promise.reject(new Error('Disk full'));
    await rig.press('taken');
    expect(rig.tray()).toEqual([
      ["Your answer wasn't saved", 'Open Dosewren and record the dose there.'],
    ]);
  });

  test('a damaged reminder stops no other, and its Taken says so', async () => {
    await leaveUntil(rig, '05:01');
    const [first] = rig.pending('due');
    await rig.notifier.cancelPending([first.id]);
    await rig.notifier.show({
      ...first,
      id: 'damaged',
      data: {...first.data, doses: '[{'},
    });
    await rig.run();
    expect(rig.pending('due')).toHaveLength(8);
    await rig.press('taken');
    expect(rig.tray()[0][0]).toBe("Your answer wasn't saved");
  });

  test('a launch rewrites every trigger, and a second run writes nothing', async () => {
    await leaveUntil(rig, '05:01');
    const calls = [];
    rig.beforeCall = name => calls.push(name);
    await rig.run();
    expect(calls.splice(0)).toEqual(
      expect.not.arrayContaining(['cancelPending']),
    );
    expect(
      new Set(
        rig.pending('due').map(({data}) => rig.stamp(Number(data.plannedAt))),
      ),
    ).toEqual(new Set(['2027-01-07 05:01']));
    await rig.run();
    expect(calls).toEqual([]);
  });
});
