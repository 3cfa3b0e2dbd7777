import {daysLeft, sumQuantities} from '@dosewren/domain';
import {describeEachStore} from './eachStore';
import {createTestPatient, onWeekdays} from './patient';

describeEachStore(start => {
  let server, ann;
  beforeEach(async () => {
    server = start();
    ann = await createTestPatient(server);
  });

  const expectStock = async quantity => {
    const ledger = await server.store.stockChanges.list(ann.id, 'metformin');
    expect((await ann.medicine()).stockQty).toBe(quantity);
    expect(sumQuantities(ledger.map(({delta}) => delta))).toBe(quantity);
  };

  test('the ledger has each change, with its reason and time', async () => {
    await ann.add({stockQty: 5});
    await ann.waitUntil('08:30');
    await ann.take('08:00', {at: '08:05'});
    await ann.refill(30);
    await expectStock(34);
    expect(
      await server.store.stockChanges.list(ann.id, 'metformin'),
    ).toMatchObject([
      {delta: 5, reason: 'correction', at: ann.time('07:00')},
      {delta: -1, reason: 'dose', at: ann.time('08:05')},
      {delta: 30, reason: 'refill', at: ann.time('08:30')},
    ]);
  });

  test('stock stops at zero, and an undo returns only what was subtracted', async () => {
    await ann.add({stockQty: 0.5});
    await ann.take('08:00');
    await expectStock(0);
    await ann.undo('08:00');
    await expectStock(0.5);
  });

  test.each([
    [9, 3, [1, 3, 5], 7],
    [1.2, 0.4, [], 3],
  ])(
    '%d in stock, at %d on weekdays %j, lasts %i days',
    async (stockQty, amount, weekdays, days) => {
      const {medicines, doses} = await ann.add({
        stockQty,
        schedule: onWeekdays(weekdays, ['08:00'], amount),
      });
      expect(daysLeft(medicines[0], doses, '2027-01-04')).toBe(days);
      await ann.take('08:00');
      await expectStock(amount * 2);
    },
  );

  test('a dose taken while the editor is open is neither lost nor a conflict', async () => {
    const [opened] = (await ann.add()).medicines;
    await ann.waitUntil('08:00');
    await ann.take('08:00');
    await ann.call('editMedicine', {
      params: {...ann.params, medicineId: opened.id},
      body: {
        clientId: 'edit',
        basedOn: opened.updatedAt,
        details: {...opened, name: 'Glucophage'},
      },
    });
    await expectStock(29);
  });

  test('a count stands when earlier taps sync, or are undone, after it', async () => {
    await ann.add();
    await ann.waitUntil('08:00');
    await ann.take('20:00');
    await ann.waitUntil('09:00');
    await ann.edit({stockQty: 12});
    await ann.waitUntil('10:00');
    await ann.take('08:00', {at: '08:00'});
    await ann.refill(30, {at: '08:00'});
    await expectStock(12);
    await ann.undo('20:00');
    await expectStock(12);
  });

  test('a refill that is sent again counts once, however many came between', async () => {
    await ann.add({stockQty: 4});
    await ann.refill(30, {clientId: 'box'});
    for (let later = 0; later < 6; later++) {
      await ann.refill(0.1);
    }
    await ann.refill(30, {clientId: 'box'});
    await expectStock(34.6);
  });

  test('a new medicine that is sent again counts once', async () => {
    await ann.add();
    await ann.take('08:00');
    expect((await ann.add()).medicines).toHaveLength(1);
    await expectStock(29);
  });

  test("one patient's ids mean nothing to another", async () => {
    const kai = await createTestPatient(server, 'Kai');
    await kai.add({stockQty: 1});
    await kai.refill(1, {clientId: 'box'});
    await ann.add();
    await ann.refill(30, {clientId: 'box'});
    await kai.take('08:00');
    await kai.remove();
    await expectStock(60);
    expect(await ann.day()).toEqual(['08:00 pending', '20:00 pending']);
  });
});
