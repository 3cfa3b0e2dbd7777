import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** Lets a sheet or toast finish moving. A skeleton never does, hence the cap. */
const waitUntilStill = (page: Page) =>
  page.evaluate(async () => {
    let before = '';
    for (
      let look = 0;
      look < 15 && before !== document.body.innerHTML;
      look++
    ) {
      before = document.body.innerHTML;
      await new Promise(resolve => setTimeout(resolve, 100));
      await new Promise(requestAnimationFrame);
    }
  });

export const expectAccessible = async (page: Page) => {
  await waitUntilStill(page);
  // The legacy mode saves opening a second page for each check.
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  const faults = violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => ({id, html, failureSummary})),
  );
  expect(faults, 'accessibility violations').toEqual([]);
};

/** Does nothing unless SCREENSHOTS names a folder. */
export const saveScreenshot = async (page: Page, name: string) => {
  const folder = process.env.SCREENSHOTS;
  if (folder) {
    await waitUntilStill(page);
    await page.screenshot({path: path.join(folder, `${name}.png`)});
  }
};

export const collectErrors = (page: Page, errors: string[]) => {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    // The browser logs each refused request, which the app may well expect.
    const isRefusal = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRefusal) {
      errors.push(message.text());
    }
  });
};
