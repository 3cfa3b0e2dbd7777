import {button, tap} from './support/controls';
import {asNeeded, doseRow, MORNING, openTab} from './support/doses';
import {getGroup, selectRadio} from './support/medicines';
import {daily, expect, test} from './support/test';

const DOSES_ROUTE = '**/v1/patients/*/doses?*';

const getDay = (page, date) =>
  page.getByRole('radio', {name: new RegExp(` ${date}`)});

const expectAdherence = async (page, last7, last30) => {
  await expect(getGroup(page, `Last 7 days: ${last7}`)).toBeVisible();
  await expect(getGroup(page, `Last 30 days: ${last30}`)).toBeVisible();
};

const openHistory = async (openPhone, options) => {
  const phone = await openPhone(options);
  await openTab(phone.page, 'History');
  return phone;
};

const openHistoryOffline = async (openPhone, account) => {
  const phone = await openPhone({account});
  await expect(doseRow(phone.page, MORNING)).toBeVisible();
  await phone.goOffline();
  await openTab(phone.page, 'History');
  return phone;
};

test('History with no doses shows "—" and an empty day', async ({
  account,
  openPhone,
}) => {
  const phone = await openHistory(openPhone, {account});
  await expectAdherence(phone.page, '—', '—');
  await expect(phone.page.getByText('No doses on this day')).toBeVisible();
  await phone.screenshot('history-empty');
});

test.describe('ten days with four of twenty doses taken', () => {
  test.beforeEach(async ({account, newAccount, clock}) => {
    await account.addMedicine();
    const caretaker = await newAccount('Ben');
    await account.addCaretaker(caretaker, {canRecord: true});
    await clock.advanceTo('08:04');
    await account.take('08:00');
    await clock.advanceTo('20:10');
    await account.take('20:00', {by: caretaker});
    await clock.advanceTo('08:00', '2027-02-11');
    await account.take('08:00');
    await account.skip('20:00');
    await clock.advanceTo('08:00', '2027-02-14');
    await account.take('08:00');
    await clock.advanceTo('07:00', '2027-02-20');
  });

  test('adherence covers 7 and 30 days, without pending doses', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openHistory(openPhone, {account});
    // 1 of 12, and 4 of 20.
    await expectAdherence(page, '8%', '20%');
  });

  test('each adherence level has its own label, mark and colour', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openHistory(openPhone, {account});
    for (const [label, icon, color] of [
      ['10 February, All taken', 'check', 'rgb(234, 244, 217)'],
      ['11 February, Partial', 'contrast', 'rgb(255, 238, 220)'],
      ['12 February, None', 'x', 'rgb(254, 228, 228)'],
    ]) {
      const day = getDay(page, label);
      await expect(day.locator(`svg.lucide-${icon}`)).toBeVisible();
      await expect(day.locator('> div')).toHaveCSS('background-color', color);
    }
  });

  test('a day lists each dose with its due time, recorded time and recorder', async ({
    account,
    openPhone,
  }) => {
    const phone = await openHistory(openPhone, {account});
    await getDay(phone.page, '10 February').click();
    await expect(doseRow(phone.page, 'Metformin')).toHaveText([
      /^08:00Taken.*at 08:04\sRecorded by you/,
      /^20:00Taken.*at 20:10\sRecorded by Ben/,
    ]);
    await phone.screenshot('history-day');
  });

  test('taking a missed dose updates its row, its day and adherence', async ({
    account,
    openPhone,
  }) => {
    const phone = await openHistory(openPhone, {account});
    const {page} = phone;
    await getDay(page, '12 February, None').click();
    await tap(page, /^Mark as taken: .*08:00/, 'Record as taken');

    await expect
      .poll(() => account.day('2027-02-12'))
      .toEqual(['08:00 taken', '20:00 missed']);
    await expect(doseRow(page, 'Metformin.*08:00, Taken')).toContainText(
      'Recorded by you (20 Feb, 07:0',
    );
    await expect(getDay(page, '12 February, Partial')).toBeVisible();
    await expectAdherence(page, '8%', '25%');
    await phone.screenshot('history-late');
  });

  test('an as-needed dose is listed but not counted', async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine({name: 'Paracetamol', schedule: asNeeded()});
    const {page} = await openPhone({account});
    await tap(page, 'Take 1 tablet: Paracetamol');
    await openTab(page, 'History');
    await expect(doseRow(page, 'Paracetamol')).toContainText('as needed');
    await expectAdherence(page, '8%', '20%');
    await expect(getDay(page, '20 February, Today$')).toBeVisible();
  });

  test('a skeleton replaces the figures while they load', async ({
    account,
    openPhone,
  }) => {
    const phone = await openPhone({account});
    const {page} = phone;
    await page.route(DOSES_ROUTE, () => {});
    await openTab(page, 'History');
    await getDay(page, '10 February').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expectAdherence(page, '…', '…');
    await phone.screenshot('history-loading');
  });

  test('Try again recovers from a failed load', async ({
    account,
    openPhone,
  }) => {
    const phone = await openPhone({account});
    const {page} = phone;
    await page.route(DOSES_ROUTE, route => route.fulfill({status: 503}));
    await openTab(page, 'History');
    await expect(page.getByText('may be missing')).toBeVisible();
    await phone.screenshot('history-error');
    await page.unroute(DOSES_ROUTE);
    await tap(page, 'Try again');
    await expectAdherence(page, '8%', '20%');
  });

  test('offline, partly cached days get no mark and no percentage', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openHistoryOffline(openPhone, account);
    await expectAdherence(page, '—', '—');
    await expect(getDay(page, '19 February, None')).toBeVisible();
    await expect(getDay(page, '14 February$')).toBeVisible();
  });

  test('an open History fills in the days that passed in the background', async ({
    account,
    openPhone,
    clock,
  }) => {
    const phone = await openHistory(openPhone, {account});
    await expectAdherence(phone.page, '8%', '20%');
    await phone.set({app: 'background'});
    await account.take('08:00');
    await clock.advanceTo('07:00', '2027-02-25');
    await phone.set({app: 'foreground'});
    await expect(getDay(phone.page, '20 February, Partial')).toBeVisible();
    // 1 of 12, and 5 of 30.
    await expectAdherence(phone.page, '8%', '17%');
  });

  test('offline, a day that is not cached says so', async ({
    account,
    openPhone,
  }) => {
    const phone = await openHistoryOffline(openPhone, account);
    const {page} = phone;
    await getDay(page, '10 February').click();
    await expect(page.getByText("This day isn't saved")).toBeVisible();
    await phone.screenshot('history-offline');
  });

  test('a month that was opened is available after an offline restart', async ({
    account,
    openPhone,
  }) => {
    const phone = await openHistory(openPhone, {account});
    await expectAdherence(phone.page, '8%', '20%');
    await phone.goOffline();
    await phone.restart();
    await openTab(phone.page, 'History');
    await expect(getDay(phone.page, '10 February, All taken')).toBeVisible();
  });
});

test('the filter narrows History to a deleted medicine', async ({
  account,
  openPhone,
  clock,
}) => {
  await account.addMedicine();
  await account.addMedicine({
    id: 'aspirin',
    name: 'Aspirin',
    schedule: daily('09:00'),
  });
  await clock.advanceTo('09:05');
  await account.take('09:00');
  await account.remove('aspirin');
  const {page} = await openHistory(openPhone, {account});
  await expectAdherence(page, '50%', '50%');

  await tap(page, 'Filter by medicine');
  await selectRadio(page, 'Aspirin 500 mg Deleted');
  await expect(doseRow(page, 'Aspirin 500 mg, 09:00, Taken')).toBeVisible();
  await expect(doseRow(page, 'Metformin')).toHaveCount(0);
  await expectAdherence(page, '100%', '100%');
});

test('a dose missed in an earlier month is taken while offline', async ({
  account,
  openPhone,
  clock,
}) => {
  await account.addMedicine();
  await clock.advanceTo('07:00', '2027-03-20');
  const phone = await openHistory(openPhone, {account});
  const {page} = phone;
  await tap(page, 'Previous month');
  await expect(getDay(page, '28 February, None')).toBeChecked();
  await phone.goOffline();
  await tap(page, /^Mark as taken: .*08:00/, 'Record as taken');
  await expect(getDay(page, '28 February, Partial')).toBeVisible();

  await phone.goOnline();
  await expect
    .poll(() => account.day('2027-02-28'))
    .toEqual(['08:00 taken', '20:00 missed']);
});

test('the arrows step through months, up to the current one', async ({
  account,
  openPhone,
}) => {
  const {page} = await openHistory(openPhone, {account});
  await tap(page, 'Previous month');
  await expect(getDay(page, '31 January')).toBeChecked();
  await tap(page, 'Next month');
  await expect(getDay(page, '10 February')).toBeChecked();
  await expect(button(page, 'Next month')).toBeDisabled();
});

test('a month ten years back opens with one request', async ({
  account,
  openPhone,
  server,
}) => {
  await account.addMedicine();
  await account.take('08:00');
  const offsetMs = Date.parse('2027-02-10') - Date.parse('2017-02-10');
  await server.sql('update patients set created_at = created_at - $1', [
    offsetMs,
  ]);
  await server.sql(
    `update doses set id = replace(id, '2027', '2017'), local_date = '2017-02-10',
       scheduled_at = scheduled_at - $1, grace_ends_at = grace_ends_at - $1,
       missed_at = missed_at - $1, recorded_at = recorded_at - $1, taken_at = taken_at - $1
     where local_date = '2027-02-10'`,
    [offsetMs],
  );
  const phone = await openHistory(openPhone, {account});
  const {page} = phone;
  await expectAdherence(page, '—', '—');
  const queries = [];
  await page.route(DOSES_ROUTE, route => {
    queries.push(new URL(route.request().url()).search);
    return route.continue();
  });

  await tap(page, 'Choose a month');
  await selectRadio(page, '2017');
  await phone.screenshot('history-years');
  await selectRadio(page, 'February 2017');
  await getDay(page, '10 February, Partial').click();
  await expect(
    doseRow(page, 'Metformin 500 mg, 10 Feb 2017, 08:00, Taken'),
  ).toBeVisible();
  expect(queries).toEqual(['?from=2017-02-01&to=2017-02-28']);
});

for (const [locale, eveningTime, weekdays, firstDayColumn] of [
  ['en-GB', '20:00', 'MonTueWedThuFriSatSun', 0],
  ['en-US', '8:00\\sPM', 'SunMonTueWedThuFriSat', 1],
]) {
  test(`${locale} sets the time format and the first weekday`, async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    const phone = await openPhone({account, locale});
    const {page} = phone;
    await expect(
      doseRow(page, `Metformin 500 mg, ${eveningTime}`),
    ).toBeVisible();
    await phone.screenshot(`home-${locale}`);
    await openTab(page, 'History');
    await expect(page.getByText(weekdays)).toBeVisible();
    // 1 February 2027 is a Monday.
    const firstWeek = page
      .getByRole('radiogroup', {name: 'February 2027'})
      .locator('> div')
      .first();
    await expect(firstWeek.locator('> *').nth(firstDayColumn)).toHaveText('1');
  });
}
