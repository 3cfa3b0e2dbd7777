import {button, tap} from './support/controls';
import {asNeeded, doseRow, openTab} from './support/doses';
import {inspect, looks} from './support/looks';
import {daily, expect, test} from './support/test';

const LONG_NAME =
  'Hydrochlorothiazide and amlodipine besylate prolonged-release film-coated tablet';

const englishLabels = {
  take: 'Taken',
  takeLate: 'Mark as taken',
  close: 'Close',
  history: 'History',
  month: 'Choose a month',
  filter: 'Filter by medicine',
};
const spanishLabels = {
  take: 'Tomada',
  takeLate: 'Marcar como tomada',
  close: 'Cerrar',
  history: 'Historial',
  month: 'Elige un mes',
  filter: 'Filtrar por medicina',
};

/** Adds five medicines and their dose history up to 12:35 on Saturday 13 February. */
const seedHistory = async (account, clock, name) => {
  const addDailyMedicine = (id, time, details) =>
    account.addMedicine({id, schedule: daily(time), ...details});
  await addDailyMedicine('metformin', '13:00', {
    name,
    instructions: 'with food',
  });
  await addDailyMedicine('l', '08:00', {
    name: 'Lisinopril',
    strength: '10 mg',
    stockQty: 7,
  });
  await addDailyMedicine('v', '09:00', {
    name: 'Vitamin D',
    strength: '1000 IU',
  });
  await addDailyMedicine('a', '21:00', {
    name: 'Atorvastatin',
    strength: '20 mg',
  });
  await account.addMedicine({name: 'Paracetamol', schedule: asNeeded(4, 8)});
  const takenDoses = [
    ...['08:00', '09:00', '13:00', '21:00'].map(time => [time, '2027-02-10']),
    ['08:00', '2027-02-11'],
    ['08:00', '2027-02-13'],
  ];
  for (const [time, date] of takenDoses) {
    await clock.advanceTo(time.replace(':00', ':04'), date);
    await account.take(time);
  }
  await clock.advanceTo('12:35');
};

/** Inspects a page that is taller than the viewport, one viewport at a time. */
const inspectFullPage = async (phone, name) => {
  const scrollViewports = viewportCount =>
    phone.page.evaluate(count => {
      const list = [...document.querySelectorAll('div')].find(
        element =>
          getComputedStyle(element).overflowY === 'auto' &&
          element.scrollHeight > element.clientHeight &&
          !element.closest('[aria-hidden=true]'),
      );
      const previousScrollTop = list?.scrollTop;
      list?.scrollBy(0, count * (list.clientHeight - 40));
      return list?.scrollTop !== previousScrollTop;
    }, viewportCount);
  let viewportIndex = 0;
  do {
    await inspect(phone, `${name}-${viewportIndex++}`);
  } while (await scrollViewports(1));
  await scrollViewports(-viewportIndex);
};

/** The list is virtualised, so `locator` may not be rendered until it is scrolled into view. */
const scrollAndClick = (page, locator) =>
  expect(async () => {
    await page.mouse.move(150, 400);
    await page.mouse.wheel(0, 200);
    await locator.click({timeout: 1_000});
  }).toPass({intervals: [0]});

for (const [look, options] of [...looks, ['spanish', {locale: 'es-ES'}]]) {
  const labels = look === 'spanish' ? spanishLabels : englishLabels;
  const name = look === 'large' ? LONG_NAME : 'Metformin';
  const closeSheet = page => tap(page.getByRole('dialog'), labels.close);

  test(`accessibility: Home and its sheets, ${look}`, async ({
    account,
    openPhone,
    clock,
  }) => {
    const phone = await openPhone({account, ...options});
    const {page} = phone;
    await inspect(phone, `${look}-home-empty`);
    await phone.set({app: 'closed'});
    await seedHistory(account, clock, name);
    await phone.set({app: 'foreground'});
    await inspectFullPage(phone, `${look}-home`);

    await scrollAndClick(page, doseRow(page, 'Lisinopril 10 mg, 08:00'));
    await inspect(phone, `${look}-sheet-dose`);
    await closeSheet(page);
    await scrollAndClick(page, button(page, `${labels.takeLate}: Vitamin D`));
    await inspect(phone, `${look}-sheet-intake`);
    await closeSheet(page);

    await phone.goOffline();
    await scrollAndClick(page, button(page, `${labels.take}: ${name}`));
    await expect(page.getByRole('alert')).toBeVisible();
    await inspect(phone, `${look}-home-offline`);
  });

  test(`accessibility: Reminder, ${look}`, async ({
    account,
    openPhone,
    clock,
  }) => {
    await account.addMedicine({name, instructions: 'with food'});
    await account.addMedicine({name: 'Warfarin', schedule: daily('20:00')});
    const phone = await openPhone({account, ...options});
    await clock.advanceTo('08:00');
    await phone.press(name, 'opened');
    await inspectFullPage(phone, `${look}-reminder`);

    await clock.advanceTo('18:00');
    await account.take('08:00');
    await clock.advanceTo('20:00');
    await phone.press('Warfarin', 'opened');
    await inspectFullPage(phone, `${look}-reminder-group`);
    await tap(phone.page, `${labels.take}: ${name}`);
    await inspect(phone, `${look}-reminder-warning`);
  });

  test(`accessibility: History, ${look}`, async ({
    account,
    openPhone,
    clock,
  }) => {
    await seedHistory(account, clock, name);
    const phone = await openPhone({account, ...options});
    const {page} = phone;
    await openTab(page, labels.history);
    await expect(page.getByText(/\d+%/).first()).toBeVisible();
    await inspectFullPage(phone, `${look}-history`);
    await tap(page, labels.month);
    await inspect(phone, `${look}-history-months`);
    await closeSheet(page);
    await scrollAndClick(page, button(page, labels.filter));
    await inspect(phone, `${look}-history-filter`);
  });
}
