import { Asset } from 'expo-asset';

import type { Camera, CaptureResult } from '@/shared/lib/platform/camera';
import { resizePhoto } from '@/shared/lib/platform/resizePhoto';

import { createOptionPrompt } from './createOptionPrompt';
import { createUploadFile } from './createUploadFile';

const promptForPermission = createOptionPrompt({
  sheetId: 'devCameraPermission',
  title: 'Camera permission',
  message: 'This development sheet replaces the system prompt and the Settings app.',
  options: [
    { label: 'Allow camera', value: true },
    { label: 'Deny camera', value: false },
  ],
});

const promptForPhoto = createOptionPrompt({
  sheetId: 'devCameraPhoto',
  title: 'Test camera',
  message: 'Choose a sample photo.',
  // Drawings of an invented product, larger than 1600 px so that they are resized.
  options: [
    { label: 'Front of the pack', value: require('./photos/front.jpg') as number },
    { label: 'Nutrition label', value: require('./photos/nutrition.jpg') as number },
    { label: 'Ingredient list', value: require('./photos/ingredients.jpg') as number },
  ],
});

/** Undefined until the user has answered. A reload resets it. */
let isPermissionGranted: boolean | undefined;

async function requestPermission(): Promise<void> {
  isPermissionGranted = await promptForPermission();
}

async function takePhoto(): Promise<CaptureResult> {
  if (isPermissionGranted === undefined) await requestPermission();
  if (!isPermissionGranted) return { status: 'denied' };

  const assetModule = await promptForPhoto();
  if (assetModule === undefined) return { status: 'cancelled' };

  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return { status: 'captured', uri: await resizePhoto(asset.localUri ?? asset.uri) };
}

/** Offers sample photos in place of a camera, in a browser, a simulator or on a phone. */
export const devCamera: Camera = {
  takePhoto,
  recoverPhoto: () => Promise.resolve({ status: 'cancelled' }),
  createUploadFile,
  // Copies of the sample photos hold nothing private.
  deletePhoto: () => undefined,
  openSettings: requestPermission,
};
