import {byDueTime} from '@dosewren/domain';
import {button, tap} from './support/controls';
import {doseRow, MORNING, toast} from './support/doses';
import {expect, test} from './support/test';

const WARFARIN = 'Warfarin 5 mg, 08:00';

/** Closes the app, then opens it from the 08:00 notification. */
const openMorningReminder = async ({account, openPhone, clock}) => {
  const phone = await openPhone({account});
  await expect.poll(phone.pending).not.toEqual([]);
  await phone.set({app: 'closed'});
  await clock.advanceTo('08:00');
  await phone.press('Metformin', 'opened');
  await expect(button(phone.page, 'Snooze 10 min')).toBeVisible();
  return phone;
};

test.describe('the reminder of one dose', () => {
  let phone, page;
  test.beforeEach(async ({account, openPhone, clock}) => {
    await account.addMedicine();
    phone = await openMorningReminder({account, openPhone, clock});
    page = phone.page;
  });

  test('records Taken and returns to Home', async ({account}) => {
    await tap(page, /^Taken$/);
    await expect(doseRow(page, `${MORNING}, Taken`)).toBeVisible();
    await expect.poll(account.medicine).toMatchObject({stockQty: 29});
  });

  test('records nothing when it is closed', async () => {
    await tap(page, 'Close');
    await expect(doseRow(page, `${MORNING}, Pending`)).toBeVisible();
  });

  test('notifies again ten minutes after Snooze', async ({clock}) => {
    await tap(page, 'Snooze 10 min');
    await expect(toast(page)).toContainText('Snoozed for 10 minutes');
    await clock.advanceTo('08:09');
    expect(await phone.tray()).toEqual([]);
    await clock.advanceTo('08:12');
    expect(await phone.notification('Metformin')).toMatchObject({
      title: '1 dose still due · 08:00',
    });
  });

  test('shows that a caretaker recorded the dose meanwhile', async ({
    account,
    newAccount,
  }) => {
    const caretaker = await newAccount('Ben');
    await account.addCaretaker(caretaker, {canRecord: true});
    await account.take('08:00', {by: caretaker});
    await phone.leaveAndReturn();
    await expect(button(page, 'Done')).toBeVisible();
    await expect(
      page.getByText('Recorded by Ben').filter({visible: true}),
    ).toBeVisible();
    await expect(button(page, /^Taken$/)).toBeHidden();
    await phone.screenshot('reminder-recorded');
  });

  test('says that the dose is no longer due when it is days old', async ({
    account,
    clock,
  }) => {
    await account.take('08:00');
    await clock.advanceTo('07:00', '2027-02-12');
    await account.take('08:00');
    await clock.advanceTo('07:00', '2027-02-16');
    await phone.leaveAndReturn();
    await expect(page.getByText('is no longer due')).toBeVisible();
    await phone.screenshot('reminder-expired');
  });
});

test.describe('the reminder of a group', () => {
  let phone, page, getMorningStates;
  test.beforeEach(async ({account, openPhone, clock}) => {
    await account.addMedicine();
    await account.addMedicine({name: 'Warfarin', strength: '5 mg'});
    phone = await openMorningReminder({account, openPhone, clock});
    page = phone.page;
    getMorningStates = async () =>
      (await account.doses())
        .sort(byDueTime)
        .slice(0, 2)
        .map(dose => `${dose.name} ${dose.state}`);
  });

  test('records each dose separately, and closes after the last', async () => {
    await tap(page, `Taken: ${MORNING}`);
    await expect
      .poll(getMorningStates)
      .toEqual(['Metformin taken', 'Warfarin pending']);
    await button(page, 'The rest taken').hover();
    expect(await toast(page).count()).toBe(0);
    await phone.screenshot('reminder-partial');
    await tap(page, `Skip: ${WARFARIN}`);
    await expect
      .poll(getMorningStates)
      .toEqual(['Metformin taken', 'Warfarin skipped']);
    await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  });

  test('records every dose with All taken', async () => {
    await tap(page, 'All taken');
    await expect(toast(page)).toContainText('2 doses taken');
    await expect
      .poll(getMorningStates)
      .toEqual(['Metformin taken', 'Warfarin taken']);
  });

  test('leaves a skipped dose skipped when the rest are taken', async () => {
    await tap(page, `Skip: ${MORNING}`, 'The rest taken');
    await expect
      .poll(getMorningStates)
      .toEqual(['Metformin skipped', 'Warfarin taken']);
  });

  test('snoozes only the unanswered dose', async ({clock}) => {
    await tap(page, `Taken: ${MORNING}`, 'Snooze 10 min');
    await expect(doseRow(page, `${WARFARIN}, Pending`)).toBeVisible();
    await clock.advanceTo('08:12');
    expect(await phone.notification('still due')).toMatchObject({
      body: 'Warfarin 5 mg, 1 tablet',
    });
  });
});

test('a group opened from Next up before it is due has no Snooze', async ({
  account,
  openPhone,
}) => {
  for (const name of ['Aspirin', 'Lisinopril', 'Metformin', 'Warfarin']) {
    await account.addMedicine({name});
  }
  const {page} = await openPhone({account});
  await tap(page, 'Review all 4 doses');
  await expect(button(page, 'All taken')).toBeVisible();
  await expect(button(page, 'Snooze')).toBeHidden();
});
