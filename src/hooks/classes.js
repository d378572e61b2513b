import { createClass, getClass, listClasses } from '../services/classes';
import { joinDetails } from '../utils/text';
import { useServiceMutation, useServiceQuery } from './services';
import { useTranslation } from './translation';

export function useClasses() {
  return useServiceQuery('classes', listClasses);
}

/** Returns the classes as options for a FilterChip or an OptionSheet. */
export function useClassOptions() {
  const { formatSlotTime } = useTranslation();
  const { data: classes = [] } = useClasses();
  return classes.map((slot) => ({
    value: slot.id,
    label: joinDetails(slot.activityName, formatSlotTime(slot)),
  }));
}

export function useClass(slotId) {
  return useServiceQuery('class', getClass, { slotId });
}

export function useCreateClass() {
  return useServiceMutation(createClass);
}
