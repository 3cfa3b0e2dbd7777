import {addDays} from '@dosewren/domain';
import {testLogins} from '../../dev/protocol';
import {signIn} from '../server/client';
import type {Phone} from './support/phone';
import {expect, test} from './support/test';

const DESKTOP = {width: 1280, height: 900};

/** Puts a phone in the page that `npm run dev` serves. */
const openPanel = async ({page}: Phone, address = '/') => {
  await page.goto(address);
  const panel = page.getByRole('complementary', {name: 'Dev panel'});
  return {
    panel,
    app: page.frameLocator('iframe'),
    card: (name: string) => panel.getByRole('region', {name, exact: true}),
    tray: panel.getByRole('list', {name: 'Shown'}).getByRole('listitem'),
    click: (name: string) => panel.getByRole('button', {name}).click(),
  };
};

test('dev panel: the mailbox shows the code that signs a new user in', async ({
  openPhone,
}) => {
  const {app, card} = await openPanel(await openPhone(DESKTOP));

  await app.getByRole('button', {name: 'Sign in'}).click();
  await app.getByRole('textbox', {name: 'Email'}).fill('new@example.com');
  await app.getByRole('button', {name: 'Send code'}).click();
  const code = await card('Mailbox').getByRole('code').innerText();
  await app.getByRole('textbox', {name: 'Sign-in code'}).fill(code);

  await expect(app.getByRole('textbox', {name: 'Your name'})).toBeVisible();
});

test('dev panel: a reminder rings, snoozes and is taken with the app closed', async ({
  account,
  openPhone,
}) => {
  await account.addMedicine();
  const phone = await openPhone({...DESKTOP, account});
  const {app, panel, card, tray, click} = await openPanel(phone);

  await click('To next reminder');
  await expect(card('Clock')).toContainText('08:00');
  await click('Snooze');
  await expect(tray).toHaveCount(0);
  await click('+10 min');
  await expect(tray).toContainText('Metformin');

  await panel.getByLabel('App', {exact: true}).selectOption('Closed');
  await expect(app.getByRole('tab')).toHaveCount(0);
  await phone.page.reload();
  await click('Taken');

  await expect.poll(account.medicine).toMatchObject({stockQty: 29});
  await expect(app.getByRole('tab')).toHaveCount(0);
});

test('dev panel: the clock runs the jobs, and another phone follows', async ({
  account,
  openPhone,
}) => {
  await account.addMedicine();
  const otherPhone = await openPhone({account});
  const {click} = await openPanel(await openPhone(DESKTOP));

  await click('+1 hour');
  await otherPhone.notification('Metformin');
  await click('+1 hour');

  await expect.poll(account.day).toEqual(['08:00 missed', '20:00 pending']);
});

for (const way of ['the switch', 'the browser']) {
  test(`dev panel: offline by ${way}, the clock works and the app's requests fail`, async ({
    account,
    openPhone,
  }) => {
    await account.addMedicine();
    const phone = await openPhone({...DESKTOP, account});
    const {app, panel, tray, click} = await openPanel(phone);
    const setOnline = (online: boolean) =>
      way === 'the switch'
        ? panel.getByLabel('Network').setChecked(online)
        : phone.page.context().setOffline(!online);
    const pingStatus = () =>
      app.locator('body').evaluate(
        () =>
          new Promise(resolve => {
            const request = new XMLHttpRequest();
            request.onload = request.onerror = () => resolve(request.status);
            request.open('GET', '/v1/ping');
            request.send();
          }),
      );
    await expect(app.getByRole('tab', {name: 'Home'})).toBeVisible();

    await setOnline(false);
    await click('To next reminder');
    await click('Taken');
    await expect(tray).toHaveCount(0);
    expect(await pingStatus()).toBe(0);
    expect(await account.medicine()).toMatchObject({stockQty: 30});

    await setOnline(true);
    expect(await pingStatus()).toBe(204);
    await expect.poll(account.medicine).toMatchObject({stockQty: 29});
    const {recordedAt, scheduledAt} = await account.dose('08:00');
    expect(recordedAt).toBeGreaterThanOrEqual(scheduledAt);
  });
}

test('dev panel: the test logins are a patient with a history and her caretaker', async ({
  openPhone,
  server,
  clock,
}) => {
  test.slow();
  const phone = await openPhone(DESKTOP);
  const {card, tray, click} = await openPanel(phone);

  await click(testLogins.patient.name);
  await expect(card('Mailbox')).toContainText(testLogins.patient.email, {
    timeout: 120_000,
  });
  await click('To next reminder');
  await expect(tray).toContainText('Ramipril');
  await phone.screenshot('dev-panel');

  const patient = await signIn(server, testLogins.patient.email);
  const {doses} = await patient.call('listDoses', {
    params: {patientId: patient.id},
    query: {from: addDays(clock.today(), -90), to: addDays(clock.today(), -60)},
  });
  expect(new Set(doses.map(dose => dose.state))).toEqual(
    new Set(['taken', 'skipped', 'missed']),
  );

  await click(testLogins.caretaker.name);
  await expect(tray).toHaveCount(0);
  const caretaker = await signIn(server, testLogins.caretaker.email);
  expect(
    await caretaker.call('getHome', {
      params: {patientId: patient.id},
      query: {},
    }),
  ).toMatchObject({access: 'read'});
});

test('dev panel: a push waits until its phone is online', async ({
  account,
  openPhone,
  server,
  clock,
}) => {
  const phone = await openPhone({account});
  const pushTokens = () =>
    server.sql('select push_token from sessions where push_token is not null');
  await expect.poll(pushTokens).toHaveLength(1);
  await phone.goOffline();

  await server.pushSender?.send((await pushTokens())[0].push_token, {
    alertId: 'alert',
    recipientId: account.id,
    patientId: null,
    title: 'Bob missed a dose',
    body: 'It was due at 06:00.',
  });
  await clock.advanceTo('07:05');
  expect(await phone.tray()).toEqual([]);

  await phone.goOnline();
  await expect.poll(phone.tray).toMatchObject([{title: 'Bob missed a dose'}]);
});

test('dev panel: each phone of one browser keeps its own account and switches', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone({...DESKTOP, account});
  const {app, panel} = await openPanel(phone, '/?phone=2');
  const signInLabel = app.getByText('Sign in', {exact: true});
  await expect(signInLabel).toHaveCSS('font-size', '16px');

  await panel.getByLabel('Text size').selectOption('200%');
  await expect(signInLabel).toHaveCSS('font-size', '32px');

  await openPanel(phone);
  await expect(app.getByRole('tab', {name: 'Home'})).toBeVisible();
  await expect(panel.getByLabel('Text size')).toHaveValue('1.0');
});

test('dev panel: the app has a phone-sized window, and fills a small page', async ({
  openPhone,
}) => {
  const phone = await openPhone({...DESKTOP, dark: true});
  const {app, panel} = await openPanel(phone);
  const appSize = () => app.getByRole('main').boundingBox();
  await expect.poll(appSize).toMatchObject({width: 390, height: 844});

  await phone.page.setViewportSize({width: 360, height: 740});
  await expect.poll(appSize).toEqual({x: 0, y: 0, width: 360, height: 740});
  await expect(panel).toBeHidden();

  await phone.page.getByRole('button', {name: 'Dev panel'}).click();
  await expect(panel).toContainText('Mailbox');
  await phone.screenshot('dev-panel-small');
});
