import {DAY, type supportRoutes} from '@dosewren/domain';
import {countAttempt} from '../../services/rateLimits';
import type {Handlers} from '../handler';

const CALLS_BY_ACCOUNT = {name: 'support calls', most: 200, per: DAY};

export const supportHandlers: Handlers<typeof supportRoutes> = {
  getSupportDesk: async ({settings}) => settings.supportDesk,
  recordSupportCall: async (context, {body}) => {
    const {store, caller} = context;
    await countAttempt(context, CALLS_BY_ACCOUNT, caller.accountId);
    await store.supportCalls.addNew(caller.accountId, body);
  },
};
