import { keepPreviousData } from '@tanstack/react-query';
import {
  getActivity,
  getLeastUsedColour,
  listActivities,
  listActivityMemberIds,
  updateActivity,
} from '../services/classes/activities';
import { useServiceMutation, useServiceQuery } from './services';

export function useActivities() {
  return useServiceQuery('activities', listActivities);
}

/** For a form's default values, which must not come from the covered Classes tab's stale query. */
export function useActivityChoices() {
  return useServiceQuery('activityChoices', listActivities);
}

export function useActivity(activityId) {
  return useServiceQuery('activity', getActivity, { activityId });
}

/** `input` is `{ activityId, date }`. */
export function useActivityMemberIds(input, options) {
  return useServiceQuery('activityMemberIds', listActivityMemberIds, input, {
    placeholderData: keepPreviousData,
    ...options,
  });
}

export function useLeastUsedColour() {
  return useServiceQuery('leastUsedColour', getLeastUsedColour);
}

export function useUpdateActivity() {
  return useServiceMutation(updateActivity);
}
