// expo-image-picker's JavaScript is real here. Its native module returns the shapes and error
// codes that its Swift and Kotlin sources do.
import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';

import { deviceCamera } from './deviceCamera';
import { resizePhoto } from './resizePhoto';

jest.mock('./resizePhoto');

// jest-expo creates a module on each call, but the tests must configure the one that the library has.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const picker = {};
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'ExponentImagePicker' ? picker : expo.requireNativeModule(name),
  };
});

const nativePicker = requireNativeModule('ExponentImagePicker');

function buildPermission(status: 'granted' | 'denied') {
  return { status, granted: status === 'granted', canAskAgain: true, expires: 'never' };
}

function buildNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

function createOriginalPhoto() {
  const file = new File(Paths.cache, 'original.jpg');
  file.create({ overwrite: true });
  const asset = { uri: file.uri, width: 3024, height: 4032, type: 'image' };
  return { file, pickerResult: { canceled: false, assets: [asset] } };
}

beforeEach(() => {
  jest.mocked(resizePhoto).mockImplementation(async (uri) => `${uri}.resized`);
  Object.assign(nativePicker, {
    requestCameraPermissionsAsync: jest.fn().mockResolvedValue(buildPermission('granted')),
    launchCameraAsync: jest.fn().mockResolvedValue({ canceled: true, assets: null }),
    // Only the Android module has this function.
    getPendingResultAsync: undefined,
  });
});

test('a denied permission does not open the camera', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue(buildPermission('denied'));

  expect(await deviceCamera.takePhoto()).toEqual({ status: 'denied' });
  expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('denied storage access on Android 9 counts as a denied permission', async () => {
  nativePicker.launchCameraAsync.mockRejectedValue(
    buildNativeError('ERR_USER_REJECTED_PERMISSIONS'),
  );

  expect(await deviceCamera.takePhoto()).toEqual({ status: 'denied' });
});

test('any other camera error is passed on', async () => {
  const error = buildNativeError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
  nativePicker.launchCameraAsync.mockRejectedValue(error);

  await expect(deviceCamera.takePhoto()).rejects.toBe(error);
});

test('the camera opens for still photos only, which needs no microphone permission', async () => {
  await deviceCamera.takePhoto();

  expect(nativePicker.launchCameraAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
  });
});

test('closing the camera is a cancellation', async () => {
  expect(await deviceCamera.takePhoto()).toEqual({ status: 'cancelled' });
});

test('a photo is replaced by its resized copy', async () => {
  const { file, pickerResult } = createOriginalPhoto();
  nativePicker.launchCameraAsync.mockResolvedValue(pickerResult);

  expect(await deviceCamera.takePhoto()).toEqual({
    status: 'captured',
    uri: `${file.uri}.resized`,
  });
  expect(file.exists).toBe(false);
});

test('the pending result of a destroyed Android activity is recovered', async () => {
  const { file, pickerResult } = createOriginalPhoto();
  nativePicker.getPendingResultAsync = jest.fn().mockResolvedValue(pickerResult);

  expect(await deviceCamera.recoverPhoto()).toEqual({
    status: 'captured',
    uri: `${file.uri}.resized`,
  });
});

test('a module without pending results recovers nothing', async () => {
  expect(await deviceCamera.recoverPhoto()).toEqual({ status: 'cancelled' });
});

test('deleting a photo that the system already purged is not an error', () => {
  const { uri } = new File(Paths.cache, 'purged.jpg');

  expect(() => deviceCamera.deletePhoto(uri)).not.toThrow();
});
