import { toBase64 } from '@exodus/bytes/base64.js';
import {
  createCompleteMemberFixture,
  findFilesContaining,
  JADE,
  PHOTO_BASE64,
  PHOTO_BYTES,
  readProfile,
} from '../../../tests/support/members';
import { writeTemporaryFile } from '../../../tests/support/node/files';
import { failStatements } from '../../../tests/support/statements';
import { createFreeContext } from '../../../tests/support/subscription';
import { createTestContext } from '../../../tests/support/testRegister';
import { createMember, editMember } from './members';
import { pickPhoto, readPhoto, takeRecoveredPhoto } from './photos';
import { openRegister } from '../register';

const NEW_PHOTO_BASE64 = Buffer.from('Another JPEG').toString('base64');

/** Decrypts every file of the photo store to base64. */
async function readStoredPhotos(context) {
  const photoPaths = await context.platform.photoStore.listFileNames();
  return Promise.all(photoPaths.map(async (path) => toBase64(await readPhoto(context, path))));
}

describe('pickPhoto', () => {
  async function createPickerContext() {
    const context = await createTestContext();
    context.platform.imagePicker.imageBytes = PHOTO_BYTES;
    return context;
  }

  test('returns the image resized to a width of 512', async () => {
    const context = await createPickerContext();
    const resizeImage = jest.spyOn(context.platform.imagePicker, 'resizeImage');

    const result = await pickPhoto(context, { source: 'camera' });

    expect(result).toEqual({ status: 'picked', jpegBase64: PHOTO_BASE64 });
    expect(resizeImage).toHaveBeenCalledWith(expect.objectContaining({ width: 512 }));
  });

  test('leaves no plaintext file', async () => {
    const context = await createPickerContext();

    await pickPhoto(context, { source: 'library' });

    expect(findFilesContaining(context.platform, PHOTO_BYTES)).toEqual([]);
  });

  test('leaves no plaintext file when the image cannot be decoded', async () => {
    const context = await createPickerContext();
    context.platform.imagePicker.resizeImage = () => Promise.reject(new Error('cannot decode'));

    await expect(pickPhoto(context, { source: 'library' })).rejects.toThrow('cannot decode');

    expect(findFilesContaining(context.platform, PHOTO_BYTES)).toEqual([]);
  });
});

describe('a photo that is pending at launch', () => {
  async function reopenWithPendingPhoto() {
    const { platform, database } = await createTestContext();
    await database.close();
    const uri = await writeTemporaryFile(platform.files, 'pending.jpg', PHOTO_BYTES);
    platform.imagePicker.pendingImageUri = uri;
    return openRegister(platform);
  }

  test('is returned once', async () => {
    const context = await reopenWithPendingPhoto();

    expect([takeRecoveredPhoto(context), takeRecoveredPhoto(context)]).toEqual([
      PHOTO_BASE64,
      null,
    ]);
  });

  test('leaves no plaintext file', async () => {
    const { platform } = await reopenWithPendingPhoto();

    expect(findFilesContaining(platform, PHOTO_BYTES)).toEqual([]);
  });
});

describe('a stored photo', () => {
  test('is encrypted', async () => {
    const { context } = await createCompleteMemberFixture();

    expect(await readStoredPhotos(context)).toEqual([PHOTO_BASE64]);
    expect(findFilesContaining(context.platform, PHOTO_BYTES)).toEqual([]);
  });

  test('is kept when other fields change', async () => {
    const fixture = await createCompleteMemberFixture();
    const { photoPath } = await readProfile(fixture);

    await editMember(fixture.context, { ...JADE, memberId: fixture.memberId });

    expect(await readProfile(fixture)).toMatchObject({ photoPath });
    expect(await readStoredPhotos(fixture.context)).toEqual([PHOTO_BASE64]);
  });

  test('is deleted when replaced', async () => {
    const { context, memberId } = await createCompleteMemberFixture();

    await editMember(context, { ...JADE, memberId, newPhotoBase64: NEW_PHOTO_BASE64 });

    expect(await readStoredPhotos(context)).toEqual([NEW_PHOTO_BASE64]);
  });

  test('is deleted when removed', async () => {
    const fixture = await createCompleteMemberFixture();
    const { context, memberId } = fixture;

    await editMember(context, { ...JADE, memberId, isPhotoRemoved: true });

    expect((await readProfile(fixture)).photoPath).toBeNull();
    expect(await readStoredPhotos(context)).toEqual([]);
  });

  test('is kept when its replacement cannot be committed', async () => {
    const { context, memberId } = await createCompleteMemberFixture();
    failStatements(context.platform, /COMMIT/);

    await expect(
      editMember(context, { ...JADE, memberId, newPhotoBase64: NEW_PHOTO_BASE64 }),
    ).rejects.toThrow('disk is full');

    expect(await readStoredPhotos(context)).toEqual([PHOTO_BASE64]);
  });
});

test('stores no photo for a member refused by the free limit', async () => {
  const context = await createFreeContext();

  await expect(createMember(context, { ...JADE, newPhotoBase64: PHOTO_BASE64 })).rejects.toThrow(
    'memberCount',
  );

  expect(await readStoredPhotos(context)).toEqual([]);
});
