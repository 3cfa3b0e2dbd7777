import type {NewProfile} from '@dosewren/domain';
import {test as base, expect} from '@playwright/test';
import type {ReceivedMail} from '../../../dev/protocol';
import {createDatabase} from '../../../dev/server/database';
import {createAccount, type Account} from './account';
import {createClock, type Clock} from './clock';
import {collectErrors} from './inspect';
import {phoneAround, type Phone} from './phone';
import {newPhoneContext, type PhoneOptions} from './phoneContext';
import {databaseOfWorker} from './runFolder';
import {startServer, type Server} from './server';

export {daily, onWeekdays} from '../../server/patient';
export {expect};

type Fixtures = {
  /** The instant at which the test begins. Change it with `test.use`. */
  startAt: string;
  server: Server;
  clock: Clock;
  mailbox: {read(): ReceivedMail[]; codeFor(email: string): Promise<string>};
  newAccount(name: string, profile?: Partial<NewProfile>): Promise<Account>;
  /** Ann, who has a profile and nothing else. */
  account: Account;
  openPhone(options?: PhoneOptions): Promise<Phone>;
  phones: Phone[];
  /** The test fails if any is left here at its end. */
  pageErrors: string[];
};

export const test = base.extend<Fixtures, {databaseUrl: string}>({
  // A Wednesday, when London's time is UTC.
  startAt: ['2027-02-10T07:00:00Z', {option: true}],

  databaseUrl: [
    async ({}, provide, {parallelIndex}) =>
      provide(await createDatabase(databaseOfWorker(parallelIndex))),
    {scope: 'worker'},
  ],

  server: async ({databaseUrl, startAt}, provide) => {
    const server = await startServer(databaseUrl, Date.parse(startAt));
    await provide(server);
    await server.stop();
  },

  clock: ({server, phones}, provide) => provide(createClock(server, phones)),

  mailbox: ({server}, provide) => {
    const {read} = server.mailer;
    return provide({
      read,
      codeFor: async email => {
        await expect.poll(() => read().map(({to}) => to)).toContain(email);
        return server.codeFor(email);
      },
    });
  },

  newAccount: ({server}, provide) =>
    provide((name, profile) => createAccount(server, name, profile)),

  account: async ({newAccount}, provide) => provide(await newAccount('Ann')),

  phones: ({}, provide) => provide([]),

  pageErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'errors in the page').toEqual([]);
  },

  openPhone: async ({browser, server, phones, pageErrors}, provide) => {
    await provide(async (options = {}) => {
      const context = await newPhoneContext(browser, server.url, options);
      const phone = phoneAround(await context.newPage());
      phones.push(phone);
      collectErrors(phone.page, pageErrors);
      await phone.page.goto('/phone.html');
      if (options.account) {
        await phone.signIn(options.account.email);
      }
      await phone.set({app: 'foreground'});
      return phone;
    });
    await Promise.all(phones.map(({page}) => page.context().close()));
  },
});
