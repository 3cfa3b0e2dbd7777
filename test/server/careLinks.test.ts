import {asNeededDose} from '@dosewren/domain';
import {addCaretaker, linkPeople, listAlertMails, listAlerts} from './care';
import {outcomeOf} from './client';
import {describeEachStore} from './eachStore';
import {daily, createTestPatient} from './patient';

describeEachStore(start => {
  let server, ann, ben;
  beforeEach(async () => {
    server = start();
    ann = await createTestPatient(server);
    await ann.add();
    ben = await addCaretaker(server, ann);
  });

  const setCanRecord = canRecord =>
    ann.call('setCanRecord', {params: ben.linkParams, body: {canRecord}});
  const endLink = user => user.call('endCareLink', {params: ben.linkParams});
  const listPatients = async () => (await ben.call('getCareCircle')).patients;

  describe('canRecord', () => {
    test('lets the caretaker record a dose under their own name', async () => {
      await setCanRecord(true);
      await ann.take('08:00', {by: ben});
      expect((await ann.dose('08:00')).recordedBy).toEqual({
        id: ben.id,
        name: 'Ben',
      });
    });

    test('can be switched off again', async () => {
      await setCanRecord(true);
      await setCanRecord(false);
      expect(await outcomeOf(ann.take('08:00', {by: ben}))).toBe('read_only');
    });

    test("invalidates the caretaker's cached snapshot", async () => {
      const {revision} = await ann.home(ben);
      await setCanRecord(true);
      expect(
        await ben.call('getHome', {params: ann.params, query: {revision}}),
      ).toMatchObject({access: 'record'});
    });

    test('is in a snapshot whose read it interrupts', async () => {
      const {listKept} = server.store.medicines;
      jest
        .spyOn(server.store.medicines, 'listKept')
        .mockImplementationOnce(async patientId => {
          await setCanRecord(true);
          return listKept(patientId);
        });
      expect(await ann.home(ben)).toMatchObject({access: 'record'});
    });

    test("does not make the patient's phone look out of sync", async () => {
      await setCanRecord(true);
      expect(await listPatients()).toMatchObject([
        {canRecord: true, phoneIsBehind: false},
      ]);
    });
  });

  test('a patient sees that a caretaker has switched notifications off', async () => {
    await ben.changeSettings({notificationsEnabled: false});
    expect((await ann.call('getCareCircle')).caretakers).toMatchObject([
      {notificationsEnabled: false},
    ]);
  });

  describe('ending a link', () => {
    test('tells the caretaker when the patient does it', async () => {
      await endLink(ann);
      await server.runJobs();
      expect(listAlertMails(server, ben)).toMatchObject([
        {subject: 'Ann removed you as a caretaker'},
      ]);
    });

    test('tells the patient when the caretaker does it', async () => {
      await endLink(ben);
      expect(await listAlerts(ann, 'caretakerLeft')).toMatchObject([
        {person: {name: 'Ben'}},
      ]);
      expect(await listAlerts(ben)).toEqual([]);
    });

    test('a second time changes nothing', async () => {
      await endLink(ann);
      await endLink(ann);
      await endLink(ben);
      expect(await listAlerts(ben)).toHaveLength(1);
      expect(await listAlerts(ann, 'caretakerLeft')).toEqual([]);
    });

    test('removes it from both care circles', async () => {
      await endLink(ann);
      expect((await ann.call('getCareCircle')).caretakers).toEqual([]);
      expect(await listPatients()).toEqual([]);
    });

    test("refuses the caretaker's queued Taken", async () => {
      await setCanRecord(true);
      await ann.waitUntil('08:30');
      await endLink(ann);
      expect(await outcomeOf(ann.take('08:00', {by: ben, at: '08:05'}))).toBe(
        'no_access',
      );
    });

    test("removes the patient's alerts from that caretaker", async () => {
      await ann.edit({stockQty: 4});
      await ann.waitUntil('09:00');
      expect(await listAlerts(ben)).toHaveLength(2);
      await endLink(ann);
      expect(await listAlerts(ben)).toMatchObject([
        {kind: 'accessEnded', patientId: null},
      ]);
    });

    test('leaves the alerts of other links', async () => {
      const cy = await addCaretaker(server, ann, 'Cy');
      await cy.add();
      await linkPeople(cy, ben);
      await ann.waitUntil('09:00');
      await endLink(ann);
      expect(await listAlerts(ben, 'missedDoses')).toMatchObject([
        {patientId: cy.id},
      ]);
      expect(await listAlerts(cy, 'missedDoses')).toMatchObject([
        {patientId: ann.id},
      ]);
    });

    test('stops new alerts', async () => {
      await ann.edit({stockQty: 4});
      await endLink(ben);
      await ann.waitUntil('09:00');
      expect(await listAlerts(ben)).toEqual([]);
    });
  });

  describe('deleting an account', () => {
    test('tells the caretaker, without naming the patient', async () => {
      await ann.waitUntil('09:00');
      await ann.call('deleteAccount');
      await server.runJobs();
      expect(await listAlerts(ben)).toMatchObject([
        {kind: 'accessEnded', person: null},
      ]);
      expect(listAlertMails(server, ben).at(-1).subject).toBe(
        'Someone you cared for deleted their account',
      );
    });

    test('tells the patient, without naming the caretaker', async () => {
      await ben.call('deleteAccount');
      await server.runJobs();
      expect(await listAlerts(ann)).toMatchObject([
        {kind: 'caretakerLeft', person: null},
      ]);
      expect(listAlertMails(server, ann)).toMatchObject([
        {subject: 'A caretaker of yours deleted their account'},
      ]);
    });
  });

  describe('the care circle', () => {
    test('lists a caretaker without their address or health data', async () => {
      expect(await ann.call('getCareCircle')).toEqual({
        caretakers: [
          {
            id: ben.linkParams.linkId,
            person: {id: ben.id, name: 'Ben'},
            notificationsEnabled: true,
            canRecord: false,
            createdAt: server.clock.now(),
          },
        ],
        patients: [],
        unreadAlerts: 1,
      });
    });

    test("counts today's doses by the clock, before the job has run", async () => {
      await ann.edit({schedule: daily('08:00', '10:00', '12:00', '20:00')});
      await ann.take('08:00');
      await ann.skip('10:00');
      server.clock.moveTo(ann.time('13:00'));
      expect(await listPatients()).toMatchObject([
        {today: {total: 4, taken: 1, missed: 1}},
      ]);
    });

    test('does not count as-needed doses', async () => {
      const {patient} = await ann.home();
      const intake = {
        clientId: 'extra',
        takenAt: server.clock.now(),
        amount: 1,
      };
      await ann.take(asNeededDose(await ann.medicine(), patient, intake));
      expect(await listPatients()).toMatchObject([
        {today: {total: 2, taken: 0}},
      ]);
    });

    test("uses the patient's date, not the caretaker's", async () => {
      await ben.changeSettings({timeZone: 'Asia/Tokyo'});
      await ann.waitUntil('22:00');
      expect(await listPatients()).toMatchObject([
        {timeZone: 'America/New_York', today: {missed: 2}},
      ]);
    });

    test('counts low and paused medicines', async () => {
      await ann.add({id: 'low', stockQty: 4});
      await ann.pause(null);
      expect(await listPatients()).toMatchObject([
        {lowMedicines: 1, pausedMedicines: 1},
      ]);
    });

    test('shows that the patient switched notifications off', async () => {
      await ann.changeSettings({notificationsEnabled: false});
      expect(await listPatients()).toMatchObject([
        {notificationsEnabled: false},
      ]);
    });

    test("shows whether the patient's phone has a caretaker's dose", async () => {
      await setCanRecord(true);
      await ann.waitUntil('08:00');
      await ann.take('08:00', {by: ben});
      expect(await listPatients()).toMatchObject([
        {phoneIsBehind: true, lastSyncedAt: ann.time('07:00')},
      ]);
      await ann.home();
      expect(await listPatients()).toMatchObject([
        {phoneIsBehind: false, lastSyncedAt: ann.time('08:00')},
      ]);
    });

    test('orders patients by missed doses, low stock, a stale sync, then name', async () => {
      await ann.remove();
      const patients = {};
      for (const name of ['Stale', 'Low', 'Missed', 'Abe']) {
        patients[name] = await createTestPatient(server, name);
        await linkPeople(patients[name], ben);
      }
      await patients.Missed.add();
      await patients.Low.add({schedule: daily('20:00'), stockQty: 2});
      await ann.waitUntil('2027-01-05 10:00');
      await ann.home();
      await patients.Abe.home();
      expect((await listPatients()).map(({person}) => person.name)).toEqual([
        'Missed',
        'Low',
        'Stale',
        'Abe',
        'Ann',
      ]);
    });
  });
});
