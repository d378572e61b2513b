import fs from 'node:fs';
import { createTestPlatform } from '../../../tests/support/testPlatform';
import { pickRosterSource } from './rosterSource';

function createPickerContext(content) {
  const platform = createTestPlatform();
  platform.documentPicker.nextFile = { name: 'list.csv', content };
  return { platform };
}

test('resolves to null when the picker is cancelled', async () => {
  expect(await pickRosterSource({ platform: createTestPlatform() })).toBeNull();
});

test.each([
  ['read', 'Nom;Prénom\nAubert;Inès'],
  ['refused', '%PDF-1.7'],
])("deletes the picker's copy of a file that is %s", async (_outcome, content) => {
  const context = createPickerContext(content);

  await Promise.allSettled([pickRosterSource(context)]);

  expect(fs.readdirSync(context.platform.directory, { recursive: true }).join()).not.toContain(
    'list.csv',
  );
});

test('refuses an oversized file without reading it', async () => {
  const context = createPickerContext('');
  const readBytes = jest.fn();
  context.platform.files.openFile = async () => ({ size: 2 ** 31, readBytes, close: jest.fn() });

  await expect(pickRosterSource(context)).rejects.toMatchObject({
    code: 'rosterImport.errors.fileTooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});
