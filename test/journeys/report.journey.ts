import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {readCsv, readPdf} from '../server/exports/readFiles';
import {button, openSettings, tap} from './support/controls';
import {openTab, pick} from './support/doses';
import {inspect, looks} from './support/looks';
import {getGroup, selectRadio} from './support/medicines';
import {daily, expect, test} from './support/test';

const REPORT_ROUTE = '**/report.pdf?*';

const openReportSheet = async (page: Page) => {
  await openTab(page, 'Histor');
  await tap(page, /^(Report|Informe)$/);
  await expect(page.getByRole('dialog')).toBeInViewport();
};

/** Taps Share, and returns the file that reached the share sheet. */
const shareFile = async (page: Page) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, /^(Share|Compartir)$/),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
};

const sharePdfText = async (page: Page) =>
  (await readPdf((await shareFile(page)).content)).text;

test.describe('after ten days of two medicines', () => {
  test.beforeEach(async ({account, clock}) => {
    await account.addMedicine({schedule: daily('08:00')});
    await account.addMedicine({
      name: 'Ácido fólico',
      strength: '5 mg',
      schedule: daily('09:00'),
    });
    await account.take('08:00');
    await account.take('09:00');
    await clock.advanceTo('08:05', '2027-02-14');
    await account.take('08:00');
    await account.skip('09:00');
    await clock.advanceTo('08:05', '2027-02-19');
    await account.take('08:00');
  });

  for (const {preset, percent, counts} of [
    {
      preset: 'Last 7 days',
      percent: '15%',
      counts: 'Taken 2 Skipped 1 Missed 10',
    },
    {
      preset: 'Last 30 days',
      percent: '21%',
      counts: 'Taken 4 Skipped 1 Missed 14',
    },
  ]) {
    test(`report: the PDF has the adherence of History, ${preset}`, async ({
      account,
      openPhone,
    }) => {
      const {page} = await openPhone({account});
      await openTab(page, 'History');
      await expect(getGroup(page, `${preset}: ${percent}`)).toBeVisible();

      await openReportSheet(page);
      await selectRadio(page, preset);

      expect(await sharePdfText(page)).toContain(
        `Adherence ${percent} ${counts}`,
      );
      await expect(page.getByRole('dialog')).toBeHidden();
    });
  }

  test("report: a medicine's row has the adherence of filtered History", async ({
    account,
    openPhone,
  }) => {
    const {page} = await openPhone({account});
    await openTab(page, 'History');
    await tap(page, 'Filter by medicine');
    await page.getByRole('dialog').getByText('Ácido fólico').click();
    await expect(getGroup(page, 'Last 30 days: 11%')).toBeVisible();

    await openReportSheet(page);

    expect(await sharePdfText(page)).toContain(
      'Ácido fólico 5 mg Daily at 09:00, 1 tablet From 10 Feb 2027 1 1 7 11%',
    );
  });

  test('report: the CSV rows add up to the adherence of History', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openPhone({account});
    await openReportSheet(page);
    await selectRadio(page, 'CSV spreadsheet');

    const rows = readCsv((await shareFile(page)).content).filter(
      row => row.Status !== 'Pending',
    );

    const takenCount = rows.filter(row => row.Status === 'Taken').length;
    const percent = Math.round((100 * takenCount) / rows.length);
    expect(rows).toHaveLength(19);
    await expect(getGroup(page, `Last 30 days: ${percent}%`)).toBeVisible();
  });

  test('report: custom dates select the rows and name the file', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openPhone({account});
    await openReportSheet(page);
    await selectRadio(page, 'CSV spreadsheet');
    await selectRadio(page, 'Choose dates');
    await pick(page, 'From', '2027-02-14');
    await pick(page, 'To', '2027-02-14');

    const file = await shareFile(page);

    expect(file.name).toBe('Dosewren_doses_Ann_2027-02-14_2027-02-14.csv');
    expect(readCsv(file.content)).toMatchObject([
      {Time: '08:00', Medicine: 'Metformin 500 mg', Status: 'Taken'},
      {Time: '09:00', Medicine: 'Ácido fólico 5 mg', Status: 'Skipped'},
    ]);
  });

  test("report: a caretaker shares the patient's report in their own language", async ({
    account,
    newAccount,
    openPhone,
  }) => {
    const timeZone = 'Europe/Madrid';
    const caretaker = await newAccount('Ben', {timeZone});
    await account.addCaretaker(caretaker);
    const {page} = await openPhone({
      account: caretaker,
      locale: 'es-ES',
      timeZone,
    });
    await openTab(page, 'Cuidado');
    await tap(page, /^Ann/);

    await openReportSheet(page);

    expect(await sharePdfText(page)).toMatch(
      /^Informe de medicación Ann .* Adherencia 21% .* jue, 18 feb 2027 09:00 Ácido fólico/,
    );
  });

  test('report: Settings exports all of the data as JSON', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openPhone({account});
    await openSettings(page, 'Export my data');

    const file = await shareFile(page);

    expect(file.name).toBe('Dosewren_data_2027-02-19.json');
    expect(JSON.parse(String(file.content))).toMatchObject({
      formatVersion: 1,
      account: {email: account.email},
      doses: await account.doses('2027-02-01', '2027-02-28'),
    });
  });
});

test('report: sharing needs internet', async ({account, openPhone}) => {
  const phone = await openPhone({account, width: 320});
  await openReportSheet(phone.page);

  await phone.goOffline();

  await expect(phone.page.getByRole('dialog')).toContainText('Needs internet.');
  await expect(button(phone.page, /^Share$/)).toBeDisabled();
  await phone.screenshot('report-offline');
});

test('report: an end date before the start date is refused', async ({
  account,
  openPhone,
}) => {
  const {page, screenshot} = await openPhone({account});
  await openReportSheet(page);
  await selectRadio(page, 'Choose dates');

  await pick(page, 'To', '2026-01-01');

  await expect(
    page.getByText("The end can't be before the start."),
  ).toBeVisible();
  await expect(button(page, /^Share$/)).toBeDisabled();
  await screenshot('report-invalid');
});

test('report: a failed download shows an error and can be retried', async ({
  account,
  openPhone,
}) => {
  const {page, screenshot} = await openPhone({account});
  await page.route(REPORT_ROUTE, route => route.abort(), {times: 1});
  await openReportSheet(page);

  await tap(page, /^Share$/);

  await expect(page.getByRole('alert')).toContainText("Can't reach Dosewren");
  await screenshot('report-failed');
  expect(await sharePdfText(page)).toContain('No current medicines.');
});

test('report: Cancel aborts a download in progress', async ({
  account,
  openPhone,
}) => {
  const {page, screenshot} = await openPhone({account});
  await page.route(REPORT_ROUTE, () => {});
  await openReportSheet(page);
  const [request] = await Promise.all([
    page.waitForRequest(REPORT_ROUTE),
    tap(page, /^Share$/),
  ]);
  await expect(button(page, 'Preparing…')).toBeDisabled();
  await screenshot('report-busy');

  await tap(page, 'Cancel');

  await expect
    .poll(() => request.failure()?.errorText)
    .toBe('net::ERR_ABORTED');
});

for (const [look, options] of [
  ...looks,
  ['spanish', {locale: 'es-ES', width: 320, height: 640}] as const,
]) {
  test(`accessibility: report and export sheets, ${look}`, async ({
    account,
    openPhone,
  }) => {
    const phone = await openPhone({account, ...options});
    const {page} = phone;
    await openReportSheet(page);
    await inspect(phone, `${look}-report`);
    await page.getByRole('radio', {name: /Choose dates|Elegir fechas/}).click();
    await button(page, 'Cancel').scrollIntoViewIfNeeded();
    await inspect(phone, `${look}-report-dates`);
    await tap(page, 'Cancel');

    await page.getByRole('tab').first().click();
    await tap(page, /^(Settings|Ajustes)$/, /^Export/);
    await expect(page.getByRole('dialog')).toBeInViewport();
    await inspect(phone, `${look}-export`);
  });
}
