import { SELECTABLE_COLOURS } from '../../config/colours';
import { selectCategories, selectGroups, updateCategoryOrder } from '../../db/labels';
import { deleteRow, insertRows, updateRow } from '../../db/rows';
import { AppError } from '../../utils/AppError';
import { compareNames, normalizeSearchText } from '../../utils/text';
import { categorySchema, groupSchema } from '../schemas/labels';

// A label's `kind` is category or group. Names are unique within a kind, ignoring case and accents.

export const DUPLICATE_LABEL_ERROR = 'members.labels.duplicateName';

/** Returns the colour that a new group takes when `groupCount` groups exist. */
export function getDefaultGroupColour(groupCount) {
  return SELECTABLE_COLOURS[groupCount % SELECTABLE_COLOURS.length];
}

const LABEL_KINDS = {
  category: {
    table: 'categories',
    schema: categorySchema,
    selectLabels: selectCategories,
    getDefaults: (categories) => ({ sortOrder: (categories.at(-1)?.sortOrder ?? -1) + 1 }),
  },
  group: {
    table: 'groups',
    schema: groupSchema,
    selectLabels: selectGroups,
    getDefaults: (groups) => ({ colour: getDefaultGroupColour(groups.length) }),
  },
};

export function listLabels({ database }, { kind }) {
  return LABEL_KINDS[kind].selectLabels(database);
}

/** Updates the label `id`, or creates one when `id` is undefined. Returns its id. */
export function saveLabel({ database, platform }, { kind, id, ...input }) {
  const { table, schema, selectLabels, getDefaults } = LABEL_KINDS[kind];
  return database.transaction(async (transaction) => {
    const fields = schema.parse(input);
    const normalizedName = normalizeSearchText(fields.name);
    const labels = await selectLabels(transaction);
    if (labels.some((label) => label.normalizedName === normalizedName && label.id !== id)) {
      throw new AppError(DUPLICATE_LABEL_ERROR, `a ${kind} named ${fields.name} already exists`);
    }
    if (id) {
      await updateRow(transaction, table, id, { ...fields, normalizedName });
      return id;
    }
    const newId = platform.crypto.createId();
    await insertRows(transaction, table, [
      { ...getDefaults(labels), ...fields, normalizedName, id: newId },
    ]);
    return newId;
  });
}

/** Deletes a label. Its members are only detached from it. */
export function deleteLabel({ database }, { kind, id }) {
  return deleteRow(database, LABEL_KINDS[kind].table, id);
}

export function reorderCategories({ database }, { categoryIds }) {
  return updateCategoryOrder(database, categoryIds);
}

async function ensureLabels({ platform }, transaction, { kind, names }) {
  const { table, selectLabels, getDefaults } = LABEL_KINDS[kind];
  const labels = await selectLabels(transaction);
  const storedCount = labels.length;
  const idsByName = new Map(labels.map((label) => [label.normalizedName, label.id]));
  for (const name of [...new Set(names)].sort(compareNames)) {
    const normalizedName = normalizeSearchText(name);
    if (idsByName.has(normalizedName)) continue;
    const id = platform.crypto.createId();
    idsByName.set(normalizedName, id);
    labels.push({ ...getDefaults(labels), id, name, normalizedName });
  }
  await insertRows(transaction, table, labels.slice(storedCount));
  return idsByName;
}

/** Creates the missing categories of `names`. Returns a Map from every normalised name to its id. */
export function ensureCategories(context, transaction, names) {
  return ensureLabels(context, transaction, { kind: 'category', names });
}

/** Creates the missing groups of `names`. Returns a Map from every normalised name to its id. */
export function ensureGroups(context, transaction, names) {
  return ensureLabels(context, transaction, { kind: 'group', names });
}
