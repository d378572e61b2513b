import { createContext, useContext } from 'react';

export const TranslatorContext = createContext(null);

/** Returns the result of createTranslator for the app's language. */
export function useTranslation() {
  return useContext(TranslatorContext);
}
