import { uploadPhoto } from '@/shared/lib/generated';
import { HttpRequestError } from '@/shared/lib/http/HttpRequestError';
import type { UploadFile } from '@/shared/lib/platform/camera';

/** Replaces the client's timeout, which Android applies to the whole transfer. */
const IDLE_TIMEOUT_MS = 45_000;

interface UploadOptions {
  signal: AbortSignal;
  /** `fraction` is the part of the file that has been sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Uploads `file` and returns its key. It times out only when no bytes are being sent. */
export async function uploadPhotoFile(
  file: UploadFile,
  { signal, onProgress }: UploadOptions,
): Promise<string> {
  const idleController = new AbortController();
  const startIdleTimer = () => setTimeout(() => idleController.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    return await sendMultipartRequest(file, {
      signal: AbortSignal.any([signal, idleController.signal]),
      onProgress(fraction) {
        clearTimeout(idleTimer);
        idleTimer = startIdleTimer();
        onProgress(fraction);
      },
    });
  } catch (error) {
    if (!idleController.signal.aborted) throw error;
    throw new HttpRequestError('The upload stopped. Check your connection and try again.', {
      kind: 'timeout',
    });
  } finally {
    clearTimeout(idleTimer);
  }
}

async function sendMultipartRequest(
  file: UploadFile,
  { signal, onProgress }: UploadOptions,
): Promise<string> {
  const body = { file: file as UploadFile & Blob };
  const formData = new FormData();
  formData.append('file', body.file);

  const { data } = await uploadPhoto({
    body,
    // The generated serializer would send a file that is not a Blob as JSON text.
    bodySerializer: () => formData,
    signal,
    timeout: 0,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data.key;
}
