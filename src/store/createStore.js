import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { overlaySlice } from './overlaySlice';
import { reportSlice } from './reportSlice';
import { rollSlice } from './rollSlice';
import { toastSlice } from './toastSlice';

const SLICES = [overlaySlice, reportSlice, rollSlice, toastSlice];

export function createStore() {
  return configureStore({
    reducer: combineSlices(...SLICES),
    // Both checks walk the whole state at each mark; Immer already freezes it.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
