import {button, openSettings, tap} from './support/controls';
import {inspect, looks} from './support/looks';
import {expect, test} from './support/test';

const PERMISSION_PROMPT = {name: 'Allow notifications?'};

const openReminderCheck = async (account, openPhone) => {
  await account.addMedicine();
  const phone = await openPhone({account});
  await openSettings(phone.page, 'Reminder check');
  return phone;
};

test('acceptance 9: a denied permission shows a banner that opens the system settings', async ({
  account,
  openPhone,
}) => {
  await account.addMedicine();
  const phone = await openPhone({
    account,
    permission: 'undetermined',
    permissionAnswer: 'denied',
  });
  await tap(phone.page.getByRole('dialog', PERMISSION_PROMPT), 'Allow');

  const banner = button(phone.page, 'Notifications are not allowed');
  await banner.click();
  expect(await phone.handedTo('settings')).toEqual(['notifications']);

  await phone.setNotifierStatus({permission: 'granted'});
  await phone.leaveAndReturn();
  await expect(banner).toBeHidden();
});

test("Home's banner opens the setting for each problem in order", async ({
  account,
  openPhone,
}) => {
  await account.addMedicine();
  await account.changeSettings({notificationsEnabled: false});
  const phone = await openPhone({
    account,
    channelBlocked: true,
    exactAlarms: false,
  });
  const {page} = phone;
  expect(await phone.pending()).toEqual([]);

  await tap(page, 'Notifications are switched off');
  await page.getByRole('switch', {name: /^Notifications/}).click();
  await tap(page, /^Back$/, 'Dose reminders are blocked');
  await phone.setNotifierStatus({channelBlocked: false});
  await phone.leaveAndReturn();
  await tap(page, 'Reminders may be late');
  await phone.screenshot('banner-inexact');

  expect(await phone.handedTo('settings')).toEqual([
    'reminderChannel',
    'exactAlarms',
  ]);
  expect((await phone.pending())[0]?.body).toBe('Metformin 500 mg, 1 tablet');
});

for (const trigger of ['medicine', 'patient']) {
  test(`permission is asked once, at a first ${trigger}`, async ({
    account,
    newAccount,
    openPhone,
  }) => {
    const phone = await openPhone({account, permission: 'undetermined'});
    const {page} = phone;
    const prompt = page.getByRole('dialog', PERMISSION_PROMPT);
    const banner = button(page, 'Notifications need your permission');
    await expect(page.getByText('No medicines yet')).toBeVisible();
    await expect(prompt.or(banner)).toBeHidden();

    await (trigger === 'medicine'
      ? account.addMedicine()
      : (await newAccount('Mum')).addCaretaker(account));
    await phone.leaveAndReturn();
    await tap(prompt, 'Not now');
    await phone.restart();
    await expect(banner).toBeVisible();
    await expect(prompt).toBeHidden();

    await banner.click();
    await expect(banner).toBeHidden();
    expect((await phone.state()).notifier.status.permission).toBe('granted');
  });
}

test('Snooze and Taken work with the app closed and no network', async ({
  account,
  openPhone,
  clock,
}) => {
  await account.addMedicine();
  const phone = await openPhone({account});
  await phone.set({online: false, app: 'closed'});
  await clock.advanceTo('08:00');
  await phone.press('1 dose due', 'snoozed');
  await clock.advanceTo('08:09');
  expect(await phone.tray()).toEqual([]);

  await clock.advanceTo('08:11');
  await phone.press('1 dose still due', 'taken');
  await phone.restart();
  expect(await account.day()).toEqual(['08:00 pending', '20:00 pending']);
  await phone.set({online: true, app: 'foreground'});
  await expect.poll(account.day).toEqual(['08:00 taken', '20:00 pending']);
});

test('the reminder check shows the last scheduled reminder', async ({
  account,
  openPhone,
}) => {
  const phone = await openReminderCheck(account, openPhone);
  const {page} = phone;
  await expect(
    page.getByRole('heading', {name: 'Ready to remind you'}),
  ).toBeVisible();
  await expect(page.getByText(/Wednesday,? 17 February, 20:00/)).toBeVisible();
  await phone.screenshot('check-fine');
});

test('Taken on a test reminder records no dose', async ({
  account,
  openPhone,
  clock,
}) => {
  const phone = await openReminderCheck(account, openPhone);
  const {page} = phone;
  await tap(page, 'Send a test reminder');
  await expect(page.getByText('The test rings in 10 seconds.')).toBeVisible();
  await phone.screenshot('check-test');
  await phone.leaveAndReturn();
  await clock.advance(10_000);
  await phone.press('Test reminder', 'taken');
  expect(await account.day()).toEqual(['08:00 pending', '20:00 pending']);
});

test('the reminder check opens the battery settings', async ({
  account,
  openPhone,
}) => {
  const phone = await openReminderCheck(account, openPhone);
  const {page} = phone;
  await phone.setNotifierStatus({batteryRestricted: true});
  await phone.leaveAndReturn();
  await tap(page, 'Battery use');
  expect(await phone.handedTo('settings')).toEqual(['battery']);
});

for (const [look, options] of looks) {
  test(`accessibility: the permission prompt, banner and reminder check, ${look}`, async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    const phone = await openPhone({
      account,
      permission: 'denied',
      exactAlarms: false,
      ...options,
    });
    const {page} = phone;
    await expect(page.getByRole('dialog', PERMISSION_PROMPT)).toBeVisible();
    await inspect(phone, `prompt-${look}`);
    await tap(page, 'Not now');
    await button(
      page,
      'Notifications are not allowed',
    ).scrollIntoViewIfNeeded();
    await inspect(phone, `banner-${look}`);
    await openSettings(page, 'Reminder check');
    await expect(button(page, 'Send a test reminder')).toBeDisabled();
    await inspect(phone, `check-${look}`);
    await button(page, 'Send a test reminder').scrollIntoViewIfNeeded();
    await phone.screenshot(`check-foot-${look}`);
  });
}
