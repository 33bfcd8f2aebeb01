import { readFile } from 'node:fs/promises';

import {
  approveProductRequest,
  createProductRequest,
  publishProduct,
  updateProduct,
  uploadPhoto,
  type ProductUpdate,
} from '@/shared/lib/generated';

import { createMember, getCurator, type Account } from './api';

const PHOTO_PATH = require.resolve('../../dev/camera/photos/front.jpg');

export async function createPendingRequest({ client }: Account, name: string) {
  const file = new Blob([await readFile(PHOTO_PATH)], { type: 'image/jpeg' });
  const { data: photo } = await uploadPhoto({ client, body: { file } });
  return (await createProductRequest({ client, body: { name, photoKeys: [photo.key] } })).data;
}

/** Adds a product to the catalog as a curator does, and returns its id. */
export async function createPublishedProduct(name: string, label: ProductUpdate) {
  const request = await createPendingRequest(await createMember(), name);
  const { client } = await getCurator();
  const { data } = await approveProductRequest({ client, path: { request_id: request.id } });
  const path = { product_id: data.productId! };
  await updateProduct({ client, path, body: label });
  await publishProduct({ client, path });
  return path.product_id;
}
