import {addDays, limits, MINUTE} from '@dosewren/domain';
import {linkPeople} from '../server/care';
import {
  getHeading,
  getPersonChip,
  openAlerts,
  removeCaretakers,
  test,
} from './support/care';
import {button, tap} from './support/controls';
import {doseRow, MORNING} from './support/doses';
import {expect} from './support/test';

const MISSED_ALERT = 'Ann Reed missed a dose';

test('acceptance 3: at 09:01 the 08:00 dose is missed and the caretaker is alerted', async ({
  patient,
  caretaker,
  openPhone,
  clock,
}) => {
  await linkPeople(patient, caretaker);
  const patientPhone = await openPhone({account: patient});
  const caretakerPhone = await openPhone({account: caretaker});
  await clock.advanceTo('08:55');
  expect(await caretakerPhone.tray()).toEqual([]);

  await clock.advanceTo('09:01');

  await expect(doseRow(patientPhone.page, MORNING)).toContainText('Missed');
  await expect.poll(caretakerPhone.tray).toMatchObject([{title: MISSED_ALERT}]);
  await tap(caretakerPhone.page, 'Alerts, 1 unread');
  await expect(button(caretakerPhone.page, MISSED_ALERT)).toContainText(
    /Metformin 500 mg.*08:00/,
  );
});

test('without push, a missed dose still appears behind the bell', async ({
  linkedCaretaker,
  openPhone,
  clock,
}) => {
  const {page} = await openPhone({account: linkedCaretaker, push: false});

  await clock.advanceTo('09:01');

  await tap(page, 'Alerts, 1 unread');
  await expect(button(page, MISSED_ALERT)).toBeVisible();
});

test('an alert is new for one visit, which clears the unread mark', async ({
  linkedCaretaker,
  openPhone,
  clock,
}) => {
  await clock.advanceTo('09:01');
  const {page} = await openPhone({account: linkedCaretaker});

  await tap(page, 'Alerts, 1 unread');
  await expect
    .poll(() => linkedCaretaker.call('getCareCircle'))
    .toMatchObject({unreadAlerts: 0});
  await expect(getHeading(page, 'New')).toBeVisible();
  await tap(page, /^Back$/, /^Alerts$/);

  await expect(getHeading(page, 'Earlier')).toBeVisible();
  await expect(getHeading(page, 'New')).toBeHidden();
});

test('an open alert resolves when a dose taken offline syncs', async ({
  patient,
  linkedCaretaker,
  openPhone,
  clock,
}) => {
  const patientPhone = await openPhone({account: patient});
  const {page} = await openPhone({account: linkedCaretaker});
  await patientPhone.goOffline();
  await clock.advanceTo('08:05');
  await patientPhone.press('Metformin', 'taken');
  await clock.advanceTo('09:01');
  await openAlerts(page);
  await expect(button(page, MISSED_ALERT)).toBeVisible();

  await patientPhone.goOnline();
  await expect.poll(patient.day).toContain('08:00 taken');
  await clock.advance(MINUTE);

  await expect(button(page, 'Ann Reed took the dose')).toContainText(
    'Resolved',
  );
  await expect(button(page, MISSED_ALERT)).toBeHidden();
});

test('an alert that arrives with Alerts in the background stays unread', async ({
  linkedCaretaker,
  openPhone,
  clock,
}) => {
  const phone = await openPhone({account: linkedCaretaker});
  await openAlerts(phone.page);
  await expect(getHeading(phone.page, 'No alerts')).toBeVisible();
  await phone.set({app: 'background'});

  await clock.advanceTo('09:01');
  await expect(
    phone.page.locator('#app').getByText(MISSED_ALERT),
  ).toBeAttached();
  await phone.settle();

  expect(await linkedCaretaker.call('getCareCircle')).toMatchObject({
    unreadAlerts: 1,
  });
});

test.describe('a caretaker with their own medicines and two patients', () => {
  test.beforeEach(async ({patient, caretaker, newAccount}) => {
    await caretaker.addMedicine({name: 'Ramipril'});
    await (await newAccount('Abe')).addCaretaker(caretaker);
    await patient.addCaretaker(caretaker);
  });

  test("a tap on an alert opens that patient's Home", async ({
    caretaker,
    openPhone,
    clock,
  }) => {
    await clock.advanceTo('09:01');
    const {page} = await openPhone({account: caretaker});
    await openAlerts(page);

    await tap(page, MISSED_ALERT);

    await expect(getPersonChip(page, 'Ann Reed')).toBeChecked();
    await expect(doseRow(page, MORNING)).toContainText('Missed');
  });

  for (const app of ['background', 'closed'] as const) {
    test(`a push notification opens that patient's Home (app ${app})`, async ({
      caretaker,
      openPhone,
      clock,
    }) => {
      const phone = await openPhone({account: caretaker});
      const {page} = phone;
      await expect(getPersonChip(page, 'Me')).toBeChecked();
      await phone.set({app});
      await clock.advanceTo('09:01');
      await phone.notification(MISSED_ALERT);
      // Delivery starts a headless process. This ends it again when `app` is closed.
      await phone.set({app});

      await phone.press(MISSED_ALERT, 'opened');

      await expect(getPersonChip(page, 'Ann Reed')).toBeChecked();
      await expect(doseRow(page, MORNING)).toContainText('Missed');
    });
  }
});

test("an alert about a new caretaker opens the patient's Care tab", async ({
  patient,
  caretaker,
  openPhone,
}) => {
  await linkPeople(patient, caretaker);
  const {page} = await openPhone({account: patient});

  await tap(page, 'Alerts, 1 unread', 'Ben is now your caretaker');

  await expect(button(page, 'Remove Ben')).toBeVisible();
});

test("removal replaces the patient's alerts with a notice", async ({
  patient,
  linkedCaretaker,
  openPhone,
  clock,
}) => {
  await clock.advanceTo('09:01');
  const phone = await openPhone({account: linkedCaretaker});
  const {page} = phone;
  await getPersonChip(page, 'Me').click();
  await openAlerts(page);
  await expect(button(page, MISSED_ALERT)).toBeVisible();

  await removeCaretakers(patient);
  await phone.leaveAndReturn();

  await expect(button(page, 'Ann Reed removed you')).toBeVisible();
  await expect(button(page, MISSED_ALERT)).toBeHidden();
});

test('older alerts load a page at a time', async ({
  patient,
  linkedCaretaker,
  openPhone,
  clock,
}) => {
  await patient.refill(1000);
  const firstDate = clock.today();
  const alertsPerDay = 2;
  for (
    let dayIndex = 0;
    dayIndex <= limits.alertsPerPage / alertsPerDay;
    dayIndex++
  ) {
    await clock.advanceTo('09:01', addDays(firstDate, dayIndex));
    await clock.advanceTo('21:01', addDays(firstDate, dayIndex));
  }
  const {page} = await openPhone({account: linkedCaretaker});
  const scrollToButton = (name: string | RegExp) =>
    expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(button(page, name)).toBeInViewport({timeout: 500});
    }).toPass();
  await openAlerts(page);
  await getHeading(page, 'New').hover();

  await scrollToButton('Show older alerts');
  await tap(page, 'Show older alerts');

  await scrollToButton(/10 Feb, 08:00/);
  await expect(button(page, 'Show older alerts')).toBeHidden();
});

test('Alerts opened offline loads on reconnection', async ({
  linkedCaretaker,
  openPhone,
  clock,
}) => {
  await clock.advanceTo('09:01');
  const phone = await openPhone({account: linkedCaretaker});
  await phone.goOffline();
  await openAlerts(phone.page);
  await expect(button(phone.page, 'Try again')).toBeVisible();

  await phone.goOnline();

  await expect(button(phone.page, MISSED_ALERT)).toBeVisible();
});
