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
    createUploadFile: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
    deletePhoto: jest.fn(),
    openSettings: jest.fn(async () => undefined),
  });
}
