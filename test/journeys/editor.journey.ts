import {button, tap} from './support/controls';
import {doseRow, EVENING, MORNING, openTab, pick} from './support/doses';
import {
  addMedicineInEditor,
  expectNextDoses,
  fillMedicine,
  getFieldError,
  getGroup,
  getSelect,
  getTextField,
  getVisibleText,
  openNewMedicine,
  saveMedicine,
  selectOption,
  selectRadio,
  setDoseTime,
  toggleWeekdays,
} from './support/medicines';
import {expect, test} from './support/test';

const ADD_MEDICINE_URL = '**/v1/patients/*/medicines';

let phone, page;
test.beforeEach(async ({account, openPhone}) => {
  phone = await openPhone({account});
  page = phone.page;
});

test('acceptance 1: the first medicine has two doses today and 15 days left', async () => {
  await tap(page, 'Add medicine');
  await fillMedicine(page);
  await saveMedicine(page);
  await tap(page, /^Back$/);

  await expect(doseRow(page, MORNING)).toBeVisible();
  await expect(doseRow(page, EVENING)).toBeVisible();
  await openTab(page, 'Medicines');
  await expect(getGroup(page, 'Days left: 15')).toBeVisible();
});

test('a name in any script or with markup is shown as typed', async () => {
  const name = 'Ácido Ω Аспирин 💊 <b>=1+1';
  await addMedicineInEditor(page, {name});
  await expect(button(page, name)).toBeVisible();
});

test('a second medicine of the same name is saved only after a question', async ({
  account,
}) => {
  await addMedicineInEditor(page);
  await openNewMedicine(page);
  await fillMedicine(page, {name: 'metformin ', strength: '850 mg'});
  await tap(page, /^Save$/);
  await expect(
    page.getByRole('dialog', {name: 'You already have Metformin'}),
  ).toContainText('Daily at 08:00 and 20:00');
  await tap(page, 'Keep editing');
  expect((await account.home()).medicines).toHaveLength(1);

  await tap(page, /^Save$/, 'Save anyway');
  await expect(
    page.getByRole('heading', {name: 'metformin 850 mg'}),
  ).toBeVisible();
  expect((await account.home()).medicines).toHaveLength(2);
});

test.describe('a new medicine', () => {
  test.beforeEach(() => openNewMedicine(page));

  test('each preset fills in its times with one tap', async () => {
    await selectRadio(page, '3 times a day');
    await expect(button(page, /^Time: /)).toHaveText([
      '08:00',
      '14:00',
      '20:00',
    ]);
    await selectRadio(page, 'Twice a day');
    await expect(button(page, /^Time: /)).toHaveText(['08:00', '20:00']);
    await selectRadio(page, 'Once a day');
    await expect(button(page, /^Time: /)).toHaveText(['08:00']);
    await selectRadio(page, 'Once a week');
    await expectNextDoses(page, [
      ['Today, 08:00', '1 tablet'],
      ['Wed 17 Feb, 08:00', '1 tablet'],
      ['Wed 24 Feb, 08:00', '1 tablet'],
      ['Wed 3 Mar, 08:00', '1 tablet'],
    ]);
  });

  test('a weekday schedule offers no preset that would make it daily', async () => {
    await selectOption(page, 'Repeats', 'On chosen weekdays');
    await toggleWeekdays(page, 'Monday');
    await expect(page.getByRole('radio', {name: 'Twice a day'})).toBeHidden();
  });

  test('each form selects its usual unit', async () => {
    const unitsByForm = {
      Capsule: 'capsules',
      Liquid: 'ml',
      Injection: 'injections',
      Inhaler: 'puffs',
      Drops: 'drops',
      Other: 'doses',
      Tablet: 'tablets',
    };
    for (const [form, unit] of Object.entries(unitsByForm)) {
      await selectOption(page, 'Form', form);
      await expect(getTextField(page, `Amount (${unit})`)).toBeVisible();
    }
  });

  test('every optional field is saved', async ({account}) => {
    await fillMedicine(page);
    await selectOption(page, 'Unit', 'another unit');
    await getTextField(page, 'Your unit').fill('scoops');
    await pick(page, 'Start date', '2027-02-12');
    await pick(page, 'End date', '2027-02-20');
    await getTextField(page, 'Refill reminder').fill('10');
    await getTextField(page, 'Instructions').fill('With food');
    await saveMedicine(page);

    expect((await account.home()).medicines).toMatchObject([
      {
        unit: 'scoops',
        startDate: '2027-02-12',
        endDate: '2027-02-20',
        refillThresholdDays: 10,
        instructions: 'With food',
      },
    ]);
  });

  test('fractions and decimal commas are read as amounts', async () => {
    const cases = [
      ['.5', '0.5'],
      ['1 1/2', '1.5'],
      ['0,5', '0.5'],
      ['1½', '1.5'],
      ['1/2', '0.5'],
      ['1,5', '1.5'],
      ['½', '0.5'],
      ['2', '2'],
      [' 0.50 ', '0.5'],
    ];
    for (const [input, expected] of cases) {
      await getTextField(page, 'Amount').fill(input);
      await expect(
        getGroup(page, 'Next doses').getByText(`${expected} tablets`, {
          exact: true,
        }),
      ).toHaveCount(4);
    }
  });

  test('an invalid amount gets a message that names the cause', async () => {
    await fillMedicine(page, {preset: 'Once a day'});
    const cases = [
      ['500 mg', 'Enter only a number'],
      ['1,000', 'Type 1000 or 1.'],
      ['1e2', 'Enter only a number'],
      ['1.000', 'Type 1000 or 1.'],
      ['2,500', 'Type 2500 or 2.5.'],
      ['-1', "This can't be negative."],
      ['0.333', 'Use at most two decimals.'],
      ['0.2', 'Enter a number from 0.25 to 100.'],
      ['', 'Fill this in.'],
      ['101', 'Enter a number from 0.25 to 100.'],
    ];
    for (const [input, expected] of cases) {
      await getTextField(page, 'Amount').fill(input);
      await tap(page, /^Save$/);
      await expect(getFieldError(page, 'Amount')).toContainText(expected);
    }
  });

  test('every invalid field shows its error and keeps its text', async () => {
    const cases = [
      ['Name', 'n'.repeat(81), 'Use at most 80 characters.'],
      ['Strength', 's'.repeat(41), 'Use at most 40 characters.'],
      ['Amount', '500 mg', 'Enter only a number'],
      ['Current stock', '-3', "This can't be negative."],
      ['Refill reminder', '61', 'Enter a number from 1 to 60.'],
      ['Instructions', 'i'.repeat(201), 'Use at most 200 characters.'],
    ];
    for (const [label, input] of cases) {
      await getTextField(page, label).fill(input);
    }
    await tap(page, /^Save$/);

    for (const [label, input, expected] of cases) {
      await expect(getFieldError(page, label)).toContainText(expected);
      await expect(getTextField(page, label)).toHaveValue(input);
    }
  });

  test('Save scrolls to an invalid field, and succeeds once it is corrected', async () => {
    await getTextField(page, 'Name').fill('Aspirin');
    await tap(page, /^Save$/);
    await expect(getFieldError(page, 'Current stock')).toBeInViewport();

    await getTextField(page, 'Current stock').fill('28');
    await expect(getFieldError(page, 'Current stock')).toBeHidden();
    await saveMedicine(page);
    await expect(getGroup(page, 'In stock: 28')).toBeVisible();
  });

  test('a repeated time is refused until either time changes', async () => {
    await fillMedicine(page);
    await setDoseTime(page, 2, '08:00');
    await tap(page, /^Save$/);
    const error = getGroup(page, 'Dose 2').getByRole('alert');
    await expect(error).toHaveText(
      'This time is already used on the same day.',
    );
    await setDoseTime(page, 1, '07:30');
    await expect(error).toBeHidden();
  });

  test('a ninth time on one weekday is refused until one is removed', async () => {
    await fillMedicine(page, {preset: 'Once a week'});
    await tap(page, ...Array(8).fill('Add a time'), /^Save$/);
    await expect(
      page.getByText('A day can have at most 8 times.'),
    ).toBeInViewport();
    await tap(page, 'Remove dose 9');
    await expect(
      page.getByText('A day can have at most 8 times.'),
    ).toBeHidden();
    await saveMedicine(page);
  });

  test('an end date before the start date is refused', async () => {
    await fillMedicine(page);
    await pick(page, 'End date', '2027-02-09');
    await tap(page, /^Save$/);
    await expect(
      page.getByText("The end can't be before the start."),
    ).toBeInViewport();
  });

  test('trying another schedule kind keeps the entered times', async () => {
    await selectRadio(page, 'Twice a day');
    await getTextField(getGroup(page, 'Dose 2'), 'Amount').fill('2');
    await selectOption(page, 'Repeats', 'As needed');
    await selectOption(page, 'Repeats', 'Every day');
    await expect(getTextField(getGroup(page, 'Dose 2'), 'Amount')).toHaveValue(
      '2',
    );
  });

  test('a server error keeps the form for a retry', async () => {
    await page.route(ADD_MEDICINE_URL, route => route.fulfill({status: 503}), {
      times: 1,
    });
    await fillMedicine(page);
    await tap(page, /^Save$/);
    await expect(page.getByRole('alert')).toContainText(/try again/i);

    await saveMedicine(page);
    await expect(
      getVisibleText(page, 'Daily at 08:00 and 20:00'),
    ).toBeVisible();
  });

  test('a save that timed out after reaching the server counts once on retry', async ({
    account,
  }) => {
    await page.route(ADD_MEDICINE_URL, route => route.fetch(), {times: 1});
    await fillMedicine(page);
    await tap(page, /^Save$/);
    await expect(button(page, /^Save$/)).toBeDisabled();
    await expect(page.getByRole('alert')).toContainText("Can't reach", {
      timeout: 30_000,
    });
    await phone.leaveAndReturn();

    await getTextField(page, 'Current stock').fill('60');
    await saveMedicine(page);
    expect((await account.home()).medicines).toMatchObject([{stockQty: 60}]);
  });

  test('offline, Save waits for the connection and the form is kept', async () => {
    await phone.goOffline();
    await expect(page.getByText('Saving needs internet.')).toBeInViewport();
    await fillMedicine(page);
    await expect(button(page, /^Save$/)).toBeDisabled();

    await phone.goOnline();
    await saveMedicine(page);
    await expect(getGroup(page, 'In stock: 30')).toBeVisible();
  });

  test('leaving an untouched form asks nothing', async () => {
    await tap(page, /^Back$/);
    await expect(
      page.getByRole('heading', {name: 'Medicines', exact: true}),
    ).toBeVisible();
  });

  test('leaving with unsaved changes asks first', async () => {
    await selectOption(page, 'Form', 'Liquid');
    await tap(page, /^Back$/, 'Keep editing');
    await expect(getSelect(page, 'Form')).toHaveValue('liquid');

    await tap(page, /^Back$/, /^Discard$/);
    await expect(getVisibleText(page, 'No medicines yet').last()).toBeVisible();
    await expect(getSelect(page, 'Form')).toBeHidden();
  });
});
