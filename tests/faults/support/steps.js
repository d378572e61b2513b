import fs from 'node:fs';
import path from 'node:path';
import { finishRoll, saveMarks } from '../../../src/services/sessions/rolls';
import { importRoster } from '../../../src/services/rosterImport/rosterImport';
import { restoreBackup } from '../../../src/services/backup/restore';
import { openBackupBytes, reopenRegister } from '../../support/backups';
import { createTestPlatform } from '../../support/testPlatform';

// A step is `{ name, input }`: one operation, as JSON, so that a child process can run it too.

const ROW_SERVICES = { saveMarks, finishRoll, importRoster };

/** Like the system key stores, it outlasts the process and replaces its item atomically. */
function createFileKeyStore(filePath) {
  return {
    readKey: async () => (fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : null),
    async writeKey(value) {
      fs.writeFileSync(`${filePath}.new`, value);
      fs.renameSync(`${filePath}.new`, filePath);
    },
    deleteKey: async () => fs.rmSync(filePath, { force: true }),
  };
}

/** Returns a test platform whose whole state, key included, is in `directory`. */
export function createPersistentPlatform(directory) {
  const platform = createTestPlatform({ directory });
  return { ...platform, keyStore: createFileKeyStore(path.join(platform.directory, 'key.json')) };
}

/** Numbers the new ids, so that every run of a step writes the same rows. */
function addSequentialIds(context, prefix) {
  const { platform } = context;
  let idCount = 0;
  function createId() {
    idCount += 1;
    return `${prefix}-${idCount}`;
  }
  return { ...context, platform: { ...platform, crypto: { ...platform.crypto, createId } } };
}

/** Runs `steps[stepIndex]`. A relaunch updates `context` in place. */
export async function runStep(context, steps, stepIndex) {
  const { name, input } = steps[stepIndex];
  if (name === 'relaunch') {
    Object.assign(context, await reopenRegister(context));
  } else if (name === 'restoreBackup') {
    const backup = await openBackupBytes(context, Buffer.from(input.fileBase64, 'base64'));
    await restoreBackup(context, { backup });
  } else {
    await ROW_SERVICES[name](addSequentialIds(context, `step${stepIndex}`), input);
  }
}
