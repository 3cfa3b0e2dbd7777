import type {Browser} from '@playwright/test';
import {diskKey, FIRST_PHONE} from '../../../dev/browser/standIns/disk';
import type {NotifierStatus} from '../../../src/shared/ports/notifier';
import {HOME_ZONE} from './homeZone';

export type PhoneOptions = Partial<NotifierStatus> & {
  /** Signs in as this account before the app shows. */
  account?: {email: string};
  timeZone?: string;
  locale?: string;
  dark?: boolean;
  reducedMotion?: boolean;
  width?: number;
  height?: number;
  textScale?: number;
  /** What the user answers when the system asks for an undetermined permission. */
  permissionAnswer?: 'granted' | 'denied';
  /** False leaves the PushChannel or CallService out, as a release does. */
  push?: boolean;
  calls?: boolean;
};

/** A phone that is set up as asked, with the app installed and closed. */
export const newPhoneContext = (
  browser: Browser,
  origin: string,
  {
    timeZone = HOME_ZONE,
    locale = 'en-GB',
    dark,
    reducedMotion,
    width = 390,
    height = 844,
    textScale,
    push,
    calls,
    permissionAnswer,
    permission = 'granted',
    channelBlocked = false,
    exactAlarms = true,
    batteryRestricted = false,
  }: PhoneOptions,
) => {
  const status = {permission, channelBlocked, exactAlarms, batteryRestricted};
  const localStorage = Object.entries({
    switches: {app: 'closed', textScale, push, calls},
    notifier: {status, permissionAnswer},
  }).map(([name, value]) => ({
    name: diskKey(FIRST_PHONE, name),
    value: JSON.stringify(value),
  }));

  return browser.newContext({
    baseURL: origin,
    viewport: {width, height},
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    timezoneId: timeZone,
    locale,
    colorScheme: dark ? 'dark' : 'light',
    reducedMotion: reducedMotion ? 'reduce' : 'no-preference',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {cookies: [], origins: [{origin, localStorage}]},
  });
};
