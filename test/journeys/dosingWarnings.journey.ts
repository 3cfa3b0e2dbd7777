import {tap} from './support/controls';
import {asNeeded, doseRow, EVENING, pick} from './support/doses';
import {expect, test} from './support/test';

const TAKE_AS_NEEDED = 'Take 1 tablet: Paracetamol';

const getWarningSheet = page =>
  page.getByRole('dialog', {name: 'Record another dose?'});

test.describe('Taken within half the usual gap of another dose', () => {
  let phone;
  test.beforeEach(async ({account, newAccount, openPhone, clock}) => {
    await account.addMedicine();
    const caretaker = await newAccount('Ben');
    await account.addCaretaker(caretaker, {canRecord: true});
    await clock.advanceTo('17:00');
    await account.take('08:00', {by: caretaker});
    await clock.advanceTo('20:00');
    phone = await openPhone({account});
    await tap(phone.page, `Taken: ${EVENING}`);
  });

  test('says when and by whom, with a warning haptic', async () => {
    await expect(getWarningSheet(phone.page)).toContainText(
      'Another dose of Metformin 500 mg was taken (Today, 17:00). Recorded by Ben. Its doses are usually 12 hours apart.',
    );
    expect((await phone.state()).vibrations).toEqual(['warning']);
  });

  test('records nothing on Cancel', async () => {
    await tap(getWarningSheet(phone.page), 'Cancel');
    await expect(doseRow(phone.page, `${EVENING}, Pending`)).toBeVisible();
  });

  test('records the dose on confirmation', async ({account}) => {
    await tap(getWarningSheet(phone.page), 'Record anyway');
    await expect.poll(account.day).toEqual(['08:00 taken', '20:00 taken']);
  });
});

test.describe('an as-needed medicine with a 4-hour gap and 2 tablets a day, taken at 08:00', () => {
  let page;
  test.beforeEach(async ({account, openPhone, clock}) => {
    await account.addMedicine({name: 'Paracetamol', schedule: asNeeded(4, 2)});
    ({page} = await openPhone({account}));
    await clock.advanceTo('08:00');
    await tap(page, TAKE_AS_NEEDED);
    await expect(page.getByText('Last taken: Today, 08:00')).toBeVisible();
  });

  test('asks within the gap, then records', async ({account, clock}) => {
    await clock.advanceTo('10:00');
    await tap(page, TAKE_AS_NEEDED);
    await expect(getWarningSheet(page)).toContainText(
      'was taken (Today, 08:00). Recorded by you. The minimum gap set for it is 4 hours.',
    );
    await tap(page, 'Record anyway');
    await expect.poll(account.medicine).toMatchObject({stockQty: 28});
  });

  test('does not ask within its limits', async ({account, clock}) => {
    await clock.advanceTo('12:05');
    await tap(page, TAKE_AS_NEEDED);
    await expect.poll(account.medicine).toMatchObject({stockQty: 28});
  });

  test('asks above the daily maximum, then records the chosen time and amount', async ({
    account,
    clock,
  }) => {
    await clock.advanceTo('14:00');
    await tap(page, 'Time or amount: Paracetamol');
    await pick(page, 'Time', '13:30');
    await page.getByRole('textbox', {name: 'Amount'}).fill('2');
    await tap(page, 'Record as taken');
    await expect(getWarningSheet(page)).toContainText(
      'This one would make 3 tablets in 24 hours, and the maximum set for it is 2 tablets.',
    );
    await tap(page, 'Record anyway');
    await expect(page.getByText('Last taken: Today, 13:30')).toBeVisible();
    await expect.poll(account.medicine).toMatchObject({stockQty: 27});
    // Both stacked sheets must be gone for the tab bar to receive a click.
    await page.getByRole('tab', {name: 'Home'}).click();
  });
});

test('a double tap records one as-needed dose', async ({
  account,
  openPhone,
}) => {
  await account.addMedicine({name: 'Paracetamol', schedule: asNeeded()});
  const phone = await openPhone({account});
  await phone.page.getByRole('button', {name: TAKE_AS_NEEDED}).dblclick();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.settle();
  await expect.poll(account.doses).toHaveLength(1);
});

test("the toast's Undo removes an as-needed dose", async ({
  account,
  openPhone,
}) => {
  await account.addMedicine({name: 'Paracetamol', schedule: asNeeded()});
  const {page} = await openPhone({account});
  await tap(page, TAKE_AS_NEEDED, 'Undo');
  await expect(page.getByText('Not taken yet')).toBeVisible();
  await expect.poll(account.doses).toEqual([]);
});
