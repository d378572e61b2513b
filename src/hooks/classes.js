import { createClass, getClass, getClassSessions, listClasses } from '../services/classes/classes';
import {
  changeSchedule,
  changeSlotDates,
  createSlot,
  endSlots,
  getSlot,
} from '../services/classes/slots';
import { joinDetails } from '../utils/text';
import { useServiceMutation, useServiceQuery } from './services';
import { useTimetableMutation } from './timetableChanges';
import { useTranslation } from './translation';

export function useClasses(queryOptions) {
  return useServiceQuery('classes', listClasses, undefined, queryOptions);
}

/** Returns a function that names a class by its activity, weekday and start time. */
export function useClassNameFormatter() {
  const { formatSlotTime } = useTranslation();
  return (slot) => joinDetails(slot.activityName, formatSlotTime(slot));
}

/** Returns the classes that pass `isIncluded` as options for a FilterChip or an OptionSheet. */
export function useClassOptions({ isIncluded = () => true, ...queryOptions } = {}) {
  const formatClassName = useClassNameFormatter();
  const { data: classes = [] } = useClasses(queryOptions);
  return classes
    .filter(isIncluded)
    .map((slot) => ({ value: slot.id, label: formatClassName(slot) }));
}

export function useClass(slotId) {
  return useServiceQuery('class', getClass, { slotId });
}

export function useClassSessions(slotId) {
  return useServiceQuery('classSessions', getClassSessions, { slotId });
}

export function useSlot(slotId) {
  return useServiceQuery('slot', getSlot, { slotId });
}

export function useCreateClass() {
  return useServiceMutation(createClass);
}

export function useCreateSlot() {
  return useServiceMutation(createSlot);
}

export function useChangeSchedule() {
  return useTimetableMutation(changeSchedule);
}

export function useChangeSlotDates() {
  return useTimetableMutation(changeSlotDates);
}

export function useEndSlots() {
  return useTimetableMutation(endSlots);
}
