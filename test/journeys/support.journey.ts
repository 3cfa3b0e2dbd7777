import {button, openSettings, tap} from './support/controls';
import {inspect, looks} from './support/looks';
import {expect, test} from './support/test';

const heading = (page, name) => page.getByRole('heading', {name});
const resultsOn = server => async () =>
  (
    await server.sql('select result from support_calls order by started_at')
  ).map(({result}) => result);

test('acceptance 10: offline, the Call button is disabled and says why', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone({account});
  const {page} = phone;
  await phone.goOffline();
  await openSettings(page, /^Support/);
  await expect(button(page, 'Call support')).toBeDisabled();
  await expect(
    page.getByText('Needs internet.', {exact: true}).filter({visible: true}),
  ).toBeVisible();
  await inspect(phone, 'support-offline');

  await phone.goOnline();
  await expect(button(page, 'Call support')).toBeEnabled();
});

test('a call goes through its four states, and each result is recorded', async ({
  account,
  openPhone,
  server,
}) => {
  const phone = await openPhone({account});
  const {page} = phone;
  await openSettings(page, /^Support/, 'Call support');
  for (const state of ['Connecting', 'Ringing', 'In call']) {
    await expect(heading(page, state)).toBeVisible();
  }
  await tap(page, 'Hang up');
  await expect(heading(page, 'Call ended')).toBeVisible();

  await phone.set({callOutcome: 'failed'});
  await tap(page, 'Call support');
  await expect(page.getByText('The call failed.')).toBeVisible();

  await phone.set({callOutcome: 'no_answer'});
  await tap(page, 'Call support', 'Hang up');
  await expect(page.getByText("The call wasn't answered.")).toBeVisible();
  await expect
    .poll(resultsOn(server))
    .toEqual(['completed', 'failed', 'no_answer']);
});

test('leaving asks before it hangs up, and the result waits for a connection', async ({
  account,
  openPhone,
  server,
}) => {
  const phone = await openPhone({account});
  const {page} = phone;
  await openSettings(
    page,
    /^Support/,
    'Call support',
    'Back',
    'Stay on the call',
  );
  await expect(heading(page, 'In call')).toBeVisible();
  await phone.goOffline();
  await tap(page, 'Back');
  await tap(page.getByRole('dialog'), 'Hang up');
  await expect(heading(page, 'Settings')).toBeVisible();

  await phone.restart();
  expect(await resultsOn(server)()).toEqual([]);
  await phone.goOnline();
  await expect.poll(resultsOn(server)).toEqual(['completed']);
});

test("a build with no CallService opens the dialler, under hours in the user's zone", async ({
  newAccount,
  openPhone,
  server,
}) => {
  const timeZone = 'America/New_York';
  const phone = await openPhone({
    account: await newAccount('Ann', {timeZone}),
    timeZone,
    calls: false,
  });
  await openSettings(phone.page, /^Support/, 'Call support');
  await expect(phone.page.getByText('04:00 to 12:00')).toBeVisible();
  await expect(phone.page.getByText('Closed now')).toBeVisible();
  expect(await phone.handedTo('dialler')).toEqual(['+442079460123']);
  expect(await resultsOn(server)()).toEqual([]);
});

test('a double tap on Call support does not hang up', async ({
  account,
  openPhone,
}) => {
  const {page} = await openPhone({account});
  await openSettings(page, /^Support/);
  await button(page, 'Call support').dblclick();
  await expect(heading(page, 'In call')).toBeVisible();
});

for (const [look, options] of looks) {
  test(`accessibility: Support, ${look}`, async ({account, openPhone}) => {
    const phone = await openPhone({account, ...options});
    await openSettings(phone.page, /^Support/);
    await expect(heading(phone.page, 'Support hours')).toBeVisible();
    await inspect(phone, `${look}-support`);
    await tap(phone.page, 'Call support');
    await inspect(phone, `${look}-support-call`);
  });
}
