import {button, tap} from './support/controls';
import {pick} from './support/doses';
import {
  dropNextResponse,
  getGroup,
  getTextField,
  getVisibleText,
  listReminderTimes,
  openMedicineEditor,
  saveMedicine,
  selectOption,
  toggleWeekdays,
} from './support/medicines';
import {daily, expect, onWeekdays, test} from './support/test';

test.describe('editing Metformin', () => {
  let page;
  test.beforeEach(async ({account, openPhone}) => {
    await account.addMedicine();
    ({page} = await openPhone({account}));
    await openMedicineEditor(page);
  });

  test('a name edit keeps a dose that was taken elsewhere out of the stock', async ({
    account,
  }) => {
    await account.take('08:00');
    await getTextField(page, 'Name').fill('Glucophage');
    await saveMedicine(page);

    await expect(
      page.getByRole('heading', {name: 'Glucophage 500 mg'}),
    ).toBeVisible();
    await expect(getGroup(page, 'In stock: 29')).toBeVisible();
  });

  test('a changed stock field is saved as a new count', async () => {
    await getTextField(page, 'Current stock').fill('12,5');
    await saveMedicine(page);
    await expect(getGroup(page, 'In stock: 12.5')).toBeVisible();
  });

  test('a count that is changed back after a lost response is saved', async ({
    account,
  }) => {
    await dropNextResponse(page, '**/medicines/metformin');
    await getTextField(page, 'Current stock').fill('300');
    await tap(page, /^Save$/);
    await expect(page.getByRole('alert')).toContainText("Can't reach");

    await getTextField(page, 'Current stock').fill('30');
    await saveMedicine(page);
    expect((await account.medicine()).stockQty).toBe(30);
  });

  test('a changed unit warns that amounts are not converted', async () => {
    await selectOption(page, 'Form', 'Liquid');
    await expect(
      page.getByText('Amounts and stock are not converted'),
    ).toBeVisible();
  });

  test('an edit made on another phone is merged, not overwritten', async ({
    account,
  }) => {
    await getTextField(page, 'Instructions').fill('With food');
    await account.edit({schedule: daily('09:00')});
    await tap(page, /^Save$/, 'Check the form');
    await expect(button(page, /^Time: /)).toHaveText(['09:00']);

    await saveMedicine(page);
    expect(await account.medicine()).toMatchObject({
      instructions: 'With food',
      schedule: daily('09:00'),
    });
  });

  test('saving a medicine that was deleted elsewhere does not bring it back', async ({
    account,
  }) => {
    await getTextField(page, 'Instructions').fill('With food');
    await account.remove();
    await tap(page, /^Save$/);

    await expect(page.getByRole('alert')).toHaveText('This no longer exists.');
    expect((await account.home()).medicines).toEqual([]);
  });
});

test("moving today's dose shows the change, then moves its reminder", async ({
  account,
  openPhone,
}) => {
  await account.addMedicine({schedule: daily('16:00'), endDate: '2027-02-10'});
  const phone = await openPhone({account});
  const {page} = phone;
  await openMedicineEditor(page);
  await pick(page, 'Time', '17:50');
  await tap(page, /^Save$/);
  await expect(page.getByRole('dialog')).toContainText(
    'Today, 17:50 · 1 tablet (1 h 50 min later)',
  );

  await tap(page, 'Save changes');
  await expect
    .poll(() => listReminderTimes(phone))
    .toEqual(['2027-02-10 17:50']);
});

test('an edit that brings the next dose too close asks first', async ({
  account,
  openPhone,
  clock,
}) => {
  await account.addMedicine({schedule: onWeekdays([3], ['08:00'])});
  await clock.advanceTo('08:00');
  await account.take('08:00');
  const {page} = await openPhone({account});
  await openMedicineEditor(page);
  await toggleWeekdays(page, 'Wednesday', 'Friday');
  await tap(page, /^Save$/);

  await expect(
    page.getByRole('dialog', {name: 'The next dose would come early'}),
  ).toContainText(
    'would come 2 days after the last one taken. The usual gap is 7 days.',
  );
  expect((await account.medicine()).schedule).toEqual(
    onWeekdays([3], ['08:00']),
  );
  await tap(page, 'Save anyway');
  await expect(
    getVisibleText(page, 'Every week on Friday at 08:00, 1 tablet'),
  ).toBeVisible();
});

test('a monthly dose that was taken 10 days ago still counts as too close', async ({
  account,
  openPhone,
  clock,
}) => {
  const schedule = {...daily('08:00'), kind: 'monthly', dayOfMonth: 10};
  await account.addMedicine({schedule});
  await clock.advanceTo('08:00');
  await account.take('08:00');
  await clock.advanceTo('07:00', '2027-02-20');
  const {page} = await openPhone({account});
  await openMedicineEditor(page);
  await getTextField(page, 'Day of the month').fill('21');
  await tap(page, /^Save$/);
  await expect(page.getByRole('dialog')).toContainText(
    'would come 11 days after the last one taken',
  );
});

test('a long-running medicine that becomes a taper starts its steps today', async ({
  account,
  openPhone,
}) => {
  await account.addMedicine({startDate: '2026-06-01'});
  const {page} = await openPhone({account});
  await openMedicineEditor(page);
  await selectOption(page, 'Repeats', 'In steps (taper)');
  await expect(getGroup(page, 'Step 1')).toContainText('10 Feb to 16 Feb');

  await selectOption(page, 'Repeats', 'Every day');
  await expect(button(page, 'Start date: 1 Jun 2026')).toBeVisible();
});

test('an end date in the past asks first', async ({account, openPhone}) => {
  await account.addMedicine({startDate: '2026-01-01'});
  const {page} = await openPhone({account});
  await openMedicineEditor(page);
  await pick(page, 'End date', '2026-03-01');
  await tap(page, /^Save$/);
  await expect(page.getByRole('dialog')).toContainText(
    'It ended on 1 Mar 2026, so there will be no doses or reminders.',
  );
});
