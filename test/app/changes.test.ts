import {daily, metformin} from '../server/patient';
import {createHousehold} from './household';

let ann, phone, changes;
beforeEach(async () => {
  ({ann, phone} = await createHousehold());
  ({changes} = phone.runtime);
});

const aspirin = {details: {...metformin, name: 'Aspirin'}, stockQty: 20};
const stored = async () =>
  (await ann.home()).medicines
    .map(({name, stockQty}) => `${name} ${stockQty}`)
    .sort();

test('each change shows as soon as it resolves', async () => {
  await changes.updateSettings({graceMinutes: 30});
  expect(phone.dose('08:00').missedAt).toBe(ann.time('08:30'));
  await changes.pauseMedicines({
    medicineIds: ['metformin'],
    pause: {resumesOn: null},
  });
  expect(phone.day()).toEqual([]);
  await changes.setMedicineStatus({
    medicineId: 'metformin',
    status: 'archived',
  });
  expect(phone.view().medicines).toMatchObject([{status: 'archived'}]);
  await changes.deleteMedicine('metformin');
  expect(phone.view().medicines).toEqual([]);
});

test('a change fails at once offline', async () => {
  await phone.setOnline(false);
  await expect(changes.deleteMedicine('metformin')).rejects.toMatchObject({
    code: 'unreachable',
  });
  await phone.setOnline(true);
  expect(await stored()).toEqual(['Metformin 30']);
});

test.each(['replyLost', 'requestLost'])(
  'an add that is retried after %s counts once',
  async fate => {
    const save = changes.medicineSaver();
    phone.wire.once('addMedicine', fate);
    await expect(save(aspirin)).rejects.toMatchObject({code: 'unreachable'});
    const id = await save(aspirin);
    expect(await stored()).toEqual(['Aspirin 20', 'Metformin 30']);
    expect(phone.stock(id)).toBe(20);
  },
);

test('what was typed between a lost reply and the retry is saved too', async () => {
  const save = changes.medicineSaver();
  phone.wire.once('addMedicine', 'replyLost');
  await expect(save(aspirin)).rejects.toThrow();
  await save({details: {...metformin, name: 'Baby aspirin'}, stockQty: 25});
  expect(await stored()).toEqual(['Baby aspirin 25', 'Metformin 30']);
});

test('a retried edit neither conflicts with itself nor recounts', async () => {
  const save = changes.medicineSaver();
  const draft = {
    opened: phone.view().medicines[0],
    details: metformin,
    stockQty: 50,
  };
  phone.wire.once('editMedicine', 'replyLost');
  await expect(save(draft)).rejects.toThrow();
  await ann.take('08:00');
  await save(draft);
  expect(await stored()).toEqual(['Metformin 49']);
});

test("an edit that would overwrite another phone's is refused, and that one shows", async () => {
  const [opened] = phone.view().medicines;
  await ann.edit({name: 'Glucophage'});
  await expect(
    changes.medicineSaver()({opened, details: metformin}),
  ).rejects.toMatchObject({code: 'edit_conflict'});
  expect(phone.view().medicines[0].name).toBe('Glucophage');
});

test('the outbox goes first, so moving a taken time makes no second dose', async () => {
  phone.wire.once('recordDose', 'requestLost');
  await phone.take('08:00');
  await changes.medicineSaver()({
    opened: phone.view().medicines[0],
    details: {...metformin, schedule: daily('10:00', '20:00')},
  });
  expect(await ann.day()).toEqual(['08:00 taken', '20:00 pending']);
});
