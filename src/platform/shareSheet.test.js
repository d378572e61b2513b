import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';
import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/Output/1/members.csv', mimeType: 'text/csv' };

test('shares the file with its MIME type', async () => {
  await shareSheet.shareFile(FILE);

  expect(shareAsync.mock.lastCall).toMatchObject([FILE.uri, { mimeType: 'text/csv' }]);
});

test("anchors an iPad's popover at the centre of the current window", async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValueOnce({ width: 1180, height: 820 });

  await shareSheet.shareFile(FILE);

  expect(shareAsync.mock.lastCall[1].anchor).toMatchObject({ x: 590, y: 410 });
});

test('rejects when the sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('Another share request');
});
