import { utf8toString } from '@exodus/bytes/utf8.js';
import * as z from 'zod';
import { countRows, selectRegisterCounts } from '../../db/backup';
import { SCHEMA_VERSION } from '../../db/migrate';
import { createBackupError } from '../../security/backupErrors';

// The manifest is a backup's first record. It describes the records that follow.

const countSchema = z.int().nonnegative();

const manifestSchema = z.object({
  schemaVersion: z.int().positive(),
  createdAt: z.iso.datetime(),
  counts: z.object({
    memberCount: countSchema,
    photoCount: countSchema,
    rollCount: countSchema,
    attendanceCount: countSchema,
  }),
  tables: z.array(
    z.object({ name: z.string(), columns: z.array(z.string()), rowCount: countSchema }),
  ),
});

export async function buildManifest(reader, { tables, createdAt }) {
  const tableEntries = [];
  for (const table of tables) {
    const { name, columns } = table;
    tableEntries.push({ name, columns, rowCount: await countRows(reader, table) });
  }
  return {
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    counts: await selectRegisterCounts(reader),
    tables: tableEntries,
  };
}

function decodeManifest(bytes) {
  try {
    return manifestSchema.parse(JSON.parse(utf8toString(bytes)));
  } catch (error) {
    throw createBackupError('unreadable', 'the first record is not a manifest', error);
  }
}

export function parseManifest(bytes) {
  const manifest = decodeManifest(bytes);
  if (manifest.schemaVersion > SCHEMA_VERSION) {
    throw createBackupError(
      'tooNew',
      `schemaVersion must be at most ${SCHEMA_VERSION}, received ${manifest.schemaVersion}`,
    );
  }
  return manifest;
}

/** Throws unless `manifest` lists exactly the names and columns of `tables`, in the same order. */
export function assertManifestMatchesTables(manifest, tables) {
  const serializeNames = (entries) => JSON.stringify(entries, ['name', 'columns']);
  if (serializeNames(manifest.tables) !== serializeNames(tables)) {
    throw createBackupError(
      'unreadable',
      `manifest.tables differs from the tables of schema version ${manifest.schemaVersion}`,
    );
  }
}
