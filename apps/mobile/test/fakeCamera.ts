import type { Camera } from '@/shared/lib/platform/camera';

/** A camera whose photos are `file:///photo-1.jpg`, `file:///photo-2.jpg` and so on. */
export function createFakeCamera() {
  let photoCount = 0;
  return jest.mocked<Camera>({
    takePhoto: jest.fn(async () => ({
      status: 'captured',
      uri: `file:///photo-${++photoCount}.jpg`,
    })),
    recoverPhoto: jest.fn(async () => ({ status: 'cancelled' })),
    // Jest has Node's `FormData`, which accepts only a `File`.
    createUploadFile: async (uri) => Object.assign(new File([], 'photo.jpg'), { uri }),
    deletePhoto: jest.fn(),
    openSettings: jest.fn(async () => undefined),
  });
}
