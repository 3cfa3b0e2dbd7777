import {
  addCaretaker,
  createPushSenderMock,
  linkPeople,
  listAlertMails,
  listAlerts,
  registerPush,
} from './care';
import {describeEachStore} from './eachStore';
import {daily, createTestPatient} from './patient';

describeEachStore(start => {
  let server, pushSender, ann, ben;
  beforeEach(async () => {
    pushSender = createPushSenderMock();
    server = start({pushSender});
    ann = await createTestPatient(server);
    await ann.add({schedule: daily('20:00'), stockQty: 4});
    ben = await addCaretaker(server, ann);
    await server.runJobs();
    server.mailbox.length = 0;
  });

  const listNoticeTimes = async (user, kind = 'refillDue') =>
    (await listAlerts(user, kind)).map(({createdAt}) => createdAt).reverse();

  describe('the refill notice', () => {
    test('goes to the patient and the caretaker at 09:00, once a day', async () => {
      for (const time of [
        '08:59',
        '09:00',
        '09:01',
        '23:59',
        '2027-01-05 09:00',
      ]) {
        await ann.waitUntil(time);
      }
      const expected = ['2027-01-04 09:00', '2027-01-05 09:00'].map(ann.time);
      expect(await listNoticeTimes(ann)).toEqual(expected);
      expect(await listNoticeTimes(ben)).toEqual(expected);
    });

    test('lists all low medicines, the most urgent first', async () => {
      await ann.add({id: 'empty', name: 'Warfarin', stockQty: 0});
      await ann.add({id: 'at', name: 'Aspirin', stockQty: 11});
      await ann.add({id: 'above', name: 'Ramipril', stockQty: 12});
      await ann.waitUntil('09:00');
      expect(await listAlerts(ben, 'refillDue')).toMatchObject([
        {
          patientId: ann.id,
          medicines: [
            {name: 'Warfarin', daysLeft: 0, isOutOfStock: true},
            {name: 'Metformin', daysLeft: 4, isOutOfStock: false},
            {name: 'Aspirin', daysLeft: 5, isOutOfStock: false},
          ],
        },
      ]);
    });

    test('is separate for each patient of a caretaker', async () => {
      const cy = await createTestPatient(server, 'Cy');
      await cy.add({stockQty: 4});
      await linkPeople(cy, ben);
      await ben.add({stockQty: 4});
      await ann.waitUntil('09:00');
      const notices = await listAlerts(ben, 'refillDue');
      expect(notices.map(({person}) => person.name).sort()).toEqual([
        'Ann',
        'Ben',
        'Cy',
      ]);
    });

    test("is sent at 09:00 in each recipient's zone", async () => {
      await ben.changeSettings({timeZone: 'America/Los_Angeles'});
      for (const time of ['09:00', '11:59', '12:00']) {
        await ann.waitUntil(time);
      }
      expect(await listNoticeTimes(ann)).toEqual([ann.time('09:00')]);
      expect(await listNoticeTimes(ben)).toEqual([ben.time('09:00')]);
    });

    test('is not repeated when a zone change repeats 09:00', async () => {
      await ann.waitUntil('09:30');
      await ben.changeSettings({timeZone: 'America/Los_Angeles'});
      await ben.waitUntil('09:30');
      expect(await listNoticeTimes(ben)).toHaveLength(1);
    });

    test('stays at 09:00 when daylight saving time starts', async () => {
      for (const time of ['2027-03-13 09:00', '2027-03-14 08:59', '09:00']) {
        await ann.waitUntil(time);
      }
      expect(await listNoticeTimes(ann)).toEqual(
        ['2027-03-13T14:00Z', '2027-03-14T13:00Z'].map(Date.parse),
      );
    });

    test('is sent later that day, once, if the job was down', async () => {
      await ann.waitUntil('2027-01-07 15:00');
      expect(await listNoticeTimes(ben)).toEqual([ann.time('15:00')]);
    });

    test('waits for 09:00 if the job resumes at night', async () => {
      await ann.waitUntil('2027-01-07 03:00');
      await ann.waitUntil('09:00');
      expect(await listNoticeTimes(ben)).toEqual([ann.time('09:00')]);
    });

    test.each([
      ['refilled', () => ann.refill(30)],
      ['ended', () => ann.edit({endDate: '2027-01-03'})],
      ['archived', () => ann.setStatus('archived')],
      ['deleted', () => ann.remove()],
    ])('leaves out a medicine that is %s', async (_, changeMedicine) => {
      await changeMedicine();
      await ann.waitUntil('09:00');
      expect(await listNoticeTimes(ann)).toEqual([]);
      expect(await listNoticeTimes(ben)).toEqual([]);
    });

    test('is not sent for the week in which a medicine was archived', async () => {
      await ann.setStatus('archived');
      await ann.waitUntil('2027-01-07 09:00');
      await ann.waitUntil('2027-01-11 07:00');
      await ann.setStatus('active');
      await ann.waitUntil('09:00');
      expect(await listAlerts(ben)).toMatchObject([
        {kind: 'refillDue', createdAt: ann.time('09:00')},
      ]);
    });

    test('is pushed to a patient who has a push token', async () => {
      await registerPush(ann);
      await ann.waitUntil('09:00');
      expect(pushSender.listMessages(ann)).toMatchObject([
        {title: '1 medicine needs a refill'},
      ]);
    });

    test('without push is mailed to the caretaker but not the patient', async () => {
      await ann.waitUntil('09:00');
      await ann.waitUntil('09:30');
      expect(listAlertMails(server, ben)).toMatchObject([
        {subject: 'Ann has 1 medicine that needs a refill'},
      ]);
      expect(listAlertMails(server, ann)).toEqual([]);
    });
  });

  describe('the end of a pause', () => {
    test("is announced to both once, at the patient's 09:00 on that date", async () => {
      await ben.changeSettings({timeZone: 'Asia/Tokyo'});
      await ann.pause('2027-01-06');
      for (const time of [
        '2027-01-05 09:00',
        '2027-01-06 08:59',
        '09:00',
        '2027-01-07 09:00',
      ]) {
        await ann.waitUntil(time);
      }
      const expected = [ann.time('2027-01-06 09:00')];
      expect(await listNoticeTimes(ann, 'pauseEnded')).toEqual(expected);
      expect(await listNoticeTimes(ben, 'pauseEnded')).toEqual(expected);
    });

    test('is announced after the job was down on that date', async () => {
      await ann.pause('2027-01-06');
      await ann.waitUntil('2027-01-08 12:00');
      expect(await listAlerts(ben, 'pauseEnded')).toMatchObject([
        {medicines: [{name: 'Metformin'}]},
      ]);
    });

    test('is announced once, to the caretaker only, when the patient resumes early', async () => {
      await ann.pause('2027-01-06');
      await ann.resume();
      await ann.resume();
      await ann.waitUntil('2027-01-06 09:00');
      expect(await listNoticeTimes(ben, 'pauseEnded')).toEqual([
        ann.time('2027-01-04 07:00'),
      ]);
      expect(await listNoticeTimes(ann, 'pauseEnded')).toEqual([]);
    });

    test('is not announced for a course that ended during the pause', async () => {
      await ann.edit({endDate: '2027-01-05'});
      await ann.pause('2027-01-06');
      await ann.waitUntil('2027-01-06 09:00');
      expect(await listAlerts(ben, 'pauseEnded')).toEqual([]);
    });
  });
});
