import type {Page} from '@playwright/test';
import type {Account} from './account';
import {button} from './controls';
import {test as base} from './test';

type CareFixtures = {
  /** Ann Reed, who takes Metformin at 08:00 and 20:00. */
  patient: Account;
  /** Ben, who has no medicines and no link. */
  caretaker: Account;
  /** `caretaker`, with a read-only link to `patient`. */
  linkedCaretaker: Account;
};

export const test = base.extend<CareFixtures>({
  patient: async ({newAccount}, provide) => {
    const patient = await newAccount('Ann Reed');
    await patient.addMedicine();
    await provide(patient);
  },
  caretaker: async ({newAccount}, provide) => provide(await newAccount('Ben')),
  linkedCaretaker: async ({patient, caretaker}, provide) => {
    await patient.addCaretaker(caretaker);
    await provide(caretaker);
  },
});

export const getCodeField = (page: Page) =>
  page.getByRole('textbox', {name: 'Enter code'});

export const getPatientRow = (page: Page, name: string) =>
  page.getByRole('group', {name, exact: true});

export const getPersonChip = (page: Page, name: string) =>
  page.getByRole('radio', {name: new RegExp(`^${name}`)});

export const getHeading = (page: Page, name: string) =>
  page.getByRole('heading', {name, exact: true});

/** Excludes inactive tabs and screens, which stay mounted under `aria-hidden`. */
export const getActiveText = (page: Page, text: string | RegExp) =>
  page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *):visible'));

export const openAlerts = (page: Page) => button(page, /^Alerts/).click();

export const createInviteCode = async (patient: Account) =>
  (await patient.call('createInvite')).code;

export const listCaretakers = async (patient: Account) =>
  (await patient.call('getCareCircle')).caretakers;

export const removeCaretakers = async (patient: Account) => {
  for (const {id: linkId} of await listCaretakers(patient)) {
    await patient.call('endCareLink', {params: {linkId}});
  }
};
