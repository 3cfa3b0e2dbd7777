import {button, tap} from './support/controls';
import {doseRow, MORNING, openTab, pick} from './support/doses';
import {
  getVisibleText,
  listReminderTimes,
  openMedicine,
  selectRadio,
} from './support/medicines';
import {daily, expect, test} from './support/test';

let phone, page;
test.beforeEach(async ({account, openPhone}) => {
  await account.addMedicine();
  await account.addMedicine({name: 'Ramipril', schedule: daily('12:00')});
  phone = await openPhone({account});
  page = phone.page;
});

const confirmPause = async (resumesOn?: string) => {
  if (resumesOn) {
    await selectRadio(page, 'Until a date');
    await pick(page, 'Doses start again on', resumesOn);
  }
  await tap(page.getByRole('dialog'), /^Pause$/);
  await expect(page.getByRole('dialog')).toBeHidden();
};

const pauseMetformin = async (resumesOn?: string) => {
  await openMedicine(page);
  await tap(page, /^Pause/);
  await confirmPause(resumesOn);
};

const pauseAll = async (resumesOn?: string) => {
  await openTab(page, 'Medicines');
  await tap(page, 'Pause all medicines');
  await confirmPause(resumesOn);
};

test('a paused medicine leaves Today until it is resumed from Home', async () => {
  await pauseMetformin();
  await tap(page, /^Back$/);
  await openTab(page, 'Home');
  await expect(doseRow(page, 'Ramipril')).toBeVisible();
  await expect(doseRow(page, MORNING)).toBeHidden();

  await tap(page, 'Resume Metformin');
  await expect(doseRow(page, MORNING)).toBeVisible();
});

test('a pause until a date has no doses, and its end is announced', async ({
  account,
  clock,
}) => {
  await pauseMetformin('2027-02-12');
  expect(await account.day('2027-02-11')).toEqual(['12:00 pending']);

  await clock.advanceTo('08:00', '2027-02-12');
  expect((await phone.notification('dose due')).body).toContain('Metformin');
  await clock.advanceTo('09:01');
  expect((await phone.notification('pause')).title).toBe(
    'Your pause has ended',
  );
});

test('a pause can be extended without resuming', async () => {
  await pauseMetformin('2027-02-12');
  await tap(page, 'Change the pause');
  await expect(button(page, 'Doses start again on: 12 Feb 2027')).toBeVisible();
  await confirmPause('2027-02-15');
  await expect(getVisibleText(page, 'Mon 15 Feb, 08:00')).toBeVisible();
});

test('pausing all medicines stops every reminder until they are resumed', async () => {
  await pauseAll();
  await expect.poll(() => listReminderTimes(phone)).toEqual([]);

  await tap(page, 'Resume all medicines');
  await expect
    .poll(() => listReminderTimes(phone))
    .toEqual(expect.arrayContaining(['2027-02-10 08:00', '2027-02-10 12:00']));
});

test('pausing all medicines until a date moves the first reminder to that date', async () => {
  await pauseAll('2027-02-14');
  await expect
    .poll(async () => (await listReminderTimes(phone))[0])
    .toBe('2027-02-14 08:00');
});

test('resuming after a pause of all leaves an earlier pause in place', async () => {
  await pauseMetformin();
  await tap(page, /^Back$/);
  await tap(page, 'Pause all medicines');
  await expect(page.getByRole('dialog')).toContainText(
    'Metformin is already paused',
  );
  await confirmPause();

  await tap(page, 'Resume Ramipril');
  await expect(button(page, 'Resume Ramipril')).toBeHidden();
  await expect(button(page, 'Resume Metformin')).toBeVisible();
});
