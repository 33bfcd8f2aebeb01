import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import type { Camera, CaptureResult } from './camera';
import { resizePhoto } from './resizePhoto';

/** Up to Android 9, `launchCameraAsync` also asks for storage access, and rejects if denied. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

function deletePhoto(uri: string): void {
  const file = new File(uri);
  // The system may already have purged the cache directory.
  if (file.exists) file.delete();
}

async function convertPickerResult({ assets }: ImagePickerResult): Promise<CaptureResult> {
  const originalUri = assets?.[0]?.uri;
  if (originalUri === undefined) return { status: 'cancelled' };
  const uri = await resizePhoto(originalUri).finally(() => deletePhoto(originalUri));
  return { status: 'captured', uri };
}

async function takePhoto(): Promise<CaptureResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  try {
    // Quality 1 leaves the compression to `resizePhoto`.
    return await convertPickerResult(await launchCameraAsync({ mediaTypes: 'images', quality: 1 }));
  } catch (error) {
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

async function recoverPhoto(): Promise<CaptureResult> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? convertPickerResult(result) : { status: 'cancelled' };
}

export const deviceCamera: Camera = {
  takePhoto,
  recoverPhoto,
  createUploadFile: (uri) => Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
  deletePhoto,
  openSettings,
};
