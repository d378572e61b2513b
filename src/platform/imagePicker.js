import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };

export const imagePicker = {
  /** `source` is camera or library. Resolves to `{ status, uri }`: picked, cancelled or denied. */
  async pickImage(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const result = await launchPicker(PICKER_OPTIONS);
    return result.canceled
      ? { status: 'cancelled' }
      : { status: 'picked', uri: result.assets[0].uri };
  },

  /** Resolves to the URI of an image picked while Android destroyed the activity, or to null. */
  async getPendingImageUri() {
    const result = await getPendingResultAsync();
    return result?.assets?.[0].uri ?? null;
  },

  /** Re-encodes the image as a JPEG without metadata and resolves to its cache URI. */
  async resizeImage({ uri, width, quality }) {
    const image = await ImageManipulator.manipulate(uri).resize({ width }).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  },
};
