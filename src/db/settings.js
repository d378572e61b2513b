import { updateRow } from './rows';

const SETTINGS_ID = 1;

export async function selectSettings(database) {
  const { id, ...row } = await database.get('SELECT * FROM settings');
  return {
    ...row,
    passcodeOffered: Boolean(row.passcodeOffered),
    biometricEnabled: Boolean(row.biometricEnabled),
    entitlementActive: Boolean(row.entitlementActive),
  };
}

export function updateSettings(database, changes) {
  return updateRow(database, 'settings', SETTINGS_ID, changes);
}
