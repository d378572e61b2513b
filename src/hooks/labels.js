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
export function useLabels(kind) {
  return useServiceQuery('labels', listLabels, { kind });
}

export function useCategories() {
  return useLabels('category');
}

export function useGroups() {
  return useLabels('group');
}

function toOptions(labels = []) {
  return labels.map(({ id, name }) => ({ value: id, label: name }));
}

/** Returns the categories as options for a FilterChip or an OptionSheet. */
export function useCategoryOptions() {
  return toOptions(useCategories().data);
}

/** Returns the groups as options for a FilterChip or an OptionSheet. */
export function useGroupOptions() {
  return toOptions(useGroups().data);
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
