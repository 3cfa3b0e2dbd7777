import {
  getActiveText,
  getHeading,
  getPersonChip,
  removeCaretakers,
  test,
} from './support/care';
import {button, tap} from './support/controls';
import {doseRow, MORNING, openTab} from './support/doses';
import {expect} from './support/test';

const TAKE_MORNING_DOSE = new RegExp(`^Taken.*${MORNING}`);
const ACCESS_ENDED = {name: 'This link has ended'};

test('an account that only cares for others opens on a patient', async ({
  linkedCaretaker,
  openPhone,
}) => {
  const {page} = await openPhone({account: linkedCaretaker});

  await expect(getPersonChip(page, 'Ann Reed')).toBeChecked();
  await expect(doseRow(page, MORNING)).toBeVisible();
});

test("the switcher alternates between the user's and the patient's doses", async ({
  linkedCaretaker,
  openPhone,
}) => {
  await linkedCaretaker.addMedicine({name: 'Ramipril'});
  const {page} = await openPhone({account: linkedCaretaker});
  await expect(doseRow(page, 'Ramipril')).toHaveCount(2);

  await getPersonChip(page, 'Ann Reed').click();
  await expect(doseRow(page, MORNING)).toBeVisible();
  await expect(doseRow(page, 'Ramipril')).toHaveCount(0);

  await getPersonChip(page, 'Me').click();
  await expect(doseRow(page, 'Ramipril')).toHaveCount(2);
});

test('with over two patients, the switcher reaches the others through the Care tab', async ({
  caretaker,
  newAccount,
  openPhone,
}) => {
  for (const name of [
    'Alice Archer',
    'Carl Carter',
    'Dora Dean',
    'Zoe Young',
  ]) {
    await (await newAccount(name)).addCaretaker(caretaker);
  }
  const {page} = await openPhone({account: caretaker});

  await tap(page, '3 more', 'Zoe Young No doses');

  await expect(getPersonChip(page, 'Zoe Young')).toBeChecked();
});

for (const tab of ['Medicines', 'History']) {
  test(`${tab} names the patient and can switch back to the user`, async ({
    linkedCaretaker,
    openPhone,
  }) => {
    const {page} = await openPhone({account: linkedCaretaker});
    await openTab(page, tab);
    await expect(getActiveText(page, 'Ann Reed')).toBeInViewport();

    await tap(page, 'Back to me');

    await expect(getActiveText(page, 'Ann Reed')).toBeHidden();
    await expect(button(page, /Metformin/)).toHaveCount(0);
  });
}

test("a patient's Medicine detail keeps their name in view and has no edit actions", async ({
  patient,
  caretaker,
  openPhone,
}) => {
  await patient.addCaretaker(caretaker, {canRecord: true});
  const {page} = await openPhone({account: caretaker, height: 500});
  await openTab(page, 'Medicines');
  await tap(page, /^Metformin/);

  await page.getByText('Last 14 days').first().scrollIntoViewIfNeeded();

  await expect(getActiveText(page, 'Ann Reed')).toBeInViewport();
  await expect(button(page, /^(Edit|Refill|Archive|Delete)/)).toHaveCount(0);
});

test('a dose recorded by a caretaker names the recorder on both phones', async ({
  patient,
  caretaker,
  openPhone,
}) => {
  await patient.addCaretaker(caretaker, {canRecord: true});
  const patientPhone = await openPhone({account: patient});
  const {page} = await openPhone({account: caretaker});

  await tap(page, TAKE_MORNING_DOSE);
  await expect.poll(patient.medicine).toMatchObject({stockQty: 29});
  await patientPhone.leaveAndReturn();

  await expect(doseRow(page, MORNING)).toContainText('Recorded by you');
  await expect(doseRow(patientPhone.page, MORNING)).toContainText(
    'Recorded by Ben',
  );
});

test('a 403 on a caretaker write shows the read-only message', async ({
  patient,
  caretaker,
  openPhone,
}) => {
  await patient.addCaretaker(caretaker, {canRecord: true});
  const phone = await openPhone({account: caretaker});
  const {page} = phone;
  await expect(button(page, TAKE_MORNING_DOSE)).toBeVisible();
  await phone.goOffline();
  await patient.addCaretaker(caretaker, {canRecord: false});

  await tap(page, TAKE_MORNING_DOSE);
  await phone.goOnline();

  await expect(page.getByText('This is read-only.')).toBeVisible();
  expect(await patient.day()).toEqual(['08:00 pending', '20:00 pending']);
});

test("a caretaker in another zone sees the patient's times, labelled", async ({
  patient,
  newAccount,
  openPhone,
}) => {
  const timeZone = 'America/New_York';
  const caretaker = await newAccount('Cara', {timeZone});
  await patient.addCaretaker(caretaker);
  const {page} = await openPhone({account: caretaker, timeZone});

  await expect(doseRow(page, MORNING)).toBeVisible();
  for (const tab of ['Home', 'Medicines', 'History', 'Care']) {
    await openTab(page, tab);
    await expect(getActiveText(page, 'London time').first()).toBeInViewport();
  }
});

test("removal while viewing a patient's medicine closes it and explains why", async ({
  patient,
  linkedCaretaker,
  openPhone,
}) => {
  const phone = await openPhone({account: linkedCaretaker});
  const {page} = phone;
  await openTab(page, 'Medicines');
  await tap(page, /^Metformin/);

  await removeCaretakers(patient);
  await phone.leaveAndReturn();
  await tap(page.getByRole('dialog', ACCESS_ENDED), 'Continue');

  await expect(getHeading(page, 'No medicines yet')).toBeVisible();
  await expect(page.getByText('Metformin')).toHaveCount(0);
});

test("removal closes an open sheet of the patient's dose", async ({
  patient,
  caretaker,
  openPhone,
}) => {
  await patient.addCaretaker(caretaker, {canRecord: true});
  const phone = await openPhone({account: caretaker});
  const {page} = phone;
  await doseRow(page, MORNING).click();
  await expect(page.getByRole('dialog')).toContainText('Metformin');

  await removeCaretakers(patient);
  await phone.leaveAndReturn();
  await tap(page.getByRole('dialog', ACCESS_ENDED), 'Continue');

  await expect(getHeading(page, 'No medicines yet')).toBeVisible();
  await expect(page.getByText('Metformin')).toHaveCount(0);
});
