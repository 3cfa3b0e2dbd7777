import {HOUR, MINUTE} from '@dosewren/domain';
import {createAlert} from '../../server/src/alerts/alertRecords';
import {SEND_TIMEOUTS} from '../../server/src/alerts/channels';
import {
  deliverAlerts,
  LEASE_DURATION,
} from '../../server/src/jobs/deliverAlerts';
import {runJobs} from '../../server/src/jobs/runJobs';
import {createLogger} from '../../server/src/logger';
import {
  addCaretaker,
  createPushSenderMock,
  listAlertMails,
  listAlerts,
  registerPush,
} from './care';
import {describeEachStore} from './eachStore';
import {createMemoryServer} from './memoryServer';
import {createTestPatient} from './patient';
import {waitForCondition} from './waitForCondition';

let server, pushSender, log, ann, ben;

const setUpServer = async start => {
  log = '';
  pushSender = createPushSenderMock();
  server = start({
    pushSender,
    logger: createLogger('warn', {write: line => (log += line)}),
  });
  ann = await createTestPatient(server);
  await ann.add();
  ben = await addCaretaker(server, ann);
  await registerPush(ben);
  await server.runJobs();
  server.mailbox.length = 0;
};

const rejectPushes = () =>
  pushSender.send.mockRejectedValue(new Error(`Bad token ${ben.id}`));

const clearPushToken = () =>
  ben.call('setPushToken', {body: {pushToken: null}});

/** Stores the alerts that are due at 09:00 without sending them. */
const storeAlerts = () => {
  server.clock.moveTo(ann.time('09:00'));
  return runJobs(server.dependencies, server.clock.now());
};

describeEachStore(start => {
  beforeEach(() => setUpServer(start));

  describe('a push message', () => {
    test('names the patient, the time and the medicine, and no mail follows', async () => {
      await ann.waitUntil('09:00');
      await ann.waitUntil('09:30');
      expect(pushSender.listMessages(ben)).toEqual([
        {
          alertId: (await listAlerts(ben))[0].id,
          recipientId: ben.id,
          patientId: ann.id,
          title: 'Ann missed a dose',
          body: 'Due Jan 4, 08:00.\nMetformin 500 mg',
        },
      ]);
      expect(server.mailbox).toEqual([]);
    });

    test("uses the recipient's language and clock format", async () => {
      await ben.changeSettings({language: 'es', uses24HourClock: false});
      await ann.waitUntil('09:00');
      expect(pushSender.listMessages(ben)).toMatchObject([
        {
          title: 'Ann olvidó una dosis',
          body: expect.stringMatching(
            /^Prevista para el 4 ene, 8:00\sa\.\sm\.\n/,
          ),
        },
      ]);
    });

    test("shows the time in the patient's zone, labelled", async () => {
      await ben.changeSettings({timeZone: 'Europe/London'});
      await ann.waitUntil('09:00');
      expect(pushSender.listMessages(ben)[0].body).toContain(
        '08:00 (New York time)',
      );
    });

    test.each(['<b>Zoë & 李</b> 💊', '=1+1', '{{count}} $t(signIn.subject)'])(
      'shows the name %s as it was typed',
      async displayName => {
        await ann.changeSettings({displayName});
        await ann.waitUntil('21:00');
        expect(pushSender.listMessages(ben)).toMatchObject([
          {title: `${displayName} missed 2 doses`},
        ]);
      },
    );

    test.each(['patient', 'caretaker'])(
      'of any kind names no medicine if the %s hides names',
      async role => {
        await {patient: ann, caretaker: ben}[role].changeSettings({
          hideMedicineNames: true,
        });
        await ann.edit({stockQty: 4});
        await ann.waitUntil('09:00');
        await ann.take('08:00');
        await ann.pause(null);
        await ann.resume();
        await server.runJobs();
        const messages = pushSender.listMessages(ben);
        expect(messages).toHaveLength(4);
        expect(JSON.stringify(messages)).not.toMatch(/Metformin|500 mg/);
      },
    );

    test("is delivered if any of the recipient's phones accepts it", async () => {
      const tablet = await createTestPatient(server, 'Ben');
      await tablet.call('setPushToken', {body: {pushToken: 'expired'}});
      pushSender.send.mockImplementation(async pushToken => {
        if (pushToken === 'expired') {
          throw new Error('Unregistered');
        }
      });
      await ann.waitUntil('09:00');
      await ann.waitUntil('09:30');
      expect(pushSender.send).toHaveBeenCalledTimes(2);
      expect(listAlertMails(server, ben)).toEqual([]);
    });
  });

  describe('a failed push', () => {
    test('leaves the alert in the list', async () => {
      rejectPushes();
      await ann.waitUntil('09:00');
      expect(await listAlerts(ben)).toHaveLength(1);
    });

    test('is logged without its token or text', async () => {
      rejectPushes();
      await ann.waitUntil('09:00');
      expect(JSON.parse(log)).toMatchObject({
        channel: 'push',
        msg: 'Sending an alert failed',
      });
      expect(log).not.toContain(ben.id);
      expect(log).not.toContain('Metformin');
    });

    test('is retried with back-off until the mail fallback', async () => {
      const attemptMinutes = [];
      pushSender.send.mockImplementation(async () => {
        attemptMinutes.push((server.clock.now() - ann.time('09:00')) / MINUTE);
        throw new Error('Unavailable');
      });
      await ann.waitUntil('09:00');
      while (server.clock.now() < ann.time('09:20')) {
        server.clock.advance(MINUTE / 2);
        await deliverAlerts(server.dependencies);
      }
      expect(attemptMinutes).toEqual([0, 0.5, 1.5, 3.5, 5]);
    });

    test('is not mailed if a retry succeeds', async () => {
      pushSender.send.mockRejectedValueOnce(new Error('Unavailable'));
      for (const time of ['09:00', '09:01', '09:30']) {
        await ann.waitUntil(time);
      }
      expect(pushSender.send).toHaveBeenCalledTimes(2);
      expect(server.mailbox).toEqual([]);
    });

    test('is mailed once, after five minutes', async () => {
      rejectPushes();
      const mailCounts = [];
      for (const time of ['09:00', '09:04', '09:05', '09:30']) {
        await ann.waitUntil(time);
        mailCounts.push(listAlertMails(server, ben).length);
      }
      expect(mailCounts).toEqual([0, 0, 1, 1]);
    });

    test("of a patient's own notice is mailed, as their phone shows none", async () => {
      await registerPush(ann);
      await ann.edit({stockQty: 4});
      rejectPushes();
      await ann.waitUntil('09:00');
      await ann.waitUntil('09:05');
      expect(listAlertMails(server, ann)).toMatchObject([
        {subject: '1 medicine needs a refill'},
      ]);
    });

    test('is not retried once the recipient has lost access', async () => {
      rejectPushes();
      await ann.waitUntil('09:00');
      const link = await server.store.careLinks.find(ben.linkParams.linkId);
      await server.store.careLinks.save({...link, status: 'revoked'});
      await ann.waitUntil('09:30');
      expect(pushSender.send).toHaveBeenCalledTimes(1);
      expect(server.mailbox).toEqual([]);
    });

    test("is retried with the dose's current state", async () => {
      pushSender.send.mockRejectedValueOnce(new Error('Unavailable'));
      await ann.waitUntil('09:00');
      await ann.take('08:00');
      await ann.waitUntil('09:01');
      expect(pushSender.listMessages(ben).slice(1)).toMatchObject([
        {title: 'Ann took the dose after all'},
      ]);
    });

    test('of a resolution may have arrived, so an undo still sends a correction', async () => {
      await ann.waitUntil('09:00');
      pushSender.send.mockRejectedValueOnce(new Error('Connection reset'));
      await ann.take('08:00');
      await server.runJobs();
      await ann.undo('08:00');
      await ann.waitUntil('09:05');
      expect(pushSender.listMessages(ben).slice(2)).toMatchObject([
        {title: 'Ann missed a dose'},
      ]);
    });
  });

  describe('mail', () => {
    test('is sent at once to a caretaker with no push token', async () => {
      await clearPushToken();
      await ann.waitUntil('09:00');
      expect(listAlertMails(server, ben)).toMatchObject([
        {subject: 'Ann missed a dose'},
      ]);
    });

    test('is sent at once by a server with no push sender', async () => {
      await storeAlerts();
      await deliverAlerts({...server.dependencies, pushSender: undefined});
      expect(listAlertMails(server, ben)).toHaveLength(1);
    });

    test('that keeps failing is abandoned after 100 attempts', async () => {
      await clearPushToken();
      const send = jest
        .spyOn(server.dependencies.mailer, 'send')
        .mockRejectedValue(new Error('No such mailbox'));
      await storeAlerts();
      for (let run = 0; run < 110; run++) {
        await deliverAlerts(server.dependencies);
        server.clock.advance(15 * MINUTE);
      }
      expect(send).toHaveBeenCalledTimes(100);
      expect(log).toContain('An alert reached its retry limit');
    });
  });

  test('a recipient with notifications off gets the alert in the list only', async () => {
    await ben.changeSettings({notificationsEnabled: false});
    await ann.waitUntil('09:00');
    await ann.waitUntil('09:30');
    expect(await listAlerts(ben)).toHaveLength(1);
    expect(pushSender.send).not.toHaveBeenCalled();
    expect(server.mailbox).toEqual([]);
  });

  test("a patient's own notification setting does not silence their caretaker", async () => {
    await ann.changeSettings({notificationsEnabled: false});
    await ann.waitUntil('09:00');
    expect(pushSender.listMessages(ben)).toHaveLength(1);
  });

  test('a resolution during a send is sent after that send has finished', async () => {
    let sendCountDuringFirstSend;
    pushSender.send.mockImplementationOnce(async () => {
      await ann.take('08:00');
      await deliverAlerts(server.dependencies);
      sendCountDuringFirstSend = pushSender.send.mock.calls.length;
    });
    await ann.waitUntil('09:00');
    expect(sendCountDuringFirstSend).toBe(1);
    expect(pushSender.listMessages(ben)).toMatchObject([
      {title: 'Ann missed a dose'},
      {title: 'Ann took the dose after all'},
    ]);
  });

  test('an alert that cannot be composed does not stop the rest of its batch', async () => {
    const corruptAlert = createAlert(
      {recipientId: ben.id, personId: ann.id, content: {kind: 'refillDue'}},
      server.clock.now(),
    );
    await server.store.alerts.add([corruptAlert]);
    await ann.waitUntil('09:00');
    expect(pushSender.listMessages(ben)).toMatchObject([
      {title: 'Ann missed a dose'},
    ]);
    expect(JSON.parse(log)).toMatchObject({alertId: corruptAlert.id});
  });

  test('an alert stored during a hanging send does not wait for that send', async () => {
    // A timeout would end the hanging send, and hide a loop that waits for it.
    const timeout = jest.replaceProperty(SEND_TIMEOUTS, 'push', HOUR);
    let finishSend;
    pushSender.send.mockImplementationOnce(
      () => new Promise(resolve => (finishSend = resolve)),
    );
    await storeAlerts();
    const delivery = deliverAlerts(server.dependencies);
    await waitForCondition(() => finishSend);

    await addCaretaker(server, ann, 'Cy');
    const mail = await waitForCondition(() => listAlertMails(server, ann)[0]);
    finishSend();
    await delivery;
    timeout.restore();

    expect(mail.subject).toBe('Cy is now your caretaker');
  });

  test('a missed dose is claimed before older alerts of other kinds', async () => {
    await addCaretaker(server, ben, 'Cy');
    await storeAlerts();
    const now = server.clock.now();
    expect(
      await server.store.alerts.claimDue(now, now + LEASE_DURATION, 1),
    ).toMatchObject([{content: {kind: 'missedDoses'}}]);
  });
});

describe('a send that never settles', () => {
  beforeEach(async () => {
    await setUpServer(createMemoryServer);
    await storeAlerts();
  });
  afterEach(() => jest.useRealTimers());

  test.each(['push', 'mail'])(
    'times out and is retried, for %s',
    async channel => {
      if (channel === 'mail') {
        await clearPushToken();
      }
      const sender = {push: pushSender, mail: server.dependencies.mailer}[
        channel
      ];
      const send = jest
        .spyOn(sender, 'send')
        .mockReturnValueOnce(new Promise(() => {}));
      jest.useFakeTimers();
      const delivery = deliverAlerts(server.dependencies);
      await jest.advanceTimersByTimeAsync(SEND_TIMEOUTS[channel]);
      await delivery;
      expect(JSON.parse(log)).toMatchObject({
        channel,
        msg: 'Sending an alert timed out',
      });

      server.clock.advance(MINUTE / 2);
      await deliverAlerts(server.dependencies);
      expect(send).toHaveBeenCalledTimes(2);
    },
  );
});
