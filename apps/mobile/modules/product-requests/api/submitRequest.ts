import { createProductRequest } from '@/shared/lib/generated';
import { HttpRequestError } from '@/shared/lib/http/HttpRequestError';
import type { Camera } from '@/shared/lib/platform/camera';

import type { RequestFormValues } from '../lib/requestForm';
import { uploadPhotoFile } from './uploadPhotoFile';

export interface UploadProgress {
  photoIndex: number;
  photoCount: number;
  /** The part of the photo at `photoIndex` that has been sent, from 0 to 1. */
  fraction: number;
}

interface SubmitOptions {
  camera: Camera;
  /** The keys of photos that earlier attempts uploaded. This attempt adds its own. */
  keysByUri: Map<string, string>;
  signal: AbortSignal;
  onProgress: (progress: UploadProgress) => void;
}

/** Uploads the photos that have no key yet, then creates the request. */
export async function submitRequest(
  { photoUris, ...fields }: RequestFormValues,
  options: SubmitOptions,
): Promise<void> {
  const photoKeys = await uploadMissingPhotos(photoUris, options);
  try {
    await createProductRequest({ body: { ...fields, photoKeys }, signal: options.signal });
  } catch (error) {
    // An upload has expired or belongs to another account, so the next attempt sends all again.
    if (error instanceof HttpRequestError && error.code === 'photo_not_found') {
      options.keysByUri.clear();
    }
    throw error;
  }
}

async function uploadMissingPhotos(
  photoUris: string[],
  { camera, keysByUri, signal, onProgress }: SubmitOptions,
): Promise<string[]> {
  const photoKeys: string[] = [];
  for (const [photoIndex, uri] of photoUris.entries()) {
    let key = keysByUri.get(uri);
    if (key === undefined) {
      const reportProgress = (fraction: number) =>
        onProgress({ photoIndex, photoCount: photoUris.length, fraction });
      reportProgress(0);
      const file = await camera.createUploadFile(uri);
      key = await uploadPhotoFile(file, { signal, onProgress: reportProgress });
      keysByUri.set(uri, key);
    }
    photoKeys.push(key);
  }
  return photoKeys;
}
