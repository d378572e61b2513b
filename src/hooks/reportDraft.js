import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { describeFilters } from '../i18n/reportLabels';
import { listFilterOptions } from '../services/statistics/statistics';
import { reportSlice, selectReportDraft } from '../store/reportSlice';
import { resolveFilters } from '../utils/periods';
import { useToday } from './clock';
import { useServiceQuery } from './services';
import { useTranslation } from './translation';

/** Returns the report being edited: `{ presetId, rowType, columns, filters }`. */
export function useReportDraft() {
  return useSelector(selectReportDraft);
}

export function useReportActions() {
  const dispatch = useDispatch();
  return useMemo(() => bindActionCreators(reportSlice.actions, dispatch), [dispatch]);
}

/** Returns the scope that the draft's filters select today. */
export function useReportScope() {
  return resolveFilters(useReportDraft().filters, useToday());
}

/** Reads the options of each filter. Of the members, only those that `filtersList` names. */
export function useFilterOptions(filtersList = []) {
  const memberIds = filtersList.map((filters) => filters.memberId).filter(Boolean);
  return useServiceQuery('filterOptions', listFilterOptions, { memberIds });
}

/** Returns describeFilters for the draft, which is empty until the names are read. */
export function useFilterDescriptions() {
  const translator = useTranslation();
  const { filters } = useReportDraft();
  const { data: options } = useFilterOptions([filters]);
  return options ? describeFilters(translator, filters, options) : [];
}
