import { deleteObservation, saveObservation } from '../services/members/observations';
import { useServiceMutation } from './services';

export function useSaveObservation() {
  return useServiceMutation(saveObservation);
}

export function useDeleteObservation() {
  return useServiceMutation(deleteObservation);
}
