import type {AccountStore} from '../../../server/src/store/accountStore';
import type {SupportCallStore} from '../../../server/src/store/supportCallStore';
import {involves} from './careLinks';
import {removeWhere, update, where, type Rows} from './rows';

export const createAccountStore = (rows: Rows): AccountStore => ({
  find: async id => rows.accounts.get(id),
  findOrAdd: async account => {
    const [stored = account] = where(
      rows.accounts,
      ({email}) => email === account.email,
    );
    rows.accounts.set(stored.id, stored);
    return stored;
  },
  listContacts: async ids =>
    where(rows.accounts, ({id}) => ids.includes(id)).map(({id, email}) => ({
      id,
      email,
      pushTokens: where(rows.sessions, row => row.accountId === id).flatMap(
        ({pushToken}) => pushToken ?? [],
      ),
    })),
  // What PostgreSQL's foreign keys do.
  remove: async id => {
    rows.accounts.delete(id);
    rows.patients.delete(id);
    rows.owned.delete(id);
    removeWhere(rows.sessions, ({accountId}) => accountId === id);
    removeWhere(rows.careLinks, link => involves(link, id));
    removeWhere(rows.alerts, row =>
      [row.recipientId, row.personId].includes(id),
    );
    removeWhere(rows.invites, row => [row.patientId, row.usedBy].includes(id));
    rows.owned.forEach(({receipts}) =>
      where(receipts, ({caretakerId}) => caretakerId === id).forEach(
        ({clientId}) =>
          update(receipts, clientId, () => ({caretakerId: undefined})),
      ),
    );
  },
});

export const createSupportCallStore = (rows: Rows): SupportCallStore => ({
  addNew: async (accountId, call) => {
    const {supportCalls} = rows.of(accountId);
    supportCalls.set(call.clientId, supportCalls.get(call.clientId) ?? call);
  },
  list: async accountId =>
    [...rows.of(accountId).supportCalls.values()].sort(
      (a, b) => a.startedAt - b.startedAt,
    ),
});
