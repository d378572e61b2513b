import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { toast: null },
  reducers: {
    /** The payload is `{ key, params, isError }`. */
    showToast: (_state, { payload }) => ({ toast: payload }),
    hideToast: () => ({ toast: null }),
  },
  selectors: { selectToast: (state) => state.toast },
});

export const { showToast, hideToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
