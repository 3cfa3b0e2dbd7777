import {tap} from './support/controls';
import {openTab, pick} from './support/doses';
import {
  expectNextDoses,
  fillMedicine,
  getGroup,
  getTextField,
  getVisibleText,
  listReminderTimes,
  openNewMedicine,
  saveMedicine,
  selectOption,
  selectRadio,
  setDoseTime,
  toggleWeekdays,
} from './support/medicines';
import {expect, test} from './support/test';

// Every test starts on Wednesday 10 February 2027 at 07:00.
let phone, page;
test.beforeEach(async ({account, openPhone}) => {
  phone = await openPhone({account});
  page = phone.page;
  await openNewMedicine(page);
});

const startMedicine = async (name, kind) => {
  await fillMedicine(page, {name, strength: '', preset: 'Once a day'});
  await selectOption(page, 'Repeats', kind);
};

const expectReminder = async (name, amount) =>
  expect((await phone.notification(name)).body).toContain(amount);

test('schedule kind: daily, with an amount for each time', async ({clock}) => {
  await startMedicine('Levodopa', 'Every day');
  await tap(page, 'Add a time');
  await setDoseTime(page, 2, '21:30');
  await getTextField(getGroup(page, 'Dose 2'), 'Amount').fill('2');
  await expectNextDoses(page, [
    ['Today, 08:00', '1 tablet'],
    ['Today, 21:30', '2 tablets'],
    ['Tomorrow, 08:00', '1 tablet'],
    ['Tomorrow, 21:30', '2 tablets'],
  ]);
  await saveMedicine(page);
  await expect(getGroup(page, 'Days left: 10')).toBeVisible();

  await clock.advanceTo('08:00');
  await phone.press('Levodopa', 'taken');
  await clock.advanceTo('21:30');
  await expectReminder('Levodopa', '2 tablets');
});

test('schedule kind: weekdays with their own amounts', async ({clock}) => {
  await startMedicine('Warfarin', 'On chosen weekdays');
  await toggleWeekdays(page, 'Monday', 'Wednesday', 'Friday');
  await tap(page, 'Another amount on other days');
  const otherDays = getGroup(page, 'Dose 2');
  await getTextField(otherDays, 'Amount').fill('1.5');
  await toggleWeekdays(otherDays, 'Saturday', 'Sunday');
  await expectNextDoses(page, [
    ['Today, 08:00', '1 tablet'],
    ['Tomorrow, 08:00', '1.5 tablets'],
    ['Fri 12 Feb, 08:00', '1 tablet'],
    ['Mon 15 Feb, 08:00', '1 tablet'],
  ]);
  await saveMedicine(page);
  await expect(
    getVisibleText(page, 'Tue, Thu at 08:00, 1.5 tablets'),
  ).toBeVisible();

  await clock.advanceTo('08:00');
  await phone.press('Warfarin', 'taken');
  await clock.advanceTo('08:00', '2027-02-11');
  await expectReminder('Warfarin', '1.5 tablets');
});

test('schedule kind: every 3 days', async ({clock}) => {
  await startMedicine('Iron', 'Every few days or weeks');
  await getTextField(page, 'Every').fill('3');
  await expectNextDoses(page, [
    ['Today, 08:00', '1 tablet'],
    ['Sat 13 Feb, 08:00', '1 tablet'],
    ['Tue 16 Feb, 08:00', '1 tablet'],
    ['Fri 19 Feb, 08:00', '1 tablet'],
  ]);
  await saveMedicine(page);
  await expect(getGroup(page, 'Days left: 90')).toBeVisible();
  await expect
    .poll(() => listReminderTimes(phone))
    .toEqual(['2027-02-10 08:00', '2027-02-13 08:00', '2027-02-16 08:00']);

  await clock.advanceTo('08:00', '2027-02-13');
  await expectReminder('Iron', '1 tablet');
});

test('schedule kind: every 2 weeks from a past start date', async ({clock}) => {
  await startMedicine('Adalimumab', 'Every few days or weeks');
  await selectOption(page, 'Form', 'Injection');
  await selectOption(page, 'Days or weeks', 'Weeks');
  await pick(page, 'Start date', '2027-02-01');
  await expectNextDoses(page, [
    ['Mon 15 Feb, 08:00', '1 injection'],
    ['Mon 1 Mar, 08:00', '1 injection'],
    ['Mon 15 Mar, 08:00', '1 injection'],
    ['Mon 29 Mar, 08:00', '1 injection'],
  ]);
  await saveMedicine(page);
  await expect(
    getVisibleText(page, 'Every 2 weeks on Monday at 08:00'),
  ).toBeVisible();

  await clock.advanceTo('08:00', '2027-02-15');
  await expectReminder('Adalimumab', '1 injection');
});

test('schedule kind: every 8 hours', async ({clock}) => {
  await startMedicine('Amoxicillin', 'Every day');
  await pick(page, 'Time', '07:30');
  await selectRadio(page, 'Every 8 hours');
  await expectNextDoses(page, [
    ['Today, 07:30', '1 tablet'],
    ['Today, 15:30', '1 tablet'],
    ['Today, 23:30', '1 tablet'],
    ['Tomorrow, 07:30', '1 tablet'],
  ]);
  await saveMedicine(page);

  await clock.advanceTo('23:30');
  await expectReminder('Amoxicillin', '1 tablet');
});

test('schedule kind: a cycle of 21 days on and 7 off', async ({clock}) => {
  await startMedicine('Estradiol', 'Days on, days off');
  await pick(page, 'Start date', '2027-01-22');
  await expectNextDoses(page, [
    ['Today, 08:00', '1 tablet'],
    ['Tomorrow, 08:00', '1 tablet'],
    ['Fri 19 Feb, 08:00', '1 tablet'],
    ['Sat 20 Feb, 08:00', '1 tablet'],
  ]);
  await saveMedicine(page);

  await clock.advanceTo('08:00', '2027-02-12');
  await expect
    .poll(() => listReminderTimes(phone))
    .toEqual(['2027-02-19 08:00']);
  await clock.advanceTo('08:00', '2027-02-19');
  await expectReminder('Estradiol', '1 tablet');
});

test('schedule kind: monthly on the 31st, with the app closed until then', async ({
  clock,
}) => {
  await startMedicine('Ibandronate', 'Once a month');
  await getTextField(page, 'Day of the month').fill('31');
  await expectNextDoses(page, [
    ['Sun 28 Feb, 08:00', '1 tablet'],
    ['Wed 31 Mar, 08:00', '1 tablet'],
    ['Fri 30 Apr, 08:00', '1 tablet'],
    ['Mon 31 May, 08:00', '1 tablet'],
  ]);
  await saveMedicine(page);

  await phone.set({app: 'closed'});
  await clock.advanceTo('12:00', '2027-02-22');
  await phone.runBackgroundSync();
  await expect
    .poll(() => listReminderTimes(phone))
    .toEqual(['2027-02-28 08:00']);
  await clock.advanceTo('08:00', '2027-02-28');
  await expectReminder('Ibandronate', '1 tablet');
});

test('schedule kind: a taper of 3, 2 and 1 tablets for a week each', async ({
  clock,
}) => {
  await startMedicine('Prednisolone', 'In steps (taper)');
  await getTextField(page, 'Amount').fill('3');
  await tap(page, 'Add a step', 'Add a step');
  await expect(page.getByText('The last dose is on 2 Mar 2027')).toBeVisible();
  await saveMedicine(page);
  await expect(
    getVisibleText(page, '24 Feb 2027 to 2 Mar 2027, 1 tablet'),
  ).toBeVisible();
  await expect(getGroup(page, 'Days left: 11')).toBeVisible();

  await clock.advanceTo('07:00', '2027-02-17');
  await expect
    .poll(() => listReminderTimes(phone))
    .toContain('2027-02-23 08:00');
  await clock.advanceTo('08:00');
  await expectReminder('dose due', '2 tablets');
});

test('schedule kind: as needed has no reminder, and asks at its least gap', async ({
  clock,
}) => {
  await startMedicine('Ibuprofen', 'As needed');
  await getTextField(page, 'Amount').fill('2');
  await getTextField(page, 'Minimum hours').fill('6');
  await getTextField(page, 'Maximum tablets').fill('6');
  await saveMedicine(page);
  await expect(
    getVisibleText(page, 'At most 6 tablets in 24 hours'),
  ).toBeVisible();

  await tap(page, /^Back$/);
  await openTab(page, 'Home');
  await tap(page, /Take 2 tablets/);
  await expect(getVisibleText(page, 'Last taken')).toBeVisible();
  await clock.advanceTo('09:00');
  await tap(page, /Take 2 tablets/);
  await expect(page.getByRole('dialog')).toContainText('6 hours');
  expect(await listReminderTimes(phone)).toEqual([]);
});
