import {button, openSettings, tap} from './support/controls';
import {inspect, looks} from './support/looks';
import {expect, test} from './support/test';

const settingsOf = account => async () =>
  (await account.call('getHome', {params: account.params, query: {}})).patient;

test('each setting is saved', async ({account, openPhone}) => {
  const {page} = await openPhone({account});
  const sheet = page.getByRole('dialog');
  await openSettings(page, 'Missed-dose grace period');
  await sheet.getByRole('textbox').fill('5');
  await tap(sheet, 'Save');
  await expect(sheet.getByRole('alert')).toHaveText(
    'Enter a number from 15 to 240.',
  );
  await sheet.getByRole('radio', {name: '2 hours'}).click();
  await tap(sheet, 'Save');
  await expect(button(page, 'Missed-dose grace period')).toContainText(
    '2 hours',
  );

  await tap(page, 'Display name');
  await sheet.getByRole('textbox').fill(' Añn <b>{{x}} ');
  await tap(sheet, 'Save');
  await expect(button(page, 'Display name')).toContainText('Añn <b>{{x}}');

  for (const name of [/^Repeat/, /^Keep medicine names/, /^Notifications/]) {
    await page.getByRole('switch', {name}).click();
  }
  await expect.poll(settingsOf(account)).toMatchObject({
    graceMinutes: 120,
    displayName: 'Añn <b>{{x}}',
    repeatReminders: false,
    hideMedicineNames: true,
    notificationsEnabled: false,
  });
});

test('a failed save says so and loses nothing', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone({account});
  const {page} = phone;
  const notifications = page.getByRole('switch', {name: /^Notifications/});
  await page.route('**/v1/me/profile', route => route.abort());
  await openSettings(page);
  await notifications.click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Dosewren");
  await expect(notifications).toBeChecked();

  await tap(page, 'Display name');
  await page.getByLabel('Your name').fill('Annie');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText("Can't reach Dosewren");
  await expect(page.getByLabel('Your name')).toHaveValue('Annie');

  await tap(page, 'Cancel');
  await phone.goOffline();
  await expect(
    page.getByText('Changing settings needs internet.'),
  ).toBeVisible();
  await expect(notifications).toBeDisabled();
});

test('a sheet closes by its backdrop, and opens afresh', async ({
  account,
  openPhone,
}) => {
  const {page} = await openPhone({account});
  await openSettings(page, 'Display name');
  await page.getByLabel('Your name').click();
  await page.keyboard.type('ie');
  await page.mouse.click(200, 150);
  await expect(page.getByLabel('Your name')).toHaveCount(0);
  await tap(page, 'Display name');
  await expect(page.getByLabel('Your name')).toHaveValue('Ann');
  await tap(page, 'Close');
  await expect(page.getByLabel('Your name')).toHaveCount(0);
});

test('signing out warns of unsynced doses, and clears the reminders', async ({
  account,
  openPhone,
  clock,
}) => {
  await account.addMedicine();
  const phone = await openPhone({account});
  const {page} = phone;
  await clock.advanceTo('08:00');
  await phone.goOffline();
  await phone.press('Metformin', 'taken');
  await openSettings(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(
    "1 entry on this phone hasn't synced yet",
  );
  await tap(page, 'Sign out anyway');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(phone.pending).toEqual([]);
});

test('deleting the account asks first, then removes it', async ({
  account,
  openPhone,
  server,
}) => {
  await account.addMedicine();
  const {page} = await openPhone({account});
  await openSettings(page, 'Delete account');
  await expect(button(page, 'Delete forever')).toBeDisabled();
  await page.getByRole('switch', {name: 'I understand'}).click();
  await tap(page, 'Delete forever');
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await server.sql('select id from accounts')).toEqual([]);
});

for (const [look, options] of looks) {
  test(`accessibility: Settings, ${look}`, async ({newAccount, openPhone}) => {
    const account = await newAccount('Annabel'.padEnd(80, 'le'));
    const phone = await openPhone({account, ...options});
    const {page} = phone;
    await openSettings(page);
    await inspect(phone, `${look}-settings`);
    for (const row of ['Missed-dose', 'Display', 'Sign out', 'Delete']) {
      await tap(page, row);
      await expect(page.getByRole('dialog')).toBeInViewport();
      await inspect(phone, `${look}-settings-${row}`);
      await tap(page, 'Cancel');
    }
    await tap(page, 'Time zone');
    await expect(page.getByRole('radio', {name: /^London/})).toBeChecked();
    await inspect(phone, `${look}-time-zone`);
  });
}
