import { getSettings, savePreferences } from '../services/settings';
import { useServiceMutation, useServiceQuery } from './services';

/** Routes mount only once the settings are read, so `data` is always defined there. */
export function useSettings(options) {
  return useServiceQuery('settings', getSettings, undefined, options);
}

export function useSavePreferences() {
  return useServiceMutation(savePreferences);
}
