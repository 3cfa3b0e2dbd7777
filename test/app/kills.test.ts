import {HOUR} from '@dosewren/domain';
import {createHousehold} from './household';

/** Runs a story once for each step that it takes, killing the app before that step. */
const killAtEachStep = async ({prepare, act, check}) => {
  for (let allowed = 0; ; allowed++) {
    const household = await createHousehold();
    const {phone} = household;
    await prepare?.(household);

    let steps = 0;
    let isAcknowledged = false;
    phone.onStep = name =>
      !name.startsWith('notifier') && steps++ === allowed && phone.kill();
    void act(household).then(() => (isAcknowledged = true));
    await phone.settled();
    const wasKilled = !phone.isRunning();
    phone.onStep = () => {};

    await check(household, isAcknowledged);
    if (!wasKilled) {
      return allowed;
    }
  }
};

test.each([
  ['Taken', ({phone}) => phone.commands().take(phone.dose('20:00')), 29],
  ['a refill', ({phone}) => phone.commands().refill('metformin', 10), 40],
])(
  '%s with an expired token survives a kill at any step, and counts once',
  async (_, act, stock) => {
    const steps = await killAtEachStep({
      prepare: async ({server, phone}) => {
        await phone.setForeground(false);
        server.clock.advance(3 * HOUR);
        await phone.settled();
        server.clock.advance(2 * HOUR);
      },
      act,
      check: async ({ann, phone}, isAcknowledged) => {
        phone.kill();
        await phone.setOnline(false);
        await phone.launch();
        const shown = phone.stock();
        expect(shown).toBe(isAcknowledged ? stock : 30);

        await phone.setOnline(true);
        expect([phone.stock(), (await ann.medicine()).stockQty]).toEqual([
          shown,
          shown,
        ]);
        expect([phone.status(), phone.unsynced(), phone.notices()]).toEqual([
          'signedIn',
          0,
          [],
        ]);
      },
    });
    expect(steps).toBeGreaterThan(7);
  },
);

test('a possible double dose is told exactly once, whenever the app is killed', async () => {
  const steps = await killAtEachStep({
    prepare: async ({ann, phone}) => {
      await phone.setOnline(false);
      await phone.take('08:00');
      await ann.waitUntil('07:45');
      await ann.take('08:00');
    },
    act: ({phone}) => phone.setOnline(true),
    check: async ({phone}) => {
      await phone.launch();
      expect(phone.notices()).toMatchObject([{title: 'Possible double dose'}]);
    },
  });
  expect(steps).toBeGreaterThan(3);
});

test('a sign-out that is killed either never began or is finished at the next launch', async () => {
  const outcomes = new Set();
  await killAtEachStep({
    prepare: async ({phone}) => {
      await phone.setOnline(false);
      await phone.take('08:00');
    },
    act: ({phone}) => phone.runtime.session.signOut(),
    check: async ({phone}) => {
      await phone.launch();
      await phone.setOnline(true);
      const traces = [
        phone.disk.values.size > 1,
        phone.keychain.secret !== null,
        phone.notifier.state().pending.length > 0,
      ];
      outcomes.add(`${phone.status()} ${traces}`);
    },
  });
  expect([...outcomes]).toEqual([
    'signedIn true,true,true',
    'signedOut false,false,false',
  ]);
});
