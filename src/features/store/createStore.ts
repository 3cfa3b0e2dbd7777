import {
  combineSlices,
  configureStore,
  type EnhancedStore,
} from '@reduxjs/toolkit';
import {outboxSlice} from '../outbox/outboxSlice';
import {sessionSlice} from '../session/sessionSlice';
import {syncSlice} from '../sync/syncSlice';
import {selectionSlice} from '../view/selectionSlice';

const reducer = combineSlices(
  sessionSlice,
  outboxSlice,
  syncSlice,
  selectionSlice,
);

export type StoreState = ReturnType<typeof reducer>;
export type Store = EnhancedStore<StoreState>;

export const createStore = (): Store =>
  configureStore({
    reducer,
    // These checks walk the whole outbox on every action, and it can be long.
    middleware: defaults =>
      defaults({immutableCheck: false, serializableCheck: false}),
  });
