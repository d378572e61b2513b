import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const uri = 'file:///cache/ImagePicker/photo.jpg';
const PICKED_RESULT = { canceled: false, assets: [{ uri }] };

beforeEach(() => jest.clearAllMocks());

test('opens the camera with editing once the permission is granted', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'picked', uri });
  expect(launchCameraAsync).toHaveBeenCalledWith(expect.objectContaining({ allowsEditing: true }));
});

test('reports a denied permission without opening the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('opens the library without requesting a permission', async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  expect(await imagePicker.pickImage('library')).toEqual({ status: 'picked', uri });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

test.each([
  ['a picked image', PICKED_RESULT, uri],
  ['an error', { code: 'ERR_FAILED_TO_PICK', message: 'failed' }, null],
  ['nothing', null, null],
])('maps a pending result of %s', async (_description, pendingResult, expectedUri) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await imagePicker.getPendingImageUri()).toBe(expectedUri);
});

test('resizes an image and re-encodes it as a JPEG', async () => {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/resized.jpg' });
  const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync }) }));
  ImageManipulator.manipulate.mockReturnValue({ resize });

  const resizedUri = await imagePicker.resizeImage({ uri, width: 512, quality: 0.7 });

  expect(resizedUri).toBe('file:///cache/resized.jpg');
  expect(resize).toHaveBeenCalledWith({ width: 512 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});
