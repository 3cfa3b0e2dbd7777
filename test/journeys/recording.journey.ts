import {button, tap} from './support/controls';
import {doseRow, EVENING, MORNING, openTab, pick, toast} from './support/doses';
import {getGroup, getTextField, selectRadio} from './support/medicines';
import {expect, test} from './support/test';

test.beforeEach(({account}) => account.addMedicine());

test('acceptance 2: Taken marks the dose, leaves stock 29 and shows in Activity', async ({
  account,
  openPhone,
  clock,
}) => {
  await clock.advanceTo('08:00');
  const {page} = await openPhone({account});
  await tap(page, `Taken: ${MORNING}`);

  await expect(doseRow(page, `${MORNING}, Taken`)).toBeVisible();
  await expect(getGroup(page, 'Activity').getByRole('button')).toHaveText([
    /^Metformin 500 mgTaken · Today, 08:0/,
  ]);
  await openTab(page, 'Medicines');
  await expect(getGroup(page, 'In stock: 29')).toBeVisible();
  await expect.poll(account.day).toEqual(['08:00 taken', '20:00 pending']);
  expect(await account.medicine()).toMatchObject({stockQty: 29});
});

for (const [action, message, haptic] of [
  ['Taken', 'Metformin 500 mg taken', 'success'],
  ['Skip', 'Metformin 500 mg skipped', 'selection'],
]) {
  test(`${action} is confirmed by a toast and a haptic`, async ({
    account,
    openPhone,
  }) => {
    const phone = await openPhone({account});
    await tap(phone.page, `${action}: ${MORNING}`);
    await expect(toast(phone.page)).toContainText(message);
    expect((await phone.state()).vibrations).toEqual([haptic]);
  });
}

test('Skip uses no stock', async ({account, openPhone}) => {
  const {page} = await openPhone({account});
  await tap(page, `Skip: ${MORNING}`);
  await expect(doseRow(page, `${MORNING}, Skipped`)).toBeVisible();
  await expect.poll(account.day).toEqual(['08:00 skipped', '20:00 pending']);
  expect(await account.medicine()).toMatchObject({stockQty: 30});
});

test("the row's Undo reopens a taken dose and returns its stock", async ({
  account,
  openPhone,
}) => {
  const {page} = await openPhone({account});
  await tap(page, `Taken: ${MORNING}`);
  await expect.poll(account.medicine).toMatchObject({stockQty: 29});
  await tap(page, `Undo: ${MORNING}`);
  await expect(doseRow(page, `${MORNING}, Pending`)).toBeVisible();
  await expect.poll(account.medicine).toMatchObject({stockQty: 30});
});

test("the row's Undo reopens a skipped dose", async ({account, openPhone}) => {
  const {page} = await openPhone({account});
  await tap(page, `Skip: ${MORNING}`);
  await tap(page, `Undo: ${MORNING}`);
  await expect
    .poll(() => account.dose('08:00'))
    .toMatchObject({
      state: 'pending',
      actions: [{kind: 'skip'}, {kind: 'undo'}],
    });
});

test('Undo is offered for 24 hours', async ({account, openPhone, clock}) => {
  await clock.advanceTo('08:00');
  await account.take('08:00');
  await clock.advanceTo('07:55', '2027-02-11');
  const {page} = await openPhone({account});
  await tap(getGroup(page, 'Activity'), 'Taken · Yesterday, 08:00');
  const sheet = page.getByRole('dialog');
  await expect(button(sheet, 'Undo')).toBeVisible();

  await clock.advanceTo('08:01');
  await expect(sheet).toContainText('can only be undone within 24 hours');
  await expect(button(sheet, 'Undo')).toBeHidden();
});

test('a dose undone after its grace period is pending for five minutes', async ({
  account,
  openPhone,
  clock,
}) => {
  await account.take('08:00');
  await clock.advanceTo('10:00');
  const {page} = await openPhone({account});
  await doseRow(page, MORNING).click();
  await tap(page.getByRole('dialog'), 'Undo');
  await clock.advanceTo('10:04');
  await expect(doseRow(page, `${MORNING}, Pending`)).toBeVisible();
  await clock.advanceTo('10:07');
  await expect(doseRow(page, `${MORNING}, Missed`)).toBeVisible();
});

test.describe('a missed dose', () => {
  test.beforeEach(({clock}) => clock.advanceTo('11:00'));

  test('is taken late with a chosen time and amount', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openPhone({account});
    await tap(page, `Mark as taken: ${MORNING}`);
    await pick(page, 'Time', '10:15');
    await getTextField(page, 'Amount').fill('1/2');
    await tap(page, 'Record as taken');

    await expect(doseRow(page, `${MORNING}, Taken late`)).toContainText(
      '0.5 tablets, at 10:15',
    );
    await expect
      .poll(() => account.dose('08:00'))
      .toMatchObject({takenAt: account.time('10:15'), takenAmount: 0.5});
    expect(await account.medicine()).toMatchObject({stockQty: 29.5});
  });

  test('is not late if it was taken when it was due', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openPhone({account});
    await tap(page, `Mark as taken: ${MORNING}`);
    await selectRadio(page, 'When it was due');
    await tap(page, 'Record as taken');
    await expect(
      doseRow(page, `${MORNING}, Taken, 1 tablet, at 08:00`),
    ).toBeVisible();
  });

  test('rejects a future time and an invalid amount, each at its field', async ({
    account,
    openPhone,
  }) => {
    const {page} = await openPhone({account});
    await tap(page, `Mark as taken: ${MORNING}`);
    await pick(page, 'Time', '15:00');
    await getTextField(page, 'Amount').fill('500 mg');
    await tap(page, 'Record as taken');

    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
      "This time hasn't come yet. Choose an earlier one.",
      'Enter only a number, such as 1 or 0.5.',
    ]);
    expect(await account.day()).toEqual(['08:00 missed', '20:00 pending']);
  });
});

test('a correction changes the time and amount taken, but not the time of the tap', async ({
  account,
  openPhone,
  clock,
}) => {
  await clock.advanceTo('10:30');
  const {dose} = await account.take('08:00');
  await clock.advanceTo('12:00');
  const {page} = await openPhone({account});
  await doseRow(page, `${MORNING}, Taken late`).click();
  await tap(page, 'Correct time or amount');
  await pick(page, 'Time', '08:10');
  await getTextField(page, 'Amount').fill('2');
  await tap(page, 'Save');

  await expect(
    doseRow(page, `${MORNING}, Taken, 2 tablets, at 08:10`),
  ).toBeVisible();
  await expect
    .poll(() => account.dose('08:00'))
    .toMatchObject({
      takenAt: account.time('08:10'),
      recordedAt: dose.recordedAt,
    });
  expect(await account.medicine()).toMatchObject({stockQty: 28});
});

for (const [action, state] of [
  ['Taken', 'taken'],
  ['Skip', 'skipped'],
]) {
  test(`repeated taps on ${action} record one dose and never the next`, async ({
    account,
    openPhone,
    server,
  }) => {
    await account.addMedicine({name: 'Warfarin'});
    const phone = await openPhone({account});
    const {page} = phone;
    const target = button(page, `${action}: ${MORNING}`);
    await target.hover();
    const {x, y, width, height} = await target.boundingBox();
    const center = [x + width / 2, y + height / 2];

    await page.mouse.dblclick(...center);
    // The toast appears when the tap guard ends.
    await expect(toast(page)).toBeVisible();
    await page.mouse.click(...center);
    await phone.settle();

    await expect
      .poll(() =>
        server.sql(
          `select name, state, jsonb_array_length(actions) as action_count
           from doses where actions <> '[]'`,
        ),
      )
      .toEqual([{name: 'Metformin', state, action_count: 1}]);
  });
}

test('a pending dose is taken in another amount from its sheet', async ({
  account,
  openPhone,
}) => {
  const {page} = await openPhone({account});
  await doseRow(page, EVENING).click();
  await tap(page, 'Choose time or amount');
  await getTextField(page, 'Amount').fill('1,5');
  await tap(page, 'Record as taken');
  await expect.poll(account.medicine).toMatchObject({stockQty: 28.5});
});
