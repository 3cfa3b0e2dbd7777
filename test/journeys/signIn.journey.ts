import {MINUTE} from '@dosewren/domain';
import {button, tap} from './support/controls';
import {inspect, looks} from './support/looks';
import {expect, test} from './support/test';

const EMAIL = 'ann@example.com';

const askForCode = async (page, email = EMAIL) => {
  await tap(page, 'Sign in');
  await page.getByLabel('Email').fill(email);
  await tap(page, 'Send code');
};
const codeField = page => page.getByLabel('Sign-in code');
const homeTab = page => page.getByRole('tab', {name: 'Home'});

test('a new user signs in, gives a name and a zone, and stays signed in', async ({
  openPhone,
  mailbox,
  server,
}) => {
  const phone = await openPhone();
  const {page} = phone;
  await askForCode(page, ' Ann@Example.COM ');
  const code = await mailbox.codeFor(EMAIL);
  await codeField(page).fill(` ${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(button(page, 'Time zone: London')).toBeVisible();
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Enter your name.');
  await page.getByLabel('Your name').fill('Ann');
  await tap(page, 'Time zone: London');
  await page.getByRole('searchbox').fill('são paulo');
  await page.getByRole('radio', {name: 'Sao Paulo'}).click();
  await tap(page, 'Continue');

  await expect(homeTab(page)).toBeVisible();
  expect(
    await server.sql('select display_name, time_zone from patients'),
  ).toEqual([{display_name: 'Ann', time_zone: 'America/Sao_Paulo'}]);
  await phone.restart();
  await expect(homeTab(page)).toBeVisible();
});

test('a wrong code and an expired one say so, and a new one works', async ({
  account,
  openPhone,
  mailbox,
  clock,
}) => {
  const {page} = await openPhone();
  await askForCode(page, account.email);
  await expect(codeField(page)).toBeFocused();
  const code = await mailbox.codeFor(EMAIL);
  await codeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");

  await clock.advance(11 * MINUTE);
  await codeField(page).fill(code);
  await expect(page.getByRole('alert')).toContainText('no longer works');

  await tap(page, 'Send a new code');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await codeField(page).pressSequentially(await mailbox.codeFor(EMAIL));
  await expect(homeTab(page)).toBeVisible();
});

test('a bad address or no connection sends no mail', async ({
  openPhone,
  mailbox,
}) => {
  const phone = await openPhone();
  const {page} = phone;
  await askForCode(page, 'ann@example');
  await expect(page.getByRole('alert')).toContainText('Enter an address like');

  await phone.goOffline();
  await expect(page.getByText('Needs internet.')).toBeVisible();
  await expect(button(page, 'Send code')).toBeDisabled();
  await expect(page.getByLabel('Email')).toHaveValue('ann@example');
  expect(mailbox.read()).toEqual([]);
});

test('an ended session returns to sign-in with the address filled in', async ({
  account,
  openPhone,
  server,
}) => {
  const phone = await openPhone({account});
  const {page} = phone;
  await server.sql('delete from sessions');
  await phone.leaveAndReturn();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await tap(page, 'Sign in');
  await expect(page.getByLabel('Email')).toHaveValue(EMAIL);
});

test('a Spanish phone signs in in Spanish', async ({openPhone}) => {
  const {page} = await openPhone({locale: 'es-ES'});
  await tap(page, 'Iniciar sesión', 'Enviar código');
  await expect(page.getByRole('alert')).toHaveText(
    'Escribe tu correo electrónico.',
  );
});

test('accessibility: a failed start', async ({openPhone}) => {
  const phone = await openPhone();
  const {page} = phone;
  await page.addInitScript(() => {
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes('/app/')) {
        throw new Error('Simulated storage read failure');
      }
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await expect(page.getByText("Dosewren couldn't start")).toBeVisible();
  await inspect(phone, 'start-failed');
});

for (const [look, options] of looks) {
  test(`accessibility: signing in, ${look}`, async ({openPhone, mailbox}) => {
    const phone = await openPhone(options);
    const {page} = phone;
    await expect(page.getByText('Every dose, on time')).toBeVisible();
    await inspect(phone, `${look}-welcome`);
    await askForCode(page, 'ann@');
    await inspect(phone, `${look}-email`);
    await page.getByLabel('Email').fill(EMAIL);
    await tap(page, 'Send code');
    await codeField(page).fill('123');
    await inspect(phone, `${look}-code`);
    await codeField(page).fill(await mailbox.codeFor(EMAIL));
    await page.getByLabel('Your name').fill('Ann');
    await inspect(phone, `${look}-first-run`);
    await tap(page, 'Time zone');
    await inspect(phone, `${look}-zones`);
  });
}
