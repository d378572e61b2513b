import { createSlice } from '@reduxjs/toolkit';

/** Counts open sheets, so that screen readers skip the screen behind them. */
export const overlaySlice = createSlice({
  name: 'overlay',
  initialState: { sheetCount: 0 },
  reducers: {
    registerSheet: ({ sheetCount }) => ({ sheetCount: sheetCount + 1 }),
    unregisterSheet: ({ sheetCount }) => ({ sheetCount: sheetCount - 1 }),
  },
  selectors: { selectHasOpenSheet: (state) => state.sheetCount > 0 },
});

export const { registerSheet, unregisterSheet } = overlaySlice.actions;
export const { selectHasOpenSheet } = overlaySlice.selectors;
