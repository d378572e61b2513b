import {
  deleteLabel,
  DUPLICATE_LABEL_ERROR,
  listLabels,
  reorderCategories,
  saveLabel,
} from '../services/members/labels';
import { useServiceMutation, useServiceQuery } from './services';

export const isDuplicateLabel = (error) => error?.code === DUPLICATE_LABEL_ERROR;

/** Reads the labels of `kind`, category or group, each with its `memberCount`. */
export function useLabels(kind, queryOptions) {
  return useServiceQuery('labels', listLabels, { kind }, queryOptions);
}

/** Returns the labels of `kind` as options for a FilterChip or an OptionSheet. */
export function useLabelOptions(kind, queryOptions) {
  const { data: labels = [] } = useLabels(kind, queryOptions);
  return labels.map(({ id, name }) => ({ value: id, label: name }));
}

/** The caller shows DUPLICATE_LABEL_ERROR under the name field. */
export function useSaveLabel() {
  return useServiceMutation(saveLabel, { isErrorHandled: isDuplicateLabel });
}

export function useDeleteLabel() {
  return useServiceMutation(deleteLabel);
}

export function useReorderCategories() {
  return useServiceMutation(reorderCategories);
}
