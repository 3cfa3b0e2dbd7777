import {tap} from './support/controls';
import {doseRow, MORNING, openTab} from './support/doses';
import {fillMedicine, getGroup} from './support/medicines';
import {expect, test} from './support/test';

const EMAIL = 'ann@example.com';

test('a new user adds Metformin, takes it from its reminder, and sees stock 29 after a restart', async ({
  openPhone,
  mailbox,
  clock,
  server,
}) => {
  const phone = await openPhone({
    permission: 'undetermined',
    permissionAnswer: 'granted',
  });
  const {page} = phone;
  await tap(page, 'Sign in');
  await page.getByLabel('Email').fill(EMAIL);
  await tap(page, 'Send code');
  await page.getByLabel('Sign-in code').fill(await mailbox.codeFor(EMAIL));
  await page.getByLabel('Your name').fill('Ann');
  await tap(page, 'Continue');
  await expect(page.getByText('No medicines yet')).toBeVisible();

  await tap(page, 'Add medicine');
  await fillMedicine(page);
  await tap(page, /^Save$/, /^Allow$/, /^Back$/);
  await openTab(page, 'Medicines');
  await expect(getGroup(page, 'In stock: 30')).toBeVisible();
  await expect.poll(phone.pending).not.toEqual([]);

  await clock.advanceTo('08:00');
  await phone.press('Metformin 500 mg, 1 tablet', 'taken');
  await expect(getGroup(page, 'In stock: 29')).toBeVisible();

  await phone.restart();
  await expect(doseRow(page, `${MORNING}, Taken`)).toBeVisible();
  await openTab(page, 'Medicines');
  await expect(getGroup(page, 'In stock: 29')).toBeVisible();
  await expect
    .poll(() => server.sql('select stock_qty from medicines'))
    .toEqual([{stock_qty: '29.00'}]);
});
