import {HOUR} from '@dosewren/domain';
import type {Page} from '@playwright/test';
import {
  createInviteCode,
  getActiveText,
  getCodeField,
  getHeading,
  getPatientRow,
  getPersonChip,
  listCaretakers,
  test,
} from './support/care';
import {button, tap} from './support/controls';
import {doseRow, MORNING, openTab} from './support/doses';
import {expect} from './support/test';

const INVITE_CODE = /^[A-Z\d]{6}$/;

const enterInviteCode = async (page: Page, code: string) => {
  await openTab(page, 'Care');
  await getCodeField(page).fill(code);
};

test('acceptance 6: a caretaker enters an invite code and sees the patient read-only', async ({
  patient,
  caretaker,
  openPhone,
}) => {
  const patientPhone = await openPhone({account: patient});
  await openTab(patientPhone.page, 'Care');
  await tap(patientPhone.page, 'Invite a caretaker');
  const code = await patientPhone.page.getByText(INVITE_CODE).innerText();

  const {page} = await openPhone({account: caretaker});
  await openTab(page, 'Care');
  await getCodeField(page).pressSequentially(code);
  await tap(getPatientRow(page, 'Ann Reed'), '0 of 2 taken today');

  await expect(getPersonChip(page, 'Ann Reed')).toBeChecked();
  await expect(getActiveText(page, 'Read-only')).toBeVisible();
  await expect(doseRow(page, MORNING)).toBeVisible();
  await expect(button(page, /^(Taken|Skip)/)).toHaveCount(0);
});

test('acceptance 7: a used code is rejected for a second user', async ({
  patient,
  caretaker,
  newAccount,
  openPhone,
}) => {
  const code = await createInviteCode(patient);
  const firstPhone = await openPhone({account: caretaker});
  await enterInviteCode(firstPhone.page, code);
  await expect(getPatientRow(firstPhone.page, 'Ann Reed')).toBeVisible();

  const {page} = await openPhone({account: await newAccount('Cara')});
  await enterInviteCode(page, code);

  await expect(page.getByRole('alert')).toHaveText('Code invalid or expired.');
  expect(await listCaretakers(patient)).toHaveLength(1);
});

test('an unknown code shows the same message as a used one', async ({
  caretaker,
  openPhone,
}) => {
  const {page} = await openPhone({account: caretaker});
  await enterInviteCode(page, 'ABCDEF');

  await expect(page.getByRole('alert')).toHaveText('Code invalid or expired.');
});

test('a rejected code can be cleared with one tap', async ({
  caretaker,
  openPhone,
}) => {
  const {page} = await openPhone({account: caretaker});
  await enterInviteCode(page, 'ABCDEF');

  await tap(page, 'Clear the code');

  await expect(getCodeField(page)).toHaveValue('');
  await expect(page.getByRole('alert')).toBeHidden();
});

test("a patient's own code is rejected", async ({patient, openPhone}) => {
  const {page} = await openPhone({account: patient});
  await enterInviteCode(page, await createInviteCode(patient));

  await expect(page.getByRole('alert')).toHaveText(
    "You can't link to yourself.",
  );
});

test('a code pasted in lower case with spaces and a dash is accepted', async ({
  patient,
  caretaker,
  openPhone,
}) => {
  const code = (await createInviteCode(patient)).toLowerCase();
  const {page} = await openPhone({account: caretaker});
  await enterInviteCode(page, ` ${code.slice(0, 3)} - ${code.slice(3)} `);

  await expect(getPatientRow(page, 'Ann Reed')).toBeVisible();
  await expect(getCodeField(page)).toHaveValue('');
});

test('the empty Home leads a new caretaker to the code field', async ({
  caretaker,
  openPhone,
}) => {
  const {page} = await openPhone({account: caretaker});
  await tap(page, 'Here to care for someone?');

  await expect(getCodeField(page)).toBeInViewport();
});

test('an invite shows its expiry, and its code can be copied and shared', async ({
  patient,
  openPhone,
}) => {
  const phone = await openPhone({account: patient});
  const {page} = phone;
  await openTab(page, 'Care');
  await tap(page, 'Invite a caretaker', 'Copy', 'Share');
  const sheet = page.getByRole('dialog');
  const code = await sheet.getByText(INVITE_CODE).innerText();

  await expect(sheet).toContainText('Expires: Tomorrow, 07:0');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  expect(await phone.handedTo('share')).toEqual([
    expect.stringContaining(code),
  ]);
});

test('an open invite sheet confirms that a caretaker has linked', async ({
  patient,
  caretaker,
  openPhone,
}) => {
  const phone = await openPhone({account: patient});
  const sheet = phone.page.getByRole('dialog');
  await openTab(phone.page, 'Care');
  await tap(phone.page, 'Invite a caretaker');
  const code = await sheet.getByText(INVITE_CODE).innerText();

  await caretaker.call('redeemInvite', {body: {code}});
  await phone.leaveAndReturn();

  await expect(sheet).toContainText('Ben is now your caretaker.');
});

test('an open invite sheet hides its code after 24 hours', async ({
  caretaker,
  openPhone,
  clock,
}) => {
  const {page} = await openPhone({account: caretaker});
  await openTab(page, 'Care');
  await tap(page, 'Invite a caretaker');
  await expect(page.getByText(INVITE_CODE)).toBeVisible();

  await clock.advance(25 * HOUR);

  await expect(page.getByRole('dialog')).toContainText('This code has expired');
  await expect(page.getByText(INVITE_CODE)).toBeHidden();
});

test('the "may record doses" switch gives the caretaker Taken buttons', async ({
  patient,
  linkedCaretaker,
  openPhone,
}) => {
  const caretakerPhone = await openPhone({account: linkedCaretaker});
  const {page} = await openPhone({account: patient});
  await openTab(page, 'Care');

  await page.getByRole('switch', {name: 'Ben may record doses'}).click();
  await expect
    .poll(() => listCaretakers(patient))
    .toMatchObject([{canRecord: true}]);
  await caretakerPhone.leaveAndReturn();

  await expect(page.getByRole('switch')).toBeChecked();
  await expect(button(caretakerPhone.page, /^Taken/)).toHaveCount(2);
});

test('a failed save reverts the switch and shows the error', async ({
  patient,
  linkedCaretaker,
  openPhone,
}) => {
  const {page} = await openPhone({account: patient});
  await openTab(page, 'Care');
  await page.route('**/v1/care-links/*', route => route.abort());

  await page.getByRole('switch', {name: linkedCaretaker.name}).click();

  await expect(page.getByRole('alert')).toContainText("Can't reach Dosewren");
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('Remove ends the link only after confirmation', async ({
  patient,
  linkedCaretaker,
  openPhone,
}) => {
  const {page} = await openPhone({account: patient});
  await openTab(page, 'Care');
  const removeLabel = `Remove ${linkedCaretaker.name}`;

  await tap(page, removeLabel, 'Cancel');
  expect(await listCaretakers(patient)).toHaveLength(1);
  await tap(page, removeLabel, /^Remove$/);

  await expect(page.getByRole('alert')).toHaveText(
    'Ben is no longer your caretaker.',
  );
  await expect(button(page, removeLabel)).toBeHidden();
  expect(await listCaretakers(patient)).toEqual([]);
});

test("Unlink removes the patient and returns Home to the caretaker's own", async ({
  patient,
  linkedCaretaker,
  openPhone,
}) => {
  const {page} = await openPhone({account: linkedCaretaker});
  await expect(doseRow(page, MORNING)).toBeVisible();
  await openTab(page, 'Care');

  await tap(page, 'Unlink Ann Reed', /^Unlink$/);

  await expect(page.getByRole('alert')).toHaveText(
    'You no longer care for Ann Reed.',
  );
  await openTab(page, 'Home');
  await expect(getHeading(page, 'No medicines yet')).toBeVisible();
  expect(await listCaretakers(patient)).toEqual([]);
});

test('a patient who needs attention is listed first, with the reasons', async ({
  patient,
  linkedCaretaker,
  newAccount,
  openPhone,
  clock,
}) => {
  const zoe = await newAccount('Zoe');
  await zoe.addMedicine({stockQty: 4});
  const pausedMedicine = await zoe.addMedicine({name: 'Ramipril'});
  await zoe.call('pauseMedicines', {
    params: zoe.params,
    body: {medicineIds: [pausedMedicine.id], pause: {resumesOn: null}},
  });
  await zoe.changeSettings({notificationsEnabled: false});
  await zoe.addCaretaker(linkedCaretaker);
  await patient.take('08:00');
  await clock.advanceTo('09:01');

  const {page} = await openPhone({account: linkedCaretaker});
  await openTab(page, 'Care');

  await expect(button(page, /taken today/)).toHaveText([
    /Zoe.*0 of 2 taken today.*1 missed.*1 medicine low.*Notifications off.*1 medicine paused/,
    /Ann Reed.*1 of 2 taken today$/,
  ]);
});

test('a missed dose from a phone that has not synced is qualified', async ({
  linkedCaretaker,
  openPhone,
  clock,
}) => {
  await clock.advanceTo('09:01');

  const {page} = await openPhone({account: linkedCaretaker});
  await openTab(page, 'Care');

  await expect(getPatientRow(page, 'Ann Reed')).toContainText(
    /Phone last synced: Today, 07:0\d\s*Doses taken since may not show yet/,
  );
});

test('offline, Care disables inviting and linking and gives the reason', async ({
  patient,
  openPhone,
}) => {
  const phone = await openPhone({account: patient});
  const {page} = phone;
  await openTab(page, 'Care');
  await expect(button(page, 'Invite a caretaker')).toBeEnabled();

  await phone.goOffline();

  await expect(
    page.getByText('changing caretakers need internet'),
  ).toBeVisible();
  await expect(button(page, 'Invite a caretaker')).toBeDisabled();
  await expect(getCodeField(page)).not.toBeEditable();
});

test("offline, a patient's cached counts are not labelled as today's", async ({
  linkedCaretaker,
  openPhone,
}) => {
  const phone = await openPhone({account: linkedCaretaker});
  const row = getPatientRow(phone.page, 'Ann Reed');
  await openTab(phone.page, 'Care');
  await expect(row).toContainText('0 of 2 taken today');

  await phone.goOffline();

  await expect(row).toContainText('When last checked: 0 of 2 taken');
});
