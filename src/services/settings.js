import * as z from 'zod';
import { selectSettings, updateSettings } from '../db/settings';
import { LANGUAGES } from '../i18n/translator';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES];
export const APPEARANCE_CHOICES = ['system', 'light', 'dark'];

const preferencesSchema = z
  .object({ language: z.enum(LANGUAGE_CHOICES), appearance: z.enum(APPEARANCE_CHOICES) })
  .partial();

/** Returns the settings, with `hasPasscode` in place of the passcode's hash. */
export async function getSettings({ database }) {
  const { passcodeHash, ...settings } = await selectSettings(database);
  return { ...settings, hasPasscode: passcodeHash !== null };
}

export async function savePreferences({ database }, preferences) {
  await updateSettings(database, preferencesSchema.parse(preferences));
}
