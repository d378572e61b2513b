const { readFile } = require('node:fs/promises');
const { expectText, fillField, pickFile, tapControl } = require('./controls');

async function enterPasscode(page, passcode) {
  for (const digit of passcode) await tapControl(page, digit);
}

/** Starts and ends on the Settings tab. */
async function setPasscode(page, passcode) {
  await tapControl(page, /^Passcode/);
  await enterPasscode(page, passcode);
  await tapControl(page, 'Continue');
  await enterPasscode(page, passcode);
  await tapControl(page, 'Save the passcode');
  await expectText(page, 'On');
}

/** Starts and ends on the Settings tab. Returns the backup as a file payload. */
async function createBackup(page, { password, passcode }) {
  await tapControl(page, /^Back up/);
  await fillField(page, 'Backup password', password);
  await fillField(page, 'Type it again', password);
  await tapControl(page, 'Create the backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    enterPasscode(page, passcode),
  ]);
  await tapControl(page, 'Yes, it is saved');
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
}

/** Goes from the first step of Restore to the summary of the backup. */
async function openBackup(page, { file, password }) {
  await pickFile(page, 'Choose a backup file', file);
  await fillField(page, 'Backup password', password);
  await tapControl(page, 'Open the backup');
}

module.exports = { createBackup, enterPasscode, openBackup, setPasscode };
