import {HOUR} from '@dosewren/domain';
import {createHousehold} from './household';

/** Repeats `runAction`, killing the app before each step in turn. Returns the step count. */
const killAtEachStep = async ({setUp, runAction, verifyOutcome}) => {
  for (let killStepIndex = 0; ; killStepIndex++) {
    const household = await createHousehold();
    const {phone} = household;
    await setUp?.(household);

    let stepCount = 0;
    let isAcknowledged = false;
    phone.onStep = name =>
      !name.startsWith('notifier') &&
      stepCount++ === killStepIndex &&
      phone.kill();
    void runAction(household).then(() => (isAcknowledged = true));
    await phone.waitUntilIdle();
    const wasKilled = !phone.isRunning();
    phone.onStep = () => {};

    await verifyOutcome(household, isAcknowledged);
    if (!wasKilled) {
      return killStepIndex;
    }
  }
};

test.each([
  ['Taken', ({phone}) => phone.getCommands().take(phone.getDose('20:00')), 29],
  ['a refill', ({phone}) => phone.getCommands().refill('metformin', 10), 40],
])(
  '%s with an expired token is applied once if acknowledged, whichever step is killed',
  async (_, runAction, expectedStock) => {
    const stepCount = await killAtEachStep({
      setUp: async ({server, phone}) => {
        await phone.setForeground(false);
        server.clock.advance(3 * HOUR);
        await phone.waitUntilIdle();
        server.clock.advance(2 * HOUR);
      },
      runAction,
      verifyOutcome: async ({ann, phone}, isAcknowledged) => {
        phone.kill();
        await phone.setOnline(false);
        await phone.launch();
        const offlineStock = phone.getStock();
        expect(offlineStock).toBe(isAcknowledged ? expectedStock : 30);

        await phone.setOnline(true);
        expect([phone.getStock(), (await ann.medicine()).stockQty]).toEqual([
          offlineStock,
          offlineStock,
        ]);
        expect([
          phone.getSessionStatus(),
          phone.countUnsynced(),
          phone.describeNotices(),
        ]).toEqual(['signedIn', 0, []]);
      },
    });
    expect(stepCount).toBeGreaterThan(7);
  },
);

test('a possible double dose is reported exactly once, whichever step is killed', async () => {
  const stepCount = await killAtEachStep({
    setUp: async ({ann, phone}) => {
      await phone.setOnline(false);
      await phone.takeDose('08:00');
      await ann.waitUntil('07:45');
      await ann.take('08:00');
    },
    runAction: ({phone}) => phone.setOnline(true),
    verifyOutcome: async ({phone}) => {
      await phone.launch();
      expect(phone.describeNotices()).toMatchObject([
        {title: 'Possible double dose'},
      ]);
    },
  });
  expect(stepCount).toBeGreaterThan(3);
});

test('sign-out is atomic, whichever step is killed', async () => {
  const outcomes = new Set();
  await killAtEachStep({
    setUp: async ({phone}) => {
      await phone.setOnline(false);
      await phone.takeDose('08:00');
    },
    runAction: ({phone}) => phone.runtime.session.signOut(),
    verifyOutcome: async ({phone}) => {
      await phone.launch();
      await phone.setOnline(true);
      const hasAccountData = [
        phone.disk.values.size > 1,
        phone.keychain.secret !== null,
        phone.notifier.state().pending.length > 0,
      ];
      outcomes.add(`${phone.getSessionStatus()} ${hasAccountData}`);
    },
  });
  expect([...outcomes]).toEqual([
    'signedIn true,true,true',
    'signedOut false,false,false',
  ]);
});
