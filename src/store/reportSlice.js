import { createSlice } from '@reduxjs/toolkit';
import {
  AVAILABLE_COLUMNS,
  CURRENT_SEASON,
  DEFAULT_COLUMNS,
  EMPTY_FILTERS,
} from '../config/reports';
import { toggleItem } from '../utils/collections';

/** The report being edited. Stats shows its filters; `presetId` is the preset it started from. */
export const reportSlice = createSlice({
  name: 'report',
  initialState: {
    presetId: null,
    rowType: 'record',
    columns: DEFAULT_COLUMNS.record,
    filters: { period: CURRENT_SEASON, ...EMPTY_FILTERS },
  },
  reducers: {
    changeFilters(draft, { payload: changes }) {
      // The selected class may not belong to a newly selected activity.
      if (changes.activityId && changes.activityId !== draft.filters.activityId) {
        draft.filters.slotId = null;
      }
      Object.assign(draft.filters, changes);
    },
    changeRowType(draft, { payload: rowType }) {
      if (rowType === draft.rowType) return;
      draft.rowType = rowType;
      draft.columns = DEFAULT_COLUMNS[rowType];
    },
    toggleColumn(draft, { payload: column }) {
      const columns = toggleItem(draft.columns, column);
      if (columns.length === 0) return;
      draft.columns = AVAILABLE_COLUMNS[draft.rowType].filter((name) => columns.includes(name));
    },
    applyPreset: (_draft, { payload: { id, rowType, columns, filters } }) => ({
      presetId: id,
      rowType,
      columns,
      filters,
    }),
    resetReport: () => reportSlice.getInitialState(),
  },
});

export const selectReportDraft = reportSlice.selectSlice;
