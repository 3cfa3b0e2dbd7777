import type {Account} from '@dosewren/domain';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type SessionState =
  /** `unreadable` means that the disk failed, so who is signed in is unknown. */
  | {status: 'starting' | 'unreadable'; account: null}
  /** `discarding` names an account whose outbox is yet to be removed. */
  | {status: 'signedOut'; account: null; discarding?: string}
  /** While `expired`, reminders go on and the outbox waits for that account. */
  | {status: 'expired' | 'needsProfile' | 'signedIn'; account: Account};

/** Empties every slice that holds something of an account's. */
export const accountClosed = createAction('session/accountClosed');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {status: 'starting', account: null} as SessionState,
  reducers: {
    sessionChanged: (_, {payload}: PayloadAction<SessionState>) => payload,
  },
});

export const {sessionChanged} = sessionSlice.actions;
