import axios from 'axios';

import type { UploadFile } from '@/shared/lib/platform/camera';

/** Returns a Blob, which a browser's `FormData` needs, with the fields that React Native's reads. */
export async function createUploadFile(uri: string): Promise<UploadFile> {
  const { data: blob } = await axios.get<Blob>(uri, { responseType: 'blob' });
  return Object.assign(blob, { uri, name: 'photo.jpg' });
}
