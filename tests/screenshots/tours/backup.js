const fs = require('node:fs/promises');

const PASSWORD = 'correct horse battery';

/** Resolves to the backup file, as a payload for `pickFile`. */
async function visitBackup(app, captureState) {
  await captureState('form');
  await app.fillField('backup.password.label', PASSWORD);
  await app.pressButton('backup.create.action');
  await captureState('form-error');
  await app.fillField('backup.password.confirmation', PASSWORD);
  const [download] = await Promise.all([
    app.page.waitForEvent('download', { timeout: 0 }),
    app.pauseDatabase(async () => {
      await app.pressButton('backup.create.action');
      await captureState('busy');
    }),
  ]);
  await app.waitForText('backup.share.title');
  await captureState('shared');
  await app.pressButton('backup.share.confirm');
  await app.dismissToast();
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await fs.readFile(await download.path()),
  };
}

async function visitRestore(app, captureState, backupFile) {
  await captureState('restore');
  await app.pickFile('backup.restore.pick', { ...backupFile, buffer: Buffer.alloc(512) });
  await captureState('restore-error');
  await app.pickFile('backup.restore.pick', backupFile);
  await app.fillField('backup.password.label', PASSWORD);
  await captureState('restore-password');
  await app.pressButton('backup.restore.open');
  await app.waitForText('backup.restore.action');
  await captureState('restore-review');
  await app.pressButton('backup.restore.action');
  await captureState('restore-confirmation');
}

async function runTour(app, captureState) {
  await app.openUrl('/settings/backup?scenario=demo');
  const backupFile = await visitBackup(app, captureState);
  await app.openTab('settings');
  await app.pressButton('backup.restore.title');
  await visitRestore(app, captureState, backupFile);

  await app.openUrl('/?scenario=recovery');
  await captureState('recovery');
  await app.pressButton('startup.erase.action');
  await captureState('recovery-erase');
}

module.exports = { runTour };
