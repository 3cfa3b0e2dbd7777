import {localDateOf, localTimeOf} from '@dosewren/domain';
import {expect, type Locator, type Page} from '@playwright/test';
import {button, tap} from './controls';
import {openTab} from './doses';
import {HOME_ZONE} from './homeZone';
import type {Phone} from './phone';

export const getTextField = (within: Page | Locator, label: string) =>
  within.getByRole('textbox', {name: label});

/** The error message under a text field. */
export const getFieldError = (within: Page | Locator, label: string) =>
  getTextField(within, label).locator('..').getByRole('alert');

export const getGroup = (within: Page | Locator, name: string) =>
  within.getByRole('group', {name, exact: true});

export const getSelect = (page: Page, label: string) =>
  page.getByRole('combobox', {name: label, exact: true});

export const selectOption = (page: Page, label: string, option: string) =>
  getSelect(page, label).selectOption({label: option});

export const selectRadio = (within: Page | Locator, name: string) =>
  within.getByRole('radio', {name, exact: true}).click();

/** Opens the editor for a new medicine from any tab. */
export const openNewMedicine = async (page: Page) => {
  await openTab(page, 'Medicines');
  await tap(page, 'Add medicine');
};

/** Opens Medicine detail from any tab. */
export const openMedicine = async (page: Page, name = 'Metformin') => {
  await openTab(page, 'Medicines');
  await tap(page, new RegExp(`^${name}`));
};

/** Fills in the open editor. The default is Metformin at 08:00 and 20:00. */
export const fillMedicine = async (
  page: Page,
  {
    name = 'Metformin',
    strength = '500 mg',
    preset = 'Twice a day',
    stock = '30',
  } = {},
) => {
  await getTextField(page, 'Name').fill(name);
  await getTextField(page, 'Strength').fill(strength);
  await selectRadio(page, preset);
  await getTextField(page, 'Current stock').fill(stock);
};

/** Saves the open editor and waits for Medicine detail. */
export const saveMedicine = async (page: Page) => {
  await tap(page, /^Save$/);
  await expect(button(page, /^Edit$/)).toBeVisible();
};

/** Adds a medicine through the editor, and ends on the Medicines tab. */
export const addMedicineInEditor = async (
  page: Page,
  fields?: Parameters<typeof fillMedicine>[1],
) => {
  await openNewMedicine(page);
  await fillMedicine(page, fields);
  await saveMedicine(page);
  await tap(page, /^Back$/);
};

/** Opens the editor of a saved medicine from any tab. */
export const openMedicineEditor = async (page: Page, name?: string) => {
  await openMedicine(page, name);
  await tap(page, /^Edit$/);
};

export const toggleWeekdays = async (
  within: Page | Locator,
  ...weekdays: string[]
) => {
  for (const name of weekdays) {
    await within.getByRole('checkbox', {name}).click();
  }
};

/** Each expected dose is its day and time, then its amount. */
export const expectNextDoses = (page: Page, expected: [string, string][]) =>
  expect(getGroup(page, 'Next doses')).toHaveText(
    `Next doses${expected.flat().join('')}`,
  );

/** Ignores the screens that stay mounted under the current one. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true});

/** Scheduled dose reminders as `YYYY-MM-DD HH:mm`, without repeats or notices. */
export const listReminderTimes = async (phone: Phone) =>
  (await phone.pending())
    .filter(({title}) => /^\d+ doses? due/.test(title))
    .map(
      ({at}) => `${localDateOf(at, HOME_ZONE)} ${localTimeOf(at, HOME_ZONE)}`,
    )
    .sort();

export const setDoseTime = async (
  page: Page,
  doseNumber: number,
  time: string,
) => {
  await tap(getGroup(page, `Dose ${doseNumber}`), /^Time: /);
  await page.getByRole('dialog').locator('input').fill(time);
  await tap(page, 'Done');
};

/** The next request to `url` reaches the server, and the app sees it fail. */
export const dropNextResponse = (page: Page, url: string) =>
  page.route(url, route => route.fetch().then(() => route.abort()), {times: 1});
