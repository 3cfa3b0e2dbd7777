import {button, openSettings, tap} from './support/controls';
import {inspect, looks} from './support/looks';
import {expect, test} from './support/test';

const question = page => page.getByRole('heading', {name: 'Your phone is on'});

test.beforeEach(({account}) => account.addMedicine());

test('a new zone shows what it does to today, and asks about a short gap', async ({
  account,
  openPhone,
  clock,
}) => {
  await clock.advanceTo('08:00');
  await account.take('08:00');
  const {page} = await openPhone({account});
  await openSettings(page, 'Time zone');
  await page.getByRole('searchbox').fill('atlantis');
  await expect(page.getByText('No zone matches')).toBeVisible();
  await page.getByRole('searchbox').fill('tokyo');
  await page.getByRole('radio', {name: 'Tokyo'}).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(
    'Today, 20:00 · 1 tablet (9 hours earlier)',
  );
  await expect(sheet).toContainText(
    'would come 3 hours after the last one taken. The usual gap is 12 hours.',
  );
  await tap(sheet, 'Switch anyway');
  await expect(button(page, 'Time zone')).toContainText('Tokyo (UTC+09:00)');
  await tap(page, 'Back');
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await expect(question(page)).toBeHidden();
});

test('Home shows a traveller the next doses both ways, and switches', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone({account});
  const {page} = phone;
  await phone.set({timeZone: 'America/New_York'});
  await expect(
    page.getByRole('group', {name: 'Keep London time'}),
  ).toContainText('Today, 03:00');
  await expect(
    page.getByRole('group', {name: 'Switch to New York time'}),
  ).toContainText('Today, 08:00');

  await tap(page, 'Switch to New York time', /^Switch$/);
  await expect(
    page.getByText('Your doses now follow New York time.'),
  ).toBeVisible();
  await expect(question(page)).toBeHidden();
  await expect
    .poll(async () => Math.min(...(await phone.pending()).map(({at}) => at)))
    .toBe(Date.parse('2027-02-10T13:00Z'));
});

test('keeping home time is asked once for each trip', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone({account});
  const {page} = phone;
  await phone.set({timeZone: 'Asia/Kolkata'});
  await tap(page, 'Keep London time');
  await phone.set({timeZone: 'Asia/Calcutta'});
  await phone.restart();
  await expect(page.getByText('Metformin').first()).toBeVisible();
  await expect(question(page)).toBeHidden();

  await phone.set({timeZone: 'Europe/Lisbon'});
  await expect(question(page)).toBeHidden();
  await phone.set({timeZone: 'Asia/Kolkata'});
  await expect(question(page)).toBeVisible();
});

for (const [look, options] of looks) {
  test(`accessibility: the travel question, ${look}`, async ({
    account,
    openPhone,
  }) => {
    const phone = await openPhone({
      account,
      timeZone: 'America/New_York',
      ...options,
    });
    await button(phone.page, 'Keep London time').scrollIntoViewIfNeeded();
    await inspect(phone, `${look}-travel`);
    await tap(phone.page, 'Switch to New York time');
    await expect(phone.page.getByRole('dialog')).toBeInViewport();
    await inspect(phone, `${look}-travel-sheet`);
  });
}
