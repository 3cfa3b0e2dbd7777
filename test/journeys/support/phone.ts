import {expect, type Page} from '@playwright/test';
import type {DevPhone} from '../../../dev/browser/phone/devPhone';
import {needsRestart, type Switches} from '../../../dev/browser/phone/switches';
import type {HandOver} from '../../../dev/browser/standIns/handOvers';
import type {TrayAction} from '../../../dev/standIns/localNotifier';
import {expectAccessible, saveScreenshot} from './inspect';

/** All that a user does to a phone outside the app. The app is in `page`. */
export const phoneAround = (page: Page) => {
  const remote =
    <Method extends keyof DevPhone>(method: Method) =>
    (...values: Parameters<DevPhone[Method]>) =>
      page.evaluate(
        async ([name, args]) =>
          Reflect.apply((await window.devPhone)[name], null, args),
        [method, values] as [keyof DevPhone, unknown[]],
      ) as Promise<Awaited<ReturnType<DevPhone[Method]>>>;

  const state = remote('state');
  const settle = remote('settle');
  const tray = async () => (await state()).notifier.tray;

  const restart = async () => {
    await page.reload();
    await settle();
  };

  const set = async (change: Partial<Switches>) => {
    await remote('flip')(change);
    await (needsRestart(change) ? restart() : settle());
  };

  /** Waits for a shown notification with this in its title or body. */
  const notification = async (text: string) => {
    const find = async () =>
      (await tray()).find(({title, body}) =>
        `${title}\n${body}`.includes(text),
      );
    await expect.poll(find, `a notification with "${text}"`).toBeDefined();
    return (await find())!;
  };

  return {
    page,
    state,
    set,
    restart,
    settle,
    catchUp: remote('catchUp'),
    signIn: remote('signIn'),
    setNotifierStatus: remote('setNotifierStatus'),
    runBackgroundSync: remote('runBackgroundSync'),
    goOffline: () => set({online: false}),
    goOnline: () => set({online: true}),
    /** Coming to the foreground makes the app sync. */
    leaveAndReturn: async () => {
      await set({app: 'background'});
      await set({app: 'foreground'});
    },
    tray,
    notification,
    pending: async () => (await state()).notifier.pending,
    press: async (text: string, action: TrayAction) =>
      remote('press')((await notification(text)).id, action),
    /** What the app passed on since it started, oldest first. */
    handedTo: async (destination: HandOver['to']) =>
      (await state()).handOvers
        .filter(({to}) => to === destination)
        .map(({value}) => value),
    expectAccessible: () => expectAccessible(page),
    screenshot: (name: string) => saveScreenshot(page, name),
  };
};

export type Phone = ReturnType<typeof phoneAround>;
