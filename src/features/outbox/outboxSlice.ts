import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {accountClosed} from '../session/sessionSlice';
import type {Notice} from './notices';
import type {OutboxEntry} from './outboxEntry';

/** Stored as one value, so an entry and the notice that replaces it swap atomically. */
export type OutboxState = {entries: OutboxEntry[]; notices: Notice[]};

const initialState: OutboxState = {entries: [], notices: []};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxRestored: (_, {payload}: PayloadAction<OutboxState>) => payload,
    entriesAdded: (state, {payload}: PayloadAction<OutboxEntry[]>) => {
      state.entries.push(...payload);
    },
    entryRemoved: (
      state,
      {payload}: PayloadAction<{entry: OutboxEntry; notice: Notice | null}>,
    ) => {
      const index = state.entries.findIndex(
        ({action}) => action.clientId === payload.entry.action.clientId,
      );
      if (index >= 0) {
        state.entries.splice(index, 1);
        if (payload.notice) {
          state.notices.push(payload.notice);
        }
      }
    },
    noticeDismissed: (state, {payload: id}: PayloadAction<string>) => {
      state.notices = state.notices.filter(notice => notice.id !== id);
    },
  },
  extraReducers: builder => builder.addCase(accountClosed, () => initialState),
});

export const {outboxRestored, entriesAdded, entryRemoved, noticeDismissed} =
  outboxSlice.actions;
