import {MINUTE} from '@dosewren/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppErrorCode} from '../api/appError';
import {accountClosed} from '../session/sessionSlice';

type SyncState = {
  /** How far the phone's clock is ahead of the server's. */
  clockErrorMinutes: number;
  /** By patient: why their snapshot could not be read at the last try. */
  failures: Record<string, AppErrorCode | null>;
  /** Whether the server has this phone's push token. */
  hasPush: boolean;
};

const initialState: SyncState = {
  clockErrorMinutes: 0,
  failures: {},
  hasPush: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    clockChecked: (state, {payload: errorMs}: PayloadAction<number>) => {
      state.clockErrorMinutes = Math.round(errorMs / MINUTE) || 0;
    },
    pushRegistered: state => {
      state.hasPush = true;
    },
    homeChecked: (
      state,
      {
        payload,
      }: PayloadAction<{patientId: string; failure: AppErrorCode | null}>,
    ) => {
      state.failures[payload.patientId] = payload.failure;
    },
  },
  extraReducers: builder => builder.addCase(accountClosed, () => initialState),
});

export const {clockChecked, homeChecked, pushRegistered} = syncSlice.actions;
