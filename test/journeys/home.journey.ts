import {byDueTime} from '@dosewren/domain';
import {button, tap} from './support/controls';
import {doseRow, EVENING, MORNING, openTab} from './support/doses';
import {inspect, looks} from './support/looks';
import {getGroup} from './support/medicines';
import {daily, expect, onWeekdays, test} from './support/test';

const HOME_ROUTE = '**/v1/patients/*/home*';

const getNextUp = page => page.getByRole('group', {name: 'Next up'});
const getDayHeading = page => page.getByRole('heading', {name: /^Today/});

test('acceptance 4: a dose that leaves five days of stock puts the medicine in the refill strip', async ({
  account,
  openPhone,
}) => {
  await account.addMedicine({stockQty: 12, refillThresholdDays: 5});
  const {page} = await openPhone({account});
  await expect(doseRow(page, MORNING)).toBeVisible();
  await expect(getGroup(page, 'Running low')).toBeHidden();

  await tap(page, `Taken: ${MORNING}`);
  await expect(getGroup(page, 'Running low')).toContainText(
    'Metformin has 5 days left',
  );
  await openTab(page, 'Medicines');
  await expect(getGroup(page, 'In stock: 11')).toBeVisible();
  await expect(getGroup(page, 'Days left: 5')).toBeVisible();
  await expect.poll(account.medicine).toMatchObject({stockQty: 11});
});

test.describe('with no network and no input', () => {
  let page;
  test.beforeEach(async ({account, openPhone}) => {
    await account.addMedicine();
    const phone = await openPhone({account});
    page = phone.page;
    await expect(doseRow(page, MORNING)).toBeVisible();
    await phone.goOffline();
  });

  test('Next up updates each minute', async ({clock}) => {
    for (const [time, expectedText] of [
      ['07:58', 'in 2 minutes'],
      ['07:59', 'in 1 minute'],
      ['08:00', 'due now'],
      ['08:01', 'due 1 minute ago'],
    ]) {
      await clock.advanceTo(time);
      await expect(getNextUp(page)).toContainText(expectedText);
    }
  });

  test('a dose becomes missed when its grace period ends', async ({clock}) => {
    await clock.advanceTo('08:59');
    await expect(doseRow(page, `${MORNING}, Pending`)).toBeVisible();
    await clock.advanceTo('09:00');
    await expect(doseRow(page, `${MORNING}, Missed`)).toBeVisible();
    await expect(getNextUp(page)).toContainText('20:00');
  });

  test('Home shows the next day at midnight', async ({clock}) => {
    await clock.advanceTo('23:59');
    await expect(getDayHeading(page)).toContainText('10 February');
    await clock.advanceTo('00:00', '2027-02-11');
    await expect(getDayHeading(page)).toContainText('11 February');
    await expect(doseRow(page, `${MORNING}, Pending`)).toBeVisible();
  });
});

test.describe("yesterday's 23:30 dose", () => {
  const YESTERDAY = 'Metformin 500 mg, Yesterday, 23:30';
  test.beforeEach(({account}) =>
    account.addMedicine({schedule: daily('23:30')}),
  );

  test("is taken at 00:10, which leaves tonight's pending", async ({
    account,
    openPhone,
    clock,
  }) => {
    await clock.advanceTo('00:10', '2027-02-11');
    const phone = await openPhone({account});
    await expect(doseRow(phone.page, `${YESTERDAY}, Pending`)).toBeVisible();
    await phone.screenshot('home-yesterday');
    await tap(phone.page, `Taken: ${YESTERDAY}`);
    await expect.poll(() => account.day('2027-02-10')).toEqual(['23:30 taken']);
    expect(await account.day()).toEqual(['23:30 pending']);
  });

  test('can be taken late from Home at 00:45', async ({
    account,
    openPhone,
    clock,
  }) => {
    await clock.advanceTo('00:45', '2027-02-11');
    const {page} = await openPhone({account});
    await tap(page, `Mark as taken: ${YESTERDAY}`, 'Record as taken');
    await expect(doseRow(page, `${YESTERDAY}, Taken late`)).toBeVisible();
  });
});

test('a dose that was past its grace period when added asks "Already taken?"', async ({
  account,
  openPhone,
  clock,
}) => {
  await clock.advanceTo('14:00');
  await account.addMedicine();
  const phone = await openPhone({account});
  const {page} = phone;
  await expect(doseRow(page, MORNING)).toContainText('Already taken?');
  await expect(doseRow(page, `${EVENING}, Pending`)).toBeVisible();
  await expect(getNextUp(page)).toContainText('20:00');
  await phone.screenshot('home-already-taken');

  await tap(page, `Taken: ${MORNING}`);
  await expect.poll(account.day).toEqual(['08:00 taken', '20:00 pending']);
});

test('a day with no doses says so, and Next up names the next day', async ({
  account,
  openPhone,
}) => {
  await account.addMedicine({schedule: onWeekdays([6], ['08:00'])});
  const {page} = await openPhone({account});
  await expect(page.getByText('No doses are scheduled today')).toBeVisible();
  await expect(getNextUp(page)).toContainText(/in 3 daysSat,? 13 Feb/);
});

test('Home shows a pause until its end date', async ({
  account,
  openPhone,
  clock,
}) => {
  await account.addMedicine();
  await account.call('pauseMedicines', {
    params: account.params,
    body: {medicineIds: ['metformin'], pause: {resumesOn: '2027-02-20'}},
  });
  const phone = await openPhone({account});
  const {page} = phone;
  await expect(page.getByText('Metformin is paused')).toBeVisible();
  await expect(getNextUp(page)).toContainText('in 10 days');
  await expect(doseRow(page, MORNING)).toBeHidden();
  await phone.screenshot('home-paused');

  await clock.advanceTo('07:00', '2027-02-20');
  await expect(doseRow(page, `${MORNING}, Pending`)).toBeVisible();
  await expect(page.getByText('Metformin is paused')).toBeHidden();
});

test.describe('with no cached data', () => {
  let phone;
  test.beforeEach(async ({account, openPhone}) => {
    await account.addMedicine();
    phone = await openPhone({account});
    await phone.set({app: 'closed'});
    await phone.page.evaluate(() =>
      Object.keys(localStorage)
        .filter(key => key.includes('cache'))
        .forEach(key => localStorage.removeItem(key)),
    );
  });

  test('Home shows a skeleton while it loads', async () => {
    await phone.page.route(HOME_ROUTE, () => {});
    await phone.set({app: 'foreground'});
    await expect(phone.page.getByRole('tab', {name: 'Home'})).toBeVisible();
    await expect(phone.page.getByRole('progressbar')).toBeVisible();
    await inspect(phone, 'home-loading');
  });

  test('Home shows a failed load with Try again, and recovers with the server', async () => {
    const {page} = phone;
    await page.route(HOME_ROUTE, route => route.fulfill({status: 503}));
    await phone.set({app: 'foreground'});
    await expect(page.getByText("This didn't load")).toBeVisible();
    await inspect(phone, 'home-error');
    await expect(button(page, 'Try again')).toBeEnabled();
    await page.unroute(HOME_ROUTE);
    await phone.leaveAndReturn();
    await expect(doseRow(page, MORNING)).toBeVisible();
  });
});

test.describe('with 40 medicines at 20:00', () => {
  const FIRST_DUE_DOSE = 'Medicine 01 500 mg, 20:00';

  test.beforeEach(async ({account, clock}) => {
    for (let number = 1; number <= 40; number++) {
      await account.addMedicine({
        name: `Medicine ${String(number).padStart(2, '0')}`,
      });
    }
    await clock.advanceTo('08:00');
    for (const dose of (await account.doses()).sort(byDueTime).slice(2, 40)) {
      await account.take(dose);
    }
    await clock.advanceTo('20:00');
  });

  test('the first due dose is on screen without scrolling', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openPhone({account});
    await expect(button(page, `Taken: ${FIRST_DUE_DOSE}`)).toBeInViewport({
      ratio: 1,
    });
  });

  test('the summary row counts and expands the earlier doses', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openPhone({account});
    await tap(page, 'Show 40 earlier doses, 38 taken, 2 missed');
    await expect(
      doseRow(page, 'Medicine 01 500 mg, 08:00, Missed'),
    ).toBeVisible();
  });

  test('returning to the app scrolls back to the due dose', async ({
    account,
    openPhone,
  }) => {
    const phone = await openPhone({account});
    await getGroup(phone.page, 'Activity').scrollIntoViewIfNeeded();
    await expect(getNextUp(phone.page)).not.toBeInViewport();
    await phone.leaveAndReturn();
    await expect(doseRow(phone.page, FIRST_DUE_DOSE)).toBeInViewport();
  });

  test('all due doses are recorded in two taps', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openPhone({account});
    await tap(page, 'Review all 40 doses', 'All taken');
    await expect(getDayHeading(page)).toContainText('78 of 80 taken');
  });

  for (const [look, options] of looks) {
    test(`accessibility: Home's summary row, ${look}`, async ({
      account,
      openPhone,
    }) => {
      const phone = await openPhone({account, ...options});
      await button(phone.page, 'earlier doses').scrollIntoViewIfNeeded();
      await inspect(phone, `${look}-home-many`);
    });
  }
});
