import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createFakeBilling } from '../../dev/fakeBilling';
import { registerCleanup } from './cleanup';
import { createFakeImagePicker } from './fakes/imagePicker';
import { createFakeSecurityAdapters } from './fakes/security';
import { createFakeDocumentPicker, createFakePrinter, createFakeShareSheet } from './fakes/sharing';
import { nodeCrypto } from './node/crypto';
import { createNodeFiles, createNodePhotoStore } from './node/files';
import { createNodeSqlite } from './node/sqlite';

/** The date on a test platform's clock: a Wednesday. */
export const TODAY = '2027-03-10';

const doNothing = async () => {};

function createFakeClock() {
  let now = new Date(`${TODAY}T16:55`);
  return {
    getNow: () => new Date(now),
    setNow(instant) {
      now = new Date(instant);
    },
  };
}

function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'rollside-'));
  registerCleanup(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** A platform on real SQLCipher and real files in `directory`, with fakes for the rest. */
export function createTestPlatform({ directory = createTemporaryDirectory(), ...overrides } = {}) {
  const sqlite = createNodeSqlite(directory);
  const files = createNodeFiles(path.join(directory, 'cache'));
  const loggedErrors = [];
  registerCleanup(sqlite.closeAll);

  return {
    directory,
    loggedErrors,
    appVersion: '1.0.0',
    billing: createFakeBilling(),
    clock: createFakeClock(),
    crypto: { ...nodeCrypto },
    documentPicker: createFakeDocumentPicker(files),
    files,
    haptics: { signalSelection: doNothing, signalSuccess: doNothing },
    imagePicker: createFakeImagePicker(files),
    linking: { openUrl: doNothing, openSettings: doNothing },
    locale: { listLanguages: () => ['en'] },
    logError: (error) => loggedErrors.push(error),
    photoStore: createNodePhotoStore(path.join(directory, 'photos')),
    printer: createFakePrinter(files),
    shareSheet: createFakeShareSheet(),
    sqlite,
    systemAppearance: { setAppearance: doNothing },
    ...createFakeSecurityAdapters(),
    ...overrides,
  };
}

/** Moves the platform's clock forward by `durationMs`. No timer fires. */
export function advanceClock({ clock }, durationMs) {
  clock.setNow(clock.getNow().getTime() + durationMs);
}
