import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {accountClosed} from '../session/sessionSlice';

/** The patient on show. Null shows the account's own Home until one is chosen. */
export const selectionSlice = createSlice({
  name: 'selectedPatientId',
  initialState: null as string | null,
  reducers: {
    patientSelected: (_, {payload}: PayloadAction<string>) => payload,
  },
  extraReducers: builder => builder.addCase(accountClosed, () => null),
});

export const {patientSelected} = selectionSlice.actions;
