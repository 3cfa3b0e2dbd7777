import {button, tap} from './support/controls';
import {doseRow, MORNING, openTab} from './support/doses';
import {
  dropNextResponse,
  getFieldError,
  getGroup,
  getTextField,
  getVisibleText,
  listReminderTimes,
  openMedicine,
  selectRadio,
} from './support/medicines';
import {daily, expect, onWeekdays, test} from './support/test';

const HOME_URL = '**/v1/patients/*/home*';

const getMedicineRows = page => button(page, /In stock/);

const submitRefill = async (page, quantity) => {
  await getTextField(page, 'Quantity added').fill(quantity);
  await tap(page.getByRole('dialog'), /^Refill$/);
};

test.describe('the Medicines tab', () => {
  test('a row has the name, strength, schedule and days left', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine({
      schedule: onWeekdays([1, 3, 5], ['08:00'], 3),
      stockQty: 9,
    });
    const {page} = await openPhone({account});
    await openTab(page, 'Medicines');
    await expect(getMedicineRows(page)).toHaveAccessibleName(
      'Metformin 500 mg Mon, Wed, Fri at 08:00 In stock: 9 Days left: 7',
    );
  });

  test('search narrows the list with each key, ignoring accents', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    await account.addMedicine({name: 'Ácido fólico'});
    const {page} = await openPhone({account});
    await openTab(page, 'Medicines');
    await page.getByRole('searchbox').click();
    await page.keyboard.type('folic');
    await expect(getMedicineRows(page)).toHaveText([/Ácido fólico/]);
    await page.keyboard.type('xyz');
    await expect(page.getByText('No medicine matches')).toBeVisible();
    await expect(page.getByRole('searchbox')).toHaveValue('folicxyz');

    await tap(page, 'Clear search');
    await expect(getMedicineRows(page)).toHaveCount(2);
  });

  test('a search that matches only an archived medicine leads to it', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    await account.setStatus('archived');
    const {page} = await openPhone({account});
    await openTab(page, 'Medicines');
    await page.getByRole('searchbox').fill('metf');
    await tap(page, 'Look in Archived');
    await expect(getMedicineRows(page)).toHaveText([/Metformin/]);
  });

  test('the add button does not cover the end of a long list', async ({
    account,
    openPhone,
  }) => {
    for (let number = 10; number < 22; number++) {
      await account.addMedicine({name: `Medicine ${number}`});
    }
    const {page} = await openPhone({account});
    await openTab(page, 'Medicines');
    await button(page, /^Medicine 10/).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      const lastRow = await button(page, 'Pause all').boundingBox();
      const addButton = await button(page, 'Add medicine').boundingBox();
      expect(lastRow.y + lastRow.height).toBeLessThan(addButton.y);
    }).toPass();
  });

  test('a first load shows a skeleton, then an error that can be retried', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    const phone = await openPhone();
    const {page} = phone;
    let failRequests;
    const failure = new Promise(resolve => (failRequests = resolve));
    await page.route(HOME_URL, route => failure.then(() => route.abort()));
    await phone.signIn(account.email);
    await openTab(page, 'Medicines');
    await expect(
      page.getByRole('progressbar', {name: 'Loading'}),
    ).toBeVisible();
    await phone.screenshot('medicines-loading');

    failRequests();
    await expect(button(page, 'Try again')).toBeVisible();
    await phone.screenshot('medicines-error');
    await page.unroute(HOME_URL);
    await tap(page, 'Try again');
    await expect(getMedicineRows(page)).toHaveCount(1);
  });

  test('offline after a restart, it shows cached medicines and what needs internet', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    const phone = await openPhone({account});
    const {page} = phone;
    await expect(doseRow(page, MORNING)).toBeVisible();
    await phone.goOffline();
    await phone.restart();
    await openTab(page, 'Medicines');
    await expect(
      button(page, 'Pause all medicines Needs internet.'),
    ).toBeDisabled();

    await openMedicine(page);
    await expect(page.getByText('Refills work offline.')).toBeVisible();
    for (const action of [/^Pause/, /^Archive/, /^Delete/]) {
      await expect(button(page, action)).toBeDisabled();
    }
  });
});

test.describe('Medicine detail', () => {
  test('it shows the date on which the stock runs out', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    const {page} = await openPhone({account});
    await openMedicine(page);
    await expect(page.getByText('Runs out').locator('..')).toContainText(
      'Thu 25 Feb',
    );
  });

  test('it says when the stock covers the whole course', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine({endDate: '2027-02-16', stockQty: 14});
    const {page} = await openPhone({account});
    await openMedicine(page);
    await expect(
      page.getByText('Enough for every dose until the end date'),
    ).toBeVisible();
  });

  test('it lists the doses of the last 14 days and no older ones', async ({
    account,
    openPhone,
    clock,
  }) => {
    await account.addMedicine({schedule: daily('08:00')});
    await account.take('08:00');
    await account.take('2027-02-11 08:00');
    await clock.advanceTo('12:00', '2027-02-24');
    const {page} = await openPhone({account});
    await openMedicine(page);
    await expect(
      page.getByRole('heading', {name: 'Last 14 days'}),
    ).toContainText('1 of 14 taken');

    await tap(page, 'Show all 14 doses');
    await expect(button(page, /^Metformin.*Missed/)).toHaveCount(13);
  });

  test('archiving stops the reminders, and restoring brings them back', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    const phone = await openPhone({account});
    const {page} = phone;
    await openMedicine(page);
    await tap(page, /^Archive/, /^Archive$/);
    await expect(button(page, 'Restore')).toBeVisible();
    await expect.poll(() => listReminderTimes(phone)).toEqual([]);
    await tap(page, /^Back$/);
    await expect(
      getVisibleText(page, 'No active medicines').last(),
    ).toBeVisible();

    await selectRadio(page, 'Archived');
    await tap(page, /^Metformin/, 'Restore');
    await expect
      .poll(() => listReminderTimes(phone))
      .toContain('2027-02-10 08:00');
  });

  test('restoring asks first when an active medicine has the same name', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    await account.setStatus('archived');
    await account.addMedicine({strength: '850 mg'});
    const {page} = await openPhone({account});
    await openTab(page, 'Medicines');
    await selectRadio(page, 'Archived');
    await tap(page, /^Metformin 500/, 'Restore');
    await expect(page.getByRole('dialog')).toContainText('Metformin 850 mg');
    expect((await account.medicine()).status).toBe('archived');

    await tap(page, 'Restore anyway');
    await expect(page.getByText('Metformin restored')).toBeVisible();
  });

  test('acceptance 11: a deleted medicine leaves Medicines and stays in History by name', async ({
    account,
    openPhone,
    clock,
  }) => {
    await account.addMedicine();
    await clock.advanceTo('08:05');
    await account.take('08:00');
    const {page} = await openPhone({account});
    await openMedicine(page);
    await tap(page, /^Delete$/);
    await tap(
      page.getByRole('dialog', {name: 'Delete Metformin?'}),
      /^Delete$/,
    );

    await expect(
      page.getByRole('heading', {name: 'No medicines yet'}),
    ).toBeVisible();
    await openTab(page, 'History');
    await expect(doseRow(page, 'Metformin 500 mg')).toHaveText([/Taken/]);
  });

  test('a failed delete shows its error and keeps the medicine', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    const {page} = await openPhone({account});
    await page.route('**/medicines/metformin', route => route.abort());
    await openMedicine(page);
    await tap(page, /^Delete$/);
    await tap(page.getByRole('dialog'), /^Delete$/);
    await expect(page.getByRole('dialog')).toContainText("Can't reach");

    await tap(page, 'Cancel');
    await expect(getGroup(page, 'In stock: 30')).toBeVisible();
  });
});

test.describe('the Refill sheet', () => {
  test('acceptance 5: refilling 4 with 30 gives 34 and clears the refill strip', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine({stockQty: 4});
    const {page} = await openPhone({account});
    await expect(button(page, 'Refill Metformin')).toBeVisible();
    await openMedicine(page);
    await tap(page, /^Refill$/);
    await submitRefill(page, '30');
    await expect(getGroup(page, 'In stock: 34')).toBeVisible();

    await tap(page, /^Back$/);
    await openTab(page, 'Home');
    await expect(doseRow(page, MORNING)).toBeVisible();
    await expect(button(page, 'Refill Metformin')).toBeHidden();
    await expect.poll(() => account.medicine()).toMatchObject({stockQty: 34});
  });

  test("from Home's strip, it offers the last quantity", async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine({stockQty: 0});
    await account.refill(8);
    const {page} = await openPhone({account});
    await tap(page, 'Refill Metformin', 'Same as last time: 8 tablets');
    await expect(
      page.getByText('Stock will be 16 tablets, 8 days.'),
    ).toBeVisible();

    await tap(page, /^Refill$/);
    await expect.poll(() => account.medicine()).toMatchObject({stockQty: 16});
  });

  test('a refill clears the Out of stock banner', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine({stockQty: 0});
    const {page} = await openPhone({account});
    await openMedicine(page);
    await expect(getVisibleText(page, /^Out of stock$/)).toBeVisible();
    await tap(page, /^Refill$/);
    await submitRefill(page, '1½');
    await expect(getGroup(page, 'In stock: 1.5')).toBeVisible();
    await expect(getVisibleText(page, /^Out of stock$/)).toBeHidden();
  });

  test('an invalid quantity gets a message that names the cause', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine({stockQty: 4});
    const {page} = await openPhone({account});
    await tap(page, 'Refill Metformin');
    const cases = [
      ['', 'Fill this in.'],
      ['0', 'Enter a number from 0.01 to 10000.'],
      ['1,000', 'Type 1000 or 1.'],
      ['10001', 'Enter a number from 0.01 to 10000.'],
      ['500 mg', 'Enter only a number'],
      ['-1', "This can't be negative."],
      ['1e2', 'Enter only a number'],
      ['0.333', 'Use at most two decimals.'],
    ];
    for (const [input, expected] of cases) {
      await submitRefill(page, input);
      await expect(getFieldError(page, 'Quantity added')).toContainText(
        expected,
      );
    }
    expect((await account.medicine()).stockQty).toBe(4);
  });
});

test.describe('a refill on a bad connection', () => {
  let phone, page;
  test.beforeEach(async ({account, openPhone}) => {
    await account.addMedicine();
    phone = await openPhone({account});
    page = phone.page;
    await openMedicine(page);
  });

  test('an offline refill shows at once and syncs on reconnecting', async ({
    account,
  }) => {
    await phone.goOffline();
    await tap(page, /^Refill$/);
    await submitRefill(page, '30');
    await expect(getGroup(page, 'In stock: 60')).toBeVisible();
    await expect(getVisibleText(page, 'Refill waiting to sync')).toBeVisible();

    await phone.goOnline();
    await expect(getVisibleText(page, 'Refill waiting to sync')).toBeHidden();
    expect((await account.medicine()).stockQty).toBe(60);
  });

  test('a refill whose response was lost counts once', async ({account}) => {
    await dropNextResponse(page, '**/refills');
    await tap(page, /^Refill$/);
    const requestFailed = page.waitForEvent('requestfailed');
    await submitRefill(page, '30');
    await requestFailed;

    await phone.leaveAndReturn();
    await expect(getVisibleText(page, 'Refill waiting to sync')).toBeHidden();
    await expect(getGroup(page, 'In stock: 60')).toBeVisible();
    expect((await account.medicine()).stockQty).toBe(60);
  });
});
