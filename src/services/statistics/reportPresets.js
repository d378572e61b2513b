import { insertPreset, selectPresets, updatePresetReport } from '../../db/reportPresets';
import { deleteRow, updateRow } from '../../db/rows';
import { AppError } from '../../utils/AppError';
import { compareNames, normalizeSearchText } from '../../utils/text';
import { presetNameSchema, reportSchema } from '../schemas/report';

export const PRESET_NAME_ERROR = 'stats.errors.presetNameTaken';

/** Returns the trimmed `name`. Throws PRESET_NAME_ERROR if a preset other than `presetId` has it. */
async function parseUniqueName(transaction, { presetId, name }) {
  const parsedName = presetNameSchema.parse({ name }).name;
  const isTaken = (await selectPresets(transaction)).some(
    (preset) =>
      preset.id !== presetId && normalizeSearchText(preset.name) === normalizeSearchText(name),
  );
  if (isTaken) throw new AppError(PRESET_NAME_ERROR, `name must be unique, received ${name}`);
  return parsedName;
}

export async function listPresets({ database }) {
  return (await selectPresets(database)).sort((first, second) =>
    compareNames(first.name, second.name),
  );
}

/** Saves `report`, which is `{ rowType, columns, filters }`, and returns the preset's id. */
export function createPreset({ database, platform }, { name, report }) {
  return database.transaction(async (transaction) => {
    const id = platform.crypto.createId();
    await insertPreset(transaction, {
      id,
      name: await parseUniqueName(transaction, { name }),
      report: reportSchema.parse(report),
    });
    return id;
  });
}

export async function updatePreset({ database }, { presetId, report }) {
  await updatePresetReport(database, presetId, reportSchema.parse(report));
}

export function renamePreset({ database }, { presetId, name }) {
  return database.transaction(async (transaction) => {
    const changes = { name: await parseUniqueName(transaction, { presetId, name }) };
    await updateRow(transaction, 'reportPresets', presetId, changes);
  });
}

export async function deletePreset({ database }, { presetId }) {
  await deleteRow(database, 'reportPresets', presetId);
}
