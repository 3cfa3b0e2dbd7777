import type {InviteStore} from '../../../server/src/store/inviteStore';
import {removeWhere, update, type Rows} from './rows';

export const createInviteStore = ({invites}: Rows): InviteStore => ({
  find: async codeHash => invites.get(codeHash),
  addNew: async invite => {
    if (invites.has(invite.codeHash)) {
      return false;
    }
    invites.set(invite.codeHash, invite);
    return true;
  },
  markUsed: async (codeHash, usedBy) =>
    update(invites, codeHash, () => ({usedBy})),
  removeExpired: async now =>
    removeWhere(invites, ({expiresAt}) => expiresAt <= now),
});
