import path from 'node:path';

import type { ProductRequestCreate, ProductRequestResponse } from '@/shared/lib/generated';
import type { UploadFile } from '@/shared/lib/platform/camera';

import { FakeApiError, type FakeApi } from './FakeApi';
import { TIMESTAMP } from './fixtures';

export function buildProductRequest(
  overrides: Partial<ProductRequestResponse> = {},
): ProductRequestResponse {
  return {
    id: 'request-1',
    name: 'Seed Crackers',
    brand: null,
    store: null,
    notes: '',
    photoKeys: ['photo-1', 'photo-2'],
    status: 'pending',
    rejectReason: null,
    productId: null,
    isProductPublished: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** Serves uploads and a member's requests from memory. `file:///photo-1.jpg` gets key `photo-1`. */
export function addProductRequestRoutes(api: FakeApi, requests: ProductRequestResponse[] = []) {
  const uploadedKeys: string[] = [];
  /** The next upload of each of these photos fails. */
  const failingKeys = new Set<string>();

  api.addMemberRoute<FormData>('POST /uploads', ({ body }) => {
    const key = path.parse((body.get('file') as File & UploadFile).uri).name;
    if (failingKeys.delete(key)) throw new FakeApiError(503, 'unavailable', 'The server is busy.');
    uploadedKeys.push(key);
    return { key };
  });
  api.addMemberRoute<ProductRequestCreate & { notes: string }>('POST /requests', ({ body }) => {
    requests.unshift(buildProductRequest(body));
    return requests[0];
  });
  api.addMemberRoute('GET /requests/mine', () => ({ items: requests }));
  return { requests, uploadedKeys, failingKeys };
}
