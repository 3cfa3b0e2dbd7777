import {limits} from '@dosewren/domain';
import {outcomeOf} from './client';
import {describeEachStore} from './eachStore';
import {daily, metformin, createTestPatient, onWeekdays} from './patient';

describeEachStore(start => {
  let ann;
  beforeEach(async () => {
    ann = await createTestPatient(start());
  });

  const takeAtEight = async schedule => {
    await ann.add({schedule});
    await ann.waitUntil('08:00');
    await ann.take('08:00');
    await ann.waitUntil('09:00');
  };

  test('moving a taken time gives no second dose today', async () => {
    await takeAtEight(daily('08:00'));
    await ann.edit({schedule: daily('10:00')});
    expect(await ann.day()).toEqual(['08:00 taken']);
    expect(await ann.day('2027-01-05')).toEqual(['10:00 pending']);
  });

  test('nor does removing it and adding it again', async () => {
    await takeAtEight(daily('08:00', '20:00'));
    await ann.edit({schedule: daily('20:00')});
    await ann.edit({schedule: daily('10:00', '20:00')});
    expect(await ann.day()).toEqual(['08:00 taken', '20:00 pending']);
    expect(await ann.day('2027-01-05')).toEqual([
      '10:00 pending',
      '20:00 pending',
    ]);
  });

  test("when 08:00 and 20:00 become 21:00, that is tonight's dose", async () => {
    await takeAtEight(daily('08:00', '20:00'));
    await ann.edit({schedule: daily('21:00')});
    expect(await ann.day()).toEqual(['08:00 taken', '21:00 pending']);
  });

  test('a weekly dose follows its new day, and the taken one stays', async () => {
    await takeAtEight(onWeekdays([1], ['08:00']));
    await ann.edit({schedule: onWeekdays([3], ['08:00'])});
    expect(await ann.doses('2027-01-04', '2027-01-11')).toMatchObject([
      {localDate: '2027-01-04', state: 'taken'},
      {localDate: '2027-01-06', state: 'pending'},
    ]);
  });

  test.each([
    ['17:50', '17:50'],
    ['10:00', '12:00'],
  ])(
    'at 12:00, moving 16:00 to %s gives one dose, at %s',
    async (time, due) => {
      await ann.add({schedule: daily('16:00')});
      await ann.waitUntil('12:00');
      await ann.edit({schedule: daily(time)});
      expect(await ann.doses()).toMatchObject([
        {kind: 'scheduled', state: 'pending', scheduledAt: ann.time(due)},
      ]);
    },
  );

  test('no edit changes the past', async () => {
    await takeAtEight(daily('08:00', '20:00'));
    await ann.waitUntil('2027-01-07 07:00');
    const past = () => ann.doses('2027-01-01', '2027-01-06');
    const before = await past();
    await ann.edit({
      name: 'Glucophage',
      schedule: onWeekdays([2, 4], ['09:00'], 2),
    });
    expect(before).toHaveLength(6);
    expect(await past()).toEqual(before);
    expect(await ann.doses()).toMatchObject([{name: 'Glucophage', amount: 2}]);
  });

  test('a dose already past its grace when added is quiet, and missed an hour later', async () => {
    await ann.waitUntil('14:00');
    await ann.add();
    expect(await ann.doses('2027-01-01', '2027-01-04')).toMatchObject([
      {kind: 'quiet'},
      {kind: 'scheduled'},
    ]);
    await ann.waitUntil('14:59');
    expect(await ann.day()).toEqual(['08:00 pending', '20:00 pending']);
    await ann.waitUntil('15:00');
    expect(await ann.day()).toEqual(['08:00 missed', '20:00 pending']);
  });

  test('added within its grace, it is an ordinary dose', async () => {
    await ann.waitUntil('08:30');
    await ann.add();
    expect(await ann.dose('08:00')).toMatchObject({
      kind: 'scheduled',
      missedAt: ann.time('09:00'),
    });
  });

  test('only doses not yet due follow a new grace period', async () => {
    await ann.add();
    await ann.waitUntil('08:30');
    await ann.changeSettings({graceMinutes: 15});
    expect(await ann.doses()).toMatchObject([
      {missedAt: ann.time('09:00')},
      {missedAt: ann.time('20:15')},
    ]);
  });

  test('a week in the archive has no doses, missed or other', async () => {
    await takeAtEight(daily('08:00', '20:00'));
    await ann.setStatus('archived');
    await ann.waitUntil('2027-01-11 14:00');
    await ann.setStatus('active');
    expect(await ann.doses('2027-01-04', '2027-01-11')).toMatchObject([
      {localDate: '2027-01-04', state: 'taken'},
      {localDate: '2027-01-11', kind: 'quiet'},
      {localDate: '2027-01-11', kind: 'scheduled'},
    ]);
  });

  test('paused days have no doses, and they come back on the day given', async () => {
    await ann.add();
    await ann.call('pauseMedicines', {
      params: ann.params,
      body: {medicineIds: ['metformin'], pause: {resumesOn: '2027-01-20'}},
    });
    await ann.waitUntil('2027-01-20 07:00');
    expect(await ann.doses('2027-01-04', '2027-01-19')).toEqual([]);
    expect(await ann.day()).toEqual(['08:00 pending', '20:00 pending']);
  });

  test('deleting a medicine, even twice, keeps its history by name', async () => {
    await takeAtEight(daily('08:00', '20:00'));
    await ann.remove();
    expect((await ann.remove()).medicines).toEqual([]);
    await ann.waitUntil('2027-01-20 07:00');
    expect(await ann.doses('2027-01-01', '2027-01-31')).toMatchObject([
      {name: 'Metformin', state: 'taken'},
    ]);
    expect(
      await ann.call('listMedicineLabels', {params: ann.params}),
    ).toMatchObject([{name: 'Metformin', status: 'deleted'}]);
    expect(await outcomeOf(ann.setStatus('active'))).toBe('not_found');
  });

  test('an edit that is sent again counts once, and one from a stale editor is refused', async () => {
    const {medicines} = await ann.add();
    const save = clientId =>
      outcomeOf(
        ann.call('editMedicine', {
          params: {...ann.params, medicineId: 'metformin'},
          body: {
            clientId,
            basedOn: medicines[0].updatedAt,
            details: metformin,
            stockQty: 10,
          },
        }),
      );
    await save('first');
    await ann.take('08:00');
    expect([
      await save('first'),
      await save('second'),
      await save('second'),
    ]).toEqual(['accepted', 'edit_conflict', 'edit_conflict']);
    expect((await ann.medicine()).stockQty).toBe(9);
  });

  test('one medicine over the limit is refused', async () => {
    const add = index => ann.add({id: `m${index}`, startDate: '2028-01-01'});
    for (let index = 0; index < limits.activeMedicines; index++) {
      await add(index);
    }
    expect(await outcomeOf(add('over'))).toBe('limit_reached');
  });
});
