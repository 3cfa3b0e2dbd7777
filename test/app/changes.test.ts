import {daily, metformin} from '../server/patient';
import {createHousehold} from './household';

let ann, phone, changes;
beforeEach(async () => {
  ({ann, phone} = await createHousehold());
  ({changes} = phone.runtime);
});

const aspirin = {details: {...metformin, name: 'Aspirin'}, stockQty: 20};
const listServerMedicines = async () =>
  (await ann.home()).medicines
    .map(({name, stockQty}) => `${name} ${stockQty}`)
    .sort();

test('new settings are in the view when the call resolves', async () => {
  await changes.updateSettings({graceMinutes: 30});
  expect(phone.getDose('08:00').missedAt).toBe(ann.time('08:30'));
});

test('a pause is in the view when the call resolves', async () => {
  await changes.pauseMedicines({
    medicineIds: ['metformin'],
    pause: {resumesOn: null},
  });
  expect(phone.describeToday()).toEqual([]);
});

test('a new status is in the view when the call resolves', async () => {
  await changes.setMedicineStatus({
    medicineId: 'metformin',
    status: 'archived',
  });
  expect(phone.getView().medicines).toMatchObject([{status: 'archived'}]);
});

test('a deletion is in the view when the call resolves', async () => {
  await changes.deleteMedicine('metformin');
  expect(phone.getView().medicines).toEqual([]);
});

test('a change fails immediately while offline', async () => {
  await phone.setOnline(false);
  await expect(changes.deleteMedicine('metformin')).rejects.toMatchObject({
    code: 'unreachable',
  });
  await phone.setOnline(true);
  expect(await listServerMedicines()).toEqual(['Metformin 30']);
});

test.each(['replyLost', 'requestLost'])(
  'an add that is retried after %s is applied once',
  async outcome => {
    const saveDraft = changes.medicineSaver();
    phone.transport.setNextOutcome('addMedicine', outcome);
    await expect(saveDraft(aspirin)).rejects.toMatchObject({
      code: 'unreachable',
    });
    const id = await saveDraft(aspirin);
    expect(await listServerMedicines()).toEqual(['Aspirin 20', 'Metformin 30']);
    expect(phone.getStock(id)).toBe(20);
  },
);

test('a draft that changed between a lost reply and the retry is saved', async () => {
  const saveDraft = changes.medicineSaver();
  phone.transport.setNextOutcome('addMedicine', 'replyLost');
  await expect(saveDraft(aspirin)).rejects.toThrow();
  await saveDraft({
    details: {...metformin, name: 'Baby aspirin'},
    stockQty: 25,
  });
  expect(await listServerMedicines()).toEqual([
    'Baby aspirin 25',
    'Metformin 30',
  ]);
});

test('a retried edit neither conflicts with itself nor recounts', async () => {
  const saveDraft = changes.medicineSaver();
  const draft = {
    opened: phone.getView().medicines[0],
    details: metformin,
    stockQty: 50,
  };
  phone.transport.setNextOutcome('editMedicine', 'replyLost');
  await expect(saveDraft(draft)).rejects.toThrow();
  await ann.take('08:00');
  await saveDraft(draft);
  expect(await listServerMedicines()).toEqual(['Metformin 49']);
});

test('a conflicting edit is rejected after the current medicine is refetched', async () => {
  const [opened] = phone.getView().medicines;
  await ann.edit({name: 'Glucophage'});
  await expect(
    changes.medicineSaver()({opened, details: metformin}),
  ).rejects.toMatchObject({code: 'edit_conflict'});
  expect(phone.getView().medicines[0].name).toBe('Glucophage');
});

test('the outbox drains before an edit, so moving a taken time adds no dose', async () => {
  phone.transport.setNextOutcome('recordDose', 'requestLost');
  await phone.takeDose('08:00');
  await changes.medicineSaver()({
    opened: phone.getView().medicines[0],
    details: {...metformin, schedule: daily('10:00', '20:00')},
  });
  expect(await ann.day()).toEqual(['08:00 taken', '20:00 pending']);
});
