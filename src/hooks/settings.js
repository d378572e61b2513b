import { getSettings, savePreferences } from '../services/settings';
import { useServiceMutation, useServiceQuery } from './services';

export function useSettings(options) {
  return useServiceQuery('settings', getSettings, undefined, options);
}

export function useSavePreferences() {
  return useServiceMutation(savePreferences);
}
