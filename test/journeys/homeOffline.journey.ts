import {tap} from './support/controls';
import {doseRow, EVENING, MORNING} from './support/doses';
import {expect, test} from './support/test';

const getOfflineLabel = page => page.getByText('Offline', {exact: true});

let phone, page;
test.beforeEach(async ({account, openPhone}) => {
  await account.addMedicine();
  phone = await openPhone({account});
  page = phone.page;
  await expect(doseRow(page, MORNING)).toBeVisible();
});

test('acceptance 8: a dose taken offline reaches the server once', async ({
  account,
  server,
}) => {
  await phone.goOffline();
  await tap(page, `Taken: ${MORNING}`);
  await expect(doseRow(page, `${MORNING}, Taken`)).toContainText(
    'Waiting to sync',
  );
  expect(await account.day()).toEqual(['08:00 pending', '20:00 pending']);

  await phone.goOnline();
  await expect.poll(account.day).toEqual(['08:00 taken', '20:00 pending']);
  await phone.restart();
  await expect(doseRow(page, `${MORNING}, Taken`)).not.toContainText(
    'Waiting to sync',
  );
  expect((await account.dose('08:00')).actions).toHaveLength(1);
  expect(
    await server.sql("select delta from stock_changes where reason = 'dose'"),
  ).toEqual([{delta: '-1.00'}]);
});

for (const [period, date, expectedDay] of [
  ['day', '2027-02-11', '11 February'],
  ['month', '2027-03-12', '12 March'],
]) {
  test(`a cold start offline after a ${period} shows that day's doses and records one`, async ({
    account,
    clock,
  }) => {
    await phone.set({online: false, app: 'closed'});
    await clock.advanceTo('08:05', date);
    await phone.set({app: 'foreground'});
    await expect(getOfflineLabel(page)).toBeVisible();
    await expect(page.getByRole('heading', {name: expectedDay})).toBeVisible();

    await tap(page, `Taken: ${MORNING}`);
    await expect(doseRow(page, MORNING)).toContainText('Waiting to sync');
    await phone.screenshot(`home-offline-${period}`);
    await phone.goOnline();
    await expect.poll(account.day).toEqual(['08:00 taken', '20:00 pending']);
    await expect(getOfflineLabel(page)).toBeHidden();
  });
}

test('only the row that waits to sync says so, also after a restart', async () => {
  await phone.goOffline();
  await tap(page, `Skip: ${MORNING}`);
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.restart();
  await expect(doseRow(page, `${MORNING}, Skipped`)).toContainText(
    'Waiting to sync',
  );
  await expect(doseRow(page, EVENING)).not.toContainText('Waiting to sync');
});

test('a row waits to sync while the server answers 503', async () => {
  await page.route('**/v1/**', route => route.fulfill({status: 503}));
  await tap(page, `Taken: ${MORNING}`);
  await expect(doseRow(page, `${MORNING}, Taken`)).toContainText(
    'Waiting to sync',
  );
});

test('Home warns of a possible double dose when a caretaker recorded it meanwhile', async ({
  account,
  newAccount,
  clock,
}) => {
  const caretaker = await newAccount('Ben');
  await account.addCaretaker(caretaker, {canRecord: true});
  await phone.goOffline();
  await clock.advanceTo('08:00');
  await account.take('08:00', {by: caretaker});
  await clock.advanceTo('08:45');
  await tap(page, `Taken: ${MORNING}`);
  await phone.goOnline();

  await expect(page.getByText(/double dose/i).first()).toBeVisible();
  await expect(doseRow(page, MORNING)).toContainText('Recorded by Ben');
  await phone.screenshot('home-double-dose');
  expect(await account.medicine()).toMatchObject({stockQty: 29});
});
