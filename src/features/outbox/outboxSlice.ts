import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {accountClosed} from '../session/sessionSlice';
import type {Notice} from './notices';
import type {OutboxEntry} from './outboxEntry';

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
      // Reading the draft would create a proxy for every entry.
      const {entries, notices} = original(state) ?? state;
      return {
        entries: entries.filter(entry => entry !== payload.entry),
        notices: payload.notice ? [...notices, payload.notice] : notices,
      };
    },
    noticeDismissed: (state, {payload: id}: PayloadAction<string>) => {
      state.notices = state.notices.filter(notice => notice.id !== id);
    },
  },
  extraReducers: builder => builder.addCase(accountClosed, () => initialState),
});

export const {outboxRestored, entriesAdded, entryRemoved, noticeDismissed} =
  outboxSlice.actions;
