import { deleteObservation, saveObservation } from '../services/observations';
import { useServiceMutation } from './services';

export function useSaveObservation() {
  return useServiceMutation(saveObservation);
}

export function useDeleteObservation() {
  return useServiceMutation(deleteObservation);
}
