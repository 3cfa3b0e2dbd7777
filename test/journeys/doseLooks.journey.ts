import {button, tap} from './support/controls';
import {asNeeded, doseRow, openTab} from './support/doses';
import {inspect, looks} from './support/looks';
import {daily, expect, test} from './support/test';

const LONG_NAME =
  'Hydrochlorothiazide and amlodipine besylate prolonged-release film-coated tablet';

const english = {
  take: 'Taken',
  takeLate: 'Mark as taken',
  close: 'Close',
  history: 'History',
  month: 'Choose a month',
  filter: 'Filter by medicine',
};
const spanish = {
  take: 'Tomada',
  takeLate: 'Marcar como tomada',
  close: 'Cerrar',
  history: 'Historial',
  month: 'Elige un mes',
  filter: 'Filtrar por medicina',
};

/** A few days of history, up to 12:35 on Saturday 13 February. */
const liveSomeDays = async (account, clock, name) => {
  const add = (id, time, details) =>
    account.addMedicine({id, schedule: daily(time), ...details});
  await add('metformin', '13:00', {name, instructions: 'with food'});
  await add('l', '08:00', {name: 'Lisinopril', strength: '10 mg', stockQty: 7});
  await add('v', '09:00', {name: 'Vitamin D', strength: '1000 IU'});
  await add('a', '21:00', {name: 'Atorvastatin', strength: '20 mg'});
  await account.addMedicine({name: 'Paracetamol', schedule: asNeeded(4, 8)});
  const taken = [
    ...['08:00', '09:00', '13:00', '21:00'].map(time => [time, '2027-02-10']),
    ['08:00', '2027-02-11'],
    ['08:00', '2027-02-13'],
  ];
  for (const [time, date] of taken) {
    await clock.advanceTo(time.replace(':00', ':04'), date);
    await account.take(time);
  }
  await clock.advanceTo('12:35');
};

/** Inspects a page that is longer than the phone, a screenful at a time. */
const inspectWhole = async (phone, name) => {
  const scrollBy = screens =>
    phone.page.evaluate(count => {
      const list = [...document.querySelectorAll('div')].find(
        each =>
          getComputedStyle(each).overflowY === 'auto' &&
          each.scrollHeight > each.clientHeight &&
          !each.closest('[aria-hidden=true]'),
      );
      const before = list?.scrollTop;
      list?.scrollBy(0, count * (list.clientHeight - 40));
      return list?.scrollTop !== before;
    }, screens);
  let part = 0;
  do {
    await inspect(phone, `${name}-${part++}`);
  } while (await scrollBy(1));
  await scrollBy(-part);
};

/** Rows far below the screen are not drawn until they are scrolled to. */
const scrollTo = (page, locator) =>
  expect(async () => {
    await page.mouse.move(150, 400);
    await page.mouse.wheel(0, 200);
    await locator.click({timeout: 1_000});
  }).toPass({intervals: [0]});

for (const [look, options] of [...looks, ['spanish', {locale: 'es-ES'}]]) {
  const words = look === 'spanish' ? spanish : english;
  const name = look === 'large' ? LONG_NAME : 'Metformin';
  const closeSheet = page => tap(page.getByRole('dialog'), words.close);

  test(`accessibility: Home and its sheets, ${look}`, async ({
    account,
    openPhone,
    clock,
  }) => {
    const phone = await openPhone({account, ...options});
    const {page} = phone;
    await inspect(phone, `${look}-home-empty`);
    await phone.set({app: 'closed'});
    await liveSomeDays(account, clock, name);
    await phone.set({app: 'foreground'});
    await inspectWhole(phone, `${look}-home`);

    await scrollTo(page, doseRow(page, 'Lisinopril 10 mg, 08:00'));
    await inspect(phone, `${look}-sheet-dose`);
    await closeSheet(page);
    await scrollTo(page, button(page, `${words.takeLate}: Vitamin D`));
    await inspect(phone, `${look}-sheet-intake`);
    await closeSheet(page);

    await phone.goOffline();
    await scrollTo(page, button(page, `${words.take}: ${name}`));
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
    await inspectWhole(phone, `${look}-reminder`);

    await clock.advanceTo('18:00');
    await account.take('08:00');
    await clock.advanceTo('20:00');
    await phone.press('Warfarin', 'opened');
    await inspectWhole(phone, `${look}-reminder-group`);
    await tap(phone.page, `${words.take}: ${name}`);
    await inspect(phone, `${look}-reminder-warning`);
  });

  test(`accessibility: History, ${look}`, async ({
    account,
    openPhone,
    clock,
  }) => {
    await liveSomeDays(account, clock, name);
    const phone = await openPhone({account, ...options});
    const {page} = phone;
    await openTab(page, words.history);
    await expect(page.getByText(/\d+%/).first()).toBeVisible();
    await inspectWhole(phone, `${look}-history`);
    await tap(page, words.month);
    await inspect(phone, `${look}-history-months`);
    await closeSheet(page);
    await scrollTo(page, button(page, words.filter));
    await inspect(phone, `${look}-history-filter`);
  });
}
