import type {Schedule} from '@dosewren/domain';
import type {Page} from '@playwright/test';
import {button, tap} from './controls';

export const MORNING = 'Metformin 500 mg, 08:00';
export const EVENING = 'Metformin 500 mg, 20:00';

export const asNeeded = (
  leastGapHours: number | null = null,
  dailyMaximum: number | null = null,
): Schedule => ({kind: 'asNeeded', amount: 1, leastGapHours, dailyMaximum});

/** A dose's row, by how its label begins: medicine, day if not today, time. */
export const doseRow = (page: Page, start: string) =>
  button(page, new RegExp(`^${start}`));

export const toast = (page: Page) => page.getByRole('alert');

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

/** Sets a date or time field through its picker. */
export const pick = async (page: Page, label: string, value: string) => {
  await tap(page, new RegExp(`^${label}: `));
  const picker = page.getByRole('dialog', {name: label, exact: true});
  await picker.locator('input').fill(value);
  await tap(picker, 'Done');
};
