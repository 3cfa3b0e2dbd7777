import * as domain from '@dosewren/domain';
import fc from 'fast-check';
import {readReminder} from '../../src/features/reminders/notificationData';
import {timesAt} from '../domain/patientStory';
import {createReminderHarness} from './reminderHarness';

const {DAY, MINUTE} = domain;
const RUNS = {seed: 20270107, numRuns: 60};

const times = fc
  .uniqueArray(fc.nat(95), {minLength: 1, maxLength: 4})
  .map(quarters =>
    timesAt(...quarters.map(each => domain.timeOfDayAt(each * 15))),
  );
const upTo = max => fc.integer({min: 1, max});
const kind = (name, fields) =>
  fc.record({kind: fc.constant(name), times, ...fields});
const schedule = fc.oneof(
  {arbitrary: kind('weekly'), weight: 3},
  kind('interval', {every: upTo(12), period: fc.constant('days')}),
  kind('cycle', {daysOn: upTo(4), daysOff: upTo(12)}),
  kind('monthly', {dayOfMonth: upTo(31)}),
);
const phone = fc.record({
  platform: fc.constantFrom('android', 'ios'),
  timeZone: fc.constantFrom('America/New_York', 'Asia/Kathmandu'),
  schedules: fc.array(schedule, {minLength: 1, maxLength: 5}),
});

const steps = {
  add: (rig, step) =>
    rig.story.prescribe(
      `M${rig.story.regimen.medicines.length}`,
      step.schedule,
    ),
  edit: (rig, step) => rig.story.revise('M0', {schedule: step.schedule}),
  travel: (rig, {pick}) =>
    rig.story.settings({
      timeZone: pick % 2 ? 'Europe/Madrid' : 'America/Denver',
    }),
  recordElsewhere: ({story}, {pick}) => {
    const dose = story.view().doses.filter(domain.isOpen)[pick];
    return dose && story.record(dose);
  },
  press: (rig, {pick}) =>
    rig.tray().length > 0 &&
    rig.press(['taken', 'snoozed', 'dismissed'][pick % 3]),
};
const step = fc.record({
  name: fc.constantFrom(...Object.keys(steps)),
  schedule,
  pick: fc.nat(5),
  isKilled: fc.boolean(),
  wait: fc.oneof(
    fc.nat(20 * MINUTE),
    fc.nat(40).map(each => each * 15 * MINUTE),
  ),
});

const start = async ({schedules, ...options}) => {
  const rig = createReminderHarness('2027-03-11 06:00', options);
  schedules.forEach(each => steps.add(rig, {schedule: each}));
  await rig.run();
  return rig;
};

const keyOf = ({id, scheduledAt}) => `${id} ${scheduledAt}`;
const dosesIn = notifications =>
  notifications.flatMap(({data}) => readReminder(data)?.doses ?? []).map(keyOf);
const ringsOf = (rig, prefix) =>
  rig.rings.filter(({id}) => id.startsWith(prefix));
const awaited = ({story}) =>
  story
    .view()
    .doses.filter(
      dose => dose.kind === 'scheduled' && dose.state === 'pending',
    );

/** Doses that have not rung, are not set to, and come before the notice. */
const forgotten = rig => {
  const known = new Set(
    dosesIn([...ringsOf(rig, 'due'), ...rig.pending('due')]),
  );
  const noticeAt = rig.pending('openApp')[0]?.at ?? Infinity;
  return awaited(rig).filter(
    dose => !known.has(keyOf(dose)) && dose.scheduledAt < noticeAt,
  );
};

test('whatever happens, no dose is forgotten and no recorded one is named', () =>
  fc.assert(
    fc.asyncProperty(
      phone,
      fc.array(step, {maxLength: 14, size: 'max'}),
      async (setup, story) => {
        const rig = await start(setup);
        for (const each of story) {
          await steps[each.name](rig, each);
          await rig.run();

          expect(forgotten(rig)).toEqual([]);
          expect(rig.pending().length).toBeLessThan(rig.notifier.capacity);
          const open = new Set(
            rig.story.view().doses.filter(domain.isOpen).map(keyOf),
          );
          const shown = dosesIn(rig.notifier.state().tray);
          const named = [...shown, ...dosesIn(rig.pending())];
          expect(named.filter(key => !open.has(key))).toEqual([]);
          expect(shown).toEqual([...new Set(shown)]);

          const sounds = rig.rings.length;
          rig.kill();
          await rig.run();
          expect(rig.rings).toHaveLength(sounds);

          if (each.isKilled) {
            rig.kill();
          }
          await rig.until(rig.clock.now() + each.wait);
        }
      },
    ),
    RUNS,
  ));

test('left alone, each dose rings once and on time until the notice takes over', () =>
  fc.assert(
    fc.asyncProperty(phone, async setup => {
      const rig = await start(setup);
      const from = rig.clock.now();
      rig.kill();
      rig.rings.length = 0;
      await rig.until(from + 45 * DAY);

      const noticeAt = ringsOf(rig, 'openApp')[0].shownAt;
      const doses = rig.story.generate().regimen.doses;
      const onTime = ringsOf(rig, 'due').flatMap(({data, shownAt}) =>
        readReminder(data).doses.map(({id}) =>
          keyOf({id, scheduledAt: shownAt}),
        ),
      );
      expect(doses.map(dose => dose.scheduledAt)).toContain(noticeAt);
      expect(onTime.sort()).toEqual(
        doses
          .filter(
            ({scheduledAt}) => scheduledAt > from && scheduledAt < noticeAt,
          )
          .map(keyOf)
          .sort(),
      );
    }),
    RUNS,
  ));

test('a kill between any two writes leaves no coming dose uncovered', () =>
  fc.assert(
    fc.asyncProperty(
      phone,
      fc.constantFrom('add', 'edit', 'travel'),
      step,
      upTo(55),
      async (setup, change, details, writes) => {
        const rig = await start(setup);
        await rig.notifier.dismiss(rig.rings.map(({id}) => id));
        steps[change](rig, details);
        let left = writes;
        rig.beforeCall = () => left-- === 0 && rig.kill();
        await rig.run();
        const now = rig.clock.now();
        expect(forgotten(rig).filter(dose => dose.scheduledAt > now)).toEqual(
          [],
        );

        rig.beforeCall = null;
        await rig.run();
        expect(forgotten(rig)).toEqual([]);
      },
    ),
    RUNS,
  ));

test('what the phone remembers stays the same size over the months', async () => {
  const rig = await start({
    schedules: [{kind: 'weekly', times: timesAt('08:00')}],
  });
  const sizes = [];
  for (let day = 0; day < 60; day++) {
    await rig.until(`${domain.addDays('2027-03-11', day)} 08:00`);
    await rig.press('snoozed');
    sizes.push([...rig.disk.values()].join().length);
  }
  expect(sizes[59]).toBe(sizes[29]);
});
