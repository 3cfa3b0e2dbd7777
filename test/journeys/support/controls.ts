import type {Locator, Page} from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', {name});

/** Taps each button in turn. */
export const tap = async (
  within: Page | Locator,
  ...names: (string | RegExp)[]
) => {
  for (const name of names) {
    await button(within, name).click();
  }
};

export const openSettings = (page: Page, ...rows: (string | RegExp)[]) =>
  tap(page, /^Settings$/, ...rows);
